"""Codes and secrets as people type them."""

import unicodedata
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from kiem.invite_codes import normalize_invite_code
from kiem.schemas.fields import reject_nul


def normalize_typed_code(text: str) -> str:
    """Also convert the full-width and Arabic digits that some keyboards type to ASCII."""
    code = normalize_invite_code(unicodedata.normalize("NFKC", reject_nul(text)))
    return "".join(str(unicodedata.decimal(character, character)) for character in code)


TypedCode = Annotated[
    str, StringConstraints(min_length=1, max_length=64), AfterValidator(normalize_typed_code)
]
Token = Annotated[str, StringConstraints(min_length=1, max_length=1024), AfterValidator(reject_nul)]
# A password that is too short to be set is a wrong password, not a validation error.
ExistingPassword = Annotated[str, StringConstraints(min_length=1, max_length=128)]
