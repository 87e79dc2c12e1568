"""One-time codes that prove access to an e-mail address."""

import secrets
from datetime import timedelta

from django.db import transaction
from django.utils.crypto import constant_time_compare

from accounts.models import CodePurpose, OneTimeCode
from common.clock import get_current_time
from common.errors import ApiError, ErrorCode
from common.hashing import hash_with_key

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def reset_code(*, email: str, purpose: CodePurpose) -> OneTimeCode:
    """Invalidate the previous code and start the lifetime of the next one."""
    expires_at = get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    record, _ = OneTimeCode.objects.update_or_create(
        email=email,
        purpose=purpose,
        defaults={"code_hash": "", "attempt_count": 0, "expires_at": expires_at},
    )
    return record


def generate_code(record: OneTimeCode) -> str:
    """Store the hash of a new random code in `record` and return the code."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    OneTimeCode.objects.filter(pk=record.pk).update(code_hash=hash_code(record, code))
    return code


def consume_code(*, email: str, purpose: CodePurpose, code: str) -> None:
    """Use up the code, or count a failed attempt and raise `ApiError`.

    The transaction is durable, so a caller's rollback cannot undo the count.
    """
    with transaction.atomic(durable=True):
        record = (
            OneTimeCode.objects.select_for_update().filter(email=email, purpose=purpose).first()
        )
        if record is None:
            raise ApiError(ErrorCode.CODE_INVALID)
        if record.expires_at <= get_current_time():
            raise ApiError(ErrorCode.CODE_EXPIRED)
        if record.attempt_count >= MAX_ATTEMPT_COUNT:
            raise ApiError(ErrorCode.CODE_ATTEMPTS_EXCEEDED)
        if constant_time_compare(record.code_hash, hash_code(record, code)):
            record.delete()
            return
        record.attempt_count += 1
        record.save(update_fields=["attempt_count"])
    raise ApiError(ErrorCode.CODE_INVALID)


def hash_code(record: OneTimeCode, code: str) -> str:
    return hash_with_key(f"{record.email}:{code}", purpose=f"one-time-code:{record.purpose}")
