"""One dossier as staff see and edit it."""

from datetime import date, timedelta

from sqlalchemy import ScalarSelect, func, select

from kiem.access.audit import Activity, record_activity
from kiem.clock import get_today
from kiem.context import Context
from kiem.errors import FieldError, FieldErrorCode
from kiem.models.appointment import Appointment
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.dossier import (
    MAX_DUE_DATE_ADJUSTMENT_DAYS,
    PREGNANCY_LENGTH_DAYS,
    Dossier,
    DossierItem,
)
from kiem.models.invitation import Invitation
from kiem.models.media import Document, ScanStudy
from kiem.models.practice import Staff
from kiem.models.user import User
from kiem.schemas.dossiers import (
    DossierCreate,
    DossierFields,
    DossierUpdate,
    InvitationSummary,
    ItemCounts,
    LinkedAccount,
    StaffDossier,
)
from kiem.services.changes import (
    assign_values,
    check_version,
    find_retried_row,
    mark_dossier_changed,
)
from kiem.services.columns import build_json_object, get_schema_columns
from kiem.services.dossiers.invitations import revoke_misaddressed_invitation, send_invitation
from kiem.services.dossiers.invite_state import INVITE_STATE, LATEST_INVITATION
from kiem.services.dossiers.search import build_search_text
from kiem.services.live import notify_client
from kiem.services.messages.push import queue_change_push

CLIENT_VISIBLE_FIELDS = ["label", "given_name", "family_name", "start_date", "due_date"]


def _count_items(model: type[DossierItem]) -> ScalarSelect[int]:
    is_current_item = (model.dossier_id == Dossier.id) & model.deleted_at.is_(None)
    return select(func.count(model.id)).where(is_current_item).scalar_subquery()


SELECT_STAFF_DOSSIER = select(
    *get_schema_columns(StaffDossier, Dossier),
    INVITE_STATE,
    LATEST_INVITATION.with_only_columns(build_json_object(InvitationSummary, Invitation))
    .scalar_subquery()
    .label("invitation"),
    select(build_json_object(LinkedAccount, User))
    .where(User.id == Dossier.client_user_id)
    .scalar_subquery()
    .label("linked_account"),
    build_json_object(
        ItemCounts,
        Dossier,
        appointments=_count_items(Appointment),
        scans=_count_items(ScanStudy),
        documents=_count_items(Document),
    ).label("counts"),
)


async def describe_dossier(context: Context, dossier: Dossier) -> StaffDossier:
    result = await context.db.execute(SELECT_STAFF_DOSSIER.where(Dossier.id == dossier.id))
    return StaffDossier.model_validate(result.one())


def _validate_fields(fields: DossierFields, due_date: date) -> None:
    if fields.email is None and fields.phone is None:
        raise FieldError("email", FieldErrorCode.REQUIRED)
    if fields.date_of_birth is not None and fields.date_of_birth >= get_today():
        raise FieldError("dateOfBirth", FieldErrorCode.OUT_OF_RANGE)
    if fields.start_date > get_today():
        raise FieldError("startDate", FieldErrorCode.OUT_OF_RANGE)
    adjustment_days = (due_date - fields.start_date).days - PREGNANCY_LENGTH_DAYS
    if abs(adjustment_days) > MAX_DUE_DATE_ADJUSTMENT_DAYS:
        raise FieldError("dueDate", FieldErrorCode.DUE_DATE_OUT_OF_RANGE)


async def create_dossier(context: Context, staff: Staff, request: DossierCreate) -> Dossier:
    due_date = request.due_date or request.start_date + timedelta(days=PREGNANCY_LENGTH_DAYS)
    _validate_fields(request, due_date)
    values = request.model_dump(exclude={"invite_channel"})
    values |= {"due_date": due_date, "practice_id": staff.practice_id}
    if retried_dossier := await find_retried_row(context, Dossier, request.id, values):
        return retried_dossier

    dossier = Dossier(**values)
    dossier.search_text = build_search_text(dossier)
    context.db.add(dossier)
    await context.db.flush()
    activity = Activity(AuditAction.CREATE, AuditObjectType.DOSSIER, dossier.id)
    await record_activity(context, staff, activity)
    if request.invite_channel is not None:
        await send_invitation(context, staff, dossier, request.invite_channel)
    return dossier


async def update_dossier(
    context: Context, staff: Staff, dossier: Dossier, request: DossierUpdate
) -> None:
    check_version(dossier, request.version)
    _validate_fields(request, request.due_date)
    values = request.model_dump(exclude={"version"})
    affects_client = any(getattr(dossier, name) != values[name] for name in CLIENT_VISIBLE_FIELDS)
    has_new_due_date = request.due_date != dossier.due_date
    assign_values(dossier, values)
    dossier.search_text = build_search_text(dossier)
    await revoke_misaddressed_invitation(context, staff, dossier)
    await mark_dossier_changed(context, dossier, affects_client=affects_client)
    if has_new_due_date:
        await queue_change_push(context, dossier)
    activity = Activity(AuditAction.UPDATE, AuditObjectType.DOSSIER, dossier.id)
    await record_activity(context, staff, activity)


async def set_visibility(
    context: Context, staff: Staff, dossier: Dossier, *, visible: bool
) -> None:
    if dossier.visible == visible:
        return
    if dossier.client_user_id is not None:
        await notify_client(context, dossier.client_user_id)
    dossier.visible = visible
    await mark_dossier_changed(context, dossier, affects_client=False)
    if visible:
        await queue_change_push(context, dossier)
    action = AuditAction.SHARE if visible else AuditAction.UNSHARE
    await record_activity(context, staff, Activity(action, AuditObjectType.DOSSIER, dossier.id))
