from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet

from activity.selectors import Activity, get_activity
from commands.models import Command
from commands.selectors import get_last_ping, list_recent_commands
from common.clock import get_current_time
from households.models import Child
from households.selectors import list_children
from schedules.local_time import get_day_range


@dataclass(frozen=True)
class Dashboard:
    child: Child
    activity: Activity
    commands: list[Command]
    last_ping: Command | None


def get_dashboard(child: Child) -> Dashboard:
    start, end = get_day_range(get_current_time(), child.schedule.zone_info)
    return Dashboard(
        child=child,
        activity=get_activity(child=child, start=start, end=end),
        commands=list(list_recent_commands(child)),
        last_ping=get_last_ping(child),
    )


def list_children_with_sessions(household_id: UUID) -> QuerySet[Child]:
    return list_children().filter(household_id=household_id).select_related("tablet__session")
