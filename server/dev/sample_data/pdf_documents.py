"""Sample PDFs: a Dutch pregnancy card and a leaflet. Every value is invented."""

from collections.abc import Sequence
from datetime import date

from anyascii import anyascii
from fpdf import FPDF, FontFace, XPos, YPos

from dev.sample_data.agenda import PlannedVisit
from kiem.models.dossier import Dossier
from kiem.models.practice import Practice
from kiem.phone_numbers import format_phone_number

PRIMARY_COLOR = (95, 92, 146)
TEXT_COLOR = (43, 37, 48)
SECONDARY_TEXT_COLOR = (98, 92, 104)
BORDER_COLOR = (225, 216, 226)
HEADING_STYLE = FontFace(emphasis="BOLD", color=PRIMARY_COLOR, fill_color=(238, 237, 248))
PDF_ENCODING = "windows-1252"
SCAN_NAMES = {
    "early": "Vitaliteitsecho",
    "dating": "Termijnecho",
    "thirteen_week": "13 wekenecho",
    "twenty_week": "20 wekenecho",
    "growth": "Groeiecho",
    "position": "Liggingsecho",
}
CHECKUP_HEADINGS = ("Datum", "Termijn", "Gewicht", "Bloeddruk", "Fundus", "Ligging", "Harttonen")
HISTORY_ROWS = [
    ("Graviditeit / pariteit", "G1 P0", "Lengte", "171 cm"),
    ("Medicatie", "Foliumzuur, vitamine D", "Allergieën", "Geen bekend"),
    ("Roken / alcohol", "Nee / nee", "Plaats bevalling", "Nog te bespreken"),
]
LABORATORY_ROWS = [
    ("Bloedgroep", "A, RhD-positief", "Irregulaire antistoffen", "Negatief"),
    ("Hemoglobine", "7,9 mmol/l", "Glucose", "4,6 mmol/l"),
    ("Hepatitis B", "Negatief", "Lues / hiv", "Negatief / negatief"),
]
LEAFLET_SECTIONS = {
    "Je controles": (
        "Tot 24 weken zien we je ongeveer elke vier weken, daarna steeds vaker. We meten je "
        "bloeddruk, voelen hoe je baarmoeder groeit en luisteren naar het hartje."
    ),
    "Een afspraak verzetten": "Kun je niet komen? Bel ons dan uiterlijk een werkdag van tevoren.",
    "Kraamzorg": "Meld je vóór 16 weken aan bij een kraamzorgorganisatie.",
}


class PracticePdf(FPDF):
    """An A4 document with the practice's letterhead."""

    def __init__(self, practice: Practice, title: str) -> None:
        super().__init__()
        self.core_fonts_encoding = PDF_ENCODING
        self._practice = practice
        self._heading = title
        self.set_title(title)
        self.set_lang("nl")
        self.set_margins(18, 18)
        self.set_draw_color(BORDER_COLOR)
        self.add_page()

    def header(self) -> None:
        practice = self._practice
        self.set_font("Times", "B", 26)
        self.set_text_color(PRIMARY_COLOR)
        self.cell(h=12, text=self._heading, new_x=XPos.LMARGIN, new_y=YPos.NEXT)
        self.set_font("Helvetica", size=9)
        self.set_text_color(SECONDARY_TEXT_COLOR)
        address = f"{practice.street}, {practice.postcode} {practice.city}"
        self.cell(h=5, text=f"{practice.name} · {address} · {format_phone_number(practice.phone)}")
        self.ln(8)

    def footer(self) -> None:
        self.set_y(-14)
        self.set_font("Helvetica", size=8)
        self.set_text_color(SECONDARY_TEXT_COLOR)
        self.cell(text=f"Voorbeeld met verzonnen gegevens · pagina {self.page_no()}")

    def add_heading(self, text: str) -> None:
        self.ln(6)
        self.set_font("Times", "B", 15)
        self.set_text_color(TEXT_COLOR)
        self.cell(h=9, text=text, new_x=XPos.LMARGIN, new_y=YPos.NEXT)
        self.set_font("Helvetica", size=10)

    def add_paragraph(self, heading: str, text: str) -> None:
        self.add_heading(heading)
        self.multi_cell(0, 6, text, align="LEFT", new_x=XPos.LMARGIN, new_y=YPos.NEXT)

    def add_fields(self, heading: str, rows: Sequence[Sequence[str]]) -> None:
        """Add rows whose cells alternate between a label and its value."""
        self.add_heading(heading)
        for row in rows:
            for index, text in enumerate(row):
                is_label = index % 2 == 0
                self.set_font(style="" if is_label else "B")
                self.set_text_color(SECONDARY_TEXT_COLOR if is_label else TEXT_COLOR)
                self.cell(self.epw * (0.22 if is_label else 0.28), 8, text, border="B")
            self.ln()

    def add_table(self, heading: str, rows: Sequence[Sequence[str]]) -> None:
        self.add_heading(heading)
        with self.table(
            rows,
            borders_layout="HORIZONTAL_LINES",
            headings_style=HEADING_STYLE,
            line_height=5,
            padding=1.5,
            text_align="LEFT",
        ):
            pass


def create_pregnancy_card(
    practice: Practice, dossier: Dossier, completed_visits: Sequence[PlannedVisit]
) -> bytes:
    checkups = [planned for planned in completed_visits if not planned.visit.scan_kind]
    scan_rows = [
        (
            *describe_moment(dossier, planned),
            SCAN_NAMES[planned.visit.scan_kind],
            planned.visit.scan_result or "",
        )
        for planned in completed_visits
        if planned.visit.scan_kind
    ]
    pdf = PracticePdf(practice, "Zwangerschapskaart")
    pdf.add_fields("Cliënt", describe_client(dossier))
    pdf.add_fields("Anamnese", HISTORY_ROWS)
    pdf.add_fields("Bloedonderzoek", LABORATORY_ROWS)
    pdf.add_table(
        "Controles", [CHECKUP_HEADINGS, *(describe_checkup(dossier, item) for item in checkups)]
    )
    pdf.add_page()
    pdf.add_table("Echo's", [("Datum", "Termijn", "Onderzoek", "Bevinding"), *scan_rows])
    add_contact_advice(pdf, practice)
    return bytes(pdf.output())


def create_leaflet(practice: Practice) -> bytes:
    pdf = PracticePdf(practice, "Welkom in onze praktijk")
    for heading, text in LEAFLET_SECTIONS.items():
        pdf.add_paragraph(heading, text)
    add_contact_advice(pdf, practice)
    return bytes(pdf.output())


def add_contact_advice(pdf: PracticePdf, practice: Practice) -> None:
    phone = format_phone_number(practice.urgent_phone or practice.phone)
    pdf.add_paragraph(f"Spoed: {phone}", practice.when_to_call or "Bel ons als je je zorgen maakt.")


def describe_client(dossier: Dossier) -> list[tuple[str, ...]]:
    # The built-in PDF fonts lack letters such as the Turkish dotless i.
    name = "".join(
        character if character.encode(PDF_ENCODING, "ignore") else anyascii(character)
        for character in f"{dossier.given_name} {dossier.family_name}"
    )
    date_of_birth = format_day(dossier.date_of_birth) if dossier.date_of_birth else "-"
    start_date, due_date = format_day(dossier.start_date), format_day(dossier.due_date)
    return [
        ("Naam", name, "Geboortedatum", date_of_birth),
        ("Laatste menstruatie", start_date, "Uitgerekende datum", due_date),
    ]


def describe_checkup(dossier: Dossier, planned: PlannedVisit) -> tuple[str, ...]:
    weeks = (planned.appointment.starts_at.date() - dossier.start_date).days // 7
    return (
        *describe_moment(dossier, planned),
        f"{66 + max(0, weeks - 12) * 0.45:.1f} kg".replace(".", ","),
        f"{110 + weeks % 3 * 5}/{65 + weeks % 2 * 5}",
        f"{weeks - 1} cm" if weeks >= 20 else "-",
        "Hoofd" if weeks >= 30 else "-",
        f"{152 - weeks // 3}/min" if weeks >= 12 else "-",
    )


def describe_moment(dossier: Dossier, planned: PlannedVisit) -> tuple[str, str]:
    day = planned.appointment.starts_at.date()
    weeks, days = divmod((day - dossier.start_date).days, 7)
    return format_day(day), f"{weeks}+{days}"


def format_day(day: date) -> str:
    return f"{day:%d-%m-%Y}"
