from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from access.callers import get_tablet
from access.lookups import get_child
from access.permissions import IsParent, IsTablet
from activity.selectors import get_activity
from activity.serializers import (
    ActivityRangeSerializer,
    ActivitySerializer,
    TabletReportResultSerializer,
    TabletReportSerializer,
)
from activity.services import store_report


class TabletReportView(APIView):
    permission_classes = [IsTablet]

    @extend_schema(
        operation_id="sendTabletReport",
        request=TabletReportSerializer,
        responses=TabletReportResultSerializer,
    )
    def post(self, request: Request) -> Response:
        """Upload the session, status and outbox. An invalid outbox item is rejected alone."""
        report = TabletReportSerializer.parse(request.data)
        entries, learning_events = report["entries"], report["learning_events"]
        tablet = store_report(
            tablet=get_tablet(request),
            session=report.get("session"),
            status=report.get("status"),
            entries=entries.valid_items,
            learning_events=learning_events.valid_items,
        )
        result = {
            "config_version": tablet.config_version,
            "rejected_ids": entries.rejected_ids + learning_events.rejected_ids,
        }
        return Response(TabletReportResultSerializer.serialize(result))


class ActivityView(APIView):
    permission_classes = [IsParent | IsTablet]

    @extend_schema(
        operation_id="getActivity",
        parameters=[ActivityRangeSerializer],
        responses=ActivitySerializer,
    )
    def get(self, request: Request, child_id: UUID) -> Response:
        """Return a child's history, oldest first, to a parent or to the child's tablet."""
        activity = get_activity(
            child=get_child(request, child_id),
            **ActivityRangeSerializer.parse(request.query_params),
        )
        return Response(ActivitySerializer.serialize(activity))
