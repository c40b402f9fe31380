"""The usual Dutch schedule of visits."""

from dataclasses import dataclass

from kiem.models.appointment import AppointmentType


@dataclass(frozen=True)
class Visit:
    gestational_days: int
    type: AppointmentType = AppointmentType.CHECKUP
    duration_min: int = 20
    scan_kind: str | None = None
    note: str | None = None
    scan_result: str | None = None


def create_scan_visit(
    gestational_days: int, scan_kind: str, scan_result: str, note: str | None = None
) -> Visit:
    return Visit(gestational_days, AppointmentType.SCAN, 30, scan_kind, note, scan_result)


STANDARD_VISITS = (
    create_scan_visit(53, "early", "Hartactie gezien.", "Kom met een volle blaas."),
    Visit(61, AppointmentType.INTAKE, 45, note="Neem je identiteitsbewijs en zorgpas mee."),
    create_scan_visit(77, "dating", "De uitgerekende datum staat nu vast."),
    create_scan_visit(92, "thirteen_week", "Geen bijzonderheden gezien."),
    Visit(112, note="Heb je al kraamzorg geregeld?"),
    create_scan_visit(
        137, "twenty_week", "Groei past bij de termijn.", "Je mag één persoon meenemen."
    ),
    Visit(147, note="We bespreken de 20 wekenecho en de kinkhoestprik."),
    Visit(168),
    Visit(189, note="We prikken ook bloed (ijzer en glucose)."),
    create_scan_visit(203, "growth", "Groei en vruchtwater zijn normaal."),
    Visit(210),
    Visit(224, duration_min=40, note="We bespreken je wensen voor de bevalling."),
    Visit(238),
    create_scan_visit(246, "position", "Hoofdligging."),
    *(Visit(gestational_days) for gestational_days in range(252, 281, 7)),
)
# Shared care: one practice refers its client to another for these scans.
REFERRED_VISITS = tuple(
    visit for visit in STANDARD_VISITS if visit.scan_kind in ("twenty_week", "growth", "position")
)
UNREFERRED_VISITS = tuple(visit for visit in STANDARD_VISITS if visit not in REFERRED_VISITS)
