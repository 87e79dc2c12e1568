from contextlib import suppress
from datetime import UTC, datetime

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from rest_framework.exceptions import ValidationError

from common.fields import EmailAddressField, InstantField, NameField, TimeZoneField


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [
        ("  Mia ", "Mia"),
        ("Tom\r\n\tJo", "Tom Jo"),
        ("Zoe\u0308", "Zoë"),
        ("ليلى", "ليلى"),
        ("👩\u200d👧 家", "👩\u200d👧 家"),
        ("🦊" * 40, "🦊" * 40),
        ('<b>Tom & "Jo"</b>', '<b>Tom & "Jo"</b>'),
    ],
)
def test_accepts_a_name(typed_name: str, expected_name: str) -> None:
    assert NameField().run_validation(typed_name) == expected_name


@pytest.mark.parametrize(
    "name", ["", " ", "\u200b", "a" * 41, "a\x00", "a\x1b", "\u202ea", "\ud800"]
)
def test_rejects_a_name(name: str) -> None:
    with pytest.raises(ValidationError):
        NameField().run_validation(name)


@pytest.mark.parametrize(
    ("typed_address", "expected_address"),
    [
        ("Sam+Home@Example.COM ", "sam+home@example.com"),
        ("ｓａｍ＠ｅｘａｍｐｌｅ．ｃｏｍ", "sam@example.com"),
        ("\u200esam@example.com", "sam@example.com"),
        ("sam@ПРИМЕР.рф", "sam@пример.рф"),
        ("sam@例え。テスト", "sam@例え.テスト"),
    ],
)
def test_normalises_an_email_address(typed_address: str, expected_address: str) -> None:
    assert EmailAddressField().run_validation(typed_address) == expected_address


@pytest.mark.parametrize(
    "address",
    [
        "sam",
        "sam@",
        "@example.com",
        "sam@example",
        "a@example.com,b@example.com",
        "sam@example.com\nBcc: a@example.com",
        '"sam"@example.com',
        "ſäm@example.com",
        "sam@[192.0.2.1]",
        "a" * 250 + "@example.com",
    ],
)
def test_rejects_an_email_address(address: str) -> None:
    with pytest.raises(ValidationError):
        EmailAddressField().run_validation(address)


@settings(derandomize=True, deadline=None, database=None)
@given(domain=st.text(max_size=12))
def test_a_normalised_email_address_is_stable(domain: str) -> None:
    field = EmailAddressField()
    address = "sam@example.com"
    with suppress(ValidationError):
        address = field.run_validation(f"sam@{domain}.com")

    assert field.run_validation(address) == address


@pytest.mark.parametrize("name", ["Mars/Olympus", "../etc/passwd", "Europe", "localtime"])
def test_rejects_an_unknown_time_zone(name: str) -> None:
    with pytest.raises(ValidationError):
        TimeZoneField().run_validation(name)


def test_accepts_a_time_zone_alias() -> None:
    assert TimeZoneField().run_validation("Asia/Calcutta") == "Asia/Calcutta"


def test_writes_an_instant_with_milliseconds() -> None:
    instant = datetime(2027, 1, 2, 3, 4, 5, 678900, tzinfo=UTC)

    assert InstantField().to_representation(instant) == "2027-01-02T03:04:05.678Z"


@pytest.mark.parametrize("text", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59Z", "today"])
def test_rejects_an_instant(text: str) -> None:
    with pytest.raises(ValidationError):
        InstantField().run_validation(text)
