"""No operation runs more queries for a household with ten times the data."""

import pytest
import yaml
from pytest_django import Settings

from testing.clients import ApiClient
from testing.queries import count_queries
from testing.workload.operations import REQUEST_BUILDERS
from testing.workload.scenario import Scenario


@pytest.fixture(autouse=True)
def use_fake_store(settings: Settings) -> None:
    settings.PURCHASE_VERIFIERS = {"google": "dev.purchases.FakeVerifier"}


def count_operation_queries(operation_id: str, scale: int) -> int:
    request = REQUEST_BUILDERS[operation_id](Scenario(scale))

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
