from typing import NotRequired, TypedDict

from django.core.mail import send_mail
from django.template.loader import render_to_string

from common.email_addresses import encode_email_address


class EmailContent(TypedDict):
    """Plain text for both parts of a branded e-mail. The HTML part escapes it."""

    subject: str
    heading: str
    paragraphs: list[str]
    code: NotRequired[str]
    action_label: NotRequired[str]
    action_url: NotRequired[str]
    footnote: NotRequired[str]


def send_email(*, recipient: str, content: EmailContent) -> None:
    """Send an e-mail over SMTP. Call it from a task; it raises `OSError` on failure."""
    send_mail(
        subject=" ".join(content["subject"].split()),
        message=render_to_string("email/message.txt", content),
        html_message=render_to_string("email/message.html", content),
        from_email=None,
        recipient_list=[encode_email_address(recipient)],
    )
