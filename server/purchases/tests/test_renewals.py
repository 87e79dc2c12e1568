from datetime import timedelta

import pytest
from time_machine import TimeMachineFixture

from households.models import Household
from memberships.tasks import expire_memberships
from purchases.google import GoogleVerifier
from purchases.models import Purchase
from purchases.scheduling import get_next_check_time
from purchases.services import save_subscription
from purchases.tasks import check_purchase, queue_purchase_checks
from purchases.tests.stores import FakeGooglePlay, get_membership, post_proof
from testing.clients import ApiClient
from testing.clock import START_TIME


@pytest.fixture
def purchase(google_play: FakeGooglePlay, household: Household) -> Purchase:
    token = google_play.set_subscription(item={"autoRenewingPlan": {"autoRenewEnabled": True}})
    post_proof(household, "google", token)
    google_play.server.requested_paths.clear()
    return Purchase.objects.get()


@pytest.mark.usefixtures("purchase")
class TestPurchaseChecks:
    def test_a_renewal_extends_the_membership(
        self, google_play: FakeGooglePlay, household: Household, time_machine: TimeMachineFixture
    ) -> None:
        time_machine.shift(timedelta(days=30))
        google_play.set_subscription()

        queue_purchase_checks()

        assert get_membership(household)["expiresAt"] == "2027-08-15T12:00:00.000Z"

    @pytest.mark.parametrize(("minute_count", "expected_status"), [(59, "active"), (60, "expired")])
    def test_access_continues_for_an_hour_while_a_renewal_is_unconfirmed(
        self,
        household: Household,
        time_machine: TimeMachineFixture,
        minute_count: int,
        expected_status: str,
    ) -> None:
        time_machine.shift(timedelta(days=30, minutes=minute_count))

        expire_memberships()

        assert get_membership(household)["status"] == expected_status

    @pytest.mark.parametrize(("state", "is_auto_renewing"), [("ACTIVE", True), ("CANCELED", False)])
    def test_the_membership_reports_a_cancellation_and_stays_active(
        self,
        google_play: FakeGooglePlay,
        household: Household,
        time_machine: TimeMachineFixture,
        state: str,
        is_auto_renewing: bool,
    ) -> None:
        time_machine.shift(timedelta(days=1))
        item = {"autoRenewingPlan": {"autoRenewEnabled": is_auto_renewing}}
        google_play.set_subscription(state=state, day_count=29, item=item)

        queue_purchase_checks()

        membership = get_membership(household)
        assert (membership["isActive"], membership["isCancelled"]) == (True, not is_auto_renewing)

    def test_a_refund_reaches_the_tablet(
        self,
        google_play: FakeGooglePlay,
        tablet_client: ApiClient,
        time_machine: TimeMachineFixture,
    ) -> None:
        time_machine.shift(timedelta(days=1))
        google_play.set_subscription(state="EXPIRED", day_count=0)

        queue_purchase_checks()

        config = tablet_client.get("/tablet/config").json()
        assert (config["configVersion"], config["membership"]["isActive"]) == (2, False)

    def test_an_unchanged_purchase_does_not_notify_the_tablet(
        self, tablet_client: ApiClient, time_machine: TimeMachineFixture
    ) -> None:
        time_machine.shift(timedelta(days=1))

        queue_purchase_checks()

        assert tablet_client.get("/tablet/config").json()["configVersion"] == 1

    def test_a_recovered_payment_restores_the_membership(
        self, google_play: FakeGooglePlay, household: Household, time_machine: TimeMachineFixture
    ) -> None:
        time_machine.shift(timedelta(days=31))
        google_play.set_subscription(state="ON_HOLD", day_count=-1)
        queue_purchase_checks()
        time_machine.shift(timedelta(days=1))
        google_play.set_subscription()

        queue_purchase_checks()

        assert get_membership(household)["isActive"]

    def test_skips_a_purchase_that_is_not_due(self, google_play: FakeGooglePlay) -> None:
        queue_purchase_checks()

        assert google_play.server.requested_paths == []

    @pytest.mark.parametrize(
        ("status", "expected_delay"), [(500, timedelta(minutes=15)), (410, timedelta(days=1))]
    )
    def test_a_failed_check_keeps_the_membership_and_is_retried(
        self,
        google_play: FakeGooglePlay,
        household: Household,
        time_machine: TimeMachineFixture,
        status: int,
        expected_delay: timedelta,
    ) -> None:
        time_machine.shift(timedelta(days=1))
        google_play.set_response("token-1", {}, status)

        queue_purchase_checks()

        assert get_membership(household)["isActive"]
        assert (
            Purchase.objects.get().next_check_at == START_TIME + timedelta(days=1) + expected_delay
        )

    def test_ignores_a_result_that_is_older_than_the_stored_one(
        self, google_play: FakeGooglePlay, household: Household
    ) -> None:
        subscription = GoogleVerifier().verify_proof(google_play.set_subscription(state="ON_HOLD"))
        checked_at = START_TIME - timedelta(seconds=1)

        save_subscription(
            household_id=household.id,
            store="google",
            subscription=subscription,
            checked_at=checked_at,
        )

        assert get_membership(household)["isActive"]


def test_skips_a_deleted_purchase(google_play: FakeGooglePlay, purchase: Purchase) -> None:
    Purchase.objects.all().delete()

    check_purchase(purchase.pk)

    assert google_play.server.requested_paths == []


@pytest.mark.parametrize(
    ("time_to_expiry", "expected_delay"),
    [
        (timedelta(days=20), timedelta(days=1)),
        (timedelta(hours=3), timedelta(hours=3)),
        (timedelta(), timedelta(minutes=5)),
        (-timedelta(minutes=40), timedelta(minutes=40)),
        (-timedelta(days=59), timedelta(days=1)),
    ],
)
def test_checks_are_most_frequent_around_the_expiry(
    time_to_expiry: timedelta, expected_delay: timedelta
) -> None:
    next_check_at = get_next_check_time(expires_at=START_TIME + time_to_expiry, now=START_TIME)

    assert next_check_at == START_TIME + expected_delay


def test_checks_stop_after_the_billing_retry_period() -> None:
    assert get_next_check_time(expires_at=START_TIME - timedelta(days=61), now=START_TIME) is None
