"""What the operator, an admin and a client do, through the production API alone."""

import json
import os
from contextlib import contextmanager
from dataclasses import dataclass
from urllib.parse import urlsplit
from uuid import uuid4

import httpx
import pyotp
from websockets.sync.client import connect

from kiem.clock import get_today
from tests.accounts.steps import PASSWORD, build_headers
from tests.integration.deployment import run_command
from tests.integration.waiting import TIMEOUT_SECONDS

# Every person's name, address and file carry this text, so that a log can be searched for them.
PERSONAL_MARKER = "vertrouwelijk"
NETWORK_PREFIX = "203.0.113."
INVITE_CODE_PATTERN = r"/invite\?lang=\w+#(\w{8})"
STAFF_TOKEN_PATTERN = r"/console/join#(\w+)"
SIGN_IN_CODE_PATTERN = r"\b(\d{6})\b"


def create_email():
    return f"{PERSONAL_MARKER}-{uuid4().hex}@example.org"


def create_api_client(deployment, headers=None, host_number=1):
    """Each request has a new connection, so requests spread over the API's workers."""
    return httpx.Client(
        base_url=deployment.api.url,
        headers={"X-Forwarded-For": f"{NETWORK_PREFIX}{host_number}"} | (headers or {}),
        limits=httpx.Limits(max_keepalive_connections=0),
        timeout=TIMEOUT_SECONDS,
    )


def post_json(api, path, **body):
    return api.post(path, json=body).raise_for_status().json()


@dataclass
class Dossier:
    id: str
    email: str
    staff_path: str


class Admin:
    def __init__(self, api):
        self.api = api
        (membership,) = api.get("/me").json()["memberships"]
        self.practice_path = f"/staff/practices/{membership['practiceId']}"

    def invite_client(self, email=None):
        dossier = post_json(
            self.api,
            f"{self.practice_path}/dossiers",
            id=str(uuid4()),
            givenName="Sanne",
            familyName=PERSONAL_MARKER,
            email=email or create_email(),
            language="nl",
            startDate=str(get_today()),
            inviteChannel="email",
        )
        path = f"{self.practice_path}/dossiers/{dossier['id']}"
        return Dossier(dossier["id"], dossier["email"], path)

    def get_invite_state(self, dossier):
        return self.api.get(dossier.staff_path).raise_for_status().json()["inviteState"]

    def post_document(self, dossier, document_id, content):
        return self.api.post(
            f"{dossier.staff_path}/documents",
            data={"id": document_id, "title": PERSONAL_MARKER, "kind": "pregnancy_card"},
            files={"file": (f"{PERSONAL_MARKER}.pdf", content)},
        )

    def share_document(self, dossier, document_id):
        body = {"shared": True, "documentIds": [document_id]}
        self.api.put(f"{dossier.staff_path}/sharing", json=body).raise_for_status()

    def list_document_ids(self, dossier):
        response = self.api.get(f"{dossier.staff_path}/documents").raise_for_status()
        return [document["id"] for document in response.json()]


class Client:
    def __init__(self, api, dossier):
        self.api = api
        self.dossier = dossier

    def request_documents(self):
        return self.api.get(f"/dossiers/{self.dossier.id}/documents")

    def get_document_link(self):
        (document,) = self.request_documents().raise_for_status().json()["items"]
        return self.api.get(f"/media/{document['storageKey']}/url").raise_for_status().json()["url"]


def request_link(url):
    """Do what the storage server's TLS proxy does: pass the request on with its Host header."""
    parts = urlsplit(url)
    storage_url = f"{os.environ['S3_ENDPOINT_URL']}{parts.path}?{parts.query}"
    return httpx.get(storage_url, headers={"Host": parts.netloc}, timeout=TIMEOUT_SECONDS)


def create_practice(deployment, api):
    """Run the operator's command and join as the first admin. Return her request headers."""
    email = create_email()
    run_command(
        deployment.environment,
        *["create-practice", "--name=De Linde", "--street=Lindelaan 12", "--postcode=3581AB"],
        *["--city=Utrecht", "--phone=0301234567", "--email=info@example.org"],
        f"--admin-email={email}",
    )
    token = deployment.mail.wait_for_match(email, STAFF_TOKEN_PATTERN)
    challenge = post_json(
        api, "/staff-invites/accept", token=token, name=PERSONAL_MARKER, password=PASSWORD
    )["secondFactor"]
    return answer_challenge(api, challenge, pyotp.parse_uri(challenge["totpUri"]).now())


def accept_invite(deployment, api, dossier):
    code = deployment.mail.wait_for_match(dossier.email, INVITE_CODE_PATTERN)
    return build_headers(post_json(api, "/invites/accept", code=code, password=PASSWORD))


def start_sign_in(api, email):
    return post_json(api, "/auth/login", email=email, password=PASSWORD)["secondFactor"]


def answer_challenge(api, challenge, code):
    token = challenge["challengeToken"]
    return build_headers(post_json(api, "/auth/second-factor", challengeToken=token, code=code))


def request_wrong_logins(api, count):
    """Return the statuses of `count` sign-ins to one unknown account."""
    body = {"email": create_email(), "password": PASSWORD}
    return [api.post("/auth/login", json=body).status_code for _ in range(count)]


@contextmanager
def open_live_socket(deployment, client):
    access_token = client.api.headers["Authorization"].removeprefix("Bearer ")
    url = f"{deployment.api.url.replace('http', 'ws')}/live"
    with connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS) as websocket:
        websocket.send(json.dumps({"accessToken": access_token}))
        assert receive_event_type(websocket) == "ready"
        yield websocket


def receive_event_type(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))["type"]
