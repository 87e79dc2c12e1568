from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from access.callers import get_tablet, get_user
from access.lookups import get_child
from access.permissions import IsTablet
from commands.selectors import list_pending_commands, list_recent_commands
from commands.serializers import (
    AcknowledgementBatchSerializer,
    CommandSerializer,
    NewCommandSerializer,
    PendingCommandsSerializer,
)
from commands.services import acknowledge_commands, create_command


class CommandListView(APIView):
    @extend_schema(operation_id="listCommands", responses=CommandSerializer(many=True))
    def get(self, request: Request, child_id: UUID) -> Response:
        """Return the child's latest 20 commands, newest first."""
        commands = list_recent_commands(get_child(request, child_id))
        return Response(CommandSerializer.serialize_many(commands))

    @extend_schema(
        operation_id="createCommand",
        request=NewCommandSerializer,
        responses={201: CommandSerializer},
    )
    def post(self, request: Request, child_id: UUID) -> Response:
        """Queue a command. Idempotent by `id`. All types but ping need an active membership."""
        command = create_command(
            child=get_child(request, child_id, relations=["household__membership"]),
            sender=get_user(request),
            **NewCommandSerializer.parse(request.data),
        )
        return Response(CommandSerializer.serialize(command), status=status.HTTP_201_CREATED)


class PendingCommandsView(APIView):
    permission_classes = [IsTablet]

    @extend_schema(operation_id="listPendingCommands", responses=PendingCommandsSerializer)
    def get(self, request: Request) -> Response:
        """Return the commands that the calling tablet has yet to apply, oldest first."""
        tablet = get_tablet(request)
        result = {
            "commands": list_pending_commands(tablet),
            "config_version": tablet.config_version,
        }
        return Response(PendingCommandsSerializer.serialize(result))


class AcknowledgementsView(APIView):
    permission_classes = [IsTablet]

    @extend_schema(
        operation_id="acknowledgeCommands",
        request=AcknowledgementBatchSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        """Report what the calling tablet did with its commands. Unknown ids are ignored."""
        batch = AcknowledgementBatchSerializer.parse(request.data)
        acknowledge_commands(tablet=get_tablet(request), **batch)
        return Response(status=status.HTTP_204_NO_CONTENT)
