"""`GET /dossiers`: the one request of a sync that finds nothing new."""

from kiem.access.audit import Activity, is_client_read_logged
from kiem.compiled_query import CompiledQuery
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.dossier import Dossier
from kiem.models.practice import Practice
from kiem.schemas.dossiers import ClientDossier
from kiem.schemas.practices import PracticeDetails
from kiem.services.columns import build_json_object, get_schema_columns
from kiem.services.sync import CLIENT_DOSSIERS, DOSSIER_CURSOR, SyncReader

SELECT_CLIENT_DOSSIERS = CompiledQuery(
    CLIENT_DOSSIERS.join(Practice)
    .with_only_columns(
        *get_schema_columns(ClientDossier, Dossier),
        DOSSIER_CURSOR.label("cursor"),
        build_json_object(PracticeDetails, Practice).label("practice"),
        is_client_read_logged(AuditObjectType.DOSSIER).label("is_logged"),
    )
    .order_by(Dossier.due_date.desc())
)


async def list_client_dossiers(reader: SyncReader) -> list[ClientDossier]:
    rows = await reader.fetch_rows(SELECT_CLIENT_DOSSIERS)
    unlogged_reads = [
        Activity(AuditAction.READ, AuditObjectType.DOSSIER, row["id"])
        for row in rows
        if not row["is_logged"]
    ]
    # No rows can also mean that the session has ended, which `record_reads` answers with 401.
    if unlogged_reads or not rows:
        await reader.record_reads(unlogged_reads)
    return [ClientDossier.model_validate(dict(row)) for row in rows]
