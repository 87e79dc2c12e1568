from dataclasses import dataclass
from datetime import datetime

from django.conf import settings

from accounts.models import User
from activity.models import ActivityEntry, LearningEvent
from households.models import Child


@dataclass(frozen=True)
class AttributedEntry:
    """An entry with the parent whose remote command caused it."""

    entry: ActivityEntry
    sender: User | None


@dataclass(frozen=True)
class Activity:
    previous_entry: AttributedEntry | None
    entries: list[AttributedEntry]
    learning_events: list[LearningEvent]


def get_activity(*, child: Child, start: datetime, end: datetime) -> Activity:
    """Return the child's history in `[start, end)`, oldest first, without the oldest excess."""
    max_count = settings.MAX_ACTIVITY_ROW_COUNT
    newest_entries = child.activity_entries.order_by("-at", "-sequence")
    entries = list(newest_entries.filter(at__gte=start, at__lt=end)[: max_count + 1])[::-1]
    previous_entry = (
        entries.pop(0) if len(entries) > max_count else newest_entries.filter(at__lt=start).first()
    )
    learning_events = child.learning_events.filter(completed_at__gte=start, completed_at__lt=end)

    attributed_entries = attribute_entries(
        child, [previous_entry, *entries] if previous_entry else entries
    )
    return Activity(
        previous_entry=attributed_entries.pop(0) if previous_entry else None,
        entries=attributed_entries,
        learning_events=list(learning_events.order_by("-completed_at", "-id")[:max_count])[::-1],
    )


def attribute_entries(child: Child, entries: list[ActivityEntry]) -> list[AttributedEntry]:
    command_ids = [entry.details["commandId"] for entry in entries if "commandId" in entry.details]
    commands = child.commands.filter(pk__in=command_ids).select_related("sender")
    senders = {str(command.id): command.sender for command in commands}
    return [
        AttributedEntry(entry, senders.get(entry.details.get("commandId"))) for entry in entries
    ]
