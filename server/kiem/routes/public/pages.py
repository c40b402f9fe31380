"""The pages behind mailed links.

The code is in the URL's fragment, which a browser does not send, so opening a link spends nothing.
"""

from functools import cache

from babel import Locale
from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from kiem.models.user import Language
from kiem.routes.dependencies import get_resources
from kiem.services.messages.texts import load_texts, render_template

router = APIRouter(include_in_schema=False)


@router.get("/invite")
async def show_invite_page(request: Request, lang: str = "") -> HTMLResponse:
    return _render_page(request, "invite", lang)


@router.get("/reset")
async def show_reset_page(request: Request, lang: str = "") -> HTMLResponse:
    return _render_page(request, "reset", lang)


def _render_page(request: Request, page_name: str, requested_language: str) -> HTMLResponse:
    settings = get_resources(request).settings
    language = _choose_language(requested_language, request.headers.get("accept-language", ""))
    texts = load_texts(language)
    html = render_template(
        f"{page_name}.html",
        language,
        page_name=page_name,
        texts=texts[f"{page_name}_page"],
        page_texts=texts["page"],
        language_names=_list_language_names(),
        has_console=settings.console_directory is not None,
        ios_store_url=settings.ios_store_url,
        android_store_url=settings.android_store_url,
    )
    return HTMLResponse(html)


def _choose_language(requested_language: str, accept_language: str) -> Language:
    tags = [requested_language, *accept_language.split(",")]
    codes = (tag.split(";")[0].split("-")[0].strip().lower() for tag in tags)
    return next((Language(code) for code in codes if code in list(Language)), Language.NL)


@cache
def _list_language_names() -> dict[Language, str]:
    return {language: str(Locale.parse(language).language_name).title() for language in Language}
