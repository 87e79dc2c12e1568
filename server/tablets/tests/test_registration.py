import pytest
from pytest_django import DjangoAssertNumQueries

from activity.models import Session
from households.models import Child
from testing.bodies import DEVICE_INFO, build_entry, build_report, build_session
from testing.clients import ApiClient, get_error
from testing.concurrency import run_concurrently


@pytest.fixture
def path(child: Child) -> str:
    return f"/children/{child.id}/tablet"


def test_registration_gives_a_working_single_mode_token(owner_client: ApiClient, path: str) -> None:
    credentials = owner_client.post(path, DEVICE_INFO).json()

    config = ApiClient(credentials["deviceToken"]).get("/tablet/config").json()

    assert config == credentials["config"]
    assert (config["mode"], config["pinHash"], config["pinSalt"]) == ("single", None, None)


def test_a_second_tablet_needs_confirmation(
    owner_client: ApiClient, tablet_client: ApiClient, path: str
) -> None:
    assert get_error(owner_client.post(path, DEVICE_INFO)) == (409, "tabletExists")
    assert tablet_client.get("/tablet/config").status_code == 200


def test_replacement_removes_the_previous_tablet(
    owner_client: ApiClient, tablet_client: ApiClient, path: str
) -> None:
    owner_client.post(path, {**DEVICE_INFO, "replaceTablet": True})

    assert get_error(tablet_client.get("/tablet/config")) == (401, "deviceRemoved")


@pytest.mark.django_db(transaction=True)
def test_concurrent_registrations_create_one_tablet(owner_client: ApiClient, path: str) -> None:
    responses = run_concurrently([lambda: owner_client.post(path, DEVICE_INFO)] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_unpairing_drops_the_session_and_keeps_the_history(
    child: Child, owner_client: ApiClient, tablet_client: ApiClient, path: str
) -> None:
    report = build_report(session=build_session(), entries=[build_entry()])
    tablet_client.post("/tablet/report", report)

    owner_client.delete(path)

    assert not Session.objects.exists()
    assert child.activity_entries.count() == 1


def test_unpairing_without_a_tablet_succeeds(owner_client: ApiClient, path: str) -> None:
    assert owner_client.delete(path).status_code == 204


def test_a_tablet_can_fall_back_to_single_mode(tablet_client: ApiClient) -> None:
    config = tablet_client.put("/tablet/mode", {"mode": "single"}).json()

    assert (config["mode"], config["configVersion"]) == ("single", 2)


def test_a_tablet_cannot_select_paired_mode(tablet_client: ApiClient) -> None:
    response = tablet_client.put("/tablet/mode", {"mode": "paired"})

    assert response.json()["fields"] == {"mode": "invalidChoice"}


def test_config_takes_two_queries(
    tablet_client: ApiClient, django_assert_num_queries: DjangoAssertNumQueries
) -> None:
    with django_assert_num_queries(2):
        tablet_client.get("/tablet/config")
