"""Invented practices, clients and dossiers for development, dated relative to today."""

from dev.sample_data.logins import SAMPLE_INVITE_CODES, SAMPLE_LOGINS, SAMPLE_PASSWORD
from dev.sample_data.seeding import seed_sample_data

__all__ = ["SAMPLE_INVITE_CODES", "SAMPLE_LOGINS", "SAMPLE_PASSWORD", "seed_sample_data"]
