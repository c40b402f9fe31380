"""The sample practices and their staff."""

from dataclasses import dataclass

from dev.sample_data.clients import BAKEN_CLIENTS, LINDE_CLIENTS, MAASZICHT_CLIENTS, SampleClient
from kiem.models.practice import StaffRole

WHEN_TO_CALL = """Bel ons direct, dag en nacht:
- bij bloedverlies of vochtverlies
- als je baby minder beweegt dan je gewend bent
- bij weeën vóór 37 weken, of bij regelmatige weeën daarna
- bij erge hoofdpijn, slecht zien of pijn onder je ribben
- bij koorts, of na een val op je buik
- als je je zorgen maakt"""


@dataclass(frozen=True)
class SampleStaff:
    name: str
    email: str
    role: StaffRole


@dataclass(frozen=True)
class SamplePractice:
    columns: dict[str, str]
    staff: list[SampleStaff]
    clients: list[SampleClient]


FENNA = SampleStaff("Fenna Bakker", "fenna@delinde.example", StaffRole.MIDWIFE)

PRACTICES = [
    SamplePractice(
        {
            "name": "Verloskundigen De Linde",
            "street": "Lindelaan 12",
            "postcode": "3581 AB",
            "city": "Utrecht",
            "phone": "+31301234567",
            "urgent_phone": "+31612345678",
            "email": "info@delinde.example",
            "when_to_call": WHEN_TO_CALL,
        },
        [
            SampleStaff("Marit Visser", "marit@delinde.example", StaffRole.ADMIN),
            FENNA,
            SampleStaff("Samira Bouali", "samira@delinde.example", StaffRole.MIDWIFE),
            SampleStaff("Joost Hendriks", "joost@delinde.example", StaffRole.ASSISTANT),
        ],
        LINDE_CLIENTS,
    ),
    SamplePractice(
        {
            "name": "Verloskundig Centrum Het Baken",
            "street": "Bakenstraat 4",
            "postcode": "3811 CD",
            "city": "Amersfoort",
            "phone": "+31331234567",
            "urgent_phone": "+31612345679",
            "email": "info@hetbaken.example",
            "when_to_call": WHEN_TO_CALL,
        },
        [SampleStaff("Ilse Groen", "ilse@hetbaken.example", StaffRole.ADMIN), FENNA],
        BAKEN_CLIENTS,
    ),
    SamplePractice(
        {
            "name": "Geboortepraktijk Maaszicht",
            "street": "Maaszichtkade 88",
            "postcode": "3011 EF",
            "city": "Rotterdam",
            "phone": "+31101234567",
            "email": "info@maaszicht.example",
        },
        [SampleStaff("Renske Vos", "renske@maaszicht.example", StaffRole.ADMIN)],
        MAASZICHT_CLIENTS,
    ),
]
