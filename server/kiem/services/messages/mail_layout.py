"""The one layout that every mail to a user has, as HTML and as plain text."""

from collections.abc import Sequence
from dataclasses import dataclass

from kiem.gateways.mail import Mail
from kiem.models.user import Language
from kiem.services.messages.texts import load_texts, render_template
from kiem.settings import Settings


@dataclass(frozen=True)
class MailAction:
    label: str
    url: str


@dataclass(frozen=True)
class MailContent:
    subject: str
    heading: str
    body: str
    notes: Sequence[str]
    action: MailAction | None = None
    code: str | None = None
    code_hint: str | None = None


def render_mail(
    settings: Settings, recipient: str, language: Language, content: MailContent
) -> Mail:
    variables = {
        "content": content,
        "texts": load_texts(language)["mail"],
        "public_url": settings.public_url,
    }
    return Mail(
        recipient=recipient,
        subject=content.subject,
        text=render_template("mail.txt", language, **variables),
        html=render_template("mail.html", language, **variables),
    )
