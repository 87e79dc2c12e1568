from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import Task, shared_task
from django.db import OperationalError

from common.clock import get_current_time
from family.delivery import deliver_invite, record_delivery_failure
from family.models import Invite

# An expired invite stays listed for a while, so that the owner can resend it.
EXPIRED_INVITE_RETENTION = timedelta(days=30)


class InviteEmailTask(Task):  # type: ignore[type-arg]
    def on_failure(self, exc: Exception, task_id: str, args: Any, kwargs: Any, einfo: Any) -> None:
        """Runs after the last retry."""
        record_delivery_failure(**kwargs)


@shared_task(
    base=InviteEmailTask, autoretry_for=(OSError, OperationalError), retry_backoff=5, max_retries=4
)
def send_invite_email(*, invite_id: UUID, revision: int) -> None:
    deliver_invite(invite_id=invite_id, revision=revision)


@shared_task
def delete_expired_invites() -> None:
    Invite.objects.filter(expires_at__lt=get_current_time() - EXPIRED_INVITE_RETENTION).delete()
