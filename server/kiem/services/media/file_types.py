"""Recognises unsupported files by their content, so that the error can name the cause."""

from typing import BinaryIO

from kiem.errors import ApiError, ErrorCode

HEIF_BRANDS = {b"heic", b"heix", b"heim", b"heis", b"hevc", b"hevx", b"mif1", b"msf1"}
DICOM_PREAMBLE_BYTES = 128
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"
WORD_STREAM_NAME = "WordDocument".encode("utf-16-le")


def create_unsupported_file_error(file: BinaryIO, default_code: ErrorCode) -> ApiError:
    """Return the error for a file of the wrong type, with `default_code` for an unknown type."""
    file.seek(0)
    content = file.read()
    if not content:
        return ApiError(ErrorCode.FILE_EMPTY, "file has 0 bytes")
    if content[4:8] == b"ftyp" and content[8:12] in HEIF_BRANDS:
        return ApiError(ErrorCode.FILE_HEIC, "file is a HEIC image")
    if content.startswith(b"DICM", DICOM_PREAMBLE_BYTES):
        return ApiError(ErrorCode.FILE_DICOM, "file is a DICOM object")
    if _is_word_document(content):
        return ApiError(ErrorCode.FILE_WORD, "file is a Word document")
    return ApiError(default_code, "file content is not of a type that this route accepts")


def _is_word_document(content: bytes) -> bool:
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        return WORD_STREAM_NAME in content
    if content.startswith(b"{\\rtf"):
        return True
    # A ZIP archive stores its entry names uncompressed.
    return content.startswith(b"PK\x03\x04") and b"word/document" in content
