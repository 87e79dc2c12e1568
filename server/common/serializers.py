from functools import cache
from typing import Any

from rest_framework import serializers


class ApiSerializer(serializers.Serializer[Any]):
    """The base of every request and response body. Services do the writing, not serializers."""

    @classmethod
    def parse(cls, data: Any, *, partial: bool = False) -> dict[str, Any]:
        """Return the validated values of `data` under their snake_case `source` names."""
        return dict(get_validator(cls, partial).run_validation(data))


@cache
def get_validator(serializer_class: type[ApiSerializer], partial: bool) -> ApiSerializer:
    """Validation keeps no state, and each new instance would deep-copy all of its fields."""
    return serializer_class(partial=partial)


def build_field_error(field_name: str, code: str) -> serializers.ValidationError:
    """Build the error for a rule that involves stored data or several fields."""
    return serializers.ValidationError({field_name: f"{field_name} violates {code}"}, code=code)
