from rest_framework import serializers

from activity.serializers import (
    ActivityEntrySerializer,
    LearningEventSerializer,
    SessionReportSerializer,
)
from common.fields import InstantField
from common.serializers import ApiSerializer
from households.serializers import ChildSerializer
from memberships.serializers import MembershipSerializer
from privacy.models import ExportStatus
from schedules.serializers import ScheduleSerializer


class ExportSerializer(ApiSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(ExportStatus.choices, source="current_status")
    createdAt = InstantField(source="created_at")
    expiresAt = InstantField(source="expires_at", allow_null=True)


class ExportLinkSerializer(ApiSerializer):
    url = serializers.URLField()


class ExportedHouseholdSerializer(ApiSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    createdAt = InstantField(source="created_at")
    membership = MembershipSerializer()


class ExportedChildSerializer(ChildSerializer):
    createdAt = InstantField(source="created_at")
    schedule = ScheduleSerializer()
    session = SessionReportSerializer(source="tablet.session", allow_null=True)


class ExportedEntrySerializer(ActivityEntrySerializer):
    childId = serializers.UUIDField(source="child_id")


class ExportedLearningEventSerializer(LearningEventSerializer):
    childId = serializers.UUIDField(source="child_id")


class ExportedPurchaseSerializer(ApiSerializer):
    store = serializers.CharField()
    plan = serializers.CharField()
    expiresAt = InstantField(source="expires_at")
    isAutoRenewing = serializers.BooleanField(source="is_auto_renewing")
