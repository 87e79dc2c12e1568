from typing import Any

from rest_framework import serializers


class ApiSerializer(serializers.Serializer[Any]):
    """The base of every request and response body. Services do the writing, not serializers."""

    @classmethod
    def parse(cls, data: Any, *, partial: bool = False) -> dict[str, Any]:
        """Return the validated values of `data` under their snake_case `source` names."""
        serializer = cls(data=data, partial=partial)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)


def build_field_error(field_name: str, code: str) -> serializers.ValidationError:
    """Build the error for a rule that involves stored data or several fields."""
    return serializers.ValidationError({field_name: f"{field_name} violates {code}"}, code=code)
