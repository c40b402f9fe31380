from datetime import datetime
from typing import Literal
from uuid import UUID

from kiem.models.practice import StaffRole
from kiem.schemas.base import ApiModel
from kiem.schemas.fields import Email


class StaffMember(ApiModel):
    id: UUID
    name: str
    email: str
    role: StaffRole
    is_self: bool


class StaffInvitationSummary(ApiModel):
    id: UUID
    email: str
    role: StaffRole
    expires_at: datetime
    status: Literal["sent", "expired", "undelivered"]


class StaffOverview(ApiModel):
    members: list[StaffMember]
    invitations: list[StaffInvitationSummary]


class StaffInvitationCreate(ApiModel):
    email: Email
    role: StaffRole


class StaffMemberUpdate(ApiModel):
    role: StaffRole
