from uuid import uuid4

import pytest

from tests.accounts.steps import PASSWORD
from tests.integration import users
from tests.integration.deployment import run_deployment
from tests.media.sample_files import create_pdf


@pytest.fixture(scope="package")
def deployment(tmp_path_factory):
    with run_deployment(tmp_path_factory.mktemp("deployment") / "services.log") as deployment:
        yield deployment


@pytest.fixture(autouse=True)
def check_log(deployment):
    """Whatever a test causes, the API, the worker and their libraries log no personal data."""
    start_offset = deployment.log_path.stat().st_size
    yield
    log = deployment.log_path.read_bytes()[start_offset:].decode()
    print(log)
    for text in (users.PERSONAL_MARKER, users.NETWORK_PREFIX, PASSWORD):
        assert text not in log


@pytest.fixture(scope="package")
def api(deployment):
    with users.create_api_client(deployment) as api:
        yield api


@pytest.fixture(scope="package")
def admin(deployment, api):
    with users.create_api_client(deployment, users.create_practice(deployment, api)) as admin_api:
        yield users.Admin(admin_api)


@pytest.fixture
def client(deployment, api, admin):
    dossier = admin.invite_client()
    headers = users.accept_invite(deployment, api, dossier)
    with users.create_api_client(deployment, headers) as client_api:
        yield users.Client(client_api, dossier)


@pytest.fixture
def pdf():
    return create_pdf()


@pytest.fixture
def document_id():
    return str(uuid4())
