from typing import Any

from django.db.models import TextChoices
from rest_framework import serializers

from common.fields import TimeZoneField
from common.serializers import ApiSerializer, build_field_error
from schedules.models import (
    BREAK_MINUTES_RANGE,
    HEADS_UP_MINUTES_RANGE,
    MAX_BEDTIME_STEP_COUNT,
    MAX_NEXT_ACTIVITY_CARD_COUNT,
    PLAY_MINUTES_RANGE,
    WEEKDAYS,
    ActivityType,
    BedtimeStep,
    NextActivityCard,
)

WALL_TIME_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"
HEX_PATTERN = r"^[0-9a-fA-F]+$"


def build_minutes_field(source: str, limits: tuple[int, int]) -> serializers.IntegerField:
    return serializers.IntegerField(source=source, min_value=limits[0], max_value=limits[1])


def validate_unique_items(items: list[str]) -> None:
    if len(set(items)) < len(items):
        raise serializers.ValidationError("items must be unique", code="duplicate")


def build_choice_list_field(
    source: str, choices: type[TextChoices], max_length: int
) -> serializers.ListField:
    return serializers.ListField(
        source=source,
        child=serializers.ChoiceField(choices.choices),
        max_length=max_length,
        validators=[validate_unique_items],
    )


class BedtimesSerializer(ApiSerializer):
    """The wall time of each weekday's bedtime as HH:mm, or null for none."""

    def get_fields(self) -> dict[str, Any]:
        return {day: serializers.RegexField(WALL_TIME_PATTERN, allow_null=True) for day in WEEKDAYS}


class ScheduleSerializer(ApiSerializer):
    revision = serializers.IntegerField(
        min_value=1, help_text="In a request, the revision that the edit is based on."
    )
    playMinutes = build_minutes_field("play_minutes", PLAY_MINUTES_RANGE)
    breakMinutes = build_minutes_field("break_minutes", BREAK_MINUTES_RANGE)
    headsUpMinutes = build_minutes_field("heads_up_minutes", HEADS_UP_MINUTES_RANGE)
    bedtimes = BedtimesSerializer()
    timeZone = TimeZoneField(source="time_zone")
    learningOn = serializers.BooleanField(source="learning_on")
    activityTypes = build_choice_list_field("activity_types", ActivityType, len(ActivityType))
    voiceOn = serializers.BooleanField(source="voice_on")
    timeRequestsOn = serializers.BooleanField(source="time_requests_on")
    nextActivityCards = build_choice_list_field(
        "next_activity_cards", NextActivityCard, MAX_NEXT_ACTIVITY_CARD_COUNT
    )
    bedtimeSteps = build_choice_list_field("bedtime_steps", BedtimeStep, MAX_BEDTIME_STEP_COUNT)
    stillRobotOn = serializers.BooleanField(source="still_robot_on")
    plainSceneOn = serializers.BooleanField(source="plain_scene_on")
    digitsHidden = serializers.BooleanField(source="digits_hidden")
    slowSpeechOn = serializers.BooleanField(source="slow_speech_on")
    quietLookOn = serializers.BooleanField(
        source="quiet_look_on", allow_null=True, help_text="Null leaves it to the child's age."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["heads_up_minutes"] >= attrs["play_minutes"]:
            raise build_field_error("headsUpMinutes", "not_shorter_than_play")
        return attrs


class PinSerializer(ApiSerializer):
    pinHash = serializers.RegexField(HEX_PATTERN, source="pin_hash", min_length=16, max_length=128)
    pinSalt = serializers.RegexField(HEX_PATTERN, source="pin_salt", min_length=16, max_length=128)
