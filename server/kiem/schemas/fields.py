"""Request field types. Each accepts input as people type it and returns one canonical form."""

import re
import unicodedata
from datetime import date, datetime
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from kiem.errors import FieldErrorCode
from kiem.phone_numbers import parse_phone_number

MIN_YEAR = 1900
MAX_YEAR = 2100
MAX_VERSION = 2**31 - 1
POSTCODE_PATTERN = re.compile(r"([1-9][0-9]{3})[\s-]*([A-Z]{2})")


def create_field_error(code: FieldErrorCode) -> PydanticCustomError:
    return PydanticCustomError(code.value, code.value)


def normalize_text(value: object) -> object:
    """Runs before the length check, because normalization can shorten or lengthen a text."""
    if not isinstance(value, str):
        return value
    return unicodedata.normalize("NFC", value).replace("\r\n", "\n").strip()


def reject_control_characters(text: str) -> str:
    if any(unicodedata.category(char) == "Cc" and not char.isspace() for char in text):
        raise create_field_error(FieldErrorCode.INVALID_CHARACTERS)
    return text


def reject_nul(text: str) -> str:
    if "\0" in text:
        raise create_field_error(FieldErrorCode.INVALID_CHARACTERS)
    return text


def normalize_line(text: str) -> str:
    return " ".join(reject_control_characters(text).split())


def require_text(text: str) -> str:
    if not text:
        raise create_field_error(FieldErrorCode.REQUIRED)
    return text


def normalize_email(text: str) -> str:
    try:
        return validate_email(text.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise create_field_error(FieldErrorCode.INVALID_EMAIL) from error


def normalize_phone(text: str) -> str:
    number = parse_phone_number(text)
    if number is None:
        raise create_field_error(FieldErrorCode.INVALID_PHONE)
    return number


def normalize_postcode(text: str) -> str:
    match = POSTCODE_PATTERN.fullmatch(text.strip().upper())
    if match is None:
        raise create_field_error(FieldErrorCode.INVALID_POSTCODE)
    return f"{match[1]} {match[2]}"


def check_year(value: date | datetime) -> date | datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise create_field_error(FieldErrorCode.OUT_OF_RANGE)
    return value


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


# A length constraint also makes Pydantic refuse lone surrogates, which PostgreSQL cannot store.
Line = Annotated[
    str,
    StringConstraints(max_length=200),
    BeforeValidator(normalize_text),
    AfterValidator(normalize_line),
]
Name = Annotated[Line, AfterValidator(require_text)]
Text = Annotated[
    str,
    StringConstraints(max_length=2000),
    BeforeValidator(normalize_text),
    AfterValidator(reject_control_characters),
]
RequiredText = Annotated[Text, AfterValidator(require_text)]
Email = Annotated[str, StringConstraints(max_length=254), AfterValidator(normalize_email)]
Phone = Annotated[str, StringConstraints(max_length=40), AfterValidator(normalize_phone)]
Postcode = Annotated[str, StringConstraints(max_length=12), AfterValidator(normalize_postcode)]
Password = Annotated[
    str, StringConstraints(min_length=12, max_length=128), AfterValidator(reject_nul)
]
CalendarDate = Annotated[date, AfterValidator(check_year)]
Instant = Annotated[AwareDatetime, AfterValidator(check_year)]
Version = Annotated[int, Field(ge=1, le=MAX_VERSION)]

OptionalLine = Annotated[Line | None, BeforeValidator(convert_blank_to_none)]
OptionalText = Annotated[Text | None, BeforeValidator(convert_blank_to_none)]
OptionalEmail = Annotated[Email | None, BeforeValidator(convert_blank_to_none)]
OptionalPhone = Annotated[Phone | None, BeforeValidator(convert_blank_to_none)]
OptionalDate = Annotated[CalendarDate | None, BeforeValidator(convert_blank_to_none)]
