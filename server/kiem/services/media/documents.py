"""Documents, as staff see and edit them."""

from collections.abc import Sequence
from uuid import UUID

from kiem.access.staff import (
    get_staff_item,
    lock_staff_dossier,
    read_staff_dossier,
    select_staff_items,
)
from kiem.clock import get_now
from kiem.context import Context, release_connection
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.dossier import Dossier
from kiem.models.media import Document
from kiem.models.practice import Staff
from kiem.schemas.documents import DocumentUpdate, DocumentUpload
from kiem.services.changes import (
    assign_values,
    check_version,
    find_retried_row,
    record_item_change,
)
from kiem.services.media.file_names import normalize_upload_name
from kiem.services.media.pdf_inspection import count_pdf_pages
from kiem.services.media.stored_files import check_upload_size, delete_files, store_file
from kiem.services.media.threads import run_decoder


async def list_documents(context: Context, staff: Staff, dossier_id: UUID) -> Sequence[Document]:
    dossier = await read_staff_dossier(context, staff, dossier_id, AuditObjectType.DOCUMENT)
    documents = await context.db.scalars(
        select_staff_items(Document, dossier).order_by(Document.created_at.desc(), Document.id)
    )
    return documents.all()


async def add_document(
    context: Context, staff: Staff, dossier_id: UUID, upload: DocumentUpload
) -> Document:
    await lock_staff_dossier(context, staff, dossier_id)
    # Releases the connection and the lock for the slow part; the row is loaded again after it.
    await context.db.close()

    check_upload_size(upload.file)
    page_count = await run_decoder(count_pdf_pages, upload.file.file)
    storage_key = await store_file(context.gateways.storage, upload.file.file, ".pdf")

    dossier = await lock_staff_dossier(context, staff, dossier_id)
    values = upload.model_dump(exclude={"file"}) | {
        "dossier_id": dossier.id,
        "file_name": normalize_upload_name(upload.file.filename),
        "bytes": upload.file.size,
        "page_count": page_count,
        "deleted_at": None,
    }
    if existing_document := await find_retried_row(context, Document, upload.id, values):
        await release_connection(context)
        await delete_files(context.gateways.storage, [storage_key])
        return existing_document
    document = Document(storage_key=storage_key, **values)
    context.db.add(document)
    await record_item_change(context, staff, dossier, document, AuditAction.CREATE)
    return document


async def update_document(
    context: Context, staff: Staff, dossier: Dossier, document_id: UUID, request: DocumentUpdate
) -> Document:
    document = await get_staff_item(context, Document, dossier, document_id)
    check_version(document, request.version)
    assign_values(document, request.model_dump(exclude={"version"}))
    if context.db.is_modified(document):
        await record_item_change(context, staff, dossier, document, AuditAction.UPDATE)
    return document


async def delete_document(
    context: Context, staff: Staff, dossier: Dossier, document_id: UUID
) -> None:
    document = await get_staff_item(context, Document, dossier, document_id)
    document.deleted_at = get_now()
    await record_item_change(context, staff, dossier, document, AuditAction.DELETE)
