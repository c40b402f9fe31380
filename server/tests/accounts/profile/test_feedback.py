import pytest
from sqlalchemy import select

from kiem.models.user import Feedback
from tests.accounts.steps import EMAIL, get_field_errors


async def post_feedback(api, headers, body):
    return await api.post("/feedback", json={"kind": "support", "body": body}, headers=headers)


async def test_body_of_2000_characters_is_stored(api, headers, factory):
    await post_feedback(api, headers, "🌱" * 2000)

    assert await factory.fetch_all(select(Feedback.body)) == ["🌱" * 2000]


async def test_message_is_mailed_to_support(api, headers, mailbox, settings):
    await post_feedback(api, headers, "De app opent niet.")

    [mail] = await mailbox.read_messages(settings.support_email)

    assert "De app opent niet." in mail.text
    assert EMAIL in mail.text


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ("a" * 2001, "too_long"),
        # U+0958 becomes two characters when it is normalized.
        ("\u0958" * 2000, "too_long"),
        (" \n", "required"),
        ("a\x00b", "invalid_characters"),
    ],
    ids=["long", "long after normalization", "blank", "nul"],
)
async def test_invalid_body_is_refused(api, headers, body, expected_code):
    assert get_field_errors(await post_feedback(api, headers, body)) == {"body": expected_code}
