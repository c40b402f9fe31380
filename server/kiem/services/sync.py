"""The app's reads. Each is one statement, so it sees one snapshot and needs no transaction."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any, NoReturn
from uuid import UUID

from asyncpg import Record
from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Text,
    bindparam,
    cast,
    func,
    literal_column,
    select,
)

from kiem.access.audit import Activity, is_client_read_logged, record_activity
from kiem.access.client import is_shared_item, refuse_client, select_client_dossiers
from kiem.access.sessions import authenticate_caller
from kiem.compiled_query import CompiledQuery
from kiem.context import Resources, open_context
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.dossier import Dossier, DossierItem
from kiem.services.columns import build_json_array
from kiem.tokens import AccessClaims

EPOCH = datetime.fromtimestamp(0, UTC)
CLIENT_DOSSIERS = select_client_dossiers(bindparam("session_id"))
DOSSIER_CURSOR = cast(
    cast(func.extract("epoch", Dossier.client_changed_at) * 1_000_000, BigInteger), Text
)


@dataclass(frozen=True)
class SyncReader:
    """A caller whose session is checked by the statement that it runs."""

    resources: Resources
    claims: AccessClaims
    network_address: str | None

    async def fetch_rows(self, query: CompiledQuery, **parameters: object) -> list[Record]:
        """Run `query`, which must start from `CLIENT_DOSSIERS`."""
        parameters["session_id"] = self.claims.session_id
        async with self.resources.database.autocommit_engine.connect() as connection:
            return await query.fetch_rows(connection, parameters)

    async def record_reads(self, activities: Sequence[Activity]) -> None:
        """Log `activities`. Raises 401 when the session has ended."""
        async with open_context(self.resources, self.network_address) as context:
            caller = await authenticate_caller(context, self.claims)
            for activity in activities:
                await record_activity(context, caller.actor, activity)

    async def refuse_read(self, activity: Activity) -> NoReturn:
        """Raise 401 when the session has ended, and else 404."""
        async with open_context(self.resources, self.network_address) as context:
            await refuse_client(context, await authenticate_caller(context, self.claims), activity)


class SyncListQuery:
    """Lists one kind of shared item as a `SyncList`.

    PostgreSQL renders the JSON: building rows and models in Python costs more than the query.
    """

    def __init__(
        self, model: type[DossierItem], item_json: ColumnElement[Any], object_type: AuditObjectType
    ) -> None:
        shared_items = select(model).where(is_shared_item(model)).correlate(Dossier)
        changed_items = shared_items.where(model.updated_at > bindparam("since"))
        list_json = func.json_build_object(
            literal_column("'items'"),
            changed_items.with_only_columns(build_json_array(item_json)).scalar_subquery(),
            literal_column("'ids'"),
            shared_items.with_only_columns(build_json_array(model.id)).scalar_subquery(),
            literal_column("'cursor'"),
            DOSSIER_CURSOR,
        )
        self.object_type = object_type
        self.query = CompiledQuery(
            CLIENT_DOSSIERS.where(Dossier.id == bindparam("dossier_id")).with_only_columns(
                cast(list_json, Text).label("body"),
                is_client_read_logged(object_type).label("is_logged"),
            )
        )

    async def fetch_json(self, reader: SyncReader, dossier_id: UUID, since: str | None) -> str:
        since_time = EPOCH + timedelta(microseconds=int(since or 0))
        rows = await reader.fetch_rows(self.query, dossier_id=dossier_id, since=since_time)
        activity = Activity(AuditAction.READ, self.object_type, dossier_id)
        if not rows:
            await reader.refuse_read(activity)
        if not rows[0]["is_logged"]:
            await reader.record_reads([activity])
        body: str = rows[0]["body"]
        return body
