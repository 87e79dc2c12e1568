from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from access.callers import get_parent_token
from access.lookups import get_child, get_editable_child
from access.permissions import IsParent, IsTablet
from schedules.serializers import PinSerializer, ScheduleSerializer
from schedules.services import reset_pin, set_pin, update_schedule


class ScheduleView(APIView):
    permission_classes = [IsParent | IsTablet]

    @extend_schema(operation_id="getSchedule", responses=ScheduleSerializer)
    def get(self, request: Request, child_id: UUID) -> Response:
        """Return the schedule to a parent or to the child's tablet."""
        return Response(ScheduleSerializer.serialize(get_child(request, child_id).schedule))

    @extend_schema(
        operation_id="updateSchedule", request=ScheduleSerializer, responses=ScheduleSerializer
    )
    def put(self, request: Request, child_id: UUID) -> Response:
        """Replace the schedule, as a parent or as the child's tablet."""
        get_editable_child(request, child_id)
        schedule = update_schedule(child_id=child_id, **ScheduleSerializer.parse(request.data))
        return Response(ScheduleSerializer.serialize(schedule))


class PinView(APIView):
    permission_classes = [IsParent | IsTablet]

    @extend_schema(operation_id="setPin", request=PinSerializer, responses={204: None})
    def put(self, request: Request, child_id: UUID) -> Response:
        """Store the PIN's hash, as a parent or as the child's tablet."""
        set_pin(child=get_editable_child(request, child_id), **PinSerializer.parse(request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PinResetView(APIView):
    @extend_schema(operation_id="resetPin", request=PinSerializer, responses={204: None})
    def post(self, request: Request, child_id: UUID) -> Response:
        """Replace a forgotten PIN within 10 minutes of signing in, and e-mail every parent."""
        reset_pin(
            child=get_child(request, child_id),
            parent_token=get_parent_token(request),
            **PinSerializer.parse(request.data),
        )
        return Response(status=status.HTTP_204_NO_CONTENT)
