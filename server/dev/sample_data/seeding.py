"""Writes the sample data to an empty database."""

from datetime import timedelta
from random import Random
from uuid import uuid4

from dev.sample_data.agenda import Agenda, PlannedVisit
from dev.sample_data.clients import SampleClient
from dev.sample_data.invitations import create_invitation
from dev.sample_data.logins import SAMPLE_LOGINS, SAMPLE_PASSWORD
from dev.sample_data.media import add_scan_studies, create_documents
from dev.sample_data.practices import PRACTICES, SamplePractice
from kiem.clock import get_now, get_start_of_day, get_today
from kiem.context import Context
from kiem.models.appointment import AppointmentStatus
from kiem.models.audit import ActorRole, AuditAction, AuditEvent, AuditObjectType, AuditOutcome
from kiem.models.dossier import PREGNANCY_LENGTH_DAYS, Dossier
from kiem.models.practice import Practice, Staff
from kiem.models.user import Language, User
from kiem.schemas.dossiers import InviteState
from kiem.services.accounts.passwords import hash_password
from kiem.services.dossiers.search import build_search_text

REGISTRATION_GESTATIONAL_DAYS = 42
DOCUMENTATION_NETWORK_ADDRESS = "192.0.2.10"


async def seed_sample_data(context: Context) -> None:
    """Add all sample rows to the transaction of `context`, and their files to storage."""
    users = create_users(await hash_password(SAMPLE_PASSWORD))
    context.db.add_all(users.values())
    await context.db.flush()
    random = Random(0)  # noqa: S311 - reproducible sample data, not a secret
    for sample_practice in PRACTICES:
        await seed_practice(context, sample_practice, users, random)


def create_users(password_hash: str) -> dict[str, User]:
    languages_by_email = dict.fromkeys(SAMPLE_LOGINS, Language.NL)
    for practice in PRACTICES:
        languages_by_email |= {member.email: Language.NL for member in practice.staff}
        languages_by_email |= {
            client.email: client.language
            for client in practice.clients
            if client.invite_state == InviteState.ACCEPTED
        }
    return {
        email: User(email=email, password_hash=password_hash, language=language)
        for email, language in languages_by_email.items()
    }


async def seed_practice(
    context: Context, sample: SamplePractice, users: dict[str, User], random: Random
) -> None:
    # The models have no relationships, so each flush puts parent rows before their children.
    db, storage = context.db, context.gateways.storage
    practice = Practice(**sample.columns)
    db.add(practice)
    await db.flush()
    staff = [
        Staff(practice_id=practice.id, user_id=users[item.email].id, name=item.name, role=item.role)
        for item in sample.staff
    ]
    dossiers = {
        client: create_dossier(practice, client, users.get(client.email), random)
        for client in sample.clients
    }
    db.add_all([*staff, *dossiers.values()])
    await db.flush()

    agenda = Agenda(random)
    for client, dossier in dossiers.items():
        visits = agenda.plan_visits(client, dossier)
        completed_visits = [
            visit for visit in visits if visit.appointment.status == AppointmentStatus.COMPLETED
        ]
        db.add_all(visit.appointment for visit in visits)
        db.add_all(create_read_event(random.choice(staff), visit) for visit in completed_visits)
        await add_scan_studies(context, client, completed_visits)
        db.add_all(await create_documents(storage, practice, client, dossier, completed_visits))
        if client.invite_state != InviteState.NONE:
            db.add(create_invitation(context.settings, client, dossier))
    await db.flush()


def create_dossier(
    practice: Practice, client: SampleClient, user: User | None, random: Random
) -> Dossier:
    now = get_now()
    start_date = get_today() - timedelta(client.gestational_days)
    # Seeded by address, so that a client of two practices has the same details in both.
    client_random = Random(client.email)  # noqa: S311 - reproducible sample data, not a secret
    date_of_birth = get_today() - timedelta(client_random.randint(23 * 365, 40 * 365))
    dossier = Dossier(
        id=uuid4(),
        practice_id=practice.id,
        client_user_id=user.id if user else None,
        label=client.label,
        given_name=client.given_name,
        family_name=client.family_name,
        email=client.email,
        phone=f"+3161234{client_random.randint(0, 9999):04}",
        language=client.language,
        # Accepting a documented code needs nothing but that code.
        date_of_birth=None if client.invite_code else date_of_birth,
        start_date=start_date,
        due_date=start_date + timedelta(PREGNANCY_LENGTH_DAYS),
        visible=client.visible,
        archived_at=now - timedelta(days=random.randint(2, 7)) if client.is_archived else None,
        created_at=get_start_of_day(start_date + timedelta(REGISTRATION_GESTATIONAL_DAYS)),
        changed_at=now,
        client_changed_at=now,
    )
    dossier.search_text = build_search_text(dossier)
    return dossier


def create_read_event(staff: Staff, visit: PlannedVisit) -> AuditEvent:
    return AuditEvent(
        occurred_at=visit.appointment.starts_at,
        action=AuditAction.READ,
        outcome=AuditOutcome.SUCCESS,
        actor_id=staff.user_id,
        actor_name=staff.name,
        actor_role=ActorRole(staff.role),
        practice_id=staff.practice_id,
        dossier_id=visit.appointment.dossier_id,
        object_type=AuditObjectType.DOSSIER,
        network_address=DOCUMENTATION_NETWORK_ADDRESS,
    )
