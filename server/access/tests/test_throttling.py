import pytest
from pytest_django import Settings

from households.models import Child
from testing.bodies import build_report
from testing.clients import ApiClient, get_error


@pytest.fixture(autouse=True)
def allow_one_write(settings: Settings) -> None:
    rates = {"write_per_tablet": "1/hour", "write_per_user": "1/hour"}
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, **rates}


def test_limits_the_reports_of_a_tablet(tablet_client: ApiClient) -> None:
    tablet_client.post("/tablet/report", build_report())

    assert get_error(tablet_client.post("/tablet/report", build_report())) == (429, "throttled")


def test_limits_the_edits_of_each_parent(
    child: Child, owner_client: ApiClient, coparent_client: ApiClient
) -> None:
    clients = [owner_client, owner_client, coparent_client]

    responses = [client.patch(f"/children/{child.id}", {"age": 8}) for client in clients]

    assert [response.status_code for response in responses] == [200, 429, 200]


def test_does_not_count_polls(tablet_client: ApiClient) -> None:
    assert [tablet_client.get("/tablet/commands").status_code for _ in range(2)] == [200, 200]


def test_admits_reports_while_redis_is_down(tablet_client: ApiClient, redis_outage: None) -> None:
    responses = [tablet_client.post("/tablet/report", build_report()) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
