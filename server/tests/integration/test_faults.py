"""Nothing acknowledged is lost, reading works where it can, and no process needs a restart."""

from concurrent.futures import ThreadPoolExecutor

import httpx
import psutil
import pytest

from dev.production_server import wait_until_ready
from kiem.services.accounts.rate_limits import LOGIN_BY_ACCOUNT_AND_NETWORK
from tests.accounts.steps import get_error
from tests.integration import users
from tests.integration.deployment import API_WORKER_COUNT
from tests.integration.waiting import wait_until

pytestmark = pytest.mark.integration

# With this many requests, each of the two workers is all but sure to answer one.
REQUEST_COUNT = 10


def assert_invite_is_sent_once(deployment, admin, dossier):
    wait_until(lambda: admin.get_invite_state(dossier) == "sent")
    assert len(deployment.mail.get_texts(dossier.email)) == 1


def assert_client_downloads(admin, client, document_id, pdf):
    admin.share_document(client.dossier, document_id)
    assert users.request_link(client.get_document_link()).content == pdf


def kill_api_workers(deployment):
    """Uvicorn's supervisor, which stays alive, starts new ones."""
    for process in psutil.Process(deployment.api.process.pid).children():
        if "--multiprocessing-fork" in process.cmdline():
            process.kill()


def test_mail_of_a_killed_worker_is_sent_by_the_next(deployment, admin):
    email = users.create_email()
    deployment.mail.recipients_to_stall.add(email)
    dossier = admin.invite_client(email)
    wait_until(lambda: email not in deployment.mail.recipients_to_stall)

    with deployment.worker.cause_outage():
        assert admin.get_invite_state(dossier) == "sending"

    assert_invite_is_sent_once(deployment, admin, dossier)


def test_smtp_outage_postpones_an_invite(deployment, admin):
    with deployment.mail.cause_outage():
        dossier = admin.invite_client()
        wait_until(lambda: "delivery_postponed" in deployment.log_path.read_text())
        assert admin.get_invite_state(dossier) == "sending"

    assert_invite_is_sent_once(deployment, admin, dossier)


def test_client_signs_in_and_reads_without_redis(deployment, api, client):
    with deployment.redis.cause_outage():
        challenge = users.start_sign_in(api, client.dossier.email)
        code = deployment.mail.wait_for_match(client.dossier.email, users.SIGN_IN_CODE_PATTERN)
        headers = users.answer_challenge(api, challenge, code)

        assert len(api.get("/dossiers", headers=headers).json()) == 1


def test_worker_resumes_after_a_redis_restart(deployment, admin):
    deployment.redis.stop()
    deployment.redis.start()

    assert_invite_is_sent_once(deployment, admin, admin.invite_client())


def test_sign_in_is_limited_without_redis(deployment, api):
    # Each worker counts for itself.
    limit = LOGIN_BY_ACCOUNT_AND_NETWORK.rate.amount * API_WORKER_COUNT

    with deployment.redis.cause_outage():
        statuses = users.request_wrong_logins(api, limit + 1)

    assert set(statuses) == {401, 429}


def test_upload_refused_without_storage_can_be_repeated(
    deployment, admin, client, pdf, document_id
):
    with deployment.storage.cause_outage():
        response = admin.post_document(client.dossier, document_id, pdf)
        assert get_error(response) == (503, "service_unavailable")
        assert admin.list_document_ids(client.dossier) == []
        assert client.request_documents().status_code == 200

    admin.post_document(client.dossier, document_id, pdf).raise_for_status()
    assert_client_downloads(admin, client, document_id, pdf)


def test_everything_resumes_after_a_postgres_crash(
    deployment, api, admin, client, pdf, document_id
):
    admin.post_document(client.dossier, document_id, pdf).raise_for_status()

    with users.open_live_socket(deployment, client) as websocket:
        with deployment.postgres.cause_outage():
            assert get_error(client.request_documents()) == (503, "service_unavailable")
            assert api.get("/health/ready").status_code == 503
            assert api.get("/health/live").status_code == 200
        assert users.receive_event_type(websocket) == "sync"

    assert {client.request_documents().status_code for _ in range(REQUEST_COUNT)} == {200}
    assert_client_downloads(admin, client, document_id, pdf)
    assert_invite_is_sent_once(deployment, admin, admin.invite_client())


def test_upload_to_a_killed_api_can_be_repeated(deployment, admin, client, pdf, document_id):
    deployment.storage.drops_responses = True
    with ThreadPoolExecutor() as executor:
        upload = executor.submit(admin.post_document, client.dossier, document_id, pdf)
        # The file is stored now, and its row is not.
        wait_until(lambda: deployment.storage.dropped_chunk_count)
        kill_api_workers(deployment)
    deployment.storage.drops_responses = False

    assert isinstance(upload.exception(), httpx.TransportError)
    wait_until_ready(deployment.api.url)
    assert admin.list_document_ids(client.dossier) == []
    admin.post_document(client.dossier, document_id, pdf).raise_for_status()
    assert_client_downloads(admin, client, document_id, pdf)
