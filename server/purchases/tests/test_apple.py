from datetime import timedelta
from typing import Any

import jwt
import pytest
from appstoreserverlibrary.api_client import AppStoreServerAPIClient
from appstoreserverlibrary.models.Status import Status
from time_machine import TimeMachineFixture

from households.models import Household
from purchases.tasks import queue_purchase_checks
from purchases.tests.certificates import CertificateChain
from purchases.tests.stores import (
    APPLE_STATUS_PATH,
    FakeAppStore,
    get_epoch_ms,
    get_membership,
    post_proof,
)
from testing.clients import get_error

INVALID = (400, "purchaseInvalid")
UNAVAILABLE = (503, "storeUnavailable")


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_a_verified_transaction_grants_its_plan(
    app_store: FakeAppStore, household: Household, environment: str
) -> None:
    proof = app_store.set_subscription(environment=environment, productId="app.lullwing.yearly")

    assert post_proof(household, "apple", proof).json() == {
        "plan": "yearly",
        "status": "active",
        "trialEndsAt": None,
        "expiresAt": "2027-07-16T12:00:00.000Z",
        "isActive": True,
        "isCancelled": True,
    }


def test_a_free_trial_ends_at_the_expiry_date(
    app_store: FakeAppStore, household: Household
) -> None:
    proof = app_store.set_subscription(
        renewal={"autoRenewStatus": 1},
        offerDiscountType="FREE_TRIAL",
        expiresDate=get_epoch_ms(day_offset=7),
    )

    membership = post_proof(household, "apple", proof).json()

    assert (membership["plan"], membership["trialEndsAt"]) == ("trial", "2027-06-23T12:00:00.000Z")


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "app.other"},
        {"productId": "app.lullwing.coins"},
        {"expiresDate": None},
        {"originalTransactionId": None},
        {"appAccountToken": "not-a-uuid"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
    ],
    ids=str,
)
def test_rejects_a_signed_transaction_with(
    app_store: FakeAppStore, household: Household, overrides: dict[str, Any]
) -> None:
    proof = app_store.set_subscription(**overrides)

    assert get_error(post_proof(household, "apple", proof)) == INVALID


@pytest.mark.parametrize("environment", ["Production", "Sandbox", "Xcode", "LocalTesting"])
def test_rejects_an_unsigned_transaction(
    app_store: FakeAppStore, household: Household, environment: str
) -> None:
    app_store.set_subscription(environment=environment)
    proof = jwt.encode(app_store.build_transaction(environment=environment), "", "none")

    assert get_error(post_proof(household, "apple", proof)) == INVALID


def test_rejects_a_chain_from_another_root(app_store: FakeAppStore, household: Household) -> None:
    app_store.set_subscription()
    proof = CertificateChain(app_store.chain.ocsp_url).sign_payload(app_store.build_transaction())

    assert get_error(post_proof(household, "apple", proof)) == INVALID


def test_rejects_an_altered_payload(app_store: FakeAppStore, household: Household) -> None:
    other_payload = app_store.set_subscription(productId="app.lullwing.yearly").split(".")[1]
    header, _, signature = app_store.set_subscription().split(".")

    response = post_proof(household, "apple", f"{header}.{other_payload}.{signature}")

    assert get_error(response) == INVALID


@pytest.mark.usefixtures("app_store")
def test_rejects_a_development_proof(household: Household) -> None:
    assert get_error(post_proof(household, "apple", f"dev:yearly:active:{household.id}")) == INVALID


def test_a_proof_from_before_a_refund_grants_nothing(
    app_store: FakeAppStore, household: Household
) -> None:
    proof = app_store.set_subscription()
    app_store.set_subscription(Status.REVOKED, revocationDate=get_epoch_ms(day_offset=0))

    assert not post_proof(household, "apple", proof).json()["isActive"]


def test_an_older_proof_does_not_shorten_the_membership(
    app_store: FakeAppStore, household: Household
) -> None:
    older_proof = app_store.set_subscription(expiresDate=get_epoch_ms(day_offset=-1))
    expected_membership = post_proof(household, "apple", app_store.set_subscription()).json()

    assert post_proof(household, "apple", older_proof).json() == expected_membership


def test_a_grace_period_lasts_until_its_own_expiry(
    app_store: FakeAppStore, household: Household
) -> None:
    renewal = {"gracePeriodExpiresDate": get_epoch_ms(day_offset=5)}
    proof = app_store.set_subscription(
        Status.BILLING_GRACE_PERIOD, renewal, expiresDate=get_epoch_ms(day_offset=-1)
    )

    membership = post_proof(household, "apple", proof).json()

    assert (membership["isActive"], membership["expiresAt"]) == (True, "2027-06-21T12:00:00.000Z")


@pytest.mark.parametrize("status", [Status.EXPIRED, Status.BILLING_RETRY, Status.REVOKED])
def test_grants_nothing_in_status(
    app_store: FakeAppStore, household: Household, status: Status
) -> None:
    proof = app_store.set_subscription(status)

    assert not post_proof(household, "apple", proof).json()["isActive"]


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_the_job_applies_a_renewal(
    app_store: FakeAppStore,
    household: Household,
    time_machine: TimeMachineFixture,
    environment: str,
) -> None:
    post_proof(household, "apple", app_store.set_subscription(environment=environment))
    time_machine.shift(timedelta(days=30))
    app_store.set_subscription(environment=environment)

    queue_purchase_checks()

    assert get_membership(household)["expiresAt"] == "2027-08-15T12:00:00.000Z"


@pytest.mark.parametrize("path", ["/ocsp", f"/Production{APPLE_STATUS_PATH}"])
def test_reports_a_store_error_as_unavailable(
    app_store: FakeAppStore, household: Household, path: str
) -> None:
    proof = app_store.set_subscription()
    app_store.server.set_json_response(path, {}, 500)

    assert get_error(post_proof(household, "apple", proof)) == UNAVAILABLE


def test_reports_a_refused_connection_as_unavailable(
    app_store: FakeAppStore, household: Household, closed_port: int, monkeypatch: pytest.MonkeyPatch
) -> None:
    url = f"http://127.0.0.1:{closed_port}"
    monkeypatch.setattr(AppStoreServerAPIClient, "_get_full_url", lambda *_: url)

    assert get_error(post_proof(household, "apple", app_store.set_subscription())) == UNAVAILABLE


def test_a_transaction_that_the_api_does_not_list_yet_is_retryable(
    app_store: FakeAppStore, household: Household
) -> None:
    proof = app_store.set_subscription(purchaseDate=get_epoch_ms(day_offset=0))
    app_store.set_subscription(Status.EXPIRED, purchaseDate=get_epoch_ms(day_offset=-100))

    assert get_error(post_proof(household, "apple", proof)) == UNAVAILABLE
