from typing import Any

from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers

from common.errors import ErrorCode

ERROR_CODES = [code.value for code in ErrorCode]


class ApiErrorSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(ERROR_CODES)
    message = serializers.CharField()

    def get_fields(self) -> dict[str, Any]:
        # `fields` cannot be declared as an attribute: it is a property of every serializer.
        field_codes = serializers.DictField(
            child=serializers.CharField(),
            required=False,
            help_text="The code of each invalid field, by dotted path.",
        )
        return {**super().get_fields(), "fields": field_codes}


class ApiSchema(AutoSchema):
    """Documents the error shape as the default response of every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_component = self.resolve_serializer(ApiErrorSerializer(), "response")
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": {"schema": error_component.ref}},
            }
        return operation

    def get_tags(self) -> list[str]:
        return [self.view.__module__.partition(".")[0]]
