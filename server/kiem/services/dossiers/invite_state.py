"""The state of a dossier's invite as staff see it, derived from its latest invitation."""

from sqlalchemy import case, func, select

from kiem.models.dossier import Dossier
from kiem.models.invitation import (
    MAX_DATE_OF_BIRTH_ATTEMPTS,
    DeliveryStatus,
    Invitation,
    InvitationStatus,
)
from kiem.schemas.dossiers import InviteState

LATEST_INVITATION = (
    select(Invitation)
    .where(Invitation.dossier_id == Dossier.id)
    .order_by(Invitation.created_at.desc())
    .limit(1)
)

INVITATION_STATE = case(
    # An accepted invitation of an unlinked dossier: the account was unlinked or deleted.
    (Invitation.status == InvitationStatus.ACCEPTED, InviteState.NONE.value),
    (Invitation.wrong_date_of_birth_count >= MAX_DATE_OF_BIRTH_ATTEMPTS, InviteState.BLOCKED.value),
    (Invitation.status == InvitationStatus.REVOKED, InviteState.REVOKED.value),
    (Invitation.delivery_status == DeliveryStatus.FAILED, InviteState.UNDELIVERED.value),
    (Invitation.expires_at <= func.now(), InviteState.EXPIRED.value),
    (Invitation.delivery_status == DeliveryStatus.PENDING, InviteState.SENDING.value),
    else_=InviteState.SENT.value,
)

INVITE_STATE = case(
    (Dossier.client_user_id.is_not(None), InviteState.ACCEPTED.value),
    else_=func.coalesce(
        LATEST_INVITATION.with_only_columns(INVITATION_STATE).scalar_subquery(),
        InviteState.NONE.value,
    ),
).label("invite_state")

FAILED_INVITE_STATES = [InviteState.UNDELIVERED, InviteState.EXPIRED, InviteState.BLOCKED]
OPEN_INVITE_STATES = [InviteState.SENDING, InviteState.SENT, *FAILED_INVITE_STATES]
