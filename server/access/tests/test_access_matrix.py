"""The status that each kind of caller gets from each endpoint."""

from dataclasses import dataclass
from typing import Any

import pytest

from tablets.models import Tablet
from tablets.pairing import create_pairing
from testing import bodies
from testing.clients import ApiClient, get_error

CALLERS = ("owner", "coparent", "tablet", "sibling_tablet", "outsider", "anonymous")

HOUSEHOLD = "/households/{tablet.child.household_id}"
CHILD = "/children/{tablet.child_id}"
ACTIVITY = f"{CHILD}/activity?from=2027-06-16T00:00:00Z&to=2027-06-17T00:00:00Z"


def allow_anyone(status: int) -> tuple[int, ...]:
    return (status,) * len(CALLERS)


def allow_any_parent(status: int) -> tuple[int, ...]:
    return (status, status, 403, 403, status, 401)


def allow_members(status: int) -> tuple[int, ...]:
    return (status, status, 403, 403, 404, 401)


def allow_members_and_tablet(status: int) -> tuple[int, ...]:
    return (status, status, status, 404, 404, 401)


def allow_any_tablet(status: int) -> tuple[int, ...]:
    return (403, 403, status, status, 403, 401)


@dataclass(frozen=True)
class Endpoint:
    method: str
    path: str
    expected_statuses: tuple[int, ...]
    body: dict[str, Any] | None = None

    def call(self, client: ApiClient, tablet: Tablet) -> Any:
        return client.send(self.method, self.path.format(tablet=tablet), self.body)

    def __str__(self) -> str:
        return f"{self.method} {self.path}"


COPARENT_CONTROLS = [
    Endpoint("PATCH", HOUSEHOLD, allow_members(200), {"name": "Home"}),
    Endpoint("POST", f"{HOUSEHOLD}/children", allow_members(201), bodies.build_child()),
    Endpoint("PATCH", CHILD, allow_members(200), {"age": 8}),
    Endpoint("PUT", f"{CHILD}/schedule", allow_members_and_tablet(200), bodies.build_schedule()),
    Endpoint("PUT", f"{CHILD}/pin", allow_members_and_tablet(204), bodies.PIN),
    Endpoint(
        "POST", f"{CHILD}/tablet", allow_members(201), {**bodies.DEVICE_INFO, "replaceTablet": True}
    ),
    Endpoint("DELETE", f"{CHILD}/tablet", allow_members(204)),
]

FREE_PARENT_ENDPOINTS = [
    Endpoint("DELETE", "/auth/token", allow_any_parent(204)),
    Endpoint("GET", "/me", allow_any_parent(200)),
    Endpoint("POST", "/households", allow_any_parent(201), bodies.build_household()),
    Endpoint("GET", f"{HOUSEHOLD}/overview", allow_members(200)),
    Endpoint("GET", f"{CHILD}/schedule", allow_members_and_tablet(200)),
    Endpoint("POST", f"{CHILD}/pin-reset", allow_members(204), bodies.PIN),
    Endpoint("GET", f"{CHILD}/commands", allow_members(200)),
    Endpoint("POST", f"{CHILD}/commands", allow_members(201), bodies.build_command("ping")),
    Endpoint("GET", f"{CHILD}/dashboard", allow_members(200)),
    Endpoint("GET", ACTIVITY, allow_members_and_tablet(200)),
]

TABLET_ENDPOINTS = [
    Endpoint("GET", "/tablet/config", allow_any_tablet(200)),
    Endpoint("PUT", "/tablet/mode", allow_any_tablet(200), {"mode": "single"}),
    Endpoint("POST", "/tablet/report", allow_any_tablet(200), bodies.build_report()),
    Endpoint("GET", "/tablet/commands", allow_any_tablet(200)),
    Endpoint("POST", "/tablet/acknowledgements", allow_any_tablet(204), {"acknowledgements": []}),
]

PUBLIC_ENDPOINTS = [
    Endpoint("POST", "/auth/codes", allow_anyone(202), {"email": "a@example.com"}),
    Endpoint("POST", "/auth/tokens", allow_anyone(400), {"email": "a@example.com", "code": "1"}),
    Endpoint("POST", "/pairings", allow_anyone(201), bodies.DEVICE_INFO),
    Endpoint("POST", "/pairings/exchange", allow_anyone(200), {"secret": "unknown"}),
]

ENDPOINTS = [*COPARENT_CONTROLS, *FREE_PARENT_ENDPOINTS, *TABLET_ENDPOINTS, *PUBLIC_ENDPOINTS]


@pytest.fixture(params=CALLERS)
def caller(request: pytest.FixtureRequest) -> str:
    return str(request.param)


@pytest.fixture
def caller_client(request: pytest.FixtureRequest, caller: str) -> Any:
    return request.getfixturevalue(f"{caller}_client")


@pytest.mark.parametrize("endpoint", ENDPOINTS, ids=str)
def test_endpoint_admits_only_its_callers(
    tablet: Tablet, caller: str, caller_client: ApiClient, endpoint: Endpoint
) -> None:
    response = endpoint.call(caller_client, tablet)

    assert response.status_code == endpoint.expected_statuses[CALLERS.index(caller)]


def test_pairing_claim_admits_only_members(
    tablet: Tablet, caller: str, caller_client: ApiClient
) -> None:
    offer = create_pairing(caller=None, platform="ios", time_zone="UTC")
    body = {"code": offer.code, "childId": str(tablet.child_id), "replaceTablet": True}

    response = caller_client.post("/pairings/claim", body)

    assert response.status_code == allow_members(200)[CALLERS.index(caller)]


@pytest.mark.usefixtures("lapsed_membership")
class TestAfterLapse:
    @pytest.mark.parametrize("endpoint", COPARENT_CONTROLS, ids=str)
    def test_coparent_cannot_edit(
        self, tablet: Tablet, coparent_client: ApiClient, endpoint: Endpoint
    ) -> None:
        assert get_error(endpoint.call(coparent_client, tablet)) == (403, "membershipRequired")

    @pytest.mark.parametrize("endpoint", FREE_PARENT_ENDPOINTS, ids=str)
    def test_coparent_can_read_ping_and_reset_the_pin(
        self, tablet: Tablet, coparent_client: ApiClient, endpoint: Endpoint
    ) -> None:
        assert endpoint.call(coparent_client, tablet).status_code < 300

    @pytest.mark.parametrize("endpoint", COPARENT_CONTROLS, ids=str)
    def test_owner_can_edit(
        self, tablet: Tablet, owner_client: ApiClient, endpoint: Endpoint
    ) -> None:
        assert endpoint.call(owner_client, tablet).status_code < 300

    @pytest.mark.parametrize("endpoint", ENDPOINTS, ids=str)
    def test_tablet_keeps_its_access(
        self, tablet: Tablet, tablet_client: ApiClient, endpoint: Endpoint
    ) -> None:
        expected_status = endpoint.expected_statuses[CALLERS.index("tablet")]

        assert endpoint.call(tablet_client, tablet).status_code == expected_status
