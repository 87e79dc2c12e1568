from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from access.roles import get_owned_household
from memberships.serializers import MembershipSerializer
from purchases.serializers import NewPurchaseSerializer
from purchases.services import register_purchase


class PurchaseListView(APIView):
    @extend_schema(
        operation_id="registerPurchase",
        request=NewPurchaseSerializer,
        responses=MembershipSerializer,
    )
    def post(self, request: Request, household_id: UUID) -> Response:
        """Verify a purchase with its store and return the membership. Owner only; idempotent."""
        household = get_owned_household(request, household_id)
        register_purchase(household=household, **NewPurchaseSerializer.parse(request.data))
        household.membership.refresh_from_db()
        return Response(MembershipSerializer.serialize(household.membership))
