"""Turns every failure into an `ErrorResponse`."""

import asyncpg
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from sqlalchemy import exc as sqlalchemy_errors
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from kiem.errors import ApiError, ErrorCode, FieldErrorCode
from kiem.gateways.storage import StorageError
from kiem.schemas.base import ErrorResponse

FIELD_ERROR_CODES = {
    "missing": FieldErrorCode.REQUIRED,
    "string_too_short": FieldErrorCode.TOO_SHORT,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "too_long": FieldErrorCode.TOO_LONG,
    "string_unicode": FieldErrorCode.INVALID_CHARACTERS,
    "greater_than_equal": FieldErrorCode.OUT_OF_RANGE,
    "less_than_equal": FieldErrorCode.OUT_OF_RANGE,
    **{code.value: code for code in FieldErrorCode},
}
HTTP_ERROR_CODES = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}
OUTAGE_ERRORS = (
    OSError,
    StorageError,
    asyncpg.OperatorInterventionError,
    asyncpg.PostgresConnectionError,
    asyncpg.TooManyConnectionsError,
    sqlalchemy_errors.TimeoutError,
)


def create_error_response(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, detail=error.detail, fields=error.fields)
    return JSONResponse(body.model_dump(), error.code.status_code, error.headers)


def translate_unexpected_error(error: Exception) -> ApiError:
    is_disconnect = isinstance(error, sqlalchemy_errors.DBAPIError) and error.connection_invalidated
    if is_disconnect or isinstance(error, OUTAGE_ERRORS):
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "a backing service is unreachable")
    return ApiError(ErrorCode.INTERNAL_ERROR, "unexpected error; see the log for X-Request-Id")


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> Response:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        fields = {
            _get_field_name(item["loc"]): FIELD_ERROR_CODES.get(
                item["type"], FieldErrorCode.INVALID
            )
            for item in error.errors()
        }
        detail = "; ".join(f"{name}: {code}" for name, code in fields.items())
        return create_error_response(ApiError(ErrorCode.VALIDATION_FAILED, detail, fields=fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> Response:
        # FastAPI wraps whatever is raised while it reads the body, the size limit included.
        if isinstance(error.__cause__, ApiError):
            return create_error_response(error.__cause__)
        code = HTTP_ERROR_CODES.get(error.status_code, ErrorCode.VALIDATION_FAILED)
        headers = dict(error.headers or {})
        return create_error_response(ApiError(code, error.detail, headers=headers))

    @app.exception_handler(StaleDataError)
    async def handle_stale_data(_: Request, __: StaleDataError) -> Response:
        return create_error_response(ApiError(ErrorCode.VERSION_CONFLICT, "row has changed"))


def _get_field_name(location: tuple[str | int, ...]) -> str:
    name = next(part for part in reversed(location) if isinstance(part, str))
    return to_camel(name) if "_" in name else name
