"""The texts and templates of mail, SMS, pushes and the public pages."""

import tomllib
from collections.abc import Mapping
from functools import cache
from importlib.resources import files

from babel import Locale
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from kiem.models.user import Language

_environment = Environment(
    loader=PackageLoader("kiem"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


@cache
def load_texts(language: Language) -> Mapping[str, Mapping[str, str]]:
    """Return the texts of `language` by section and key, with `str.format` placeholders."""
    return tomllib.loads((files("kiem") / "locales" / f"{language}.toml").read_text("utf-8"))


def render_template(template_name: str, language: Language, **variables: object) -> str:
    return _environment.get_template(template_name).render(
        language=language, direction=Locale.parse(language).text_direction, **variables
    )
