from datetime import timedelta
from uuid import uuid4

from django.db import models

from common.clock import get_current_time
from common.fields import MAX_EMAIL_LENGTH
from households.models import Household

MAX_MEMBER_COUNT = 4
INVITE_LIFETIME = timedelta(days=7)


class InviteStatus(models.TextChoices):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REVOKED = "revoked"
    FAILED = "failed"
    # Never stored: `Invite.current_status` derives it from `expires_at`.
    EXPIRED = "expired"


class InviteQuerySet(models.QuerySet["Invite"]):
    def filter_pending(self) -> "InviteQuerySet":
        return self.filter(status=InviteStatus.PENDING, expires_at__gt=get_current_time())


class Invite(models.Model):
    """A household's latest invite to an address. Inviting the address again reuses the row."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    household = models.ForeignKey(Household, on_delete=models.CASCADE, related_name="invites")
    email = models.CharField(max_length=MAX_EMAIL_LENGTH, db_index=True)
    status = models.CharField(max_length=16, choices=InviteStatus, default=InviteStatus.PENDING)
    # Null until the mail task has generated the token.
    token_hash = models.CharField(max_length=64, null=True, unique=True, blank=True)
    # Rises with each resend, so that the retries of an earlier mail task have no effect.
    revision = models.PositiveIntegerField(default=0)
    created_at = models.DateTimeField(default=get_current_time)
    expires_at = models.DateTimeField()

    objects = InviteQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["household", "email"], name="one_invite_per_address")
        ]

    def __str__(self) -> str:
        return f"Invite {self.id}"

    @property
    def current_status(self) -> InviteStatus:
        if self.status == InviteStatus.PENDING and self.expires_at <= get_current_time():
            return InviteStatus.EXPIRED
        return InviteStatus(self.status)

    @property
    def masked_email(self) -> str:
        local_part, _, domain = self.email.rpartition("@")
        return f"{local_part[0]}•••@{domain}"
