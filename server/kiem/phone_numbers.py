"""Phone numbers are stored as E.164 and shown as a Dutch reader writes them."""

from functools import lru_cache

import phonenumbers
from phonenumbers import PhoneNumberFormat

HOME_REGION = "NL"


def parse_phone_number(text: str) -> str | None:
    """Return `text` as E.164, or None when it is not a valid number."""
    try:
        number = phonenumbers.parse(text, HOME_REGION)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


# Formatting costs about as much as the rest of a sync request, for the same few practices.
@lru_cache(maxsize=4096)
def format_phone_number(e164_number: str) -> str:
    number = phonenumbers.parse(e164_number)
    is_national = number.country_code == phonenumbers.country_code_for_region(HOME_REGION)
    number_format = PhoneNumberFormat.NATIONAL if is_national else PhoneNumberFormat.INTERNATIONAL
    return phonenumbers.format_number(number, number_format)
