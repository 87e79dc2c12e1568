from django.db.models import QuerySet

from commands.models import Command, CommandType
from common.clock import get_current_time
from households.models import Child
from tablets.models import Tablet

RECENT_COMMAND_COUNT = 20


def list_commands(child: Child) -> QuerySet[Command]:
    """Return the child's commands, newest first."""
    return child.commands.select_related("sender").order_by("-created_at", "-id")


def list_recent_commands(child: Child) -> QuerySet[Command]:
    return list_commands(child)[:RECENT_COMMAND_COUNT]


def get_last_ping(child: Child) -> Command | None:
    return list_commands(child).filter(type=CommandType.PING).first()


def list_pending_commands(tablet: Tablet) -> QuerySet[Command]:
    """Return the commands that the tablet has yet to apply, oldest first."""
    return (
        Command.objects.filter_pending(get_current_time())
        .filter(tablet=tablet)
        .select_related("sender")
        .order_by("created_at", "id")
    )
