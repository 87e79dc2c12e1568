from uuid import UUID

from common.mail import EmailContent
from common.tasks import send_notice_email
from households.selectors import list_parent_emails


def email_parents(*, household_id: UUID, content: EmailContent) -> None:
    """Queue a notice for every parent. It raises while the broker is down."""
    for recipient in list_parent_emails(household_id):
        send_notice_email.delay(recipient, content)
