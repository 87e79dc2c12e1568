from datetime import timedelta

import pytest
from pytest_django import Settings
from time_machine import TimeMachineFixture

from dev.memberships import set_membership
from households.models import Household
from purchases.tasks import queue_purchase_checks
from purchases.tests.stores import get_membership, post_proof
from testing.clients import get_error


@pytest.fixture(autouse=True)
def use_fake_verifier(settings: Settings, household: Household) -> None:
    settings.PURCHASE_VERIFIERS = {"apple": "dev.purchases.FakeVerifier"}
    set_membership(household_id=household.id, plan="none")


@pytest.mark.parametrize(
    ("state", "expected_membership"),
    [("trial", ("trial", True)), ("active", ("yearly", True)), ("expired", ("yearly", False))],
)
def test_the_proof_names_the_membership(
    household: Household, state: str, expected_membership: tuple[str, bool]
) -> None:
    membership = post_proof(household, "apple", f"dev:yearly:{state}:{household.id}").json()

    assert (membership["plan"], membership["isActive"]) == expected_membership


def test_rejects_another_proof(household: Household) -> None:
    assert get_error(post_proof(household, "apple", "receipt")) == (400, "purchaseInvalid")


def test_a_fake_purchase_does_not_renew(
    household: Household, time_machine: TimeMachineFixture
) -> None:
    post_proof(household, "apple", f"dev:monthly:trial:{household.id}")
    time_machine.shift(timedelta(days=8))

    queue_purchase_checks()

    assert not get_membership(household)["isActive"]
