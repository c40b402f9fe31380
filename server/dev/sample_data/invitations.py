"""Invitations in each state that the console shows."""

from datetime import timedelta

from dev.sample_data.clients import SampleClient
from kiem.clock import get_now
from kiem.crypto import hash_secret
from kiem.invite_codes import generate_invite_code
from kiem.models.dossier import Dossier
from kiem.models.invitation import (
    INVITATION_LIFETIME,
    MAX_DATE_OF_BIRTH_ATTEMPTS,
    DeliveryStatus,
    Invitation,
    InvitationChannel,
    InvitationStatus,
)
from kiem.schemas.dossiers import InviteState
from kiem.settings import Settings


def create_invitation(settings: Settings, client: SampleClient, dossier: Dossier) -> Invitation:
    invitation = Invitation(
        dossier_id=dossier.id,
        channel=InvitationChannel.EMAIL,
        target=client.email,
        code_hash=hash_secret(settings, client.invite_code or generate_invite_code()),
        delivery_status=DeliveryStatus.SENT,
        created_at=get_now() - timedelta(days=2),
    )
    match client.invite_state:
        case InviteState.ACCEPTED:
            invitation.status = InvitationStatus.ACCEPTED
            invitation.created_at = dossier.created_at
            invitation.accepted_at = dossier.created_at + timedelta(hours=3)
        case InviteState.SENDING:
            invitation.delivery_status = DeliveryStatus.PENDING
            invitation.created_at = get_now()
        case InviteState.UNDELIVERED:
            invitation.delivery_status = DeliveryStatus.FAILED
        case InviteState.EXPIRED:
            invitation.created_at -= INVITATION_LIFETIME
        case InviteState.REVOKED:
            invitation.status = InvitationStatus.REVOKED
        case InviteState.BLOCKED:
            invitation.status = InvitationStatus.REVOKED
            invitation.wrong_date_of_birth_count = MAX_DATE_OF_BIRTH_ATTEMPTS
    invitation.expires_at = invitation.created_at + INVITATION_LIFETIME
    return invitation
