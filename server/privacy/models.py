from datetime import timedelta
from uuid import uuid4

from django.db import models

from common.clock import get_current_time
from households.models import Household

EXPORT_DIRECTORY = "exports"
EXPORT_LIFETIME = timedelta(hours=24)
EXPORT_BUILD_TIMEOUT = timedelta(minutes=15)


class ExportStatus(models.TextChoices):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class ExportQuerySet(models.QuerySet["Export"]):
    def filter_unexpired(self) -> "ExportQuerySet":
        now = get_current_time()
        return self.filter(
            models.Q(expires_at__gt=now)
            | models.Q(expires_at=None, created_at__gt=now - EXPORT_LIFETIME)
        )

    def filter_pending(self) -> "ExportQuerySet":
        return self.filter(
            status=ExportStatus.PENDING, created_at__gt=get_current_time() - EXPORT_BUILD_TIMEOUT
        )


class Export(models.Model):
    """A copy of a household's data in the default storage. Deleting the row deletes the file."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    household = models.ForeignKey(Household, on_delete=models.CASCADE, related_name="exports")
    status = models.CharField(max_length=16, choices=ExportStatus, default=ExportStatus.PENDING)
    created_at = models.DateTimeField(default=get_current_time)
    # Null until the file is ready.
    expires_at = models.DateTimeField(null=True)

    objects = ExportQuerySet.as_manager()

    def __str__(self) -> str:
        return f"Export {self.id}"

    @property
    def file_name(self) -> str:
        return f"{EXPORT_DIRECTORY}/{self.id}.json"

    @property
    def current_status(self) -> ExportStatus:
        """The status, with an export whose task was lost reported as failed."""
        is_overdue = get_current_time() - self.created_at >= EXPORT_BUILD_TIMEOUT
        if self.status == ExportStatus.PENDING and is_overdue:
            return ExportStatus.FAILED
        return ExportStatus(self.status)
