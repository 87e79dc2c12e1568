from rest_framework import serializers

from accounts.serializers import UserSerializer
from common.fields import InstantField, NameField, TimeZoneField
from common.serializers import ApiSerializer
from households.models import MAX_AGE, MIN_AGE, Role
from memberships.serializers import MembershipSerializer
from tablets.serializers import TabletSerializer


class ChildSerializer(ApiSerializer):
    id = serializers.UUIDField()
    householdId = serializers.UUIDField(source="household_id")
    nickname = serializers.CharField()
    age = serializers.IntegerField()
    hasPin = serializers.BooleanField(source="schedule.has_pin")
    tablet = TabletSerializer(allow_null=True)


class HouseholdSerializer(ApiSerializer):
    """A household as one of its members sees it."""

    id = serializers.UUIDField(source="household.id")
    name = serializers.CharField(source="household.name")
    ownerId = serializers.UUIDField(source="household.owner_id")
    role = serializers.ChoiceField(Role.choices)
    createdAt = InstantField(source="household.created_at")
    membership = MembershipSerializer(source="household.membership")
    children = ChildSerializer(source="household.children", many=True)


class AccountSerializer(UserSerializer):
    households = HouseholdSerializer(many=True)


class HouseholdUpdateSerializer(ApiSerializer):
    name = NameField()


class NewHouseholdSerializer(HouseholdUpdateSerializer):
    id = serializers.UUIDField(source="household_id")


class ChildUpdateSerializer(ApiSerializer):
    nickname = NameField()
    age = serializers.IntegerField(min_value=MIN_AGE, max_value=MAX_AGE)


class NewChildSerializer(ChildUpdateSerializer):
    id = serializers.UUIDField(source="child_id")
    timeZone = TimeZoneField(source="time_zone")
