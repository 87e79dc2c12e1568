from datetime import datetime, timedelta
from uuid import uuid4

from django.db import models

from common.clock import get_current_time
from common.fields import MAX_EMAIL_LENGTH

TOKEN_IDLE_TIMEOUT = timedelta(days=180)


class User(models.Model):
    """A parent. There is no password: an e-mailed code proves the address."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    email = models.CharField(max_length=MAX_EMAIL_LENGTH, unique=True)
    created_at = models.DateTimeField(default=get_current_time)

    def __str__(self) -> str:
        return f"User {self.id}"


class ParentTokenQuerySet(models.QuerySet["ParentToken"]):
    def filter_unexpired(self, now: datetime) -> "ParentTokenQuerySet":
        return self.filter(last_used_at__gt=now - TOKEN_IDLE_TIMEOUT)


class ParentToken(models.Model):
    """One sign-in on one device."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="tokens")
    token_hash = models.CharField(max_length=64, unique=True)
    created_at = models.DateTimeField(default=get_current_time)
    last_used_at = models.DateTimeField(default=get_current_time)

    objects = ParentTokenQuerySet.as_manager()

    def __str__(self) -> str:
        return f"ParentToken {self.id}"


class CodePurpose(models.TextChoices):
    SIGN_IN = "signIn"
    CONFIRMATION = "confirmation"


class OneTimeCode(models.Model):
    """The latest code that was requested for an address and a purpose."""

    email = models.CharField(max_length=MAX_EMAIL_LENGTH)
    purpose = models.CharField(max_length=16, choices=CodePurpose)
    # Empty until the mail task has generated the code.
    code_hash = models.CharField(max_length=64, blank=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["email", "purpose"], name="one_code_per_purpose")
        ]

    def __str__(self) -> str:
        return f"OneTimeCode {self.pk}"
