from rest_framework import serializers

from common.fields import InstantField
from common.serializers import ApiSerializer
from memberships.models import MembershipStatus, Plan


class MembershipSerializer(ApiSerializer):
    plan = serializers.ChoiceField(Plan.choices)
    status = serializers.ChoiceField(MembershipStatus.choices, source="current_status")
    trialEndsAt = InstantField(source="trial_ends_at", allow_null=True)
    expiresAt = InstantField(source="expires_at", allow_null=True)
    isActive = serializers.BooleanField(source="is_active")
    isCancelled = serializers.BooleanField(
        source="is_cancelled", help_text="Auto-renewal is off, so access ends at `expiresAt`."
    )
