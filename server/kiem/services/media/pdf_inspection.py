"""Checks that an uploaded PDF is complete and opens without a password."""

import logging
import re
import struct
from io import BytesIO
from typing import BinaryIO

from pypdf import PasswordType, PdfReader
from pypdf.errors import PyPdfError

from kiem.errors import ApiError, ErrorCode
from kiem.services.media.file_types import create_unsupported_file_error

# Viewers accept this many bytes of other data, such as a byte order mark, before the header.
HEADER_SEARCH_BYTES = 1024
END_MARKER = b"%%EOF"
OBJECT_START = re.compile(rb" obj\b")
# pypdf documents that a broken file can raise built-in exceptions besides its own.
PARSER_ERRORS = (
    PyPdfError,
    ArithmeticError,
    AssertionError,
    AttributeError,
    LookupError,
    RuntimeError,
    TypeError,
    ValueError,
    struct.error,
)

# pypdf's warnings quote parts of the file, which can hold medical data.
logging.getLogger("pypdf").setLevel(logging.CRITICAL)


def count_pdf_pages(file: BinaryIO) -> int:
    """Return the page count of `file`, or raise an `ApiError` that names why it is unusable."""
    file.seek(0)
    if b"%PDF-" not in file.read(HEADER_SEARCH_BYTES):
        raise create_unsupported_file_error(file, ErrorCode.FILE_NOT_PDF)
    try:
        # Closing the stream frees its content, which the reader's reference cycles would retain.
        with BytesIO(_read_to_end_marker(file)) as stream, PdfReader(stream) as reader:
            # A PDF that only restricts printing or copying has an empty user password.
            if reader.is_encrypted and reader.decrypt("") == PasswordType.NOT_DECRYPTED:
                raise ApiError(ErrorCode.PDF_PASSWORD_PROTECTED, "PDF has a user password")
            page_count = len(reader.pages)
    except PARSER_ERRORS as error:
        raise ApiError(ErrorCode.FILE_DAMAGED, "PDF structure is corrupt") from error
    if page_count == 0:
        raise ApiError(ErrorCode.FILE_DAMAGED, "PDF has 0 pages")
    return page_count


def _read_to_end_marker(file: BinaryIO) -> bytes:
    """Return the content without trailing padding, which pypdf skips one byte at a time.

    A truncated file is refused here, because pypdf would fall back to an earlier revision.
    """
    file.seek(0)
    content = file.read()
    marker_index = content.rfind(END_MARKER)
    if marker_index == -1 or OBJECT_START.search(content, marker_index):
        raise ApiError(ErrorCode.FILE_DAMAGED, "PDF does not end with an end-of-file marker")
    return content[: marker_index + len(END_MARKER)]
