from functools import partial

import pytest
from pytest_django import Settings

from dev.memberships import set_membership
from households.models import Household
from privacy.deletion import delete_household
from purchases.models import Purchase
from purchases.tests.stores import FakeGooglePlay, get_membership, post_proof
from testing.clients import get_error
from testing.concurrency import run_concurrently
from testing.factories import HouseholdFactory

CONFLICT = (409, "purchaseBelongsToOtherHousehold")


@pytest.fixture
def other_household() -> Household:
    return HouseholdFactory.create()


@pytest.mark.parametrize("store", ["apple", "google"])
def test_an_unconfigured_store_gives_a_clear_error(household: Household, store: str) -> None:
    assert get_error(post_proof(household, store, "proof")) == (501, "storeNotConfigured")


def test_rejects_an_oversized_proof(household: Household) -> None:
    assert post_proof(household, "apple", "a" * 20_000).json()["fields"] == {"proof": "maxLength"}


def test_verification_is_throttled(household: Household, settings: Settings) -> None:
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "purchase_per_user": "1/hour"}
    post_proof(household, "apple", "proof")

    assert get_error(post_proof(household, "apple", "proof")) == (429, "throttled")


def test_a_restore_changes_nothing(google_play: FakeGooglePlay, household: Household) -> None:
    token = google_play.set_subscription()
    expected_membership = post_proof(household, "google", token).json()

    assert post_proof(household, "google", token).json() == expected_membership
    assert Purchase.objects.count() == 1


def test_rejects_a_purchase_made_for_another_household(
    google_play: FakeGooglePlay, other_household: Household
) -> None:
    response = post_proof(other_household, "google", google_play.set_subscription())

    assert (get_error(response), Purchase.objects.count()) == (CONFLICT, 0)


def test_a_purchase_without_an_account_token_binds_once(
    google_play: FakeGooglePlay, household: Household, other_household: Household
) -> None:
    token = google_play.set_subscription(externalAccountIdentifiers={})
    post_proof(household, "google", token)

    assert get_error(post_proof(other_household, "google", token)) == CONFLICT


@pytest.mark.django_db(transaction=True)
def test_concurrent_restores_bind_a_purchase_once(google_play: FakeGooglePlay) -> None:
    token = google_play.set_subscription(externalAccountIdentifiers={})
    households = HouseholdFactory.create_batch(3)

    responses = run_concurrently(
        [partial(post_proof, household, "google", token) for household in households]
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_a_purchase_moves_once_after_its_household_is_deleted(
    google_play: FakeGooglePlay, household: Household, other_household: Household
) -> None:
    token = google_play.set_subscription()
    post_proof(household, "google", token)
    delete_household(household.id)

    assert post_proof(other_household, "google", token).json()["plan"] == "monthly"
    assert get_error(post_proof(HouseholdFactory.create(), "google", token)) == CONFLICT


def test_a_linked_token_replaces_the_previous_purchase(
    google_play: FakeGooglePlay, household: Household
) -> None:
    old_token = google_play.set_subscription(
        day_count=365, item={"productId": "app.lullwing.yearly"}
    )
    post_proof(household, "google", old_token)
    post_proof(
        household, "google", google_play.set_subscription("token-2", linkedPurchaseToken=old_token)
    )

    membership = post_proof(household, "google", old_token).json()

    assert (membership["plan"], membership["expiresAt"]) == ("monthly", "2027-07-16T12:00:00.000Z")


@pytest.mark.parametrize("tokens", [("token-1", "token-2"), ("token-2", "token-1")])
def test_linked_tokens_cannot_serve_two_households(
    google_play: FakeGooglePlay,
    household: Household,
    other_household: Household,
    tokens: tuple[str, str],
) -> None:
    google_play.set_subscription("token-1", externalAccountIdentifiers={})
    google_play.set_subscription(
        "token-2", externalAccountIdentifiers={}, linkedPurchaseToken="token-1"
    )
    post_proof(household, "google", tokens[0])

    assert get_error(post_proof(other_household, "google", tokens[1])) == CONFLICT


@pytest.mark.parametrize(("state", "day_count"), [("EXPIRED", -1), ("ACTIVE", 2)])
def test_a_shorter_purchase_does_not_shorten_the_membership(
    google_play: FakeGooglePlay, household: Household, state: str, day_count: int
) -> None:
    expected_membership = post_proof(household, "google", google_play.set_subscription()).json()
    token = google_play.set_subscription("token-2", state=state, day_count=day_count)

    assert post_proof(household, "google", token).json() == expected_membership


def test_an_expired_purchase_does_not_end_a_membership_from_another_source(
    google_play: FakeGooglePlay, household: Household
) -> None:
    set_membership(household_id=household.id, plan="yearly")
    expected_membership = get_membership(household)
    token = google_play.set_subscription(state="EXPIRED", day_count=-1)

    assert post_proof(household, "google", token).json() == expected_membership
