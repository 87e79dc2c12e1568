import math
from datetime import timedelta
from typing import Any

from rest_framework import serializers

from accounts.serializers import UserSerializer
from activity.fields import BatchField, EngineStateField
from activity.models import MAX_LESSON_ID_LENGTH, ActivityKind, SessionState
from activity.selectors import AttributedEntry
from common.fields import InstantField, SafeIntegerField
from common.serializers import ApiSerializer, build_field_error
from tablets.serializers import TabletStatusSerializer

MAX_BATCH_SIZE = 200
MAX_RANGE = timedelta(days=8)
MAX_MINUTES = 2**31 - 1

WARNING_KINDS = ["headsUp", "finalWarning", "bedtimeWarning"]
ACTIVITY_TARGETS = ["play", "break", "bedtime"]
TIME_REQUEST_STATUSES = ["pending", "approved", "declined", "unanswered"]


class SessionReportSerializer(ApiSerializer):
    sequence = SafeIntegerField(help_text="Rises on each device; an older report is ignored.")
    state = serializers.ChoiceField(SessionState.choices)
    stateEndsAt = InstantField(source="state_ends_at", allow_null=True)
    adjustMinutes = serializers.IntegerField(
        source="adjust_minutes", min_value=-MAX_MINUTES, max_value=MAX_MINUTES
    )
    updatedAt = InstantField(source="updated_at")
    engineState = EngineStateField(source="engine_state")


class ActivityDetailsSerializer(ApiSerializer):
    warningKind = serializers.ChoiceField(WARNING_KINDS, required=False)
    minutes = serializers.FloatField(required=False, min_value=-MAX_MINUTES, max_value=MAX_MINUTES)
    target = serializers.ChoiceField(ACTIVITY_TARGETS, required=False)
    bedtimeAt = SafeIntegerField(required=False, help_text="Epoch milliseconds.")
    requestStatus = serializers.ChoiceField(TIME_REQUEST_STATUSES, required=False)
    commandId = serializers.UUIDField(required=False)

    def to_representation(self, instance: dict[str, Any]) -> dict[str, Any]:
        # The stored details are already in this shape, and a week has hundreds of them.
        return instance

    def validate_commandId(self, value: Any) -> str:  # noqa: N802
        return str(value)

    def validate_minutes(self, value: float) -> float:
        if math.isnan(value):
            raise serializers.ValidationError("minutes must be a number", code="invalid")
        return value


class ActivityEntrySerializer(ApiSerializer):
    id = serializers.UUIDField()
    sequence = SafeIntegerField(help_text="Orders entries that have the same time.")
    kind = serializers.ChoiceField(ActivityKind.choices)
    at = InstantField()
    state = serializers.ChoiceField(SessionState.choices)
    isScreenOn = serializers.BooleanField(source="is_screen_on")
    details = ActivityDetailsSerializer()


class AttributedEntrySerializer(ActivityEntrySerializer):
    """An activity entry with the parent whose remote command caused it."""

    sender = UserSerializer(allow_null=True)

    def to_representation(self, instance: AttributedEntry) -> dict[str, Any]:
        return super().to_representation({**vars(instance.entry), "sender": instance.sender})


class LearningEventSerializer(ApiSerializer):
    id = serializers.UUIDField()
    lessonId = serializers.CharField(source="lesson_id", max_length=MAX_LESSON_ID_LENGTH)
    correct = serializers.BooleanField()
    completedAt = InstantField(source="completed_at")


class TabletReportSerializer(ApiSerializer):
    session = SessionReportSerializer(required=False)
    status = TabletStatusSerializer(required=False)
    entries = BatchField(child=ActivityEntrySerializer(), max_length=MAX_BATCH_SIZE)
    learningEvents = BatchField(
        source="learning_events", child=LearningEventSerializer(), max_length=MAX_BATCH_SIZE
    )


class TabletReportResultSerializer(ApiSerializer):
    configVersion = serializers.IntegerField(source="config_version")
    rejectedIds = serializers.ListField(source="rejected_ids", child=serializers.CharField())


class ActivityRangeSerializer(ApiSerializer):
    def get_fields(self) -> dict[str, Any]:
        # `from` is a Python keyword.
        return {
            "from": InstantField(source="start", help_text="Inclusive."),
            "to": InstantField(source="end", help_text="Exclusive; at most 8 days after `from`."),
        }

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not timedelta(0) <= attrs["end"] - attrs["start"] <= MAX_RANGE:
            raise build_field_error("to", "invalid_range")
        return attrs


class ActivitySerializer(ApiSerializer):
    previousEntry = AttributedEntrySerializer(source="previous_entry", allow_null=True)
    entries = AttributedEntrySerializer(many=True)
    learningEvents = LearningEventSerializer(source="learning_events", many=True)
