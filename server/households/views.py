from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from access.callers import get_user
from access.lookups import get_editable_child, get_editing_member
from households.selectors import list_members_of_user
from households.serializers import (
    AccountSerializer,
    ChildSerializer,
    ChildUpdateSerializer,
    HouseholdSerializer,
    HouseholdUpdateSerializer,
    NewChildSerializer,
    NewHouseholdSerializer,
)
from households.services import create_child, create_household, update_child, update_household


class AccountView(APIView):
    @extend_schema(operation_id="getAccount", responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        """Return the calling parent with their households and children."""
        user = get_user(request)
        account = {"id": user.id, "email": user.email, "households": list_members_of_user(user)}
        return Response(AccountSerializer.serialize(account))


class HouseholdListView(APIView):
    @extend_schema(
        operation_id="createHousehold",
        request=NewHouseholdSerializer,
        responses={201: HouseholdSerializer},
    )
    def post(self, request: Request) -> Response:
        """Create a household that the calling parent owns. Idempotent by `id`."""
        user = get_user(request)
        household = create_household(owner=user, **NewHouseholdSerializer.parse(request.data))
        member = list_members_of_user(user).get(household=household)
        return Response(HouseholdSerializer.serialize(member), status=status.HTTP_201_CREATED)


class HouseholdView(APIView):
    @extend_schema(
        operation_id="updateHousehold",
        request=HouseholdUpdateSerializer,
        responses=HouseholdSerializer,
    )
    def patch(self, request: Request, household_id: UUID) -> Response:
        """Rename a household."""
        get_editing_member(request, household_id)
        changes = HouseholdUpdateSerializer.parse(request.data, partial=True)
        update_household(household_id=household_id, **changes)
        member = list_members_of_user(get_user(request)).get(household_id=household_id)
        return Response(HouseholdSerializer.serialize(member))


class ChildListView(APIView):
    @extend_schema(
        operation_id="createChild", request=NewChildSerializer, responses={201: ChildSerializer}
    )
    def post(self, request: Request, household_id: UUID) -> Response:
        """Add a child with the default schedule. Idempotent by `id`."""
        get_editing_member(request, household_id)
        child = create_child(household_id=household_id, **NewChildSerializer.parse(request.data))
        return Response(ChildSerializer.serialize(child), status=status.HTTP_201_CREATED)


class ChildView(APIView):
    @extend_schema(
        operation_id="updateChild", request=ChildUpdateSerializer, responses=ChildSerializer
    )
    def patch(self, request: Request, child_id: UUID) -> Response:
        """Change a child's nickname or age."""
        get_editable_child(request, child_id)
        changes = ChildUpdateSerializer.parse(request.data, partial=True)
        return Response(ChildSerializer.serialize(update_child(child_id=child_id, **changes)))
