"""Configuration, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Literal, Self

from pydantic import Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

APP_ID = "nl.kiem.app"
SECRET_KEY_MIN_LENGTH = 32
SECRET_KEY_MIN_DISTINCT_CHARACTERS = 12


class Settings(BaseSettings):
    """What the application itself needs, whichever gateways it is given."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr
    database_pool_size: int = Field(default=10, ge=1)
    secret_key: SecretStr
    public_url: str
    # The origin of signed media links, as phones and browsers reach it.
    s3_public_url: str
    support_email: str
    second_factor_enabled: bool = True
    console_directory: Path | None = None
    ios_store_url: str | None = None
    android_store_url: str | None = None
    apple_team_id: str = ""
    # SHA-256 fingerprints of the Android signing certificates, separated by commas.
    android_certificate_fingerprints: str = ""

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        is_short = len(value) < SECRET_KEY_MIN_LENGTH
        if is_short or len(set(value)) < SECRET_KEY_MIN_DISTINCT_CHARACTERS:
            raise ValueError("SECRET_KEY is weak; generate one with `openssl rand -base64 48`")
        return secret_key

    @field_validator("public_url", "s3_public_url")
    @classmethod
    def strip_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")


class ProductionSettings(Settings):
    """Adds the addresses and credentials of the real gateways."""

    redis_url: SecretStr

    s3_endpoint_url: str
    s3_bucket: str
    s3_region: str = "us-east-1"
    s3_access_key_id: str
    s3_secret_access_key: SecretStr

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str
    # Such as "{digits}@sms.example"; `{number}` is the same number with its leading "+".
    sms_address_template: str = Field(pattern=r"^[^{}]*\{(number|digits)\}[^{}]*$")

    apns_key_file: Path | None = None
    apns_key_id: str = ""
    apns_url: str = "https://api.push.apple.com"
    fcm_credentials_file: Path | None = None
    fcm_url: str = "https://fcm.googleapis.com"

    @model_validator(mode="after")
    def require_apns_identifiers(self) -> Self:
        if self.apns_key_file and not (self.apns_key_id and self.apple_team_id):
            raise ValueError("APNS_KEY_FILE requires APNS_KEY_ID and APPLE_TEAM_ID")
        return self

    @field_validator("public_url", "s3_public_url")
    @classmethod
    def require_https(cls, url: str) -> str:
        if not url.startswith("https://"):
            raise ValueError("the address must start with https://")
        return url
