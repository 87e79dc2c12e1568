"""The steps of mailing one revision of an invite."""

import secrets
from uuid import UUID

from common.hashing import hash_token
from common.mail import send_email
from family.emails import build_invite_email
from family.models import Invite, InviteStatus
from realtime.publishing import notify_parents


def deliver_invite(*, invite_id: UUID, revision: int) -> None:
    """Generate the token and mail it, so that it never reaches the broker or the database."""
    token = secrets.token_urlsafe(32)
    invites = Invite.objects.filter_pending().filter(pk=invite_id, revision=revision)
    invite = invites.select_related("household__owner").first()
    if invite is not None and invites.update(token_hash=hash_token(token)):
        send_email(recipient=invite.email, content=build_invite_email(invite=invite, token=token))


def record_delivery_failure(*, invite_id: UUID, revision: int) -> None:
    invites = Invite.objects.filter_pending().filter(pk=invite_id, revision=revision)
    invite = invites.first()
    if invite is not None and invites.update(status=InviteStatus.FAILED, token_hash=None):
        notify_parents(household_id=invite.household_id)
