"""Creates committed rows. Keyword arguments override any column."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from kiem.clock import get_now, get_today
from kiem.crypto import hash_secret
from kiem.invite_codes import generate_invite_code
from kiem.models.appointment import Appointment, AppointmentType
from kiem.models.dossier import Dossier
from kiem.models.invitation import Invitation, InvitationChannel
from kiem.models.practice import Practice, Staff, StaffRole
from kiem.models.user import SessionAudience, User, UserSession
from kiem.tokens import AccessClaims, encode_access_token


@dataclass
class Scenario:
    """A practice, its midwife, and a client with a linked dossier; both are signed in."""

    practice: Practice
    midwife: Staff
    client: User
    dossier: Dossier
    staff_headers: dict
    client_headers: dict

    @property
    def practice_url(self):
        return f"/staff/practices/{self.practice.id}"

    @property
    def dossier_url(self):
        return f"{self.practice_url}/dossiers/{self.dossier.id}"


class Factory:
    def __init__(self, resources):
        self.settings = resources.settings
        self.create_session = resources.database.create_session

    async def save(self, row):
        async with self.create_session.begin() as db:
            db.add(row)
        return row

    async def reload(self, row):
        async with self.create_session() as db:
            return await db.get(type(row), row.id)

    async def update(self, row, **values):
        async with self.create_session.begin() as db:
            current_row = await db.get(type(row), row.id)
            for name, value in values.items():
                setattr(current_row, name, value)
        return current_row

    async def fetch_all(self, statement):
        async with self.create_session() as db:
            return list(await db.scalars(statement))

    async def create_practice(self, **values):
        defaults = {
            "name": "Verloskundigen De Linde",
            "street": "Lindelaan 12",
            "postcode": "3581 AB",
            "city": "Utrecht",
            "phone": "+31301234567",
            "email": "info@delinde.example",
        }
        return await self.save(Practice(**defaults | values))

    async def create_user(self, **values):
        defaults = {"email": f"{uuid4().hex}@example.org", "password_hash": "unusable"}
        return await self.save(User(**defaults | values))

    async def create_staff(self, practice, user=None, **values):
        user = user or await self.create_user()
        defaults = {"name": "Fenna Bakker", "role": StaffRole.MIDWIFE}
        return await self.save(Staff(practice_id=practice.id, user_id=user.id, **defaults | values))

    async def create_dossier(self, practice, **values):
        start_date = get_today() - timedelta(days=70)
        defaults = {
            "given_name": "Sanne",
            "family_name": "de Vries",
            "email": f"{uuid4().hex}@example.org",
            "search_text": "sanne de vries",
            "start_date": start_date,
            "due_date": start_date + timedelta(days=280),
        }
        return await self.save(Dossier(practice_id=practice.id, **defaults | values))

    async def create_appointment(self, dossier, **values):
        defaults = {
            "starts_at": get_now() + timedelta(days=3),
            "duration_min": 20,
            "type": AppointmentType.CHECKUP,
            "shared": True,
            "updated_at": dossier.client_changed_at,
        }
        return await self.save(
            Appointment(dossier_id=dossier.id, practice_id=dossier.practice_id, **defaults | values)
        )

    async def create_invitation(self, dossier, code=None, **values):
        defaults = {
            "channel": InvitationChannel.EMAIL,
            "target": dossier.email,
            "code_hash": hash_secret(self.settings, code or generate_invite_code()),
        }
        return await self.save(Invitation(dossier_id=dossier.id, **defaults | values))

    async def create_headers(self, user_id, audience=SessionAudience.APP, **values):
        """Start a session and return the headers that authenticate a request with it."""
        session = await self.save(UserSession(user_id=user_id, audience=audience, **values))
        token = encode_access_token(self.settings, AccessClaims(user_id, session.id))
        return {"Authorization": f"Bearer {token}"}

    async def create_staff_headers(self, staff):
        return await self.create_headers(staff.user_id, SessionAudience.CONSOLE, totp_verified=True)

    async def create_admin_headers(self, practice):
        admin = await self.create_staff(practice, name="Marit Visser", role=StaffRole.ADMIN)
        return await self.create_staff_headers(admin)

    async def create_scenario(self):
        practice = await self.create_practice()
        midwife = await self.create_staff(practice)
        client = await self.create_user()
        dossier = await self.create_dossier(practice, client_user_id=client.id, email=client.email)
        staff_headers = await self.create_staff_headers(midwife)
        client_headers = await self.create_headers(client.id)
        return Scenario(practice, midwife, client, dossier, staff_headers, client_headers)
