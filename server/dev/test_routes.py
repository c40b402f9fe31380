"""Routes with which a client's tests arrange what the API itself does not allow."""

import secrets
from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import update

from dev.sample_data.logins import SAMPLE_PASSWORD
from kiem.clock import get_now
from kiem.context import Context
from kiem.models.invitation import Invitation, InvitationStatus
from kiem.models.practice import Practice, Staff, StaffRole
from kiem.models.user import User
from kiem.routes.dependencies import RequestContext
from kiem.schemas.base import ApiModel
from kiem.services.accounts.passwords import hash_password

STAFF_NAMES = {
    StaffRole.ADMIN: "Marit Visser",
    StaffRole.MIDWIFE: "Fenna Bakker",
    StaffRole.ASSISTANT: "Noor Jansen",
}

router = APIRouter(prefix="/dev", include_in_schema=False)


class PracticeRequest(ApiModel):
    name: str = "Verloskundigen De Linde"


class Login(ApiModel):
    email: str
    password: str


class CreatedPractice(ApiModel):
    practice_id: UUID
    admin: Login
    midwife: Login
    assistant: Login


@router.post("/practices")
async def create_test_practice(
    context: RequestContext, request: PracticeRequest | None = None
) -> CreatedPractice:
    password_hash = await hash_password(SAMPLE_PASSWORD)
    practice = Practice(
        name=(request or PracticeRequest()).name,
        street="Lindelaan 12",
        postcode="3581 AB",
        city="Utrecht",
        phone="+31301234567",
        email="info@delinde.example",
        urgent_phone="+31612345678",
    )
    context.db.add(practice)
    return CreatedPractice(
        admin=await _create_staff(context, practice, StaffRole.ADMIN, password_hash),
        midwife=await _create_staff(context, practice, StaffRole.MIDWIFE, password_hash),
        assistant=await _create_staff(context, practice, StaffRole.ASSISTANT, password_hash),
        practice_id=practice.id,
    )


@router.post("/dossiers/{dossier_id}/expire-invitation", status_code=204)
async def expire_invitation(context: RequestContext, dossier_id: UUID) -> None:
    await context.db.execute(
        update(Invitation)
        .where(Invitation.dossier_id == dossier_id, Invitation.status == InvitationStatus.PENDING)
        .values(expires_at=get_now() - timedelta(minutes=1))
    )


async def _create_staff(
    context: Context, practice: Practice, role: StaffRole, password_hash: str
) -> Login:
    user = User(email=f"{role}-{secrets.token_hex(4)}@delinde.example", password_hash=password_hash)
    context.db.add(user)
    await context.db.flush()
    context.db.add(
        Staff(practice_id=practice.id, user_id=user.id, name=STAFF_NAMES[role], role=role)
    )
    return Login(email=user.email, password=SAMPLE_PASSWORD)
