import pytest

from tests.accounts.invites.steps import CODE
from tests.accounts.steps import EMAIL


@pytest.fixture
async def dossier(factory, practice):
    return await factory.create_dossier(practice, email=EMAIL)


@pytest.fixture
async def invitation(factory, dossier):
    return await factory.create_invitation(dossier, CODE)
