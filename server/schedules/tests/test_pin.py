from datetime import timedelta
from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError
from time_machine import TimeMachineFixture

from accounts.models import User
from common.tasks import send_notice_email
from households.models import Child
from schedules.models import Schedule
from testing.bodies import PIN
from testing.clients import ApiClient, get_error
from testing.mail import get_latest_code, list_recipients


def test_a_new_pin_reaches_the_tablet_without_a_new_revision(
    child: Child, owner_client: ApiClient, tablet_client: ApiClient
) -> None:
    owner_client.put(f"/children/{child.id}/pin", PIN)

    config = tablet_client.get("/tablet/config").json()

    assert config.items() >= PIN.items()
    assert (config["configVersion"], config["schedule"]["revision"]) == (2, 1)


def test_a_parent_sees_that_a_pin_exists_but_not_its_hash(
    child: Child, owner_client: ApiClient, tablet_client: ApiClient
) -> None:
    tablet_client.put(f"/children/{child.id}/pin", PIN)

    response = owner_client.get(f"/children/{child.id}/dashboard")

    assert response.json()["child"]["hasPin"]
    assert PIN["pinHash"] not in response.text


@pytest.mark.parametrize("pin_hash", ["1234", "z" * 64, "a" * 129])
def test_rejects_a_malformed_hash(child: Child, owner_client: ApiClient, pin_hash: str) -> None:
    response = owner_client.put(f"/children/{child.id}/pin", {**PIN, "pinHash": pin_hash})

    assert list(response.json()["fields"]) == ["pinHash"]


def test_an_emailed_code_resets_a_forgotten_pin(
    owner: User, child: Child, anonymous_client: ApiClient, tablet_client: ApiClient
) -> None:
    anonymous_client.post("/auth/codes", {"email": owner.email})
    sign_in = {"email": owner.email, "code": get_latest_code()}
    token = anonymous_client.post("/auth/tokens", sign_in).json()["token"]

    ApiClient(token).post(f"/children/{child.id}/pin-reset", PIN)

    assert tablet_client.get("/tablet/config").json()["pinHash"] == PIN["pinHash"]


def test_a_reset_emails_every_parent(
    owner: User, coparent: User, child: Child, coparent_client: ApiClient
) -> None:
    coparent_client.post(f"/children/{child.id}/pin-reset", PIN)

    assert list_recipients() == sorted([owner.email, coparent.email])


def test_a_reset_needs_a_sign_in_from_the_last_ten_minutes(
    child: Child, owner_client: ApiClient, time_machine: TimeMachineFixture
) -> None:
    time_machine.shift(timedelta(minutes=10, seconds=1))

    response = owner_client.post(f"/children/{child.id}/pin-reset", PIN)

    assert get_error(response) == (403, "freshSignInRequired")


def test_a_reset_whose_notice_cannot_be_queued_changes_nothing(
    child: Child, owner_client: ApiClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(send_notice_email, "delay", Mock(side_effect=OperationalError))

    response = owner_client.post(f"/children/{child.id}/pin-reset", PIN)

    assert get_error(response) == (503, "serviceUnavailable")
    assert not Schedule.objects.get().has_pin
