from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from pydantic import SecretStr

from kiem.clock import get_now
from kiem.errors import ApiError
from kiem.tokens import AccessClaims, decode_access_token, encode_access_token

CLAIMS = AccessClaims(user_id=uuid4(), session_id=uuid4())


@pytest.fixture
def used_token(settings):
    token = encode_access_token(settings, CLAIMS)
    decode_access_token(settings, token)
    return token


def test_token_is_valid_for_15_minutes(settings, used_token):
    with time_machine.travel(get_now() + timedelta(minutes=14)):
        assert decode_access_token(settings, used_token) == CLAIMS


def test_token_expires_although_it_was_verified_before(settings, used_token):
    with time_machine.travel(get_now() + timedelta(minutes=15, seconds=1)), pytest.raises(ApiError):
        decode_access_token(settings, used_token)


def test_token_of_another_secret_key_is_refused(settings, used_token):
    settings.secret_key = SecretStr("another-secret-key-0123456789-abcdefgh")

    with pytest.raises(ApiError):
        decode_access_token(settings, used_token)
