"""Importing this package registers every table on `Base.metadata`."""

from kiem.models import (
    appointment,
    audit,
    dossier,
    invitation,
    media,
    outbox,
    practice,
    user,
    verification,
)

__all__ = [
    "appointment",
    "audit",
    "dossier",
    "invitation",
    "media",
    "outbox",
    "practice",
    "user",
    "verification",
]
