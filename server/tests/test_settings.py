import pytest
from pydantic import ValidationError

from kiem.settings import ProductionSettings


def list_refused_settings(**values):
    with pytest.raises(ValidationError) as error_info:
        ProductionSettings(**values)
    return [error["loc"][0] for error in error_info.value.errors()]


def test_missing_secret_key_is_refused(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    assert "secret_key" in list_refused_settings()


@pytest.mark.parametrize("secret_key", ["changeme", "a" * 64, "secret" * 10])
def test_weak_secret_key_is_refused(secret_key):
    assert "secret_key" in list_refused_settings(secret_key=secret_key)


def test_public_url_without_tls_is_refused():
    assert "public_url" in list_refused_settings(public_url="http://kiem.example")


def test_second_factor_is_on_by_default():
    assert ProductionSettings.model_fields["second_factor_enabled"].default is True
