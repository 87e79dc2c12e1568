from datetime import datetime, timedelta

from django.db import models
from django.db.models.expressions import RawSQL

from accounts.models import User
from common.clock import get_current_time
from households.models import Child
from tablets.models import Tablet

COMMAND_LIFETIME = timedelta(minutes=30)


class CommandType(models.TextChoices):
    START_BREAK = "startBreak"
    SET_BEDTIME = "setBedtime"
    RESUME = "resume"
    ADD_TIME = "addTime"
    REMOVE_TIME = "removeTime"
    PING = "ping"
    PAUSE_BREAKS = "pauseBreaks"
    RESTORE_BREAKS = "restoreBreaks"
    ANSWER_TIME_REQUEST = "answerTimeRequest"


class CommandStatus(models.TextChoices):
    SENT = "sent"
    DELIVERED = "delivered"
    APPLIED = "applied"
    FAILED = "failed"


PENDING_STATUSES = (CommandStatus.SENT, CommandStatus.DELIVERED)
# A prepared query can use the partial index `command_pending` only if these are literals.
PENDING_STATUS_LITERALS = RawSQL(", ".join(f"'{value}'" for value in PENDING_STATUSES), [])  # noqa: S611


class FailureReason(models.TextChoices):
    EXPIRED = "expired"
    INVALID_PAYLOAD = "invalidPayload"
    CREATED_BEFORE_LOCK = "createdBeforeLock"
    CREATED_BEFORE_RESUME = "createdBeforeResume"
    TOO_CLOSE_TO_BEDTIME = "tooCloseToBedtime"
    ALREADY_BEDTIME = "alreadyBedtime"
    NOT_PLAYING = "notPlaying"
    NOT_ON_BREAK = "notOnBreak"
    BREAKS_PAUSED = "breaksPaused"
    REQUEST_CLOSED = "requestClosed"
    TABLET_REMOVED = "tabletRemoved"


class CommandQuerySet(models.QuerySet["Command"]):
    def filter_pending(self, now: datetime) -> "CommandQuerySet":
        return self.filter(
            status__in=PENDING_STATUS_LITERALS, created_at__gte=now - COMMAND_LIFETIME
        )

    def filter_overdue(self, now: datetime) -> "CommandQuerySet":
        return self.filter(
            status__in=PENDING_STATUS_LITERALS, created_at__lt=now - COMMAND_LIFETIME
        )


class Command(models.Model):
    id = models.UUIDField(primary_key=True)
    child = models.ForeignKey(
        Child, on_delete=models.CASCADE, related_name="commands", db_index=False
    )
    # A command is for the tablet that was paired when it was sent, never for a replacement.
    tablet = models.ForeignKey(
        Tablet, null=True, on_delete=models.SET_NULL, related_name="commands"
    )
    sender = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="commands")
    type = models.CharField(max_length=32, choices=CommandType)
    payload = models.JSONField(default=dict)
    status = models.CharField(max_length=16, choices=CommandStatus, default=CommandStatus.SENT)
    failure_reason = models.CharField(max_length=32, choices=FailureReason, blank=True)
    created_at = models.DateTimeField(default=get_current_time)
    delivered_at = models.DateTimeField(null=True)
    # When the tablet reported the outcome. It stays null when the server fails a command.
    completed_at = models.DateTimeField(null=True)

    objects = CommandQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(fields=["child", "created_at"], name="command_child_time"),
            models.Index(
                fields=["tablet", "created_at"],
                condition=models.Q(status__in=PENDING_STATUSES),
                name="command_pending",
            ),
        ]

    def __str__(self) -> str:
        return f"Command {self.id}"

    @property
    def current_failure_reason(self) -> str | None:
        """The failure reason, which is right even before the expiry job has stored it."""
        if self.status not in PENDING_STATUSES:
            return self.failure_reason or None
        if self.tablet_id is None:
            return FailureReason.TABLET_REMOVED
        if get_current_time() - self.created_at > COMMAND_LIFETIME:
            return FailureReason.EXPIRED
        return None

    @property
    def current_status(self) -> str:
        return CommandStatus.FAILED if self.current_failure_reason else self.status
