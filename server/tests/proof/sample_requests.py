"""A valid request for each route, on the rows of `Records`."""

import json
from dataclasses import dataclass, field
from datetime import timedelta
from uuid import uuid4

from fastapi.routing import iter_route_contexts

from kiem.clock import get_now, get_today
from kiem.routes.api import create_api
from tests.accounts.steps import NEW_PASSWORD, PASSWORD
from tests.media.sample_files import create_jpeg, create_pdf
from tests.proof.records import CODE

ROUTES = {route.name: route for route in iter_route_contexts(create_api().routes)}
# A WebSocket route has no methods.
HTTP_ROUTE_NAMES = [name for name, route in ROUTES.items() if route.methods]
READ_ROUTE_NAMES = [name for name in HTTP_ROUTE_NAMES if "GET" in ROUTES[name].methods]
FILES = {
    "upload_scan_image": ("echo.jpg", create_jpeg()),
    "upload_document": ("kaart.pdf", create_pdf()),
}
# The client's own dossier is linked, and a linked dossier cannot be invited.
INVITATION_ROUTE_NAMES = {"send_invitation", "revoke_invitation"}


@dataclass
class SampleRequest:
    method: str
    path_template: str
    path: dict
    query: dict = field(default_factory=dict)
    body: dict | None = None
    file: tuple[str, bytes] | None = None

    async def send(self, api, headers):
        url = self.path_template.format_map(self.path)
        options = {"params": self.query, "headers": headers}
        if self.file:
            return await api.post(url, data=self.body, files={"file": self.file}, **options)
        if self.body is None:
            return await api.request(self.method, url, **options)
        # The standard library escapes a lone surrogate; httpx would fail to encode it.
        options["headers"] = headers | {"Content-Type": "application/json"}
        return await api.request(self.method, url, content=json.dumps(self.body), **options)


def build_request(route_name, records):
    route = ROUTES[route_name]
    (method,) = route.methods
    path = {name: records.ids[name] for name in route.param_convertors}
    if route_name in INVITATION_ROUTE_NAMES:
        path["dossier_id"] = records.ids["invited_dossier_id"]
    today = get_today()
    agenda_period = {"from": str(today), "to": str(today + timedelta(days=6))}
    bodies = _build_account_bodies(records) | _build_staff_bodies(records)
    return SampleRequest(
        method,
        route.path,
        path,
        query=agenda_period if route_name == "list_agenda" else {},
        body=bodies.get(route_name),
        file=FILES.get(route_name),
    )


def _build_account_bodies(records):
    secrets = records.secrets
    new_email = f"{uuid4().hex}@example.org"
    return {
        "sign_in": {"email": records.client.email, "password": PASSWORD},
        "verify_second_factor": {"challengeToken": secrets["challenge"], "code": CODE},
        "resend_second_factor": {"challengeToken": secrets["challenge"], "channel": "email"},
        "refresh_session": {"refreshToken": secrets["refresh"]},
        "sign_out": {"refreshToken": secrets["refresh"]},
        "request_password_reset": {"email": records.client.email},
        "reset_password": {"token": secrets["reset"], "password": NEW_PASSWORD},
        "preview_invite": {"code": secrets["email_invite"]},
        "verify_invite_email": {"code": secrets["sms_invite"], "email": new_email},
        "accept_invite": {"code": secrets["email_invite"], "password": PASSWORD},
        "preview_staff_invite": {"token": secrets["staff_invite"]},
        "accept_staff_invite": {
            "token": secrets["staff_invite"],
            "name": "Noor Smit",
            "password": PASSWORD,
        },
        "update_me": {"language": "en"},
        "change_password": {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD},
        "verify_password": {"password": PASSWORD},
        "change_contact": {"password": PASSWORD, "channel": "email", "target": new_email},
        "confirm_contact": {"code": CODE},
        "register_device": {"token": uuid4().hex, "platform": "ios"},
        "create_feedback": {"kind": "support", "body": "De app opent niet."},
    }


def _build_staff_bodies(records):
    new_row = {"id": str(uuid4())}
    first_version = {"version": 1}
    dossier = {
        "givenName": "Maud",
        "familyName": "Jansen",
        "email": "maud@example.org",
        "language": "nl",
        "startDate": str(records.dossier.start_date),
        "dueDate": str(records.dossier.due_date),
    }
    appointment = {
        "startsAt": (get_now() + timedelta(days=5)).isoformat(),
        "durationMin": 30,
        "type": "scan",
        "shared": True,
    }
    study = {"date": str(get_today()), "kind": "twenty_week"}
    document = {"title": "Verwijsbrief", "kind": "other"}
    practice = {
        "name": "De Eik",
        "street": "Eikenlaan 1",
        "postcode": "1011 AB",
        "city": "Amsterdam",
        "phone": "020 123 4567",
        "email": "info@example.org",
    }
    return {
        "update_member": {"role": "assistant"},
        "invite_member": {"email": "noor@example.org", "role": "midwife"},
        "update_practice": first_version | practice,
        "search_duplicate_dossiers": {"email": records.dossier.email},
        "create_dossier": new_row | dossier,
        "update_dossier": first_version | dossier,
        "set_dossier_visibility": {"visible": False},
        "update_sharing": {
            "shared": False,
            "appointmentIds": [records.ids["appointment_id"]],
            "scanStudyIds": [records.ids["study_id"]],
            "documentIds": [records.ids["document_id"]],
        },
        "send_invitation": {"channel": "email"},
        "end_care": {"cancelAppointments": True},
        "create_appointment": new_row | appointment,
        "update_appointment": first_version | appointment,
        "change_appointment_status": first_version | {"status": "cancelled"},
        "create_scan_study": new_row | study,
        "update_scan_study": first_version | study,
        "upload_scan_image": new_row,
        "upload_document": new_row | document,
        "update_document": first_version | document,
    }
