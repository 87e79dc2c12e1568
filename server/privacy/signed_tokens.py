"""Short-lived signed tokens. Django's `TimestampSigner` would bypass `settings.CLOCK`."""

from datetime import timedelta
from uuid import UUID

from django.core.signing import SignatureExpired, Signer

from common.clock import get_current_time


def sign_ids(*ids: UUID, purpose: str, lifetime: timedelta) -> str:
    expiry_seconds = int((get_current_time() + lifetime).timestamp())
    return Signer(salt=purpose).sign_object([expiry_seconds, *map(str, ids)])


def unsign_ids(token: str, *, purpose: str) -> list[UUID]:
    """Raise `BadSignature` if `token` is altered, has expired or has another purpose."""
    expiry_seconds, *ids = Signer(salt=purpose).unsign_object(token)
    if expiry_seconds <= get_current_time().timestamp():
        raise SignatureExpired(f"The {purpose} token expired at {expiry_seconds}")
    return [UUID(value) for value in ids]
