from collections.abc import Iterator
from email import message_from_bytes, policy
from socket import create_server
from typing import Any

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope
from django.core import mail
from pytest_django import Settings

from common.mail import EmailContent, send_email
from common.tasks import send_notice_email
from testing.clients import ApiClient

MARKUP_NAME = '<b>Tom & "Jo"</b>'
CONTENT: EmailContent = {"subject": "Hello", "heading": MARKUP_NAME, "paragraphs": [MARKUP_NAME]}


class RecordingHandler:
    def __init__(self) -> None:
        self.envelopes: list[Envelope] = []
        self.failure_replies: list[str] = []

    async def handle_DATA(self, server: Any, session: Any, envelope: Envelope) -> str:  # noqa: N802
        if self.failure_replies:
            return self.failure_replies.pop()
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_handler(settings: Settings) -> Iterator[RecordingHandler]:
    with create_server(("127.0.0.1", 0)) as probe:
        settings.EMAIL_HOST, settings.EMAIL_PORT = probe.getsockname()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    handler = RecordingHandler()
    controller = Controller(handler, hostname=settings.EMAIL_HOST, port=settings.EMAIL_PORT)
    controller.start()
    yield handler
    controller.stop()


def test_sign_in_code_travels_over_smtp_to_a_unicode_domain(
    anonymous_client: ApiClient, smtp_handler: RecordingHandler
) -> None:
    anonymous_client.post("/auth/codes", {"email": "sam@straße.example"})

    [envelope] = smtp_handler.envelopes
    message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
    assert envelope.rcpt_tos == ["sam@xn--strae-oqa.example"]
    assert [part.get_content_type() for part in message.iter_parts()] == ["text/plain", "text/html"]


def test_notice_is_retried_after_an_smtp_failure(smtp_handler: RecordingHandler) -> None:
    smtp_handler.failure_replies = ["451 Try again later"]

    send_notice_email.delay("sam@example.com", CONTENT)

    assert len(smtp_handler.envelopes) == 1


def test_user_text_is_escaped_in_html_and_literal_in_text() -> None:
    send_email(recipient="sam@example.com", content=CONTENT)

    message: Any = mail.outbox[0]
    assert MARKUP_NAME in message.body
    assert "<b>" not in message.alternatives[0].content


def test_a_line_break_cannot_add_a_header() -> None:
    send_email(recipient="sam@example.com", content={**CONTENT, "subject": "Hi\r\nBcc: a@b.c"})

    assert mail.outbox[0].subject == "Hi Bcc: a@b.c"
