import pytest

from kiem.services.media.file_names import (
    build_content_disposition,
    build_file_name,
    normalize_upload_name,
)


@pytest.mark.parametrize(
    ("title", "expected_name"),
    [
        ("Zwangerschapskaart", "Zwangerschapskaart.pdf"),
        ("بطاقة الحمل", "بطاقة الحمل.pdf"),
        ("孕期卡", "孕期卡.pdf"),
        ('Uitslag "NIPT" 3/4', "Uitslag 'NIPT' 3-4.pdf"),
        ("../..\\kaart", "-..-kaart.pdf"),
        ("kaart.PDF", "kaart.pdf"),
        ("Brief dr. Jansen", "Brief dr. Jansen.pdf"),
        ("regel\r\nSet-Cookie: a", "regel Set-Cookie- a.pdf"),
        ("kaart\u202eexe.txt", "kaart exe.txt.pdf"),
        ("..", "kiem.pdf"),
    ],
)
def test_title_becomes_one_safe_path_segment(title, expected_name):
    assert build_file_name(title, ".pdf") == expected_name


def test_long_title_is_truncated_on_a_character_boundary():
    assert build_file_name("孕" * 200, ".pdf") == "孕" * 66 + ".pdf"


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("echo %2220 weken%22.JPG", 'echo "20 weken".JPG'),
        ("Zoe\u0308.png", "Zoë.png"),
        ("echo\0\ud800.jpg", "echo .jpg"),
        ("a" * 300, "a" * 255),
        (None, ""),
    ],
    ids=["quotes", "decomposed accent", "invalid characters", "too long", "missing"],
)
def test_upload_name_is_normalized(file_name, expected_name):
    assert normalize_upload_name(file_name) == expected_name


def test_content_disposition_has_a_utf8_name_and_an_ascii_fallback():
    assert build_content_disposition("attachment", "Zoë “1”.pdf") == (
        "attachment; filename=\"Zoe _1_.pdf\"; filename*=UTF-8''Zo%C3%AB%20%E2%80%9C1%E2%80%9D.pdf"
    )
