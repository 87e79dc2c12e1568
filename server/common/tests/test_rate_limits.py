from contextlib import suppress
from typing import Any

import pytest
from django.test import Client
from pytest_django import Settings
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.test import APIRequestFactory

from common.rate_limits import enforce_rate_limit, get_client_address
from testing.clients import ApiClient
from testing.concurrency import run_concurrently


@pytest.fixture(autouse=True)
def configure_limits(settings: Settings) -> None:
    settings.RATE_LIMITS = {
        **settings.RATE_LIMITS,
        "example": "10/minute, 3/day",
        "link_page_per_address": "1/hour",
        "pairing_exchange_per_address": "1/hour",
        "sign_in_per_address": "1/hour",
    }


def is_allowed(identifier: str = "a") -> bool:
    with suppress(Throttled):
        enforce_rate_limit("example", identifier)
        return True
    return False


def test_strictest_rate_applies() -> None:
    assert [is_allowed() for _ in range(4)] == [True, True, True, False]


def test_identifiers_are_counted_apart() -> None:
    assert [is_allowed(identifier) for identifier in "aaab"] == [True] * 4


def test_concurrent_calls_cannot_exceed_the_limit() -> None:
    assert run_concurrently([is_allowed] * 8).count(True) == 3


def test_forwarded_header_does_not_evade_the_limit(anonymous_client: ApiClient) -> None:
    body = {"email": "a@example.com", "code": "1"}
    anonymous_client.post("/auth/tokens", body, HTTP_X_FORWARDED_FOR="192.0.2.1")

    response = anonymous_client.post("/auth/tokens", body, HTTP_X_FORWARDED_FOR="192.0.2.2")

    assert response.status_code == 429
    assert 0 < int(response["Retry-After"]) <= 3600


@pytest.mark.parametrize(
    ("remote_address", "expected_address"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
        ("", ""),
    ],
)
def test_groups_client_addresses(remote_address: str, expected_address: str) -> None:
    request = Request(APIRequestFactory().get("/", REMOTE_ADDR=remote_address))

    assert get_client_address(request) == expected_address


@pytest.mark.django_db
@pytest.mark.parametrize("path", ["/invite/unknown", "/exports/unknown"])
class TestLinkPages:
    def test_refuse_an_address_above_the_limit(self, client: Client, path: str) -> None:
        client.get(path)

        response = client.get(path)

        assert (response.status_code, "try again" in response.text) == (429, True)
        assert 0 < int(response["Retry-After"]) <= 3600

    def test_admit_another_address(self, client: Client, path: str) -> None:
        client.get(path)

        assert client.get(path, REMOTE_ADDR="192.0.2.1").status_code == 410

    @pytest.mark.usefixtures("redis_outage")
    def test_work_while_redis_is_down(self, client: Client, path: str) -> None:
        assert [client.get(path).status_code for _ in range(2)] == [410, 410]


def exchange_secret(client: ApiClient, address: str = "127.0.0.1") -> Any:
    return client.post("/pairings/exchange", {"secret": "unknown"}, REMOTE_ADDR=address)


def test_limits_the_pairing_exchanges_of_each_address(anonymous_client: ApiClient) -> None:
    addresses = ["192.0.2.1", "192.0.2.1", "192.0.2.2"]

    responses = [exchange_secret(anonymous_client, address) for address in addresses]

    assert [response.status_code for response in responses] == [200, 429, 200]


@pytest.mark.usefixtures("redis_outage")
def test_pairing_exchanges_work_while_redis_is_down(anonymous_client: ApiClient) -> None:
    assert [exchange_secret(anonymous_client).status_code for _ in range(2)] == [200, 200]
