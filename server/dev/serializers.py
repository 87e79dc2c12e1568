from rest_framework import serializers

from common.fields import EmailAddressField, NameField, TimeZoneField
from common.serializers import ApiSerializer
from households.models import MAX_AGE, MIN_AGE
from memberships.models import MembershipStatus, Plan

MAX_OFFSET_MS = 10 * 365 * 24 * 3600 * 1000


class ClockSerializer(ApiSerializer):
    offsetMs = serializers.FloatField(
        source="offset_ms", min_value=-MAX_OFFSET_MS, max_value=MAX_OFFSET_MS
    )


class DemoHouseholdSerializer(ApiSerializer):
    email = EmailAddressField(required=False)
    nickname = NameField(default="Mia")
    age = serializers.IntegerField(min_value=MIN_AGE, max_value=MAX_AGE, default=6)
    timeZone = TimeZoneField(source="time_zone", default="Europe/London")
    plan = serializers.ChoiceField(Plan.choices, default=Plan.TRIAL)
    schedule = serializers.DictField(default=dict)


class MembershipOverrideSerializer(ApiSerializer):
    householdId = serializers.UUIDField(source="household_id")
    plan = serializers.ChoiceField(Plan.choices)
    status = serializers.ChoiceField(MembershipStatus.choices, default=MembershipStatus.ACTIVE)
