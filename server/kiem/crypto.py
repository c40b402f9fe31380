"""Keyed hashes and encryption, each under its own key derived from SECRET_KEY."""

import base64
import hmac

from cryptography.fernet import Fernet

from kiem.settings import Settings


def derive_key(settings: Settings, purpose: str) -> bytes:
    return hmac.digest(settings.secret_key.get_secret_value().encode(), purpose.encode(), "sha256")


def hash_secret(settings: Settings, secret: str) -> str:
    """Return the keyed hash by which a code or token is stored and looked up."""
    return hmac.digest(derive_key(settings, "lookup"), secret.encode(), "sha256").hex()


def encrypt_text(settings: Settings, text: str) -> str:
    return _create_cipher(settings).encrypt(text.encode()).decode()


def decrypt_text(settings: Settings, ciphertext: str) -> str:
    return _create_cipher(settings).decrypt(ciphertext).decode()


def _create_cipher(settings: Settings) -> Fernet:
    return Fernet(base64.urlsafe_b64encode(derive_key(settings, "encryption")))
