from datetime import timedelta
from functools import partial

import pytest
from pytest_django import Settings
from time_machine import TimeMachineFixture

from family.models import Invite
from family.tests.invites import insert_invite
from households.models import Child, Household
from testing.clients import ApiClient, create_parent_client, get_error
from testing.concurrency import run_concurrently
from testing.factories import MemberFactory, UserFactory

TOKEN_PATHS = ["/invites/preview", "/invites/accept"]


def test_the_preview_masks_the_invited_address(
    anonymous_client: ApiClient, household: Household, token: str
) -> None:
    assert anonymous_client.post("/invites/preview", {"token": token}).json() == {
        "householdName": "The Okafors",
        "inviterEmail": household.owner.email,
        "maskedEmail": "s•••@example.com",
    }


def test_accepting_gives_access_to_the_dashboard(
    invitee_client: ApiClient, child: Child, token: str
) -> None:
    response = invitee_client.post("/invites/accept", {"token": token})

    assert response.json()["role"] == "coparent"
    assert invitee_client.get(f"/children/{child.id}/dashboard").status_code == 200


def test_a_retry_of_the_accept_succeeds(invitee_client: ApiClient, token: str) -> None:
    first_response = invitee_client.post("/invites/accept", {"token": token})

    assert invitee_client.post("/invites/accept", {"token": token}).json() == first_response.json()


def test_another_address_cannot_accept(outsider_client: ApiClient, token: str) -> None:
    response = outsider_client.post("/invites/accept", {"token": token})

    assert get_error(response) == (403, "inviteEmailMismatch")


@pytest.mark.parametrize("path", TOKEN_PATHS)
class TestTokenErrors:
    def test_rejects_an_unknown_token(self, invitee_client: ApiClient, path: str) -> None:
        assert get_error(invitee_client.post(path, {"token": "ünknown"})) == (400, "inviteInvalid")

    def test_rejects_an_expired_token(
        self, invitee_client: ApiClient, token: str, path: str, time_machine: TimeMachineFixture
    ) -> None:
        time_machine.shift(timedelta(days=7))

        assert get_error(invitee_client.post(path, {"token": token})) == (400, "inviteExpired")

    def test_rejects_a_revoked_token(
        self,
        owner_client: ApiClient,
        invitee_client: ApiClient,
        invite: Invite,
        token: str,
        path: str,
    ) -> None:
        owner_client.delete(f"/invites/{invite.id}")

        assert get_error(invitee_client.post(path, {"token": token})) == (400, "inviteRevoked")

    def test_rejects_a_used_token(
        self, invitee_client: ApiClient, outsider_client: ApiClient, token: str, path: str
    ) -> None:
        invitee_client.post("/invites/accept", {"token": token})

        assert get_error(outsider_client.post(path, {"token": token})) == (400, "inviteUsed")

    def test_throttles_attempts(
        self, invitee_client: ApiClient, settings: Settings, path: str
    ) -> None:
        settings.RATE_LIMITS = {**settings.RATE_LIMITS, "invite_token_per_address": "1/hour"}
        invitee_client.post(path, {"token": "first"})

        assert get_error(invitee_client.post(path, {"token": "second"})) == (429, "throttled")


@pytest.mark.usefixtures("lapsed_membership")
def test_accepting_needs_a_membership(invitee_client: ApiClient, token: str) -> None:
    response = invitee_client.post("/invites/accept", {"token": token})

    assert get_error(response) == (403, "membershipRequired")


def test_accepting_checks_the_limit_again(
    invitee_client: ApiClient, household: Household, token: str
) -> None:
    MemberFactory.create_batch(3, household=household)

    response = invitee_client.post("/invites/accept", {"token": token})

    assert get_error(response) == (409, "householdFull")


@pytest.mark.django_db(transaction=True)
def test_concurrent_accepts_never_exceed_four_members(household: Household) -> None:
    requests = [
        partial(
            create_parent_client(user).post,
            "/invites/accept",
            {"token": insert_invite(household, user.email)},
        )
        for user in UserFactory.create_batch(6)
    ]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [200] * 3 + [409] * 3
    assert household.members.count() == 4
