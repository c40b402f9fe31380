from uuid import UUID

from pydantic import computed_field

from kiem.phone_numbers import format_phone_number
from kiem.schemas.base import ApiModel
from kiem.schemas.fields import Email, Name, OptionalPhone, OptionalText, Phone, Postcode, Version


class PracticeDetails(ApiModel):
    id: UUID
    name: str
    street: str
    postcode: str
    city: str
    phone: str
    email: str
    urgent_phone: str | None
    when_to_call: str | None
    lat: float | None
    lng: float | None

    @computed_field
    def phone_display(self) -> str:
        return format_phone_number(self.phone)

    @computed_field
    def urgent_phone_display(self) -> str | None:
        return self.urgent_phone and format_phone_number(self.urgent_phone)


class StaffPractice(PracticeDetails):
    version: int


class PracticeFields(ApiModel):
    name: Name
    street: Name
    postcode: Postcode
    city: Name
    phone: Phone
    email: Email


class PracticeCreate(PracticeFields):
    admin_email: Email


class PracticeUpdate(PracticeFields):
    version: Version
    urgent_phone: OptionalPhone = None
    when_to_call: OptionalText = None
