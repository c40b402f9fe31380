"""The accounts and invite codes that the development server prints."""

SAMPLE_PASSWORD = "kiem-test-wachtwoord"  # noqa: S105 - a published login for invented data
SAMPLE_LOGINS = {
    "marit@delinde.example": "console: admin",
    "fenna@delinde.example": "console: midwife at two practices",
    "sanne@example.org": "app: week 21, with scans and a pregnancy card",
    "elif@example.org": "app: two practices",
    "lotte@example.org": "app: no dossier",
    "eva@example.org": "app: archived dossier",
}
PENDING_INVITE_CODE = "MAUD2345"
EXPIRED_INVITE_CODE = "VERA2345"
SAMPLE_INVITE_CODES = {PENDING_INVITE_CODE: "pending", EXPIRED_INVITE_CODE: "expired"}
