import secrets
from datetime import timedelta

from accounts.models import ParentToken, User
from common.clock import get_current_time
from common.errors import ApiError, ErrorCode
from common.hashing import hash_token

PARENT_TOKEN_PREFIX = "parent_"  # noqa: S105
LAST_USED_RESOLUTION = timedelta(days=1)
FRESH_SIGN_IN_DURATION = timedelta(minutes=10)


def issue_parent_token(user: User) -> str:
    token = PARENT_TOKEN_PREFIX + secrets.token_urlsafe(32)
    ParentToken.objects.create(user=user, token_hash=hash_token(token))
    return token


def authenticate_parent_token(token: str) -> ParentToken:
    now = get_current_time()
    try:
        parent_token = (
            ParentToken.objects.filter_unexpired(now)
            .select_related("user")
            .get(token_hash=hash_token(token))
        )
    except ParentToken.DoesNotExist:
        raise ApiError(ErrorCode.INVALID_TOKEN) from None
    if now - parent_token.last_used_at >= LAST_USED_RESOLUTION:
        ParentToken.objects.filter(pk=parent_token.pk).update(last_used_at=now)
    return parent_token


def require_fresh_sign_in(parent_token: ParentToken) -> None:
    if get_current_time() - parent_token.created_at > FRESH_SIGN_IN_DURATION:
        raise ApiError(ErrorCode.FRESH_SIGN_IN_REQUIRED)
