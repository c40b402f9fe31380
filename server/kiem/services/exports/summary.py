"""The readable page of an export. It works offline and links to the archive's other files."""

import tomllib
from collections.abc import Mapping
from datetime import date, datetime
from functools import cache, partial
from importlib.resources import files

from babel.dates import format_date

from kiem.clock import PRACTICE_TIME_ZONE
from kiem.models.user import Language
from kiem.phone_numbers import format_phone_number
from kiem.schemas.exports import DossierExport
from kiem.services.messages.texts import render_template


@cache
def load_export_texts(language: Language) -> Mapping[str, Mapping[str, str]]:
    path = files("kiem") / "locales" / "exports" / f"{language}.toml"
    return tomllib.loads(path.read_text("utf-8"))


def translate_scan_kind(kind: str, language: Language) -> str:
    """Translate the code of a usual scan; any other `kind` is free text."""
    return load_export_texts(language)["scan_kinds"].get(kind, kind)


def render_summary(data: DossierExport, language: Language) -> str:
    def format_day(day: date) -> str:
        return format_date(day, "long", language)

    def format_instant(instant: datetime) -> str:
        local_time = instant.astimezone(PRACTICE_TIME_ZONE)
        return f"{format_day(local_time.date())} · {local_time:%H:%M}"

    return render_template(
        "export_summary.html",
        language,
        data=data,
        texts=load_export_texts(language),
        format_day=format_day,
        format_instant=format_instant,
        format_phone=format_phone_number,
        format_scan_kind=partial(translate_scan_kind, language=language),
    )
