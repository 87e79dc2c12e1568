from datetime import timedelta

from celery import shared_task

from accounts.codes import generate_code
from accounts.emails import build_code_email
from accounts.models import TOKEN_IDLE_TIMEOUT, OneTimeCode, ParentToken
from common.clock import get_current_time
from common.mail import send_email

# An expired code is kept for a while so that its owner is told "expired", not "wrong".
EXPIRED_CODE_RETENTION = timedelta(days=1)


@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=5)
def send_code_email(code_id: int) -> None:
    """Generate and send the code, which thereby never reaches the broker or a task log."""
    record = OneTimeCode.objects.filter(pk=code_id, expires_at__gt=get_current_time()).first()
    if record is not None:
        content = build_code_email(purpose=record.purpose, code=generate_code(record))
        send_email(recipient=record.email, content=content)


@shared_task
def delete_expired_credentials() -> None:
    now = get_current_time()
    OneTimeCode.objects.filter(expires_at__lt=now - EXPIRED_CODE_RETENTION).delete()
    ParentToken.objects.filter(last_used_at__lte=now - TOKEN_IDLE_TIMEOUT).delete()
