from celery import shared_task

from common.mail import EmailContent, send_email


@shared_task(autoretry_for=(OSError,), retry_backoff=30, max_retries=8)
def send_notice_email(recipient: str, content: EmailContent) -> None:
    """Send a notice. `content` passes through the broker, so it must hold no code or token."""
    send_email(recipient=recipient, content=content)
