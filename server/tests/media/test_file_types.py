from io import BytesIO

import pytest

from kiem.errors import ApiError, ErrorCode
from kiem.services.media.image_processing import process_image
from kiem.services.media.pdf_inspection import count_pdf_pages
from tests.media import sample_files

RECOGNIZED_FILES = {
    "empty": (b"", ErrorCode.FILE_EMPTY),
    "HEIC": (sample_files.create_heic(), ErrorCode.FILE_HEIC),
    "DICOM": (sample_files.create_dicom(), ErrorCode.FILE_DICOM),
    "DOCX": (sample_files.create_zip("word/document.xml"), ErrorCode.FILE_WORD),
    "DOC": (sample_files.create_compound_file("WordDocument"), ErrorCode.FILE_WORD),
    "RTF": (b"{\\rtf1\\ansi verslag}", ErrorCode.FILE_WORD),
}
OTHER_FILES = {
    "HTML": b"<html><script>alert(1)</script></html>",
    "GIF": sample_files.encode_image(sample_files.create_quadrant_image(), "GIF"),
    "XLSX": sample_files.create_zip("xl/workbook.xml"),
    "XLS": sample_files.create_compound_file("Workbook"),
}


def get_error_code(read_file, content):
    with pytest.raises(ApiError) as error:
        read_file(BytesIO(content))
    return error.value.code


@pytest.mark.parametrize("read_file", [process_image, count_pdf_pages])
@pytest.mark.parametrize("description", RECOGNIZED_FILES)
def test_error_names_the_unsupported_type(read_file, description):
    content, expected_code = RECOGNIZED_FILES[description]

    assert get_error_code(read_file, content) == expected_code


@pytest.mark.parametrize(
    "content", [*OTHER_FILES.values(), sample_files.create_pdf()], ids=[*OTHER_FILES, "PDF"]
)
def test_other_type_is_not_an_image(content):
    assert get_error_code(process_image, content) == ErrorCode.FILE_NOT_IMAGE


@pytest.mark.parametrize(
    "content", [*OTHER_FILES.values(), sample_files.create_jpeg()], ids=[*OTHER_FILES, "JPEG"]
)
def test_other_type_is_not_a_pdf(content):
    assert get_error_code(count_pdf_pages, content) == ErrorCode.FILE_NOT_PDF
