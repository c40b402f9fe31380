from io import BytesIO

import pytest
from pypdf import PdfWriter
from pypdf.constants import UserAccessPermissions

from kiem.errors import ApiError, ErrorCode
from kiem.services.media.pdf_inspection import count_pdf_pages
from tests.media.sample_files import create_noise_image, create_pdf, encode_image

ALGORITHMS = ["RC4-128", "AES-128", "AES-256"]


def get_error_code(content):
    with pytest.raises(ApiError) as error:
        count_pdf_pages(BytesIO(content))
    return error.value.code


def create_revised_pdf():
    writer = PdfWriter(BytesIO(create_pdf()), incremental=True)
    writer.add_blank_page()
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def test_scanned_pdf_is_accepted():
    page = create_noise_image((200, 280))
    content = encode_image(page, "PDF", save_all=True, append_images=[page])

    assert count_pdf_pages(BytesIO(content)) == 2


def test_many_page_pdf_is_accepted():
    assert count_pdf_pages(BytesIO(create_pdf(page_count=600))) == 600


@pytest.mark.parametrize("algorithm", ALGORITHMS)
def test_print_restricted_pdf_is_accepted(algorithm):
    content = create_pdf(
        page_count=3,
        user_password="",
        owner_password="owner",
        permissions_flag=UserAccessPermissions.all() & ~UserAccessPermissions.PRINT,
        algorithm=algorithm,
    )

    assert count_pdf_pages(BytesIO(content)) == 3


@pytest.mark.parametrize(
    ("prefix", "suffix"), [(b"\xef\xbb\xbf\r\n", b""), (b"", bytes(4096))], ids=["BOM", "padding"]
)
def test_pdf_with_surrounding_bytes_is_accepted(prefix, suffix):
    assert count_pdf_pages(BytesIO(prefix + create_pdf() + suffix)) == 1


def test_revised_pdf_has_the_pages_of_its_last_revision():
    assert count_pdf_pages(BytesIO(create_revised_pdf())) == 2


@pytest.mark.parametrize("algorithm", ALGORITHMS)
def test_pdf_with_a_user_password_is_refused(algorithm):
    content = create_pdf(user_password="secret", algorithm=algorithm)

    assert get_error_code(content) == ErrorCode.PDF_PASSWORD_PROTECTED


DAMAGED_PDFS = {
    "header only": b"%PDF-1.7\n",
    "truncated": create_pdf(page_count=5)[:600],
    "truncated in its last revision": create_revised_pdf()[:-100],
    "without objects": b"%PDF-1.7\ncorrupt\n%%EOF\n",
    "without pages": create_pdf(page_count=0),
}


@pytest.mark.parametrize("description", DAMAGED_PDFS)
def test_incomplete_pdf_is_damaged(description):
    assert get_error_code(DAMAGED_PDFS[description]) == ErrorCode.FILE_DAMAGED
