from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from access.callers import get_user
from access.confirmation import ConfirmationSerializer, require_confirmation
from access.lookups import get_member
from access.roles import get_owned_household
from common.rate_limits import enforce_rate_limit, get_client_address
from common.views import PublicView
from family import services
from family.models import Invite
from family.selectors import get_family, get_pending_invite
from family.serializers import (
    FamilySerializer,
    InvitePreviewSerializer,
    InviteSerializer,
    InviteTokenSerializer,
    NewInviteSerializer,
)
from households.models import Member
from households.selectors import list_members_of_user
from households.serializers import HouseholdSerializer


def get_owned_invite(request: Request, invite_id: UUID) -> Invite:
    invite = get_object_or_404(Invite, pk=invite_id)
    get_owned_household(request, invite.household_id)
    return invite


def parse_invite_token(request: Request) -> str:
    enforce_rate_limit("invite_token_per_address", get_client_address(request))
    return str(InviteTokenSerializer.parse(request.data)["token"])


class FamilyView(APIView):
    @extend_schema(operation_id="getFamily", responses=FamilySerializer)
    def get(self, request: Request, household_id: UUID) -> Response:
        """List a household's members and, for its owner, its invites."""
        return Response(FamilySerializer.serialize(get_family(get_member(request, household_id))))


class InviteListView(APIView):
    @extend_schema(
        operation_id="createInvite", request=NewInviteSerializer, responses={201: InviteSerializer}
    )
    def post(self, request: Request, household_id: UUID) -> Response:
        """E-mail an invite. Owner only; needs an active membership."""
        invite = services.create_invite(
            household_id=get_owned_household(request, household_id).id,
            client_address=get_client_address(request),
            **NewInviteSerializer.parse(request.data),
        )
        return Response(InviteSerializer.serialize(invite), status=status.HTTP_201_CREATED)


class InviteView(APIView):
    @extend_schema(operation_id="revokeInvite", responses={204: None})
    def delete(self, request: Request, invite_id: UUID) -> Response:
        """Revoke an invite that was not accepted. Owner only."""
        invite = get_owned_invite(request, invite_id)
        services.revoke_invite(household_id=invite.household_id, invite_id=invite.id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class InviteResendView(APIView):
    @extend_schema(operation_id="resendInvite", request=None, responses=InviteSerializer)
    def post(self, request: Request, invite_id: UUID) -> Response:
        """E-mail an invite again with a new token and expiry. Owner only."""
        invite = services.resend_invite(
            household_id=get_owned_invite(request, invite_id).household_id,
            invite_id=invite_id,
            client_address=get_client_address(request),
        )
        return Response(InviteSerializer.serialize(invite))


class InvitePreviewView(PublicView):
    @extend_schema(
        operation_id="previewInvite",
        request=InviteTokenSerializer,
        responses=InvitePreviewSerializer,
    )
    def post(self, request: Request) -> Response:
        """Describe a pending invite without accepting it."""
        invite = get_pending_invite(parse_invite_token(request))
        return Response(InvitePreviewSerializer.serialize(invite))


class InviteAcceptView(APIView):
    @extend_schema(
        operation_id="acceptInvite", request=InviteTokenSerializer, responses=HouseholdSerializer
    )
    def post(self, request: Request) -> Response:
        """Join a household. The caller's address must be the invited one."""
        user = get_user(request)
        household = services.accept_invite(user=user, token=parse_invite_token(request))
        member = list_members_of_user(user).get(household=household)
        return Response(HouseholdSerializer.serialize(member))


class MemberRemovalView(APIView):
    @extend_schema(
        operation_id="removeMember", request=ConfirmationSerializer, responses={204: None}
    )
    def post(self, request: Request, member_id: UUID) -> Response:
        """Remove a co-parent and close their sockets. Owner only."""
        member = get_object_or_404(Member, pk=member_id)
        get_owned_household(request, member.household_id)
        services.require_coparent_role(member)
        require_confirmation(request)
        services.remove_coparent(member)
        return Response(status=status.HTTP_204_NO_CONTENT)


class HouseholdLeaveView(APIView):
    @extend_schema(operation_id="leaveHousehold", request=None, responses={204: None})
    def post(self, request: Request, household_id: UUID) -> Response:
        """Leave a household. Co-parents only."""
        member = get_member(request, household_id)
        services.require_coparent_role(member)
        services.remove_coparent(member)
        return Response(status=status.HTTP_204_NO_CONTENT)
