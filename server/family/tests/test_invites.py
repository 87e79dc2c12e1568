from datetime import timedelta
from functools import partial

import pytest
from django.core.mail import EmailMessage
from pytest_django import Settings
from time_machine import TimeMachineFixture

from accounts.models import User
from common.hashing import hash_token
from family.models import Invite
from family.tasks import delete_expired_invites
from family.tests.invites import (
    INVITEE_EMAIL,
    get_latest_token,
    insert_invite,
    list_invite_statuses,
    post_invite,
)
from households.models import Household
from testing.clients import ApiClient, create_parent_client, get_error
from testing.concurrency import run_concurrently
from testing.factories import MemberFactory
from testing.queries import count_queries


def test_an_invite_is_pending_for_seven_days(owner_client: ApiClient, household: Household) -> None:
    invite = post_invite(owner_client, household).json()

    assert (invite["status"], invite["expiresAt"]) == ("pending", "2027-06-23T12:00:00.000Z")


def test_the_address_ignores_case_and_spaces(
    owner_client: ApiClient, household: Household, mailoutbox: list[EmailMessage]
) -> None:
    post_invite(owner_client, household, " Sam@Example.COM ")

    assert [message.to for message in mailoutbox] == [[INVITEE_EMAIL]]


@pytest.mark.parametrize("email", ["sam", "sam@example.com\nBcc: eve@example.com"])
def test_rejects_a_malformed_address(
    owner_client: ApiClient, household: Household, email: str
) -> None:
    assert post_invite(owner_client, household, email).json()["fields"] == {"email": "invalid"}


def test_stores_only_the_hash_of_the_token(owner_client: ApiClient, household: Household) -> None:
    post_invite(owner_client, household)

    assert Invite.objects.get().token_hash == hash_token(get_latest_token())


def test_rejects_the_address_of_a_member(
    owner_client: ApiClient, household: Household, coparent: User
) -> None:
    assert get_error(post_invite(owner_client, household, coparent.email)) == (409, "alreadyMember")


@pytest.mark.usefixtures("invite")
def test_rejects_an_address_with_a_pending_invite(
    owner_client: ApiClient, household: Household
) -> None:
    assert get_error(post_invite(owner_client, household)) == (409, "alreadyInvited")


@pytest.mark.usefixtures("lapsed_membership")
def test_inviting_needs_a_membership(owner_client: ApiClient, household: Household) -> None:
    assert get_error(post_invite(owner_client, household)) == (403, "membershipRequired")


@pytest.mark.usefixtures("invite")
def test_the_owner_and_pending_invites_count_towards_the_limit(
    owner_client: ApiClient, household: Household
) -> None:
    MemberFactory.create_batch(2, household=household)

    response = post_invite(owner_client, household, "kim@example.com")

    assert get_error(response) == (409, "householdFull")


@pytest.mark.parametrize("status", ["failed", "revoked"])
@pytest.mark.usefixtures("invite")
def test_a_closed_invite_does_not_count_towards_the_limit(
    owner_client: ApiClient, household: Household, status: str
) -> None:
    MemberFactory.create_batch(2, household=household)
    Invite.objects.update(status=status)

    assert post_invite(owner_client, household, "kim@example.com").status_code == 201


@pytest.mark.django_db(transaction=True)
def test_concurrent_invites_never_exceed_the_limit(owner: User, household: Household) -> None:
    requests = [
        partial(post_invite, create_parent_client(owner), household, f"guest{index}@example.com")
        for index in range(5)
    ]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [201, 201, 201, 409, 409]


@pytest.mark.usefixtures("invite")
def test_an_invite_reads_as_expired_after_seven_days(
    owner_client: ApiClient, household: Household, time_machine: TimeMachineFixture
) -> None:
    time_machine.shift(timedelta(days=7))

    assert list_invite_statuses(owner_client, household) == ["expired"]


def test_a_revoked_invite_is_not_listed(
    owner_client: ApiClient, household: Household, invite: Invite
) -> None:
    owner_client.delete(f"/invites/{invite.id}")

    assert list_invite_statuses(owner_client, household) == []


def test_a_revoked_address_can_be_invited_again(
    owner_client: ApiClient, household: Household, invite: Invite
) -> None:
    owner_client.delete(f"/invites/{invite.id}")

    post_invite(owner_client, household)

    assert list_invite_statuses(owner_client, household) == ["pending"]


def test_an_accepted_invite_cannot_be_revoked(
    owner_client: ApiClient, invitee_client: ApiClient, invite: Invite, token: str
) -> None:
    invitee_client.post("/invites/accept", {"token": token})

    assert get_error(owner_client.delete(f"/invites/{invite.id}")) == (400, "inviteUsed")


@pytest.mark.usefixtures("invite")
def test_a_coparent_sees_no_invites(coparent_client: ApiClient, household: Household) -> None:
    assert list_invite_statuses(coparent_client, household) == []


def test_resending_invalidates_the_previous_token(
    owner_client: ApiClient, invite: Invite, token: str
) -> None:
    owner_client.post(f"/invites/{invite.id}/resend")

    response = owner_client.post("/invites/preview", {"token": token})

    assert get_error(response) == (400, "inviteInvalid")


def test_resending_renews_the_expiry(
    owner_client: ApiClient, invite: Invite, time_machine: TimeMachineFixture
) -> None:
    time_machine.shift(timedelta(days=3))

    response = owner_client.post(f"/invites/{invite.id}/resend")

    assert response.json()["expiresAt"] == "2027-06-26T12:00:00.000Z"


def test_the_invite_for_the_last_vacancy_can_be_resent(
    owner_client: ApiClient, household: Household, invite: Invite
) -> None:
    MemberFactory.create_batch(2, household=household)

    assert owner_client.post(f"/invites/{invite.id}/resend").status_code == 200


def test_resending_a_failed_invite_checks_the_limit(
    owner_client: ApiClient, household: Household, invite: Invite
) -> None:
    Invite.objects.update(status="failed")
    MemberFactory.create_batch(3, household=household)

    assert get_error(owner_client.post(f"/invites/{invite.id}/resend")) == (409, "householdFull")


def test_a_revoked_invite_cannot_be_resent(owner_client: ApiClient, invite: Invite) -> None:
    owner_client.delete(f"/invites/{invite.id}")

    assert get_error(owner_client.post(f"/invites/{invite.id}/resend")) == (400, "inviteRevoked")


@pytest.mark.parametrize("scope", ["invite_per_address", "invite_per_user", "invite_per_email"])
def test_invite_mail_is_throttled(
    owner_client: ApiClient, household: Household, settings: Settings, scope: str
) -> None:
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, scope: "1/hour"}
    invite_id = post_invite(owner_client, household).json()["id"]

    assert get_error(owner_client.post(f"/invites/{invite_id}/resend")) == (429, "throttled")


@pytest.mark.parametrize(("day_count", "expected_count"), [(36, 1), (38, 0)])
@pytest.mark.usefixtures("invite")
def test_an_invite_is_deleted_thirty_days_after_its_expiry(
    time_machine: TimeMachineFixture, day_count: int, expected_count: int
) -> None:
    time_machine.shift(timedelta(days=day_count))

    delete_expired_invites()

    assert Invite.objects.count() == expected_count


@pytest.mark.usefixtures("invite")
def test_the_family_query_count_is_constant(owner_client: ApiClient, household: Household) -> None:
    get_family = partial(owner_client.get, f"/households/{household.id}/family")
    expected_count = count_queries(get_family)
    MemberFactory.create_batch(2, household=household)
    insert_invite(household, "kim@example.com")

    assert count_queries(get_family) == expected_count
