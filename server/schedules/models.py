from zoneinfo import ZoneInfo

from django.contrib.postgres.fields import ArrayField
from django.db import models

from common.fields import MAX_TIME_ZONE_LENGTH
from households.models import Child

PLAY_MINUTES_RANGE = (10, 120)
BREAK_MINUTES_RANGE = (3, 30)
HEADS_UP_MINUTES_RANGE = (2, 15)
MAX_NEXT_ACTIVITY_CARD_COUNT = 6
MAX_BEDTIME_STEP_COUNT = 4
MIN_WORD_SEARCH_AGE = 6

WEEKDAYS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")


class ActivityType(models.TextChoices):
    JIGSAW = "jigsaw"
    DOTS = "dots"
    WORD_SEARCH = "wordsearch"
    QUIZ = "quiz"


class NextActivityCard(models.TextChoices):
    SNACK = "snack"
    DRINK = "drink"
    BLOCKS = "blocks"
    OUTSIDE = "outside"
    STORY = "story"
    DRAWING = "drawing"
    MUSIC = "music"
    CUDDLE = "cuddle"
    BALL = "ball"
    PET = "pet"


class BedtimeStep(models.TextChoices):
    BATH = "bath"
    TOILET = "toilet"
    TEETH = "teeth"
    PYJAMAS = "pyjamas"
    STORY = "story"
    SONG = "song"
    CUDDLE = "cuddle"
    LIGHTS_OUT = "lightsOut"


def build_default_bedtimes() -> dict[str, str]:
    return dict.fromkeys(WEEKDAYS, "20:00")


def list_activity_types() -> list[str]:
    return list(ActivityType.values)


class Schedule(models.Model):
    child = models.OneToOneField(
        Child, primary_key=True, on_delete=models.CASCADE, related_name="schedule"
    )
    revision = models.PositiveIntegerField(default=1)

    play_minutes = models.PositiveSmallIntegerField(default=30)
    break_minutes = models.PositiveSmallIntegerField(default=5)
    heads_up_minutes = models.PositiveSmallIntegerField(default=5)
    bedtimes = models.JSONField(default=build_default_bedtimes)
    time_zone = models.CharField(max_length=MAX_TIME_ZONE_LENGTH)
    time_requests_on = models.BooleanField(default=False)

    learning_on = models.BooleanField(default=True)
    activity_types = ArrayField(
        models.CharField(max_length=16, choices=ActivityType), default=list_activity_types
    )
    next_activity_cards = ArrayField(
        models.CharField(max_length=16, choices=NextActivityCard), default=list
    )
    bedtime_steps = ArrayField(models.CharField(max_length=16, choices=BedtimeStep), default=list)

    voice_on = models.BooleanField(default=True)
    still_robot_on = models.BooleanField(default=False)
    plain_scene_on = models.BooleanField(default=False)
    digits_hidden = models.BooleanField(default=False)
    slow_speech_on = models.BooleanField(default=False)
    # Null leaves the choice to the child's age.
    quiet_look_on = models.BooleanField(null=True)

    pin_hash = models.CharField(max_length=128, blank=True)
    pin_salt = models.CharField(max_length=128, blank=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(
                    play_minutes__range=PLAY_MINUTES_RANGE,
                    break_minutes__range=BREAK_MINUTES_RANGE,
                    heads_up_minutes__range=HEADS_UP_MINUTES_RANGE,
                ),
                name="schedule_minutes_in_range",
            ),
            models.CheckConstraint(
                condition=models.Q(heads_up_minutes__lt=models.F("play_minutes")),
                name="heads_up_shorter_than_play",
            ),
        ]

    def __str__(self) -> str:
        return f"Schedule {self.pk}"

    @property
    def has_pin(self) -> bool:
        return bool(self.pin_hash)

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    def supports_age(self, age: int) -> bool:
        """Return whether learning is off or an allowed activity type suits `age`."""
        suitable_types = set(self.activity_types)
        if age < MIN_WORD_SEARCH_AGE:
            suitable_types.discard(ActivityType.WORD_SEARCH)
        return not self.learning_on or bool(suitable_types)
