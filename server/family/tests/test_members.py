import pytest

from accounts.models import User
from family.tests.invites import list_invite_statuses, post_invite
from households.models import Household, Member
from testing.clients import ApiClient, get_error
from testing.confirmation import request_confirmation


@pytest.fixture
def removal_path(coparent: User) -> str:
    return f"/members/{coparent.members.get().id}/remove"


def test_lists_each_member_with_a_role(
    coparent_client: ApiClient, household: Household, owner: User, coparent: User
) -> None:
    members = coparent_client.get(f"/households/{household.id}/family").json()["members"]

    roles = {member["email"]: member["role"] for member in members}
    assert roles == {owner.email: "owner", coparent.email: "coparent"}


def test_removal_ends_access_at_once(
    owner_client: ApiClient, coparent_client: ApiClient, household: Household, removal_path: str
) -> None:
    owner_client.post(removal_path, request_confirmation(owner_client))

    assert coparent_client.get(f"/households/{household.id}/overview").status_code == 404


def test_removal_needs_the_callers_own_code(
    owner_client: ApiClient, coparent_client: ApiClient, removal_path: str
) -> None:
    response = owner_client.post(removal_path, request_confirmation(coparent_client))

    assert (get_error(response), Member.objects.count()) == ((400, "codeInvalid"), 2)


def test_the_owner_cannot_be_removed(owner_client: ApiClient, owner: User) -> None:
    path = f"/members/{owner.members.get().id}/remove"

    response = owner_client.post(path, request_confirmation(owner_client))

    assert get_error(response) == (409, "ownerCannotLeave")


@pytest.mark.usefixtures("lapsed_membership")
def test_a_coparent_can_leave_after_a_lapse(
    coparent_client: ApiClient, household: Household
) -> None:
    coparent_client.post(f"/households/{household.id}/leave")

    assert coparent_client.get("/me").json()["households"] == []


class TestAfterLeaving:
    @pytest.fixture(autouse=True)
    def join_and_leave(self, invitee_client: ApiClient, household: Household, token: str) -> None:
        invitee_client.post("/invites/accept", {"token": token})
        invitee_client.post(f"/households/{household.id}/leave")

    def test_the_old_link_is_invalid(self, invitee_client: ApiClient, token: str) -> None:
        response = invitee_client.post("/invites/accept", {"token": token})

        assert get_error(response) == (400, "inviteInvalid")

    def test_the_address_can_be_invited_again(
        self, owner_client: ApiClient, household: Household
    ) -> None:
        post_invite(owner_client, household)

        assert list_invite_statuses(owner_client, household) == ["pending"]
