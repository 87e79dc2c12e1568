"""Serializer fields that accept input as people type it."""

import re
import unicodedata
from datetime import UTC, datetime
from functools import cache
from typing import Any
from zoneinfo import available_timezones

from django.core.exceptions import ValidationError as DjangoValidationError
from django.core.validators import validate_email
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.email_addresses import encode_email_address, normalize_email_address

MAX_NAME_LENGTH = 40
MAX_EMAIL_LENGTH = 254
MAX_TIME_ZONE_LENGTH = 64
MAX_SAFE_INTEGER = 2**53 - 1

CONTROL_CHARACTERS = re.compile("[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")


def remove_format_characters(text: str) -> str:
    """Remove the invisible characters, such as direction marks, that come with pasted text."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


class NameField(serializers.CharField):
    """A name in any script. Runs of white space, line breaks included, become one space."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_NAME_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        name = unicodedata.normalize("NFC", " ".join(super().to_internal_value(data).split()))
        if CONTROL_CHARACTERS.search(name):
            self.fail("invalid")
        if not remove_format_characters(name).strip():
            self.fail("blank")
        return name


@extend_schema_field({"type": "string", "format": "idn-email", "maxLength": MAX_EMAIL_LENGTH})
class EmailAddressField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        typed_address = remove_format_characters(super().to_internal_value(data)).strip()
        if len(typed_address) > MAX_EMAIL_LENGTH:
            self.fail("max_length", max_length=MAX_EMAIL_LENGTH)
        try:
            address = normalize_email_address(typed_address)
            encoded_address = encode_email_address(address)
            validate_email(encoded_address)
        except (UnicodeError, DjangoValidationError):
            self.fail("invalid")
        # A quoted local part can contain line breaks and is another spelling of the same mailbox.
        if '"' in address or not encoded_address.isascii():
            self.fail("invalid")
        if max(len(address), len(encoded_address)) > MAX_EMAIL_LENGTH:
            self.fail("max_length", max_length=MAX_EMAIL_LENGTH)
        return address


class CodeField(serializers.CharField):
    """A typed or pasted code, reduced to upper-case letters and ASCII digits."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=64, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        text = unicodedata.normalize("NFKC", super().to_internal_value(data))
        return "".join(
            str(unicodedata.decimal(character, character))
            for character in text.upper()
            if character.isalnum()
        )


@cache
def get_time_zone_names() -> frozenset[str]:
    return frozenset(available_timezones() - {"localtime", "Factory"})


class TimeZoneField(serializers.CharField):
    """An IANA time zone name."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_TIME_ZONE_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        if name not in get_time_zone_names():
            self.fail("invalid")
        return name


class InstantField(serializers.DateTimeField):
    """An ISO 8601 instant from 1970 to 2999, written in UTC with milliseconds."""

    def to_internal_value(self, value: Any) -> datetime:
        instant = super().to_internal_value(value)
        if not 1970 <= instant.year < 3000:
            self.fail("overflow")
        return instant

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class SafeIntegerField(serializers.IntegerField):
    """A non-negative integer that a JavaScript number holds exactly."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=MAX_SAFE_INTEGER, **kwargs)
