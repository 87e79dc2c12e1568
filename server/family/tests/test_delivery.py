import smtplib
from email import message_from_bytes, policy
from email.message import EmailMessage as MimeMessage
from unittest.mock import Mock

import pytest
from django.core import mail
from kombu.exceptions import OperationalError
from pytest_django import Settings

from family.delivery import record_delivery_failure
from family.models import Invite
from family.tasks import send_invite_email
from family.tests.invites import get_latest_token, list_invite_statuses, post_invite
from households.models import Household
from testing.clients import ApiClient

MEMORY_BACKEND = "django.core.mail.backends.locmem.EmailBackend"


@pytest.fixture
def smtp_outage(settings: Settings, closed_port: int) -> None:
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", closed_port


def parse_latest_email() -> MimeMessage:
    return message_from_bytes(mail.outbox[-1].message().as_bytes(), policy=policy.default)


@pytest.mark.usefixtures("smtp_outage")
def test_an_smtp_outage_marks_the_invite_failed(
    owner_client: ApiClient, household: Household
) -> None:
    post_invite(owner_client, household)

    assert list_invite_statuses(owner_client, household) == ["failed"]


@pytest.mark.usefixtures("smtp_outage")
def test_a_resend_after_an_smtp_outage_can_be_accepted(
    owner_client: ApiClient, invitee_client: ApiClient, household: Household, settings: Settings
) -> None:
    invite_id = post_invite(owner_client, household).json()["id"]
    settings.EMAIL_BACKEND = MEMORY_BACKEND

    owner_client.post(f"/invites/{invite_id}/resend")
    invitee_client.post("/invites/accept", {"token": get_latest_token()})

    assert list_invite_statuses(owner_client, household) == ["accepted"]


def test_a_temporary_smtp_failure_is_retried(
    owner_client: ApiClient, household: Household, monkeypatch: pytest.MonkeyPatch
) -> None:
    send_messages = Mock(side_effect=[smtplib.SMTPServerDisconnected(), 1])
    monkeypatch.setattr(f"{MEMORY_BACKEND}.send_messages", send_messages)

    post_invite(owner_client, household)

    assert (send_messages.call_count, Invite.objects.get().status) == (2, "pending")


def test_a_broker_outage_marks_the_invite_failed(
    owner_client: ApiClient, household: Household, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(send_invite_email, "delay", Mock(side_effect=OperationalError))

    response = post_invite(owner_client, household)

    assert (response.json()["status"], Invite.objects.get().status) == ("failed", "failed")


def test_a_task_of_an_earlier_revision_has_no_effect(
    owner_client: ApiClient, invite: Invite
) -> None:
    owner_client.post(f"/invites/{invite.id}/resend")

    send_invite_email(invite_id=invite.id, revision=invite.revision)
    record_delivery_failure(invite_id=invite.id, revision=invite.revision)

    assert len(mail.outbox) == 1
    assert owner_client.post("/invites/preview", {"token": get_latest_token()}).status_code == 200


def test_a_revoked_invite_is_not_mailed(owner_client: ApiClient, invite: Invite) -> None:
    owner_client.delete(f"/invites/{invite.id}")

    send_invite_email(invite_id=invite.id, revision=invite.revision)

    assert mail.outbox == []


def test_the_link_starts_with_the_public_url(
    owner_client: ApiClient, household: Household, settings: Settings
) -> None:
    settings.PUBLIC_URL = "https://lullwing.example"

    post_invite(owner_client, household)

    assert f"https://lullwing.example/invite/{get_latest_token()}" in mail.outbox[0].body


def test_a_line_break_in_the_household_name_adds_no_header(
    owner_client: ApiClient, household: Household
) -> None:
    Household.objects.update(name="Home\r\nBcc: eve@example.com")

    post_invite(owner_client, household)

    message = parse_latest_email()
    assert message["Subject"] == "Join Home Bcc: eve@example.com on Lullwing"
    assert "Bcc" not in message


def test_markup_in_the_household_name_stays_text(
    owner_client: ApiClient, household: Household
) -> None:
    Household.objects.update(name='<b>Tom & "Jo"</b>')

    post_invite(owner_client, household)

    text, html = (part.get_content() for part in parse_latest_email().iter_parts())
    assert '<b>Tom & "Jo"</b>' in text
    assert "&lt;b&gt;Tom &amp; &quot;Jo&quot;&lt;/b&gt;" in html
    assert "<b>" not in html
