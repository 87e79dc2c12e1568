import logging
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from kombu.exceptions import OperationalError

from accounts.models import User
from common.clock import get_current_time
from common.errors import ApiError, ErrorCode
from common.rate_limits import enforce_rate_limit
from family.delivery import record_delivery_failure
from family.models import INVITE_LIFETIME, MAX_MEMBER_COUNT, Invite, InviteStatus
from family.selectors import get_invite, require_pending_status
from family.tasks import send_invite_email
from households.locks import lock_household
from households.models import Household, Member, Role
from memberships.services import require_active_membership
from realtime.publishing import notify_parents

logger = logging.getLogger(__name__)


def create_invite(*, household_id: UUID, email: str, client_address: str) -> Invite:
    with transaction.atomic():
        household = lock_household(household_id)
        if household.invites.filter_pending().filter(email=email).exists():
            raise ApiError(ErrorCode.ALREADY_INVITED)
        invite = household.invites.filter(email=email).first()
        invite = invite or Invite(household=household, email=email)
        renew_invite(household=household, invite=invite, client_address=client_address)
    return queue_invite_email(invite)


def resend_invite(*, household_id: UUID, invite_id: UUID, client_address: str) -> Invite:
    with transaction.atomic():
        household = lock_household(household_id)
        invite = get_object_or_404(household.invites, pk=invite_id)
        if invite.status == InviteStatus.REVOKED:
            raise ApiError(ErrorCode.INVITE_REVOKED)
        renew_invite(household=household, invite=invite, client_address=client_address)
    return queue_invite_email(invite)


def renew_invite(*, household: Household, invite: Invite, client_address: str) -> None:
    """Make `invite` pending with a new expiry and no valid token. `household` must be locked."""
    require_active_membership(household)
    if household.members.filter(user__email=invite.email).exists():
        raise ApiError(ErrorCode.ALREADY_MEMBER)
    other_invite_count = household.invites.filter_pending().exclude(pk=invite.pk).count()
    if household.members.count() + other_invite_count >= MAX_MEMBER_COUNT:
        raise ApiError(ErrorCode.HOUSEHOLD_FULL)
    enforce_rate_limit("invite_per_address", client_address)
    enforce_rate_limit("invite_per_user", str(household.owner_id))
    enforce_rate_limit("invite_per_email", invite.email)

    invite.status = InviteStatus.PENDING
    invite.token_hash = None
    invite.revision += 1
    invite.expires_at = get_current_time() + INVITE_LIFETIME
    invite.save()
    notify_parents(household_id=household.id)


def queue_invite_email(invite: Invite) -> Invite:
    """Queue the mail of a committed invite, or mark the invite failed if the broker is down."""
    try:
        send_invite_email.delay(invite_id=invite.id, revision=invite.revision)
    except OperationalError as error:
        logger.error("The mail of %s was not queued: %r", invite, error)
        record_delivery_failure(invite_id=invite.id, revision=invite.revision)
        invite.status = InviteStatus.FAILED
    return invite


@transaction.atomic
def revoke_invite(*, household_id: UUID, invite_id: UUID) -> None:
    invite = get_object_or_404(lock_household(household_id).invites, pk=invite_id)
    if invite.status == InviteStatus.ACCEPTED:
        raise ApiError(ErrorCode.INVITE_USED)
    invite.status = InviteStatus.REVOKED
    invite.save(update_fields=["status"])
    notify_parents(household_id=household_id)


@transaction.atomic
def accept_invite(*, user: User, token: str) -> Household:
    """Add `user` as a co-parent. A retry by the user who accepted the invite succeeds."""
    household = lock_household(get_invite(token).household_id)
    # The invite may have changed while this transaction waited for the lock.
    invite = get_invite(token)
    if invite.status == InviteStatus.ACCEPTED and household.members.filter(user=user).exists():
        return household
    require_pending_status(invite)
    if invite.email != user.email:
        raise ApiError(ErrorCode.INVITE_EMAIL_MISMATCH)
    require_active_membership(household)
    if household.members.count() >= MAX_MEMBER_COUNT:
        raise ApiError(ErrorCode.HOUSEHOLD_FULL)

    Member.objects.create(household=household, user=user, role=Role.COPARENT)
    invite.status = InviteStatus.ACCEPTED
    invite.save(update_fields=["status"])
    notify_parents(household_id=household.id)
    return household


def require_coparent_role(member: Member) -> None:
    if member.role == Role.OWNER:
        raise ApiError(ErrorCode.OWNER_CANNOT_LEAVE)


@transaction.atomic
def remove_coparent(member: Member) -> None:
    """End a co-parent's access. Deleting the row also closes their sockets."""
    household = lock_household(member.household_id)
    household.invites.filter(email=member.user.email).delete()
    household.members.filter(pk=member.pk).delete()
    notify_parents(household_id=household.id)
