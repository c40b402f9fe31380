"""The console's client list."""

import re

from anyascii import anyascii
from sqlalchemy import ColumnElement, false, func, or_, select, true

from kiem.access.audit import Activity, record_activity
from kiem.access.staff import select_staff_dossiers
from kiem.context import Context
from kiem.models.appointment import IS_PLANNED, Appointment
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.dossier import Dossier
from kiem.models.practice import Staff
from kiem.phone_numbers import format_phone_number
from kiem.schemas.dossiers import (
    ContactDetails,
    DossierPage,
    DossierSearch,
    DossierSummary,
    NextAppointment,
)
from kiem.services.columns import build_json_object, get_schema_columns
from kiem.services.dossiers.invite_state import INVITE_STATE, OPEN_INVITE_STATES

PHONE_PATTERN = re.compile(r"[\s\d+()./-]*\d[\s\d+()./-]*")
SEARCH_ACTIVITY = Activity(AuditAction.SEARCH, AuditObjectType.DOSSIER)
IS_IN_CARE = Dossier.archived_at.is_(None)
FILTERS: dict[str, ColumnElement[bool]] = {
    "in_care": IS_IN_CARE,
    "invite_open": INVITE_STATE.in_(OPEN_INVITE_STATES),
    "archived": ~IS_IN_CARE,
    "all": true(),
}
SORT_COLUMNS = {"name": Dossier.search_text, "due_date": Dossier.due_date}
NEXT_APPOINTMENT = (
    select(build_json_object(NextAppointment, Appointment))
    .where(
        Appointment.dossier_id == Dossier.id,
        IS_PLANNED,
        Appointment.starts_at >= func.now(),
    )
    .order_by(Appointment.starts_at)
    .limit(1)
    .scalar_subquery()
    .label("next_appointment")
)
SUMMARY_COLUMNS = [*get_schema_columns(DossierSummary, Dossier), INVITE_STATE, NEXT_APPOINTMENT]


def _fold_text(text: str) -> str:
    """Drop case, accents and apostrophes, so that "Yilmaz" finds "Yılmaz"."""
    return re.sub(r"['`]", "", anyascii(text).lower())


def _extract_digits(text: str) -> str:
    return re.sub(r"\D", "", anyascii(text))


def build_search_text(dossier: Dossier) -> str:
    """The text starts with the name as shown, so it also serves to sort by name."""
    parts = [dossier.given_name, dossier.family_name, dossier.email or ""]
    if dossier.phone:
        national_digits = _extract_digits(format_phone_number(dossier.phone))
        parts += [national_digits, f"00{_extract_digits(dossier.phone)}"]
    return _fold_text(" ".join(parts))


def _split_search_terms(search: str) -> list[str]:
    if PHONE_PATTERN.fullmatch(search):
        return [_extract_digits(search.replace("(0)", ""))]
    return _fold_text(search).replace(",", " ").split()


async def search_dossiers(context: Context, staff: Staff, search: DossierSearch) -> DossierPage:
    matches = select_staff_dossiers(staff).where(
        FILTERS[search.filter],
        *(
            Dossier.search_text.contains(term, autoescape=True)
            for term in _split_search_terms(search.search)
        ),
    )
    sort_column = SORT_COLUMNS[search.sort]
    rows = await context.db.execute(
        matches.with_only_columns(*SUMMARY_COLUMNS)
        .order_by(sort_column.desc() if search.order == "desc" else sort_column, Dossier.id)
        .offset((search.page - 1) * search.page_size)
        .limit(search.page_size)
    )
    total = await context.db.execute(matches.with_only_columns(func.count(Dossier.id)))
    await record_activity(context, staff, SEARCH_ACTIVITY)
    return DossierPage(
        items=[DossierSummary.model_validate(row) for row in rows],
        total=total.scalar_one(),
        page=search.page,
        page_size=search.page_size,
    )


async def find_duplicate_dossiers(
    context: Context, staff: Staff, contact: ContactDetails
) -> list[DossierSummary]:
    has_same_contact = or_(
        Dossier.email == contact.email if contact.email else false(),
        Dossier.phone == contact.phone if contact.phone else false(),
    )
    rows = await context.db.execute(
        select_staff_dossiers(staff)
        .where(IS_IN_CARE, has_same_contact)
        .with_only_columns(*SUMMARY_COLUMNS)
    )
    await record_activity(context, staff, SEARCH_ACTIVITY)
    return [DossierSummary.model_validate(row) for row in rows]
