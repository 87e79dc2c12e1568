from datetime import timedelta

import pytest
from django.db import IntegrityError
from time_machine import TimeMachineFixture

from memberships.models import Membership
from memberships.tasks import expire_memberships
from testing.clients import ApiClient


def test_membership_reads_as_expired_before_the_job_runs(
    tablet_client: ApiClient, time_machine: TimeMachineFixture
) -> None:
    time_machine.shift(timedelta(days=7))

    membership = tablet_client.get("/tablet/config").json()["membership"]

    assert (membership["status"], membership["isActive"]) == ("expired", False)


def test_a_lapse_raises_the_config_version_once(
    tablet_client: ApiClient, time_machine: TimeMachineFixture
) -> None:
    time_machine.shift(timedelta(days=7))

    expire_memberships()
    expire_memberships()

    assert tablet_client.get("/tablet/commands").json()["configVersion"] == 2


def test_the_job_leaves_a_current_membership_active(tablet_client: ApiClient) -> None:
    expire_memberships()

    assert tablet_client.get("/tablet/config").json()["membership"]["isActive"]


@pytest.mark.usefixtures("household")
def test_an_active_membership_needs_an_expiry() -> None:
    with pytest.raises(IntegrityError):
        Membership.objects.update(expires_at=None)
