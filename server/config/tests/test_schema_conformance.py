"""Schemathesis sends valid and invalid requests to every operation of openapi.yaml."""

from typing import Any

import pytest
import schemathesis
from django.conf import settings as django_settings
from django.core.wsgi import get_wsgi_application
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from pytest_django import Settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.models import User
from accounts.tokens import issue_parent_token
from households.models import Household
from privacy.tests.helpers import populate_household
from tablets.tokens import issue_device_token

SEED = 1
EXAMPLE_COUNT = 20
CHECKS: list[Any] = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(
    django_settings.BASE_DIR / "openapi.yaml", config=schemathesis.Config(seed=SEED)
)
schema.app = get_wsgi_application()

TABLET_PATHS = "^/api/v1/tablet/"
SHARED_PATHS = "^/api/v1/(pairings|children/.*/(schedule|pin|activity))$"

bounded_run = hypothesis_settings(
    max_examples=EXAMPLE_COUNT,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)

# Tracing slows Hypothesis down, and generated requests should not count towards the coverage floor.
pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.no_cover]


@pytest.fixture(autouse=True)
def admit_every_request(settings: Settings) -> None:
    settings.RATE_LIMITS = dict.fromkeys(settings.RATE_LIMITS, "100000/hour")
    settings.PURCHASE_VERIFIERS = dict.fromkeys(["apple", "google"], "dev.purchases.FakeVerifier")
    settings.ALLOWED_HOSTS = ["*"]


@pytest.fixture
def stored_ids(household: Household, coparent: User) -> dict[str, object]:
    populate_household(household)
    return {
        "childId": household.children.get().id,
        "exportId": household.exports.get().id,
        "householdId": household.id,
        "inviteId": household.invites.get().id,
        "memberId": coparent.members.get().id,
    }


@pytest.fixture
def parent_token(owner: User) -> str:
    return issue_parent_token(owner)


@pytest.fixture
def device_token(household: Household, stored_ids: dict[str, object]) -> str:
    return issue_device_token(household.children.get().tablet)


def check_response(case: Any, token: str, stored_ids: dict[str, object]) -> None:
    case.path_parameters = {name: str(stored_ids[name]) for name in case.path_parameters}
    if isinstance(case.body, dict):
        # A random zone or id would stop every request at validation.
        valid_values = {"timeZone": "Europe/London", "childId": str(stored_ids["childId"])}
        case.body |= {name: value for name, value in valid_values.items() if name in case.body}
    case.call_and_validate(headers={"Authorization": f"Bearer {token}"}, checks=CHECKS)


@schema.exclude(path_regex=TABLET_PATHS).parametrize()
@bounded_run
def test_a_parent_gets_only_documented_responses(
    case: Any, parent_token: str, stored_ids: dict[str, object]
) -> None:
    check_response(case, parent_token, stored_ids)


@schema.include(path_regex=f"{TABLET_PATHS}|{SHARED_PATHS}").parametrize()
@bounded_run
def test_a_tablet_gets_only_documented_responses(
    case: Any, device_token: str, stored_ids: dict[str, object]
) -> None:
    check_response(case, device_token, stored_ids)
