import pytest

from households.models import Child
from schedules.models import Schedule
from testing.bodies import DEVICE_INFO, build_entry, build_report
from testing.clients import ApiClient


def pair_tablet(client: ApiClient, child: Child, time_zone: str) -> None:
    offer = ApiClient().post("/pairings", {**DEVICE_INFO, "timeZone": time_zone}).json()
    claim = {"code": offer["code"], "childId": str(child.id), "replaceTablet": True}
    assert client.post("/pairings/claim", claim).status_code == 200


def get_time_zone(child: Child) -> str:
    return Schedule.objects.get(child=child).time_zone


def test_the_schedule_takes_the_zone_of_the_first_tablet(
    owner_client: ApiClient, child: Child
) -> None:
    pair_tablet(owner_client, child, "Asia/Tokyo")

    assert get_time_zone(child) == "Asia/Tokyo"


def test_the_registration_response_has_the_stored_schedule(
    owner_client: ApiClient, child: Child
) -> None:
    body = {**DEVICE_INFO, "timeZone": "Asia/Tokyo"}

    credentials = owner_client.post(f"/children/{child.id}/tablet", body).json()

    stored_schedule = owner_client.get(f"/children/{child.id}/schedule").json()
    assert credentials["config"]["schedule"] == stored_schedule


def test_an_unknown_zone_is_not_taken(owner_client: ApiClient, child: Child) -> None:
    pair_tablet(owner_client, child, "GMT+03:00")

    assert get_time_zone(child) == "Europe/London"


@pytest.mark.usefixtures("tablet")
def test_a_replacement_does_not_change_the_zone(owner_client: ApiClient, child: Child) -> None:
    pair_tablet(owner_client, child, "Asia/Tokyo")

    assert get_time_zone(child) == "Europe/London"


def test_a_tablet_that_follows_a_removed_one_does_not_change_the_zone(
    owner_client: ApiClient, tablet_client: ApiClient, child: Child
) -> None:
    tablet_client.post("/tablet/report", build_report(entries=[build_entry()]))
    owner_client.delete(f"/children/{child.id}/tablet")

    pair_tablet(owner_client, child, "Asia/Tokyo")

    assert get_time_zone(child) == "Europe/London"
