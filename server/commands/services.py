from collections.abc import Iterable
from typing import Any, NotRequired, TypedDict
from uuid import UUID

from django.db import transaction

from accounts.models import User
from commands.models import Command, CommandStatus, CommandType
from commands.selectors import list_pending_commands
from commands.serializers import CommandSerializer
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
    stored_command = Command.objects.filter(pk=command_id).first()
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
    publish_commands(child, [command])
    return command


def publish_commands(child: Child, commands: Iterable[Command]) -> None:
    details = {"subject": "commands", "commands": CommandSerializer.serialize_many(commands)}
    notify_parents(household_id=child.household_id, child_id=child.id, details=details)


def validate_bedtime(child: Child, bedtime_epoch_ms: int) -> None:
    night_end = get_night_end(get_current_time(), child.schedule.zone_info)
    if bedtime_epoch_ms >= convert_to_epoch_ms(night_end):
        raise build_field_error("payload.bedtimeAt", "not_tonight")


@transaction.atomic
def acknowledge_commands(*, tablet: Tablet, acknowledgements: list[Acknowledgement]) -> None:
    """Advance the tablet's commands. Its first outcome is final and overrides an expiry."""
    open_commands = (
        tablet.commands.filter(completed_at=None)
        .select_related("sender")
        .select_for_update(of=["self"])
        .order_by("id")
    )
    commands_by_id = open_commands.in_bulk([item["id"] for item in acknowledgements])
    if not commands_by_id:
        return
    for acknowledgement in acknowledgements:
        command = commands_by_id.get(acknowledgement["id"])
        if command is not None and command.completed_at is None:
            apply_acknowledgement(command, acknowledgement)
    # An upsert of the locked rows is faster to build than the CASE expressions of `bulk_update`.
    Command.objects.bulk_create(
        commands_by_id.values(),
        update_conflicts=True,
        update_fields=["status", "failure_reason", "delivered_at", "completed_at"],
        unique_fields=["id"],
    )
    publish_commands(tablet.child, commands_by_id.values())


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
