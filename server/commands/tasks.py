from celery import shared_task

from commands.models import Command, CommandStatus, FailureReason
from common.clock import get_current_time
from realtime.publishing import notify_parents


@shared_task
def expire_commands() -> None:
    """Store the failure of commands that no tablet completed in time, and tell the parents."""
    overdue_commands = Command.objects.filter_overdue(get_current_time())
    affected_children = set(overdue_commands.values_list("child__household_id", "child_id"))
    overdue_commands.filter(tablet=None).update(
        status=CommandStatus.FAILED, failure_reason=FailureReason.TABLET_REMOVED
    )
    overdue_commands.update(status=CommandStatus.FAILED, failure_reason=FailureReason.EXPIRED)
    for household_id, child_id in affected_children:
        notify_parents(household_id=household_id, child_id=child_id)
