from uuid import uuid4

from django.db import models

from accounts.models import ParentToken
from common.clock import get_current_time
from common.fields import MAX_TIME_ZONE_LENGTH
from households.models import Child


class TabletMode(models.TextChoices):
    SINGLE = "single"
    PAIRED = "paired"


class Platform(models.TextChoices):
    ANDROID = "android"
    IOS = "ios"


class PermissionStatus(models.TextChoices):
    GRANTED = "granted"
    DENIED = "denied"
    NOT_REQUIRED = "notRequired"
    UNSUPPORTED = "unsupported"


class Tablet(models.Model):
    """A child's one active tablet. Deleting the row revokes its device token."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    child = models.OneToOneField(Child, on_delete=models.CASCADE, related_name="tablet")
    mode = models.CharField(max_length=16, choices=TabletMode)
    platform = models.CharField(max_length=16, choices=Platform)
    # The parent token that a single-mode setup left on the tablet.
    registration_token = models.ForeignKey(
        ParentToken, null=True, on_delete=models.SET_NULL, related_name="+"
    )
    config_version = models.PositiveIntegerField(default=1)
    created_at = models.DateTimeField(default=get_current_time)

    # Not indexed, so that its frequent updates stay heap-only.
    last_seen_at = models.DateTimeField(default=get_current_time)
    is_screen_on = models.BooleanField(default=True)
    time_zone = models.CharField(max_length=MAX_TIME_ZONE_LENGTH)
    # A `PermissionStatus` by permission name; null before the first report.
    protection = models.JSONField(null=True)
    # The highest `sequence` of a reported status.
    status_sequence = models.BigIntegerField(db_default=0, default=0)
    is_revoked = models.BooleanField(default=False)
    is_revocation_email_due = models.BooleanField(default=False)

    def __str__(self) -> str:
        return f"Tablet {self.id}"

    @property
    def is_authorised(self) -> bool:
        return (self.protection or {}).get("authorisation") == PermissionStatus.GRANTED


class RemovedTablet(models.Model):
    """The id of a deleted `Tablet`, kept for good because the device can be offline for years."""

    id = models.UUIDField(primary_key=True)

    def __str__(self) -> str:
        return f"RemovedTablet {self.id}"


class PairingStatus(models.TextChoices):
    PENDING = "pending"
    PAIRED = "paired"
    EXPIRED = "expired"


class Pairing(models.Model):
    """A code that a tablet shows, and the secret with which it collects its device token."""

    code_hash = models.CharField(max_length=64, unique=True)
    secret_hash = models.CharField(max_length=64, unique=True)
    platform = models.CharField(max_length=16, choices=Platform)
    time_zone = models.CharField(max_length=MAX_TIME_ZONE_LENGTH)
    expires_at = models.DateTimeField(db_index=True)
    # The credentials that the device held when it asked for the code.
    calling_token = models.ForeignKey(
        ParentToken, null=True, on_delete=models.SET_NULL, related_name="+"
    )
    calling_tablet = models.ForeignKey(
        Tablet, null=True, on_delete=models.SET_NULL, related_name="+"
    )
    claimed_at = models.DateTimeField(null=True)
    paired_tablet = models.ForeignKey(
        Tablet, null=True, on_delete=models.SET_NULL, related_name="+"
    )

    def __str__(self) -> str:
        return f"Pairing {self.pk}"
