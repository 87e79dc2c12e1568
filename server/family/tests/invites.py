import re
from typing import Any
from uuid import uuid4

from django.core import mail

from common.clock import get_current_time
from common.hashing import hash_token
from family.models import INVITE_LIFETIME, Invite
from households.models import Household
from testing.clients import ApiClient

INVITEE_EMAIL = "sam@example.com"


def post_invite(client: ApiClient, household: Household, email: str = INVITEE_EMAIL) -> Any:
    return client.post(f"/households/{household.id}/invites", {"email": email})


def get_latest_token() -> str:
    return str(re.findall(r"/invite/(\S+)", str(mail.outbox[-1].body))[0])


def list_invite_statuses(client: ApiClient, household: Household) -> list[str]:
    invites = client.get(f"/households/{household.id}/family").json()["invites"]
    return [invite["status"] for invite in invites]


def insert_invite(household: Household, email: str = INVITEE_EMAIL) -> str:
    """Store a pending invite without the checks of the API, and return its token."""
    token = uuid4().hex
    Invite.objects.create(
        household=household,
        email=email,
        token_hash=hash_token(token),
        expires_at=get_current_time() + INVITE_LIFETIME,
    )
    return token
