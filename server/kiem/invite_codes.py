import re
import secrets

# No 0, O, 1, I or L: people retype the code from a message.
ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8


def generate_invite_code() -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH))


def normalize_invite_code(text: str) -> str:
    """Return the form that is hashed: upper case, without spaces or hyphens of any kind."""
    return re.sub(r"[\W_]", "", text).upper()
