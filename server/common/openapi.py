from typing import Any

from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers
from rest_framework.permissions import SAFE_METHODS, AllowAny

from common.errors import ErrorCode

ERROR_CODES = [code.value for code in ErrorCode]

# By operation id, the statuses that do not follow from its method, inputs and authentication.
EXTRA_ERROR_STATUSES = {
    "acceptInvite": {404, 409},
    "claimPairing": {404, 409},
    "createChild": {409},
    "createCommand": {409},
    "createExportLink": {409},
    "createHousehold": {409},
    "createInvite": {409},
    "exchangePairing": {404},
    "leaveHousehold": {409},
    "registerPurchase": {409, 501},
    "registerTablet": {409},
    "removeMember": {409},
    "resendInvite": {400, 409},
    "revokeInvite": {400},
    "updateSchedule": {409},
}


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
    """Documents each operation's error statuses. There is no `default`, which would match all."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            # Registers the schema that the `Error` response refers to.
            self.resolve_serializer(ApiErrorSerializer(), "response")
            for status in sorted(self.get_error_statuses(operation)):
                operation["responses"][str(status)] = {"$ref": "#/components/responses/Error"}
        return operation

    def get_error_statuses(self, operation: dict[str, Any]) -> set[int]:
        locations = {parameter["in"] for parameter in operation.get("parameters", [])}
        is_authenticated = bool(self.view.authentication_classes)
        conditions = {
            400: "requestBody" in operation or "query" in locations,
            401: is_authenticated,
            403: is_authenticated and AllowAny not in self.view.permission_classes,
            404: "path" in locations,
            413: "requestBody" in operation,
            415: "requestBody" in operation,
            429: self.method not in SAFE_METHODS,
            503: True,
        }
        statuses = {status for status, is_possible in conditions.items() if is_possible}
        return statuses | EXTRA_ERROR_STATUSES.get(operation["operationId"], set())

    def get_tags(self) -> list[str]:
        return [self.view.__module__.partition(".")[0]]
