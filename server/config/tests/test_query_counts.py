"""No operation runs more queries for an account with ten times the data."""

import pytest
import yaml
from pytest_django import Settings

from testing.clients import ApiClient
from testing.factories import HouseholdFactory, MemberFactory, TabletFactory
from testing.queries import count_queries
from testing.workload.operations import REQUEST_BUILDERS
from testing.workload.scenario import Scenario


@pytest.fixture(autouse=True)
def use_fake_store(settings: Settings) -> None:
    settings.PURCHASE_VERIFIERS = {"google": "dev.purchases.FakeVerifier"}


def add_households_and_members(scenario: Scenario) -> None:
    """Stay one below the limits on owned households and members, so that creating one succeeds."""
    owned_households = HouseholdFactory.create_batch(
        max(scenario.scale - 2, 0), owner=scenario.owner
    )
    for household in owned_households:
        MemberFactory.create(household=household)
    coparented_households = HouseholdFactory.create_batch(scenario.scale)
    for household in coparented_households:
        MemberFactory.create(household=household, user=scenario.owner)
    for household in owned_households + coparented_households:
        TabletFactory.create(child__household=household)
        household.exports.create()
    if scenario.scale > 1:
        MemberFactory.create(household=scenario.household)


def count_operation_queries(operation_id: str, scale: int) -> int:
    scenario = Scenario(scale)
    add_households_and_members(scenario)
    request = REQUEST_BUILDERS[operation_id](scenario)

    def send_request() -> None:
        response = ApiClient(request.token).send(request.method, request.path, request.body)
        assert response.status_code < 300, response.content

    return count_queries(send_request)


def test_every_operation_has_a_request(settings: Settings) -> None:
    paths = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())["paths"]

    operation_ids = {item["operationId"] for path in paths.values() for item in path.values()}

    assert set(REQUEST_BUILDERS) == operation_ids


@pytest.mark.django_db
@pytest.mark.parametrize("operation_id", REQUEST_BUILDERS)
def test_query_count_does_not_grow_with_data(operation_id: str) -> None:
    assert count_operation_queries(operation_id, 10) == count_operation_queries(operation_id, 1)
