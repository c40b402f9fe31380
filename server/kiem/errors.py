"""The API's stable error codes, and the exception that carries one."""

from enum import StrEnum


class ErrorCode(StrEnum):
    """Each member is declared as its code and its HTTP status."""

    status_code: int

    def __new__(cls, code: str, status_code: int) -> "ErrorCode":
        member = str.__new__(cls, code)
        member._value_ = code
        member.status_code = status_code
        return member

    UNAUTHENTICATED = "unauthenticated", 401
    INVALID_CREDENTIALS = "invalid_credentials", 401
    FORBIDDEN = "forbidden", 403
    WRONG_PASSWORD = "wrong_password", 403
    INVITE_FOR_OTHER_ACCOUNT = "invite_for_other_account", 403
    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    ACCOUNT_EXISTS = "account_exists", 409
    VERSION_CONFLICT = "version_conflict", 409
    ALREADY_CREATED = "already_created", 409
    ALREADY_LINKED = "already_linked", 409
    ALREADY_STAFF = "already_staff", 409
    LAST_ADMIN = "last_admin", 409
    INVALID_STATUS_CHANGE = "invalid_status_change", 409
    CONTACT_MISSING = "contact_missing", 409
    CHALLENGE_EXPIRED = "challenge_expired", 410
    INVITE_INVALID = "invite_invalid", 410
    RESET_INVALID = "reset_invalid", 410
    REQUEST_TOO_LARGE = "request_too_large", 413
    FILE_TOO_LARGE = "file_too_large", 413
    VALIDATION_FAILED = "validation_failed", 422
    IMAGE_TOO_MANY_PIXELS = "image_too_many_pixels", 422
    FILE_EMPTY = "file_empty", 422
    FILE_DAMAGED = "file_damaged", 422
    FILE_HEIC = "file_heic", 422
    FILE_DICOM = "file_dicom", 422
    FILE_WORD = "file_word", 422
    FILE_NOT_IMAGE = "file_not_image", 422
    FILE_NOT_PDF = "file_not_pdf", 422
    PDF_PASSWORD_PROTECTED = "pdf_password_protected", 422
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    SERVICE_UNAVAILABLE = "service_unavailable", 503


class FieldErrorCode(StrEnum):
    REQUIRED = "required"
    INVALID = "invalid"
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"
    OUT_OF_RANGE = "out_of_range"
    INVALID_EMAIL = "invalid_email"
    INVALID_PHONE = "invalid_phone"
    INVALID_POSTCODE = "invalid_postcode"
    INVALID_CHARACTERS = "invalid_characters"
    DUE_DATE_OUT_OF_RANGE = "due_date_out_of_range"
    DATE_OF_BIRTH_MISMATCH = "date_of_birth_mismatch"
    WRONG_CODE = "wrong_code"


class ApiError(Exception):
    """An expected failure. `detail` is technical English and holds no personal data."""

    def __init__(
        self,
        code: ErrorCode,
        detail: str,
        *,
        fields: dict[str, FieldErrorCode] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.fields = fields or {}
        self.headers = headers


class FieldError(ApiError):
    """A validation failure of one request field, named in camelCase."""

    def __init__(self, field: str, code: FieldErrorCode) -> None:
        super().__init__(ErrorCode.VALIDATION_FAILED, f"{field}: {code}", fields={field: code})
