from typing import Any

from rest_framework import serializers

from accounts.serializers import UserSerializer
from commands.models import CommandStatus, CommandType, FailureReason
from common.fields import InstantField, SafeIntegerField
from common.serializers import ApiSerializer, build_field_error

MAX_ACKNOWLEDGEMENT_COUNT = 200

COMMAND_TARGETS = ["play", "break"]
ACKNOWLEDGEMENT_STATUSES = [value for value in CommandStatus.values if value != CommandStatus.SENT]

PAYLOAD_KEYS_BY_TYPE: dict[str, list[str]] = {
    CommandType.ADD_TIME: ["target"],
    CommandType.REMOVE_TIME: ["target"],
    CommandType.SET_BEDTIME: ["bedtimeAt"],
    CommandType.ANSWER_TIME_REQUEST: ["requestId", "isApproved"],
}


class CommandPayloadSerializer(ApiSerializer):
    target = serializers.ChoiceField(
        COMMAND_TARGETS, required=False, help_text="Required by addTime and removeTime."
    )
    bedtimeAt = SafeIntegerField(
        required=False,
        allow_null=True,
        help_text="Required by setBedtime: epoch milliseconds before the next 06:00; null is now.",
    )
    requestId = serializers.CharField(
        required=False, max_length=64, help_text="Required by answerTimeRequest."
    )
    isApproved = serializers.BooleanField(
        required=False, help_text="Required by answerTimeRequest."
    )

    def to_representation(self, instance: dict[str, Any]) -> dict[str, Any]:
        # The stored payload is already in this shape; DRF would add a null `bedtimeAt` to it.
        return instance


class NewCommandSerializer(ApiSerializer):
    id = serializers.UUIDField(source="command_id")
    type = serializers.ChoiceField(CommandType.choices, source="command_type")
    payload = CommandPayloadSerializer()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Keep exactly the payload keys of the command's type."""
        keys = PAYLOAD_KEYS_BY_TYPE.get(attrs["command_type"], [])
        for key in keys:
            if key not in attrs["payload"]:
                raise build_field_error(f"payload.{key}", "required")
        return {**attrs, "payload": {key: attrs["payload"][key] for key in keys}}


class CommandSerializer(ApiSerializer):
    id = serializers.UUIDField()
    childId = serializers.UUIDField(source="child_id")
    type = serializers.ChoiceField(CommandType.choices)
    payload = CommandPayloadSerializer()
    status = serializers.ChoiceField(CommandStatus.choices, source="current_status")
    failureReason = serializers.ChoiceField(
        FailureReason.choices, source="current_failure_reason", allow_null=True
    )
    createdAt = InstantField(source="created_at")
    deliveredAt = InstantField(source="delivered_at", allow_null=True)
    sender = UserSerializer(allow_null=True)


class PendingCommandsSerializer(ApiSerializer):
    commands = CommandSerializer(many=True)
    configVersion = serializers.IntegerField(source="config_version")


class AcknowledgementSerializer(ApiSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(ACKNOWLEDGEMENT_STATUSES)
    failureReason = serializers.ChoiceField(
        FailureReason.choices, source="failure_reason", required=False, allow_null=True
    )


class AcknowledgementBatchSerializer(ApiSerializer):
    acknowledgements = serializers.ListField(
        child=AcknowledgementSerializer(), max_length=MAX_ACKNOWLEDGEMENT_COUNT
    )
