from datetime import timedelta

import pytest
from pytest_django import Settings
from time_machine import TimeMachineFixture

from households.models import Household
from purchases.tasks import queue_purchase_checks
from purchases.tests.stores import (
    GOOGLE_ACKNOWLEDGE_PATH,
    GOOGLE_PURCHASES_PATH,
    FakeGooglePlay,
    post_proof,
)
from testing.clients import get_error
from testing.factories import HouseholdFactory

INVALID = (400, "purchaseInvalid")
UNAVAILABLE = (503, "storeUnavailable")
UNACKNOWLEDGED = "ACKNOWLEDGEMENT_STATE_PENDING"


@pytest.mark.parametrize(
    ("state", "expected_status"),
    [
        ("ACTIVE", "active"),
        ("IN_GRACE_PERIOD", "active"),
        ("CANCELED", "active"),
        ("ON_HOLD", "expired"),
        ("PAUSED", "expired"),
        ("EXPIRED", "expired"),
    ],
)
def test_the_state_decides_the_status(
    google_play: FakeGooglePlay, household: Household, state: str, expected_status: str
) -> None:
    membership = post_proof(household, "google", google_play.set_subscription(state=state)).json()

    assert (membership["plan"], membership["status"]) == ("monthly", expected_status)


def test_a_cancelled_subscription_ends_at_its_expiry(
    google_play: FakeGooglePlay, household: Household
) -> None:
    token = google_play.set_subscription(state="CANCELED", day_count=-1)

    assert not post_proof(household, "google", token).json()["isActive"]


def test_an_empty_free_trial_object_is_a_trial(
    google_play: FakeGooglePlay, household: Household
) -> None:
    token = google_play.set_subscription(day_count=7, item={"offerPhase": {"freeTrial": {}}})

    membership = post_proof(household, "google", token).json()

    assert (membership["plan"], membership["trialEndsAt"]) == ("trial", "2027-06-23T12:00:00.000Z")


def test_a_deferred_plan_change_keeps_the_current_plan(
    google_play: FakeGooglePlay, household: Household
) -> None:
    items = [
        {"productId": "app.lullwing.monthly"},
        {"productId": "app.lullwing.yearly", "expiryTime": "2027-09-01T00:00:00.123456789Z"},
    ]

    token = google_play.set_subscription(lineItems=items)

    assert post_proof(household, "google", token).json()["plan"] == "yearly"


def test_authenticates_with_the_service_account(
    google_play: FakeGooglePlay, household: Household
) -> None:
    post_proof(household, "google", google_play.set_subscription())

    path = f"{GOOGLE_PURCHASES_PATH}/subscriptionsv2/tokens/token-1"
    assert google_play.server.authorization_headers[path] == "Bearer access-token"


@pytest.mark.parametrize("state", ["PENDING", "PENDING_PURCHASE_CANCELED"])
def test_rejects_an_unpaid_purchase(
    google_play: FakeGooglePlay, household: Household, state: str
) -> None:
    token = google_play.set_subscription(state=state)

    assert get_error(post_proof(household, "google", token)) == INVALID


def test_rejects_another_product(google_play: FakeGooglePlay, household: Household) -> None:
    token = google_play.set_subscription(item={"productId": "app.lullwing.coins"})

    assert get_error(post_proof(household, "google", token)) == INVALID


@pytest.mark.parametrize("proof", ["unknown", "token-1?alt=json", "token-1#", "tökën"])
def test_rejects_an_unknown_token(
    google_play: FakeGooglePlay, household: Household, proof: str
) -> None:
    google_play.set_subscription()

    assert get_error(post_proof(household, "google", proof)) == INVALID


@pytest.mark.parametrize("status", [401, 403, 429, 500])
def test_reports_a_store_error_without_logging_the_token(
    google_play: FakeGooglePlay, household: Household, caplog: pytest.LogCaptureFixture, status: int
) -> None:
    google_play.set_response("token-1", {}, status)

    assert get_error(post_proof(household, "google", "token-1")) == UNAVAILABLE
    assert "token-1" not in caplog.text


def test_reports_refused_credentials_as_unavailable(
    google_play: FakeGooglePlay, household: Household
) -> None:
    google_play.server.set_json_response("/token", {"error": "invalid_grant"}, 400)

    assert get_error(post_proof(household, "google", "token-1")) == UNAVAILABLE


@pytest.mark.usefixtures("google_play")
def test_reports_a_refused_connection_as_unavailable(
    household: Household, settings: Settings, closed_port: int
) -> None:
    settings.GOOGLE_PLAY_API_URL = f"http://127.0.0.1:{closed_port}/"

    assert get_error(post_proof(household, "google", "token-1")) == UNAVAILABLE


@pytest.mark.parametrize(
    ("state", "expected_count"), [(UNACKNOWLEDGED, 1), ("ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED", 0)]
)
def test_acknowledges_only_an_unacknowledged_purchase(
    google_play: FakeGooglePlay, household: Household, state: str, expected_count: int
) -> None:
    google_play.server.set_json_response(GOOGLE_ACKNOWLEDGE_PATH, {})

    post_proof(household, "google", google_play.set_subscription(acknowledgementState=state))

    assert google_play.server.requested_paths.count(GOOGLE_ACKNOWLEDGE_PATH) == expected_count


def test_does_not_acknowledge_a_rejected_purchase(google_play: FakeGooglePlay) -> None:
    token = google_play.set_subscription(acknowledgementState=UNACKNOWLEDGED)

    post_proof(HouseholdFactory.create(), "google", token)

    assert GOOGLE_ACKNOWLEDGE_PATH not in google_play.server.requested_paths


def test_the_job_retries_a_failed_acknowledgement(
    google_play: FakeGooglePlay, household: Household, time_machine: TimeMachineFixture
) -> None:
    google_play.server.set_json_response(GOOGLE_ACKNOWLEDGE_PATH, {}, 500)
    token = google_play.set_subscription(acknowledgementState=UNACKNOWLEDGED)
    membership = post_proof(household, "google", token).json()
    time_machine.shift(timedelta(minutes=5))

    queue_purchase_checks()

    assert membership["isActive"]
    assert google_play.server.requested_paths.count(GOOGLE_ACKNOWLEDGE_PATH) == 2
