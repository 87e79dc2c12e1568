from typing import Any

from common.errors import ApiError, ErrorCode
from common.hashing import hash_token
from family.models import MAX_MEMBER_COUNT, Invite, InviteStatus
from households.models import Member, Role

ERROR_CODES_BY_STATUS = {
    InviteStatus.ACCEPTED: ErrorCode.INVITE_USED,
    InviteStatus.EXPIRED: ErrorCode.INVITE_EXPIRED,
    InviteStatus.FAILED: ErrorCode.INVITE_INVALID,
    InviteStatus.REVOKED: ErrorCode.INVITE_REVOKED,
}


def get_family(member: Member) -> dict[str, Any]:
    """Return the household's members and, if `member` is its owner, its invites."""
    household = member.household
    invites = household.invites.exclude(status=InviteStatus.REVOKED).order_by("created_at", "id")
    return {
        "members": household.members.select_related("user").order_by("joined_at", "id"),
        "invites": invites if member.role == Role.OWNER else [],
        "max_member_count": MAX_MEMBER_COUNT,
    }


def get_invite(token: str) -> Invite:
    invites = Invite.objects.select_related("household__owner", "household__membership")
    try:
        return invites.get(token_hash=hash_token(token))
    except Invite.DoesNotExist:
        raise ApiError(ErrorCode.INVITE_INVALID) from None


def get_pending_invite(token: str) -> Invite:
    invite = get_invite(token)
    require_pending_status(invite)
    return invite


def require_pending_status(invite: Invite) -> None:
    if error_code := ERROR_CODES_BY_STATUS.get(invite.current_status):
        raise ApiError(error_code)
