from typing import Any

from rest_framework import serializers

from common.fields import MAX_TIME_ZONE_LENGTH, CodeField, InstantField, SafeIntegerField
from common.serializers import ApiSerializer
from memberships.serializers import MembershipSerializer
from schedules.serializers import ScheduleSerializer
from tablets.models import PairingStatus, PermissionStatus, Platform, TabletMode
from tablets.tokens import issue_device_token

SELECTABLE_MODES = [TabletMode.SINGLE.value]


def build_device_time_zone_field() -> serializers.CharField:
    """A zone that the server does not know must not block a tablet, so any name is accepted."""
    return serializers.CharField(source="time_zone", max_length=MAX_TIME_ZONE_LENGTH)


class ProtectionSerializer(ApiSerializer):
    authorisation = serializers.ChoiceField(PermissionStatus.choices)
    notifications = serializers.ChoiceField(PermissionStatus.choices)
    batteryExemption = serializers.ChoiceField(PermissionStatus.choices)
    usageAccess = serializers.ChoiceField(PermissionStatus.choices)


class TabletStatusSerializer(ApiSerializer):
    sequence = SafeIntegerField(
        required=False, help_text="Rises when the status changes; a lower one is ignored."
    )
    protection = ProtectionSerializer()
    isScreenOn = serializers.BooleanField(source="is_screen_on")
    timeZone = build_device_time_zone_field()


class TabletSerializer(ApiSerializer):
    id = serializers.UUIDField()
    mode = serializers.ChoiceField(TabletMode.choices)
    platform = serializers.ChoiceField(Platform.choices)
    authorised = serializers.BooleanField(source="is_authorised")
    isRevoked = serializers.BooleanField(
        source="is_revoked", help_text="Authorisation was granted and is no longer."
    )
    lastSeenAt = InstantField(source="last_seen_at")
    isScreenOn = serializers.BooleanField(source="is_screen_on")
    timeZone = serializers.CharField(source="time_zone")
    protection = ProtectionSerializer(allow_null=True)


class ChildProfileSerializer(ApiSerializer):
    id = serializers.UUIDField()
    nickname = serializers.CharField()
    age = serializers.IntegerField()


class BlankAsNullField(serializers.CharField):
    def to_representation(self, value: str) -> Any:
        return value or None


class TabletConfigSerializer(ApiSerializer):
    configVersion = serializers.IntegerField(source="config_version")
    deviceId = serializers.UUIDField(source="id")
    householdId = serializers.UUIDField(source="child.household_id")
    mode = serializers.ChoiceField(TabletMode.choices)
    child = ChildProfileSerializer()
    schedule = ScheduleSerializer(source="child.schedule")
    pinHash = BlankAsNullField(source="child.schedule.pin_hash", allow_null=True)
    pinSalt = BlankAsNullField(source="child.schedule.pin_salt", allow_null=True)
    membership = MembershipSerializer(source="child.household.membership")


class DeviceTokenField(serializers.CharField):
    def to_representation(self, value: Any) -> str:
        return issue_device_token(value)


class TabletCredentialsSerializer(ApiSerializer):
    deviceToken = DeviceTokenField(source="*")
    config = TabletConfigSerializer(source="*")


class DeviceInfoSerializer(ApiSerializer):
    platform = serializers.ChoiceField(Platform.choices)
    timeZone = build_device_time_zone_field()


class TabletRegistrationSerializer(DeviceInfoSerializer):
    replaceTablet = serializers.BooleanField(source="replace_tablet", default=False)


class TabletModeUpdateSerializer(ApiSerializer):
    mode = serializers.ChoiceField(SELECTABLE_MODES)


class PairingSerializer(ApiSerializer):
    code = serializers.CharField()
    secret = serializers.CharField()
    expiresAt = InstantField(source="expires_at")


class PairingClaimSerializer(ApiSerializer):
    code = CodeField()
    childId = serializers.UUIDField(source="child_id")
    replaceTablet = serializers.BooleanField(source="replace_tablet", default=False)


class PairingSecretSerializer(ApiSerializer):
    secret = serializers.CharField(max_length=128)


class PairingExchangeSerializer(ApiSerializer):
    status = serializers.ChoiceField(PairingStatus.choices)
    credentials = TabletCredentialsSerializer(source="tablet", allow_null=True)
