"""File names that are safe in headers, archives and every common file system."""

import re
import unicodedata
from typing import Literal
from urllib.parse import quote

from anyascii import anyascii

DEFAULT_STEM = "kiem"
# File systems allow 255 bytes, which leaves room for a prefix, a counter and an extension.
STEM_MAX_BYTES = 200
UPLOAD_NAME_MAX_LENGTH = 255
KNOWN_EXTENSION = re.compile(r"\.(jpe?g|png|pdf)$", re.IGNORECASE)
# Control characters, lone surrogates, and the bidirectional overrides that disguise an extension.
INVISIBLE_CHARACTERS = re.compile("[\x00-\x1f\x7f-\x9f\ud800-\udfff\u202a-\u202e\u2066-\u2069]")
RESERVED_CHARACTERS = str.maketrans({'"': "'"} | dict.fromkeys("/\\:*?<>|", "-"))


def normalize_upload_name(file_name: str | None) -> str:
    """Return the name of an uploaded file as its owner sees it."""
    # Browsers percent-encode double quotes in a multipart file name.
    return _normalize_text((file_name or "").replace("%22", '"'))[:UPLOAD_NAME_MAX_LENGTH]


def build_file_name(title: str, extension: str) -> str:
    """Return `title` as a single path segment that ends in `extension`, such as ".pdf"."""
    stem = KNOWN_EXTENSION.sub("", _normalize_text(title)).translate(RESERVED_CHARACTERS)
    stem = stem.encode()[:STEM_MAX_BYTES].decode(errors="ignore").strip(". ")
    return f"{stem or DEFAULT_STEM}{extension}"


def build_content_disposition(disposition: Literal["inline", "attachment"], file_name: str) -> str:
    """Return an RFC 6266 header value: the name in UTF-8, with an ASCII fallback."""
    ascii_name = re.sub(r"[^\w .,'()-]", "_", anyascii(file_name))
    return f"{disposition}; filename=\"{ascii_name}\"; filename*=UTF-8''{quote(file_name, safe='')}"


def _normalize_text(text: str) -> str:
    visible_text = INVISIBLE_CHARACTERS.sub(" ", unicodedata.normalize("NFC", text))
    return " ".join(visible_text.split())
