from http import HTTPStatus

import pytest
from django.db import OperationalError, connection
from django.test import Client
from pytest_django import Settings


def test_liveness_needs_no_backing_service(client: Client, redis_outage: None) -> None:
    assert client.get("/health").status_code == HTTPStatus.OK


@pytest.mark.django_db
def test_readiness_reports_both_services(client: Client) -> None:
    response = client.get("/ready")

    assert (response.status_code, response.json()) == (200, {"postgresql": True, "redis": True})


@pytest.mark.django_db
def test_stays_ready_while_only_redis_is_down(client: Client, redis_outage: None) -> None:
    response = client.get("/ready")

    assert (response.status_code, response.json()) == (200, {"postgresql": True, "redis": False})


@pytest.mark.django_db(transaction=True)
def test_is_not_ready_while_postgresql_is_down(client: Client) -> None:
    def fail_query(*args: object) -> None:
        raise OperationalError

    with connection.execute_wrapper(fail_query):
        response = client.get("/ready")

    assert (response.status_code, response.json()) == (503, {"postgresql": False, "redis": True})


@pytest.mark.django_db
@pytest.mark.parametrize("path", ["/health", "/ready"])
def test_answers_plain_http_from_a_load_balancer(
    client: Client, settings: Settings, path: str
) -> None:
    settings.SECURE_SSL_REDIRECT = True

    assert client.get(path, headers={"Host": "10.0.0.7"}).status_code == HTTPStatus.OK
