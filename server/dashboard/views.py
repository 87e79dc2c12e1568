from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from access.lookups import get_child, get_member
from dashboard.selectors import get_dashboard, list_children_with_sessions
from dashboard.serializers import ChildOverviewSerializer, DashboardSerializer


class DashboardView(APIView):
    @extend_schema(operation_id="getDashboard", responses=DashboardSerializer)
    def get(self, request: Request, child_id: UUID) -> Response:
        """Return a child's state, commands and activity for today in the schedule's zone."""
        child = get_child(request, child_id, relations=["schedule", "tablet__session"])
        return Response(DashboardSerializer.serialize(get_dashboard(child)))


class OverviewView(APIView):
    @extend_schema(operation_id="getOverview", responses=ChildOverviewSerializer(many=True))
    def get(self, request: Request, household_id: UUID) -> Response:
        """Return every child of a household with its session."""
        get_member(request, household_id)
        children = list_children_with_sessions(household_id)
        return Response(ChildOverviewSerializer.serialize_many(children))
