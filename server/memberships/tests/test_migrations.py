from datetime import timedelta

import pytest
from django.core.management import call_command
from django.db import connection

from households.models import Household
from memberships.models import Membership
from purchases.models import RENEWAL_GRACE_PERIOD


@pytest.mark.parametrize(
    ("is_auto_renewing", "grace_period"), [(True, RENEWAL_GRACE_PERIOD), (False, timedelta())]
)
def test_is_cancelled_is_backfilled_from_the_purchase(
    household: Household, is_auto_renewing: bool, grace_period: timedelta
) -> None:
    assert household.membership.expires_at is not None
    household.purchases.create(
        store="google",
        store_id="token",
        plan="monthly",
        is_auto_renewing=is_auto_renewing,
        expires_at=household.membership.expires_at - grace_period,
    )
    # PostgreSQL refuses to alter a table that has deferred constraint checks.
    connection.check_constraints()
    call_command("migrate", "memberships", "0001", verbosity=0)

    call_command("migrate", "memberships", verbosity=0)

    assert Membership.objects.get().is_cancelled is not is_auto_renewing
