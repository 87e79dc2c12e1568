from typing import Any, NotRequired, TypedDict
from uuid import UUID

from django.db import transaction

from accounts.models import User
from commands.models import Command, CommandStatus, CommandType
from commands.selectors import list_pending_commands
from common.clock import convert_to_epoch_ms, get_current_time
from common.errors import ApiError, ErrorCode
from common.serializers import build_field_error
from households.locks import lock_child
from households.models import Child
from memberships.services import require_active_membership
from realtime.publishing import notify_parents, notify_tablet
from schedules.local_time import get_night_end
from tablets.models import Tablet, TabletMode

MAX_PENDING_COMMAND_COUNT = 100


class Acknowledgement(TypedDict):
    id: UUID
    status: str
    failure_reason: NotRequired[str | None]


@transaction.atomic
def create_command(
    *, child: Child, sender: User, command_id: UUID, command_type: str, payload: dict[str, Any]
) -> Command:
    """Queue a command for the child's tablet, or return the stored one that has this id."""
    lock_child(child.id)
    stored_command = Command.objects.select_related("sender").filter(pk=command_id).first()
    if stored_command is not None:
        if stored_command.child_id != child.id:
            raise ApiError(ErrorCode.ID_CONFLICT)
        return stored_command

    if command_type != CommandType.PING:
        require_active_membership(child.household)
    if payload.get("bedtimeAt") is not None:
        validate_bedtime(child, payload["bedtimeAt"])
    tablet = Tablet.objects.filter(child=child, mode=TabletMode.PAIRED).first()
    if tablet is None:
        raise ApiError(ErrorCode.TABLET_NOT_PAIRED)
    if list_pending_commands(tablet).count() >= MAX_PENDING_COMMAND_COUNT:
        raise ApiError(ErrorCode.COMMAND_LIMIT_REACHED)

    command = Command.objects.create(
        id=command_id, child=child, tablet=tablet, sender=sender, type=command_type, payload=payload
    )
    notify_tablet(tablet.id)
    notify_parents(household_id=child.household_id, child_id=child.id)
    return command


def validate_bedtime(child: Child, bedtime_epoch_ms: int) -> None:
    night_end = get_night_end(get_current_time(), child.schedule.zone_info)
    if bedtime_epoch_ms >= convert_to_epoch_ms(night_end):
        raise build_field_error("payload.bedtimeAt", "not_tonight")


@transaction.atomic
def acknowledge_commands(*, tablet: Tablet, acknowledgements: list[Acknowledgement]) -> None:
    """Advance the tablet's commands. Its first outcome is final and overrides an expiry."""
    open_commands = tablet.commands.select_for_update().filter(completed_at=None).order_by("id")
    commands_by_id = open_commands.in_bulk([item["id"] for item in acknowledgements])
    if not commands_by_id:
        return
    for acknowledgement in acknowledgements:
        command = commands_by_id.get(acknowledgement["id"])
        if command is not None and command.completed_at is None:
            apply_acknowledgement(command, acknowledgement)
    Command.objects.bulk_update(
        commands_by_id.values(), ["status", "failure_reason", "delivered_at", "completed_at"]
    )
    notify_parents(household_id=tablet.child.household_id, child_id=tablet.child_id)


def apply_acknowledgement(command: Command, acknowledgement: Acknowledgement) -> None:
    now = get_current_time()
    command.delivered_at = command.delivered_at or now
    if acknowledgement["status"] != CommandStatus.DELIVERED:
        command.status = acknowledgement["status"]
        command.completed_at = now
        is_failed = command.status == CommandStatus.FAILED
        command.failure_reason = (acknowledgement.get("failure_reason") or "") if is_failed else ""
    elif command.status == CommandStatus.SENT:
        command.status = CommandStatus.DELIVERED
