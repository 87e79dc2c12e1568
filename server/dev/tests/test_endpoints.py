import pytest
from pytest_django import Settings

from common.clock import get_current_time
from households.models import Household
from testing.clients import ApiClient
from testing.clock import START_TIME

pytestmark = pytest.mark.django_db


@pytest.fixture
def dev_client(settings: Settings) -> ApiClient:
    settings.ROOT_URLCONF = "dev.urls"
    settings.CLOCK = "dev.clock.get_offset_time"
    return ApiClient(prefix="/api/dev")


@pytest.mark.parametrize("path", ["/clock", "/households", "/membership", "/reset"])
def test_production_urls_have_no_dev_endpoint(path: str) -> None:
    assert ApiClient(prefix="/api/dev").post(path, {}).status_code == 404


def test_offset_moves_the_server_time(dev_client: ApiClient) -> None:
    dev_client.post("/clock", {"offsetMs": 60_000})

    response = dev_client.get("/clock")

    assert response.json() == {"offsetMs": 60_000}
    assert int(response["X-Server-Time"]) == START_TIME.timestamp() * 1000 + 60_000


@pytest.mark.usefixtures("dev_client", "redis_outage")
def test_clock_runs_without_redis() -> None:
    assert get_current_time() == START_TIME


def test_reset_clears_the_offset_and_the_rate_limits(dev_client: ApiClient) -> None:
    dev_client.post("/clock", {"offsetMs": 60_000})
    for _ in range(5):
        ApiClient().post("/auth/codes", {"email": "sam@example.com"})

    dev_client.post("/reset")

    assert dev_client.get("/clock").json() == {"offsetMs": 0}
    assert ApiClient().post("/auth/codes", {"email": "sam@example.com"}).status_code == 202


def test_demo_household_has_a_token_and_the_requested_schedule(dev_client: ApiClient) -> None:
    overrides = {"playMinutes": 10, "bedtimes": {"monday": None}}
    demo = dev_client.post("/households", {"schedule": overrides}).json()

    schedule = ApiClient(demo["parentToken"]).get(f"/children/{demo['childId']}/schedule").json()

    assert (schedule["playMinutes"], schedule["bedtimes"]["monday"]) == (10, None)


@pytest.mark.parametrize(
    ("plan", "status", "expected_is_active"),
    [("none", "active", False), ("yearly", "active", True), ("trial", "expired", False)],
)
def test_sets_a_membership(
    household: Household, dev_client: ApiClient, plan: str, status: str, expected_is_active: bool
) -> None:
    dev_client.post(
        "/membership", {"householdId": str(household.id), "plan": plan, "status": status}
    )

    household.refresh_from_db()
    assert (household.membership.plan, household.membership.is_active) == (plan, expected_is_active)
