from collections.abc import Callable
from datetime import timedelta
from typing import Any

import pytest
from django.core import mail
from django.db import OperationalError, connection
from time_machine import TimeMachineFixture

from accounts.codes import consume_code, reset_code
from accounts.models import CodePurpose, OneTimeCode, ParentToken, User
from accounts.tasks import delete_expired_credentials, send_code_email
from accounts.tokens import issue_parent_token
from testing.mail import get_latest_code

pytestmark = pytest.mark.django_db

EMAIL = "sam@example.com"


def test_sends_a_working_confirmation_code() -> None:
    record = reset_code(email=EMAIL, purpose=CodePurpose.CONFIRMATION)
    send_code_email(record.pk, record.expires_at)

    consume_code(email=EMAIL, purpose=CodePurpose.CONFIRMATION, code=get_latest_code())

    assert mail.outbox[0].subject == "Your Lullwing confirmation code"


def test_sends_no_code_that_expired_in_the_queue(time_machine: TimeMachineFixture) -> None:
    record = reset_code(email=EMAIL, purpose=CodePurpose.SIGN_IN)
    time_machine.shift(timedelta(minutes=10))

    send_code_email(record.pk, record.expires_at)

    assert mail.outbox == []


def test_a_late_retry_does_not_replace_a_newer_code(time_machine: TimeMachineFixture) -> None:
    old_record = reset_code(email=EMAIL, purpose=CodePurpose.SIGN_IN)
    time_machine.shift(timedelta(minutes=1))
    new_record = reset_code(email=EMAIL, purpose=CodePurpose.SIGN_IN)
    send_code_email(new_record.pk, new_record.expires_at)

    send_code_email(old_record.pk, old_record.expires_at)

    assert len(mail.outbox) == 1


def test_sends_the_code_after_a_database_failure() -> None:
    record = reset_code(email=EMAIL, purpose=CodePurpose.SIGN_IN)
    errors = [OperationalError()]

    def fail_first_query(execute: Callable[..., Any], *args: Any) -> Any:
        if errors:
            raise errors.pop()
        return execute(*args)

    with connection.execute_wrapper(fail_first_query):
        send_code_email.delay(record.pk, record.expires_at)

    assert len(mail.outbox) == 1


def test_deletes_only_expired_credentials(owner: User, time_machine: TimeMachineFixture) -> None:
    issue_parent_token(owner)
    reset_code(email="old@example.com", purpose=CodePurpose.SIGN_IN)
    time_machine.shift(timedelta(days=180))
    issue_parent_token(owner)
    reset_code(email=EMAIL, purpose=CodePurpose.SIGN_IN)

    delete_expired_credentials()

    assert ParentToken.objects.count() == 1
    assert OneTimeCode.objects.get().email == EMAIL
