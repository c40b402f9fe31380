"""Sharing and unsharing items. The caller holds the dossier's lock."""

from uuid import UUID

from kiem.access.staff import get_staff_item
from kiem.clock import get_now
from kiem.context import Context
from kiem.models.appointment import Appointment
from kiem.models.audit import AuditAction
from kiem.models.dossier import Dossier, DossierItem
from kiem.models.media import Document, ScanStudy
from kiem.models.practice import Staff
from kiem.schemas.dossiers import SharingUpdate
from kiem.services.changes import record_item_change


async def update_sharing(
    context: Context, staff: Staff, dossier: Dossier, request: SharingUpdate
) -> None:
    ids_by_model: dict[type[DossierItem], list[UUID]] = {
        Appointment: request.appointment_ids,
        ScanStudy: request.scan_study_ids,
        Document: request.document_ids,
    }
    for model, item_ids in ids_by_model.items():
        for item_id in item_ids:
            item = await get_staff_item(context, model, dossier, item_id)
            await apply_sharing(context, staff, dossier, item, shared=request.shared)


async def apply_sharing(
    context: Context, staff: Staff, dossier: Dossier, item: DossierItem, *, shared: bool
) -> None:
    if item.shared == shared:
        return
    item.shared = shared
    item.shared_at = get_now() if shared else None
    if isinstance(item, Appointment):
        # It leaves or enters the client's list, so she has no earlier time to compare with.
        item.previous_starts_at = None
    action = AuditAction.SHARE if shared else AuditAction.UNSHARE
    await record_item_change(context, staff, dossier, item, action)
