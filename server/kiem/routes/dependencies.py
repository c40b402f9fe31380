"""Parameters that routes declare to get a context, a caller or a staff member."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kiem.access.sessions import Caller, authenticate_caller, authorize_admin, authorize_staff
from kiem.access.staff import lock_staff_dossier
from kiem.context import Context, Resources, open_context
from kiem.errors import ApiError, ErrorCode
from kiem.models.dossier import Dossier
from kiem.models.practice import Staff
from kiem.services.sync import SyncReader
from kiem.tokens import AccessClaims, decode_access_token

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


def get_network_address(request: Request) -> str | None:
    """Uvicorn takes this from X-Forwarded-For when the peer is in FORWARDED_ALLOW_IPS."""
    return request.client.host if request.client else None


def decode_credentials(
    request: Request, credentials: HTTPAuthorizationCredentials | None
) -> AccessClaims:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "Authorization header has no Bearer token")
    return decode_access_token(get_resources(request).settings, credentials.credentials)


async def provide_context(request: Request) -> AsyncIterator[Context]:
    async with open_context(get_resources(request), get_network_address(request)) as context:
        yield context


# With the default scope the commit would run after the response, and a failure would go unseen.
RequestContext = Annotated[Context, Depends(provide_context, scope="function")]


async def require_caller(
    request: Request, context: RequestContext, credentials: Credentials
) -> Caller:
    return await authenticate_caller(context, decode_credentials(request, credentials))


async def find_caller(
    request: Request, context: RequestContext, credentials: Credentials
) -> Caller | None:
    return await require_caller(request, context, credentials) if credentials else None


CurrentCaller = Annotated[Caller, Depends(require_caller)]
OptionalCaller = Annotated[Caller | None, Depends(find_caller)]


async def require_staff(context: RequestContext, caller: CurrentCaller, practice_id: UUID) -> Staff:
    return await authorize_staff(context, caller, practice_id)


CurrentStaff = Annotated[Staff, Depends(require_staff)]


async def require_admin(context: RequestContext, staff: CurrentStaff) -> Staff:
    await authorize_admin(context, staff)
    return staff


CurrentAdmin = Annotated[Staff, Depends(require_admin)]


async def lock_dossier(context: RequestContext, staff: CurrentStaff, dossier_id: UUID) -> Dossier:
    return await lock_staff_dossier(context, staff, dossier_id)


LockedDossier = Annotated[Dossier, Depends(lock_dossier)]


async def provide_sync_reader(request: Request, credentials: Credentials) -> SyncReader:
    claims = decode_credentials(request, credentials)
    return SyncReader(get_resources(request), claims, get_network_address(request))


CurrentSyncReader = Annotated[SyncReader, Depends(provide_sync_reader)]
