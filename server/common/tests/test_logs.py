import json
import logging
import re
from smtplib import SMTPRecipientsRefused
from typing import Any

import pytest
from django.db import IntegrityError, transaction

from common.logs import JsonFormatter
from households.models import Child
from testing.clients import ApiClient


def format_record(message: str, error: BaseException | None = None) -> Any:
    exc_info = (type(error), error, error.__traceback__) if error else None
    record = logging.LogRecord("example", logging.ERROR, __file__, 1, message, None, exc_info)
    return json.loads(JsonFormatter().format(record))


def test_writes_one_json_object() -> None:
    assert format_record("two\nlines") == {
        "time": "2027-06-16T12:00:00.000+00:00",
        "level": "ERROR",
        "logger": "example",
        "message": "two\nlines",
    }


@pytest.mark.parametrize("path", ["/invite/", "/exports/", "/subscriptionsv2/tokens/"])
def test_redacts_a_token_in_a_path(path: str) -> None:
    assert format_record(f"Gone: {path}abc:D-_1")["message"] == f"Gone: {path}[redacted]"


def test_redacts_bearer_tokens(owner_client: ApiClient, tablet_client: ApiClient) -> None:
    entry = format_record(f"{owner_client.token} {tablet_client.token}")

    assert entry["message"] == "[redacted] [redacted]"


def test_redacts_the_address_in_an_smtp_error() -> None:
    error = SMTPRecipientsRefused({"sam.o'neil@example.com": (550, b"<sam.o'neil@example.com>")})

    entry = format_record(f"Task raised {error!r}", error)

    assert "SMTPRecipientsRefused" in entry["exception"]
    assert not re.search("sam|neil|example.com", entry["message"] + entry["exception"])


def test_redacts_the_row_in_a_database_error(child: Child) -> None:
    with pytest.raises(IntegrityError) as raised, transaction.atomic():
        Child.objects.update(age=99)

    entry = format_record(f"Task raised {raised.value!r}", raised.value)

    assert "violates check constraint" in entry["exception"]
    assert child.nickname not in json.dumps(entry)
