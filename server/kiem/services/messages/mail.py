"""Queues each kind of mail and SMS. None names the recipient or holds medical content."""

from datetime import datetime, timedelta
from typing import Literal

from babel.dates import format_date, format_time

from kiem.clock import PRACTICE_TIME_ZONE, get_now
from kiem.context import Context
from kiem.gateways.mail import Mail
from kiem.gateways.sms import Sms
from kiem.models.invitation import Invitation, InvitationChannel, StaffInvitation
from kiem.models.user import FeedbackKind, Language
from kiem.services.messages.mail_layout import MailAction, MailContent, render_mail
from kiem.services.messages.outbox import MessageBody, add_outbox_message
from kiem.services.messages.texts import load_texts

# After this, staff see the invitation as undelivered although its code is still valid.
INVITATION_DELIVERY_PERIOD = timedelta(days=1)
NOTICE_DELIVERY_PERIOD = timedelta(days=7)


async def queue_client_invitation(
    context: Context, invitation: Invitation, *, code: str, practice_name: str, language: Language
) -> None:
    await context.db.flush()
    texts = load_texts(language)["invitation"]
    practice = _join_lines(practice_name)
    link = f"{context.settings.public_url}/invite?lang={language}#{code}"
    display_code = f"{code[:4]}-{code[4:]}"
    body: MessageBody
    if invitation.channel == InvitationChannel.SMS:
        text = texts["sms"].format(practice=practice, code=display_code, link=link)
        body = Sms(invitation.target, text)
    else:
        content = MailContent(
            subject=texts["subject"].format(practice=practice),
            heading=texts["heading"],
            body=texts["body"].format(practice=practice),
            action=MailAction(texts["action"], link),
            code=display_code,
            code_hint=texts["code_hint"],
            notes=_list_invitation_notes(language, invitation.expires_at),
        )
        body = render_mail(context.settings, invitation.target, language, content)
    expires_at = get_now() + INVITATION_DELIVERY_PERIOD
    add_outbox_message(context, body, expires_at=expires_at, invitation_id=invitation.id)


async def queue_staff_invitation(
    context: Context,
    invitation: StaffInvitation,
    *,
    token: str,
    practice_name: str,
    language: Language,
) -> None:
    await context.db.flush()
    texts = load_texts(language)["staff_invitation"]
    practice = _join_lines(practice_name)
    content = MailContent(
        subject=texts["subject"].format(practice=practice),
        heading=texts["heading"],
        body=texts["body"].format(practice=practice),
        action=MailAction(texts["action"], f"{context.settings.public_url}/console/join#{token}"),
        notes=_list_invitation_notes(language, invitation.expires_at),
    )
    mail = render_mail(context.settings, invitation.email, language, content)
    expires_at = get_now() + INVITATION_DELIVERY_PERIOD
    add_outbox_message(context, mail, expires_at=expires_at, staff_invitation_id=invitation.id)


async def queue_password_reset(
    context: Context, *, recipient: str, language: Language, token: str, expires_at: datetime
) -> None:
    texts = load_texts(language)["password_reset"]
    link = f"{context.settings.public_url}/reset?lang={language}#{token}"
    content = MailContent(
        subject=texts["subject"],
        heading=texts["heading"],
        body=texts["body"],
        action=MailAction(texts["action"], link),
        notes=[_describe_expiry_time(language, expires_at), texts["note"]],
    )
    mail = render_mail(context.settings, recipient, language, content)
    add_outbox_message(context, mail, expires_at=expires_at)


async def queue_code(
    context: Context,
    purpose: Literal["sign_in_code", "verification_code"],
    *,
    channel: InvitationChannel,
    recipient: str,
    language: Language,
    code: str,
    expires_at: datetime,
) -> None:
    texts = load_texts(language)[purpose]
    body: MessageBody
    if channel == InvitationChannel.SMS:
        body = Sms(recipient, texts["sms"].format(code=code))
    else:
        content = MailContent(
            subject=texts["subject"],
            heading=texts["heading"],
            body=texts["body"],
            code=code,
            notes=[_describe_expiry_time(language, expires_at), texts["note"]],
        )
        body = render_mail(context.settings, recipient, language, content)
    add_outbox_message(context, body, expires_at=expires_at)


async def queue_account_exists_notice(
    context: Context, *, recipient: str, language: Language
) -> None:
    texts = load_texts(language)["account_exists"]
    content = MailContent(
        subject=texts["subject"],
        heading=texts["heading"],
        body=texts["body"],
        notes=[load_texts(language)["mail"]["ignore_note"]],
    )
    mail = render_mail(context.settings, recipient, language, content)
    add_outbox_message(context, mail, expires_at=get_now() + NOTICE_DELIVERY_PERIOD)


async def queue_security_notice(
    context: Context,
    *,
    recipient: str,
    language: Language,
    change: Literal["password", "email", "phone"],
) -> None:
    texts = load_texts(language)[f"{change}_changed"]
    # A reset link goes to the new address, so it cannot help after an e-mail change.
    note_key = "call_practice_note" if change == "email" else "security_note"
    content = MailContent(
        subject=texts["subject"],
        heading=texts["subject"],
        body=texts["body"],
        notes=[load_texts(language)["mail"][note_key]],
    )
    mail = render_mail(context.settings, recipient, language, content)
    add_outbox_message(context, mail, expires_at=get_now() + NOTICE_DELIVERY_PERIOD)


async def queue_feedback(context: Context, *, kind: FeedbackKind, body: str, reply_to: str) -> None:
    mail = Mail(
        recipient=context.settings.support_email,
        subject=f"Kiem: new {kind} message",
        text=f"From: {reply_to}\n\n{body}\n",
        reply_to=reply_to,
    )
    add_outbox_message(context, mail, expires_at=get_now() + NOTICE_DELIVERY_PERIOD)


def _list_invitation_notes(language: Language, expires_at: datetime) -> list[str]:
    texts = load_texts(language)["mail"]
    date = format_date(expires_at.astimezone(PRACTICE_TIME_ZONE), "long", locale=language)
    return [texts["valid_until_date"].format(date=date), texts["ignore_note"]]


def _describe_expiry_time(language: Language, expires_at: datetime) -> str:
    time = format_time(expires_at, "short", tzinfo=PRACTICE_TIME_ZONE, locale=language)
    return load_texts(language)["mail"]["valid_until_time"].format(time=time)


def _join_lines(text: str) -> str:
    return " ".join(text.split())
