from django.db import models

from households.models import Child
from tablets.models import Tablet

MAX_LESSON_ID_LENGTH = 64


class SessionState(models.TextChoices):
    PLAYING = "playing"
    HEADS_UP = "headsUp"
    FINAL_WARNING = "finalWarning"
    ON_BREAK = "onBreak"
    BREAK_OVER = "breakOver"
    BEDTIME_WARNING = "bedtimeWarning"
    BEDTIME = "bedtime"


class Session(models.Model):
    """The latest session that a tablet reported. The server relays it and decides nothing."""

    tablet = models.OneToOneField(
        Tablet, primary_key=True, on_delete=models.CASCADE, related_name="session"
    )
    sequence = models.PositiveBigIntegerField()
    state = models.CharField(max_length=16, choices=SessionState)
    state_ends_at = models.DateTimeField(null=True)
    adjust_minutes = models.IntegerField()
    updated_at = models.DateTimeField()
    engine_state = models.JSONField()

    def __str__(self) -> str:
        return f"Session {self.pk}"


class ActivityKind(models.TextChoices):
    WARNING = "warning"
    BREAK_START = "breakStart"
    BREAK_END = "breakEnd"
    BEDTIME = "bedtime"
    RESUME = "resume"
    TIME_CHANGE = "timeChange"
    SCREEN_OFF = "screenOff"
    SCREEN_ON = "screenOn"
    CLOCK_CHANGE = "clockChange"
    SERVICE_GAP = "serviceGap"
    TIME_REQUEST = "timeRequest"
    BREAKS_PAUSED = "breaksPaused"
    BREAKS_RESTORED = "breaksRestored"


class ActivityEntry(models.Model):
    id = models.UUIDField(primary_key=True)
    child = models.ForeignKey(
        Child, on_delete=models.CASCADE, related_name="activity_entries", db_index=False
    )
    sequence = models.PositiveBigIntegerField()
    kind = models.CharField(max_length=16, choices=ActivityKind)
    at = models.DateTimeField()
    state = models.CharField(max_length=16, choices=SessionState)
    is_screen_on = models.BooleanField()
    details = models.JSONField(default=dict)

    class Meta:
        indexes = [models.Index(fields=["child", "at", "sequence"], name="entry_child_time")]

    def __str__(self) -> str:
        return f"ActivityEntry {self.id}"


class LearningEvent(models.Model):
    id = models.UUIDField(primary_key=True)
    child = models.ForeignKey(
        Child, on_delete=models.CASCADE, related_name="learning_events", db_index=False
    )
    lesson_id = models.CharField(max_length=MAX_LESSON_ID_LENGTH)
    correct = models.BooleanField()
    completed_at = models.DateTimeField()

    class Meta:
        indexes = [models.Index(fields=["child", "completed_at"], name="learning_child_time")]

    def __str__(self) -> str:
        return f"LearningEvent {self.id}"
