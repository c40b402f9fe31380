"""Plans a practice's appointments, so that today and the current week are always well filled."""

from collections import Counter
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from itertools import cycle
from random import Random

from dev.sample_data.clients import Deviation, SampleClient
from dev.sample_data.visits import Visit
from kiem.clock import get_now, get_start_of_day, get_today
from kiem.models.appointment import Appointment, AppointmentStatus
from kiem.models.dossier import Dossier

WORKDAY_COUNT = 5
PLANNING_HORIZON = timedelta(weeks=8)
SLOT_OFFSETS = [timedelta(hours=8, minutes=30 + 45 * index) for index in range(12)]


@dataclass(frozen=True)
class PlannedVisit:
    visit: Visit
    appointment: Appointment


class Agenda:
    def __init__(self, random: Random) -> None:
        self._random = random
        self._slot_counts: Counter[datetime] = Counter()
        self._priority_days = cycle(list_priority_days(get_today()))

    def plan_visits(self, client: SampleClient, dossier: Dossier) -> list[PlannedVisit]:
        days = {
            visit: move_to_workday(dossier.start_date + timedelta(visit.gestational_days))
            for visit in client.visits
        }
        if not client.is_archived and not client.is_documented_login:
            priority_day = next(self._priority_days)
            days[min(days, key=lambda visit: abs(days[visit] - priority_day))] = priority_day
        planned_visits = [
            PlannedVisit(visit, self._create_appointment(dossier, visit, day))
            for visit, day in days.items()
            if day <= get_today() + PLANNING_HORIZON
        ]
        apply_deviation(client.deviation, [planned.appointment for planned in planned_visits])
        return planned_visits

    def _create_appointment(self, dossier: Dossier, visit: Visit, day: date) -> Appointment:
        starts_at = self._reserve_slot(day)
        has_ended = starts_at + timedelta(minutes=visit.duration_min) < get_now()
        consulting_room = f"Spreekkamer {self._random.randint(1, 2)}"
        return Appointment(
            dossier_id=dossier.id,
            practice_id=dossier.practice_id,
            starts_at=starts_at,
            duration_min=visit.duration_min,
            type=visit.type,
            scan_kind=visit.scan_kind,
            status=AppointmentStatus.COMPLETED if has_ended else AppointmentStatus.PLANNED,
            location="Echokamer" if visit.scan_kind else consulting_room,
            note=visit.note,
            shared=True,
            updated_at=min(starts_at, dossier.changed_at),
        )

    def _reserve_slot(self, day: date) -> datetime:
        offsets = self._random.sample(SLOT_OFFSETS, len(SLOT_OFFSETS))
        slots = [get_start_of_day(day) + offset for offset in offsets]
        slot = min(slots, key=lambda candidate: self._slot_counts[candidate])
        self._slot_counts[slot] += 1
        return slot


def list_priority_days(today: date) -> list[date]:
    """Return today and this week's workdays; in a weekend also the next workday."""
    monday = today - timedelta(today.weekday())
    workdays = [monday + timedelta(index) for index in range(WORKDAY_COUNT)]
    return sorted({today, move_to_workday(today), *workdays}, key=lambda day: abs(day - today))


def move_to_workday(day: date) -> date:
    return day if day.weekday() < WORKDAY_COUNT else day + timedelta(7 - day.weekday())


def apply_deviation(deviation: Deviation | None, appointments: list[Appointment]) -> None:
    start_of_today = get_start_of_day(get_today())
    past = [item for item in appointments if item.starts_at < start_of_today]
    upcoming = [item for item in appointments if item.starts_at > get_now()]
    match deviation:
        case Deviation.LAST_NO_SHOW:
            past[-1].status = AppointmentStatus.NO_SHOW
        case Deviation.LAST_STILL_PLANNED:
            past[-1].status = AppointmentStatus.PLANNED
        case Deviation.NEXT_CANCELLED:
            upcoming[0].status = AppointmentStatus.CANCELLED
        case Deviation.NEXT_MOVED:
            upcoming[0].previous_starts_at = upcoming[0].starts_at - timedelta(weeks=1)
        case Deviation.NEXT_UNSHARED:
            upcoming[0].shared = False
