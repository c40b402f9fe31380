"""A client exports what is shared with her; staff export the whole dossier."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from zipstream import ZipStream

from kiem.access.client import read_client_dossier
from kiem.access.sessions import Caller
from kiem.access.staff import read_staff_dossier
from kiem.clock import get_today
from kiem.context import Context, release_connection
from kiem.gateways.storage import StorageGateway
from kiem.models.audit import AuditAction
from kiem.models.practice import Staff
from kiem.models.user import Language, User
from kiem.services.exports.contents import ExportContents, collect_contents
from kiem.services.exports.summary import render_summary
from kiem.services.media.file_names import build_file_name
from kiem.services.media.threads import run_storage_call


@dataclass(frozen=True)
class Archive:
    """Iterating `stream` blocks on storage, and holds one chunk of one file at a time."""

    file_name: str
    stream: ZipStream


async def export_client_dossier(context: Context, caller: Caller, dossier_id: UUID) -> Archive:
    dossier = await read_client_dossier(context, caller, dossier_id, action=AuditAction.EXPORT)
    result = await context.db.execute(select(User.language).where(User.id == caller.user_id))
    language = result.scalar_one()
    contents = await collect_contents(context, dossier, language, is_for_client=True)
    return await _create_archive(context, contents, {language})


async def export_staff_dossier(context: Context, staff: Staff, dossier_id: UUID) -> Archive:
    """Summarise in Dutch and in the client's language: the copy may go to her or to a colleague."""
    dossier = await read_staff_dossier(context, staff, dossier_id, action=AuditAction.EXPORT)
    contents = await collect_contents(context, dossier, Language.NL, is_for_client=False)
    return await _create_archive(context, contents, {Language.NL, dossier.language})


async def _create_archive(
    context: Context, contents: ExportContents, languages: set[Language]
) -> Archive:
    await release_connection(context)
    stream = await run_storage_call(_build_stream, context.gateways.storage, contents, languages)
    dossier = contents.data.dossier
    title = f"Kiem {get_today()} {dossier.given_name} {dossier.family_name}"
    return Archive(build_file_name(title, ".zip"), stream)


def _build_stream(
    storage: StorageGateway, contents: ExportContents, languages: set[Language]
) -> ZipStream:
    """Request every size first, so that a storage outage gives an error and no partial archive."""
    stream = ZipStream(sized=True)
    for language in sorted(languages):
        stream.add(render_summary(contents.data, language), f"summary-{language}.html")
    stream.add(contents.data.model_dump_json(by_alias=True, indent=2), "dossier.json")
    for path, key in contents.keys_by_path.items():
        stream.add(storage.stream_object(key), path, size=storage.get_object_size(key))
    return stream
