from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, ValidationInfo, computed_field, field_validator

from kiem.models.invitation import InvitationChannel
from kiem.models.practice import StaffRole
from kiem.models.user import DevicePlatform, FeedbackKind, Language
from kiem.phone_numbers import format_phone_number
from kiem.schemas.accounts.fields import ExistingPassword, TypedCode
from kiem.schemas.base import ApiModel
from kiem.schemas.fields import Password, RequiredText, normalize_email, normalize_phone


class StaffMembership(ApiModel):
    staff_id: UUID
    practice_id: UUID
    practice_name: str
    name: str
    role: StaffRole


class Me(ApiModel):
    id: UUID
    email: str
    phone: str | None
    language: Language
    push_enabled: bool
    is_staff: bool
    memberships: list[StaffMembership] = Field(description="Empty for an app session.")

    @computed_field
    def phone_display(self) -> str | None:
        return self.phone and format_phone_number(self.phone)


class MeUpdate(ApiModel):
    language: Language | None = None
    push_enabled: bool | None = None


class ChangePasswordRequest(ApiModel):
    current_password: ExistingPassword
    new_password: Password


class VerifyPasswordRequest(ApiModel):
    password: ExistingPassword


class ChangeContactRequest(ApiModel):
    password: ExistingPassword
    channel: InvitationChannel
    target: Annotated[str, StringConstraints(max_length=254)]

    @field_validator("target")
    @classmethod
    def normalize_target(cls, target: str, info: ValidationInfo) -> str:
        is_phone = info.data.get("channel") == InvitationChannel.SMS
        return normalize_phone(target) if is_phone else normalize_email(target)


class ConfirmContactRequest(ApiModel):
    code: TypedCode


class DeviceRegistration(ApiModel):
    # APNs takes the token in a URL path, so only the characters of real tokens are allowed.
    token: Annotated[str, StringConstraints(max_length=1024, pattern=r"^[A-Za-z0-9:_-]+$")]
    platform: DevicePlatform


class FeedbackCreate(ApiModel):
    kind: FeedbackKind
    body: RequiredText
