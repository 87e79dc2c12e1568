import pytest
from django.db import connection
from pytest_django import Settings

from dev.purchases import FakeVerifier
from households.models import Household
from purchases.tests.stores import post_proof
from purchases.verification import Subscription


class ConnectionCheckingVerifier(FakeVerifier):
    def verify_proof(self, proof: str) -> Subscription:
        assert connection.connection is None
        return super().verify_proof(proof)


@pytest.mark.django_db(transaction=True)
def test_holds_no_database_connection_while_the_store_answers(
    household: Household, settings: Settings
) -> None:
    settings.PURCHASE_VERIFIERS = {"apple": f"{__name__}.ConnectionCheckingVerifier"}

    response = post_proof(household, "apple", f"dev:yearly:active:{household.id}")

    assert response.json()["plan"] == "yearly"
