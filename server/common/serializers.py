from collections.abc import Iterable
from functools import cache
from typing import Any

from rest_framework import serializers


class ApiSerializer(serializers.Serializer[Any]):
    """The base of every request and response body. Services do the writing, not serializers."""

    @classmethod
    def parse(cls, data: Any, *, partial: bool = False) -> dict[str, Any]:
        """Return the validated values of `data` under their snake_case `source` names."""
        return dict(get_shared_serializer(cls, partial=partial).run_validation(data))

    @classmethod
    def serialize(cls, instance: Any) -> dict[str, Any]:
        """Return the JSON representation of `instance`."""
        return get_shared_serializer(cls, partial=False).to_representation(instance)

    @classmethod
    def serialize_many(cls, instances: Iterable[Any]) -> list[dict[str, Any]]:
        return [cls.serialize(instance) for instance in instances]


@cache
def get_shared_serializer(serializer_class: type[ApiSerializer], *, partial: bool) -> ApiSerializer:
    """Conversion keeps no state, and each new instance would deep-copy all of its fields."""
    return serializer_class(partial=partial)


def build_field_error(field_name: str, code: str) -> serializers.ValidationError:
    """Build the error for a rule that involves stored data or several fields."""
    return serializers.ValidationError({field_name: f"{field_name} violates {code}"}, code=code)
