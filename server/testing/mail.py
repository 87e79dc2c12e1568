import re

from django.core import mail


def get_latest_code() -> str:
    """Return the one-time code in the latest e-mail."""
    return str(re.findall(r"^\d{6}$", str(mail.outbox[-1].body), re.MULTILINE)[0])


def list_recipients() -> list[str]:
    return sorted(recipient for message in mail.outbox for recipient in message.to)
