from rest_framework import serializers

from common.fields import EmailAddressField, InstantField
from common.serializers import ApiSerializer
from family.models import InviteStatus
from households.models import Role


class MemberSerializer(ApiSerializer):
    id = serializers.UUIDField()
    userId = serializers.UUIDField(source="user_id")
    email = EmailAddressField(source="user.email")
    role = serializers.ChoiceField(Role.choices)
    joinedAt = InstantField(source="joined_at")


class InviteSerializer(ApiSerializer):
    id = serializers.UUIDField()
    email = EmailAddressField()
    status = serializers.ChoiceField(InviteStatus.choices, source="current_status")
    expiresAt = InstantField(source="expires_at")


class FamilySerializer(ApiSerializer):
    members = MemberSerializer(many=True)
    invites = InviteSerializer(many=True, help_text="Without revoked ones; empty for a co-parent.")
    maxMemberCount = serializers.IntegerField(source="max_member_count")


class NewInviteSerializer(ApiSerializer):
    email = EmailAddressField()


class InviteTokenSerializer(ApiSerializer):
    token = serializers.CharField(max_length=256)


class InvitePreviewSerializer(ApiSerializer):
    householdName = serializers.CharField(source="household.name")
    inviterEmail = EmailAddressField(source="household.owner.email")
    maskedEmail = serializers.CharField(source="masked_email")
