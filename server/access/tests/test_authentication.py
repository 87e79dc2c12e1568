from datetime import timedelta

import pytest
from pytest_django import Settings
from time_machine import TimeMachineFixture

from accounts.models import ParentToken
from privacy.deletion import delete_household
from tablets.models import Tablet
from testing.clients import ApiClient, get_error
from testing.clock import START_TIME

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("token", ["", "parent_unknown", "device_", "device_a.b", "é", "a b"])
def test_rejects_an_unknown_token(token: str) -> None:
    response = ApiClient(token).get("/me")

    assert get_error(response) == (401, "invalidToken")
    assert response["WWW-Authenticate"] == "Bearer"


def test_stores_only_a_hash_of_a_parent_token(owner_client: ApiClient) -> None:
    assert owner_client.token.removeprefix("parent_") not in str(ParentToken.objects.values().get())


def test_parent_token_expires_after_180_idle_days(
    owner_client: ApiClient, time_machine: TimeMachineFixture
) -> None:
    time_machine.shift(timedelta(days=180))

    assert get_error(owner_client.get("/me")) == (401, "invalidToken")


def test_use_extends_a_parent_token(
    owner_client: ApiClient, time_machine: TimeMachineFixture
) -> None:
    time_machine.shift(timedelta(days=179))
    owner_client.get("/me")
    time_machine.shift(timedelta(days=179))

    assert owner_client.get("/me").status_code == 200


def test_device_token_does_not_expire(
    tablet_client: ApiClient, time_machine: TimeMachineFixture
) -> None:
    time_machine.shift(timedelta(days=3650))

    assert tablet_client.get("/tablet/config").status_code == 200


def test_reports_a_removed_tablet(tablet: Tablet, tablet_client: ApiClient) -> None:
    delete_household(tablet.child.household_id)

    assert get_error(tablet_client.get("/tablet/commands")) == (401, "deviceRemoved")


def test_a_changed_secret_key_does_not_read_as_a_removed_tablet(
    tablet_client: ApiClient, settings: Settings
) -> None:
    settings.SECRET_KEY = "another-key"

    assert get_error(tablet_client.get("/tablet/commands")) == (401, "invalidToken")


def test_device_token_survives_a_key_rotation(tablet_client: ApiClient, settings: Settings) -> None:
    settings.SECRET_KEY_FALLBACKS = [settings.SECRET_KEY]
    settings.SECRET_KEY = "another-key"

    assert tablet_client.get("/tablet/commands").status_code == 200


def test_a_tablet_request_updates_last_seen(
    tablet: Tablet, tablet_client: ApiClient, time_machine: TimeMachineFixture
) -> None:
    time_machine.shift(15)

    tablet_client.get("/tablet/commands")

    tablet.refresh_from_db()
    assert tablet.last_seen_at == START_TIME + timedelta(seconds=15)
