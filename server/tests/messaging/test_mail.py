from datetime import UTC, datetime

import pytest

from kiem.models.invitation import StaffInvitation
from kiem.models.user import FeedbackKind, Language
from kiem.services.messages import mail

RECIPIENT = "sanne@example.org"
PHONE = "+31612345678"


@pytest.fixture
def receive_message(deliver_messages, inbox):
    async def deliver_one_message():
        await deliver_messages()
        [message] = inbox.messages
        return message

    return deliver_one_message


@pytest.mark.parametrize("language", Language)
async def test_invitation_mail_has_link_and_code_in_both_parts(
    queue_invitation, receive_message, language
):
    await queue_invitation(language)

    message = await receive_message()

    for part in (message.text, message.html):
        assert f"https://kiem.example/invite?lang={language}#7K4MQ2XD" in part
        assert "7K4M-Q2XD" in part


async def test_invitation_mail_does_not_name_the_client(queue_invitation, receive_message):
    await queue_invitation()

    assert "Sanne" not in (await receive_message()).model_dump_json()


async def test_invitation_expiry_is_the_date_in_amsterdam(queue_invitation, receive_message):
    await queue_invitation("pl", expires_at=datetime(2099, 1, 23, 23, 30, tzinfo=UTC))

    assert "24 stycznia 2099" in (await receive_message()).text


async def test_arabic_mail_is_right_to_left(queue_invitation, receive_message):
    await queue_invitation("ar")

    assert '<html lang="ar" dir="rtl">' in (await receive_message()).html


async def test_markup_in_practice_name_stays_text(queue_invitation, receive_message):
    await queue_invitation(practice_name="<b>Eik & {code}</b>")

    message = await receive_message()

    assert "&lt;b&gt;Eik &amp; {code}&lt;/b&gt;" in message.html
    assert "<b>" not in message.html
    assert "<b>Eik & {code}</b>" in message.text


async def test_line_breaks_in_practice_name_become_spaces(queue_invitation, receive_message):
    await queue_invitation(practice_name="De\r\nLinde\u2028Oost")

    assert (await receive_message()).subject == "De Linde Oost invites you to Kiem"


async def test_sms_invitation_has_code_and_link(queue_invitation, receive_message):
    await queue_invitation("nl", channel="sms", target=PHONE)

    message = await receive_message()

    assert (message.channel, message.recipient) == ("sms", PHONE)
    assert message.text == (
        "De Linde nodigt je uit voor de Kiem-app. Je code: 7K4M-Q2XD\n"
        "https://kiem.example/invite?lang=nl#7K4MQ2XD"
    )


async def test_staff_invitation_links_to_the_console(
    factory, scenario, run_service, receive_message
):
    invitation = await factory.save(
        StaffInvitation(
            practice_id=scenario.practice.id, email=RECIPIENT, role="midwife", code_hash="hash"
        )
    )
    await run_service(
        mail.queue_staff_invitation, invitation, token="abc", practice_name="Eik", language="nl"
    )

    assert "https://kiem.example/console/join#abc" in (await receive_message()).text
    assert (await factory.reload(invitation)).delivery_status == "sent"


async def test_reset_mail_has_link_and_expiry_in_dutch_time(run_service, receive_message):
    expires_at = datetime(2099, 7, 1, 12, 30, tzinfo=UTC)
    await run_service(
        mail.queue_password_reset,
        recipient=RECIPIENT,
        language="nl",
        token="abc",
        expires_at=expires_at,
    )

    message = await receive_message()

    assert "https://kiem.example/reset?lang=nl#abc" in message.text
    assert "Geldig tot 14:30 uur" in message.text


@pytest.mark.parametrize("purpose", ["sign_in_code", "verification_code"])
@pytest.mark.parametrize(("channel", "recipient"), [("email", RECIPIENT), ("sms", PHONE)])
async def test_code_is_in_the_text_and_not_in_the_subject(
    run_service, receive_message, code_expiry, purpose, channel, recipient
):
    await run_service(
        mail.queue_code,
        purpose,
        channel=channel,
        recipient=recipient,
        language="en",
        code="048213",
        expires_at=code_expiry,
    )

    message = await receive_message()

    assert (message.channel, message.recipient) == (channel, recipient)
    assert "048213" in message.text
    assert "048213" not in message.subject


@pytest.mark.parametrize(
    ("change", "expected_subject"),
    [
        ("password", "Your password has changed"),
        ("email", "Your e-mail address has changed"),
        ("phone", "Your phone number has changed"),
    ],
)
async def test_security_notice_names_the_change(
    run_service, receive_message, change, expected_subject
):
    await run_service(mail.queue_security_notice, recipient=RECIPIENT, language="en", change=change)

    assert (await receive_message()).subject == expected_subject


async def test_account_exists_notice_says_how_to_continue(run_service, receive_message):
    await run_service(mail.queue_account_exists_notice, recipient=RECIPIENT, language="en")

    assert "I already have an account" in (await receive_message()).text


async def test_feedback_goes_to_support_as_plain_text(run_service, receive_message):
    await run_service(
        mail.queue_feedback, kind=FeedbackKind.SUPPORT, body="<i>Help</i>", reply_to=RECIPIENT
    )

    message = await receive_message()

    assert (message.recipient, message.html) == ("support@kiem.example", None)
    assert message.text == f"From: {RECIPIENT}\n\n<i>Help</i>\n"
