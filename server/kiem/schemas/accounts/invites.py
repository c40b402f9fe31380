from uuid import UUID

from kiem.models.invitation import InvitationChannel
from kiem.models.practice import StaffRole
from kiem.models.user import Language
from kiem.schemas.accounts.fields import Token, TypedCode
from kiem.schemas.base import ApiModel
from kiem.schemas.fields import Email, Name, OptionalDate, OptionalEmail, Password


class InvitePreviewRequest(ApiModel):
    code: TypedCode


class InvitePreview(ApiModel):
    practice_name: str
    practice_city: str
    channel: InvitationChannel
    email: str | None
    language: Language
    account_exists: bool
    requires_date_of_birth: bool


class VerifyInviteEmailRequest(ApiModel):
    code: TypedCode
    email: Email
    language: Language | None = None


class AcceptInviteRequest(ApiModel):
    code: TypedCode
    password: Password | None = None
    date_of_birth: OptionalDate = None
    email: OptionalEmail = None
    email_code: TypedCode | None = None
    language: Language | None = None


class AcceptInviteResponse(ApiModel):
    """The tokens are set only when the invitation created the account."""

    dossier_id: UUID
    access_token: str | None
    refresh_token: str | None


class StaffInvitePreviewRequest(ApiModel):
    token: Token


class StaffInvitePreview(ApiModel):
    practice_name: str
    email: str
    role: StaffRole
    account_exists: bool


class AcceptStaffInviteRequest(ApiModel):
    token: Token
    name: Name
    password: Password | None = None
    language: Language = Language.NL
