from datetime import datetime, timedelta

from celery import shared_task
from django.db import OperationalError

from accounts.codes import generate_code
from accounts.emails import build_code_email
from accounts.models import TOKEN_IDLE_TIMEOUT, OneTimeCode, ParentToken
from common.clock import get_current_time
from common.mail import send_email

# An expired code is kept for a while so that its owner is told "expired", not "wrong".
EXPIRED_CODE_RETENTION = timedelta(days=1)


# The retries outlast the code's lifetime, after which the task does nothing.
@shared_task(
    autoretry_for=(OSError, OperationalError),
    retry_backoff=2,
    retry_backoff_max=30,
    retry_jitter=False,
    max_retries=25,
)
def send_code_email(code_id: int, expires_at: datetime) -> None:
    """Generate and send the code, which thereby never reaches the broker or a task log.

    `expires_at` identifies the request, so that a retry cannot replace the code of a later one.
    """
    record = OneTimeCode.objects.filter(pk=code_id, expires_at=expires_at).first()
    if record is not None and expires_at > get_current_time():
        content = build_code_email(purpose=record.purpose, code=generate_code(record))
        send_email(recipient=record.email, content=content)


@shared_task
def delete_expired_credentials() -> None:
    now = get_current_time()
    OneTimeCode.objects.filter(expires_at__lt=now - EXPIRED_CODE_RETENTION).delete()
    ParentToken.objects.filter(last_used_at__lte=now - TOKEN_IDLE_TIMEOUT).delete()
