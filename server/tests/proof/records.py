"""A practice with one row of every kind, and a session for each kind of caller."""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum, auto
from io import BytesIO
from uuid import uuid4

from kiem.clock import get_now, get_today
from kiem.crypto import hash_secret
from kiem.invite_codes import generate_invite_code
from kiem.models.dossier import Dossier
from kiem.models.invitation import DeliveryStatus, InvitationChannel, StaffInvitation
from kiem.models.media import Document, DocumentKind, ScanImage, ScanStudy
from kiem.models.practice import Practice, StaffRole
from kiem.models.user import SessionAudience, User
from kiem.models.verification import (
    ContactVerification,
    PasswordReset,
    SecondFactorMethod,
    SignInChallenge,
)
from kiem.services.accounts.codes import CODE_LIFETIME, generate_token, hash_code
from kiem.services.accounts.sessions import start_session
from kiem.tokens import AccessClaims, encode_access_token
from tests.factories import Factory

CODE = "123456"


class Caller(StrEnum):
    ANONYMOUS = auto()
    SIGNED_OUT_ADMIN = auto()
    CLIENT = auto()
    OTHER_CLIENT = auto()
    ADMIN_IN_APP = auto()
    ADMIN_WITHOUT_TOTP = auto()
    OTHER_PRACTICE_ADMIN = auto()
    REMOVED_ADMIN = auto()
    ASSISTANT = auto()
    MIDWIFE = auto()
    ADMIN = auto()


@dataclass
class Records:
    client: User
    dossier: Dossier
    # A value for each path parameter of the API, and the ids that request bodies name.
    ids: dict[str, str]
    # Valid codes and tokens, by the name under which `sample_requests` reads them.
    secrets: dict[str, str]
    headers: dict[Caller, dict[str, str]]


class RecordsFactory(Factory):
    """Writes in the transaction of `context`, which is much faster than a commit for each row."""

    def __init__(self, context, password_hash):
        super().__init__(context)
        self._context = context
        self._password_hash = password_hash

    async def save(self, row):
        self._context.db.add(row)
        await self._context.db.flush()
        return row

    async def create_user(self, **values):
        """Each user has a password and a pending change of phone number."""
        user = await super().create_user(password_hash=self._password_hash, **values)
        await self.save(
            ContactVerification(
                user_id=user.id,
                channel=InvitationChannel.SMS,
                target="+31612345678",
                code_hash=hash_code(self.settings, user.id, CODE),
                expires_at=get_now() + CODE_LIFETIME,
            )
        )
        return user

    async def create_records(self):
        practice = await self.create_practice()
        client = await self.create_user()
        dossier = await self.create_dossier(practice, client_user_id=client.id, email=client.email)
        ids, tokens = await self.add_rows(dossier)
        return Records(
            client,
            dossier,
            ids={name: str(value) for name, value in ids.items()},
            secrets=tokens | await self._create_account_secrets(client),
            headers=await self._create_sessions(practice, client),
        )

    async def add_rows(self, dossier):
        """Add a row to each list of `dossier` and its practice. Return their ids and secrets."""
        item_ids = await self._create_items(dossier)
        practice_ids, tokens = await self._create_practice_rows(dossier.practice_id)
        ids = {"practice_id": dossier.practice_id, "dossier_id": dossier.id}
        return ids | practice_ids | item_ids, tokens

    async def _create_items(self, dossier):
        appointment = await self.create_appointment(dossier)
        await self.create_appointment(dossier, starts_at=get_now() - timedelta(days=2))
        study = await self.save(
            ScanStudy(dossier_id=dossier.id, date=get_today(), kind="dating", shared=True)
        )
        image = await self.save(
            ScanImage(
                study_id=study.id,
                storage_key=self._store_file(".jpg"),
                thumbnail_key=self._store_file(".jpg"),
                original_key=self._store_file(".jpg"),
                file_name="echo.jpg",
                width=1,
                height=1,
                bytes=1,
            )
        )
        document = await self._create_document(dossier)
        deleted_document = await self._create_document(dossier, deleted_at=get_now())
        return {
            "appointment_id": appointment.id,
            "study_id": study.id,
            "image_id": image.id,
            "key": image.storage_key,
            "thumbnail_key": image.thumbnail_key,
            "document_id": document.id,
            "document_key": document.storage_key,
            "item_id": deleted_document.id,
        }

    async def _create_document(self, dossier, **values):
        return await self.save(
            Document(
                dossier_id=dossier.id,
                title="Zwangerschapskaart",
                kind=DocumentKind.PREGNANCY_CARD,
                storage_key=self._store_file(".pdf"),
                file_name="kaart.pdf",
                bytes=1,
                page_count=1,
                shared=True,
                **values,
            )
        )

    def _store_file(self, extension):
        key = f"{secrets.token_hex(16)}{extension}"
        self._context.gateways.storage.put_object(key, BytesIO(b"x"))
        return key

    async def _create_practice_rows(self, practice_id):
        practice = await self._context.db.get(Practice, practice_id)
        tokens = {
            "email_invite": generate_invite_code(),
            "sms_invite": generate_invite_code(),
            "staff_invite": generate_token(),
        }
        invited_dossier = await self.create_dossier(practice)
        await self.create_invitation(invited_dossier, tokens["email_invite"])
        await self.create_invitation(
            await self.create_dossier(practice, phone="+31687654321"),
            tokens["sms_invite"],
            channel=InvitationChannel.SMS,
            target="+31687654321",
            delivery_status=DeliveryStatus.FAILED,
        )
        member = await self.create_staff(practice)
        staff_invitation = await self.save(
            StaffInvitation(
                practice_id=practice.id,
                email=f"{uuid4().hex}@example.org",
                role=StaffRole.MIDWIFE,
                code_hash=hash_secret(self.settings, tokens["staff_invite"]),
            )
        )
        ids = {
            "invited_dossier_id": invited_dossier.id,
            "member_id": member.id,
            "invitation_id": staff_invitation.id,
        }
        return ids, tokens

    async def _create_account_secrets(self, user):
        token = generate_token()
        columns = {
            "user_id": user.id,
            "token_hash": hash_secret(self.settings, token),
            "expires_at": get_now() + CODE_LIFETIME,
        }
        await self.save(PasswordReset(**columns))
        await self.save(
            SignInChallenge(
                audience=SessionAudience.APP,
                method=SecondFactorMethod.EMAIL,
                code_hash=hash_code(self.settings, user.id, CODE),
                **columns,
            )
        )
        session = await start_session(self._context, user, SessionAudience.APP)
        return {"reset": token, "challenge": token, "refresh": session.refresh_token}

    async def _create_sessions(self, practice, client):
        other_client = await self.create_user()
        await self.create_dossier(await self.create_practice(), client_user_id=other_client.id)
        admin, app_admin, unverified_admin, removed_admin = [
            await self.create_staff(practice, role=StaffRole.ADMIN) for _ in range(4)
        ]
        assistant = await self.create_staff(practice, role=StaffRole.ASSISTANT)
        signed_out_token = encode_access_token(self.settings, AccessClaims(admin.user_id, uuid4()))
        headers = {
            Caller.ANONYMOUS: {},
            Caller.SIGNED_OUT_ADMIN: {"Authorization": f"Bearer {signed_out_token}"},
            Caller.CLIENT: await self.create_headers(client.id),
            Caller.OTHER_CLIENT: await self.create_headers(other_client.id),
            Caller.ADMIN_IN_APP: await self.create_headers(app_admin.user_id),
            Caller.ADMIN_WITHOUT_TOTP: await self.create_headers(
                unverified_admin.user_id, SessionAudience.CONSOLE
            ),
            Caller.OTHER_PRACTICE_ADMIN: await self.create_admin_headers(
                await self.create_practice()
            ),
            Caller.REMOVED_ADMIN: await self.create_staff_headers(removed_admin),
            Caller.ASSISTANT: await self.create_staff_headers(assistant),
            Caller.MIDWIFE: await self.create_staff_headers(await self.create_staff(practice)),
            Caller.ADMIN: await self.create_staff_headers(admin),
        }
        await self._context.db.delete(removed_admin)
        return headers
