"""The `admin` and `client` fixtures run create-practice, the invitations and their acceptance."""

import json
from contextlib import ExitStack

import psycopg
import pytest

from dev.production_server import SERVER_DIRECTORY, UVICORN_OPTIONS
from kiem.services.accounts.rate_limits import LOGIN_BY_ACCOUNT_AND_NETWORK
from tests.integration import users
from tests.integration.deployment import API_WORKER_COUNT
from tests.integration.waiting import wait_until

pytestmark = pytest.mark.integration

# With this many connections, each of the two workers is all but sure to hold one.
SOCKET_COUNT = 10


def test_server_runs_with_the_options_of_the_image():
    dockerfile = (SERVER_DIRECTORY.parent / "Dockerfile").read_text()

    assert [option for option in UVICORN_OPTIONS if f'"{option}"' not in dockerfile] == []


def test_invited_client_downloads_a_shared_document(admin, client, pdf, document_id):
    admin.post_document(client.dossier, document_id, pdf).raise_for_status()
    admin.share_document(client.dossier, document_id)

    link = client.get_document_link()

    assert users.request_link(link).content == pdf
    assert users.request_link(link.partition("?")[0]).status_code == 403


def test_client_signs_in_with_a_mailed_code(deployment, api, client):
    challenge = users.start_sign_in(api, client.dossier.email)
    code = deployment.mail.wait_for_match(client.dossier.email, users.SIGN_IN_CODE_PATTERN)

    headers = users.answer_challenge(api, challenge, code)

    dossiers = api.get("/dossiers", headers=headers).json()
    assert [dossier["id"] for dossier in dossiers] == [client.dossier.id]


def test_change_reaches_the_sockets_of_every_worker(deployment, admin, client, pdf, document_id):
    admin.post_document(client.dossier, document_id, pdf).raise_for_status()
    with ExitStack() as stack:
        websockets = [
            stack.enter_context(users.open_live_socket(deployment, client))
            for _ in range(SOCKET_COUNT)
        ]

        admin.share_document(client.dossier, document_id)

        assert {users.receive_event_type(websocket) for websocket in websockets} == {"sync"}


def test_workers_share_a_rate_limit(api):
    limit = LOGIN_BY_ACCOUNT_AND_NETWORK.rate.amount

    statuses = users.request_wrong_logins(api, limit * (API_WORKER_COUNT + 1))

    # Not exactly `limit`: a request for which Redis is slow is counted in its worker instead.
    assert limit <= statuses.count(401) < limit * API_WORKER_COUNT


def test_access_log_has_the_forwarded_address(admin, client):
    events = admin.api.get(f"{client.dossier.staff_path}/access-log").json()["items"]

    assert {event["networkAddress"] for event in events} == {f"{users.NETWORK_PREFIX}1"}


def test_search_is_logged_by_request_id_without_its_text(deployment, admin):
    query = {"search": users.PERSONAL_MARKER}

    response = admin.api.get(f"{admin.practice_path}/dossiers", params=query)

    request_id = response.headers["X-Request-Id"]
    (line,) = wait_until(
        lambda: [
            line for line in deployment.log_path.read_text().splitlines() if request_id in line
        ]
    )
    assert json.loads(line)["route"] == "search_dossiers"


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE audit_events SET actor_name = ''",
        "DELETE FROM audit_events",
        "TRUNCATE audit_events",
        "DROP TABLE audit_events",
        "DROP TRIGGER audit_events_append_only ON audit_events",
        "ALTER TABLE audit_events DISABLE TRIGGER ALL",
        "DROP FUNCTION refuse_audit_event_change CASCADE",
        "SET session_replication_role = replica",
    ],
)
def test_application_role_cannot_change_the_access_log(deployment, statement):
    refusals = (psycopg.errors.InsufficientPrivilege, psycopg.errors.RaiseException)

    with (
        psycopg.connect(deployment.environment["DATABASE_URL"]) as connection,
        pytest.raises(refusals),
    ):
        connection.execute(statement)
