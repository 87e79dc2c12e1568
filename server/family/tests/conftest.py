import pytest

from family.models import Invite
from family.tests.invites import INVITEE_EMAIL, insert_invite
from households.models import Household
from testing.clients import ApiClient, create_parent_client
from testing.factories import UserFactory


@pytest.fixture
def token(household: Household) -> str:
    return insert_invite(household)


@pytest.fixture
def invite(token: str) -> Invite:
    return Invite.objects.get()


@pytest.fixture
def invitee_client(db: None) -> ApiClient:
    return create_parent_client(UserFactory.create(email=INVITEE_EMAIL))
