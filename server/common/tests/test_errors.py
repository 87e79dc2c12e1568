import json
from typing import Any
from unittest.mock import Mock

import pytest
from channels.testing import HttpCommunicator
from django.db import IntegrityError
from django.test import Client
from pytest_django import Settings

from accounts.models import User
from config.asgi import application
from households.models import Child
from testing import bodies
from testing.clients import ApiClient, get_error
from testing.clock import START_TIME
from testing.database import terminate_connection


@pytest.mark.parametrize("path", ["/me", "/unknown"])
def test_every_response_has_the_server_time(anonymous_client: ApiClient, path: str) -> None:
    response = anonymous_client.get(path)

    assert int(response["X-Server-Time"]) == START_TIME.timestamp() * 1000
    assert response["Cache-Control"] == "no-store"


@pytest.mark.parametrize("path", ["/unknown", "/me/", "/children/1/schedule"])
def test_unknown_path_has_the_error_shape(owner_client: ApiClient, path: str) -> None:
    assert get_error(owner_client.get(path)) == (404, "notFound")


def test_unsupported_method_has_the_error_shape(owner_client: ApiClient) -> None:
    assert get_error(owner_client.put("/me", {})) == (405, "methodNotAllowed")


@pytest.mark.parametrize("body", ["{", "[" * 50_000, '{"email": NaN}', b"\xff"], ids=len)
def test_rejects_malformed_json(anonymous_client: ApiClient, body: Any) -> None:
    assert get_error(anonymous_client.post("/auth/codes", body)) == (400, "malformedRequest")


@pytest.mark.parametrize("body", ["[]", "null", "3"])
def test_rejects_a_body_that_is_not_an_object(anonymous_client: ApiClient, body: str) -> None:
    assert list(anonymous_client.post("/auth/codes", body).json()["fields"]) == ["body"]


def test_lists_each_invalid_field(anonymous_client: ApiClient) -> None:
    response = anonymous_client.post("/auth/tokens", {"code": "1" * 65})

    assert response.json() == {
        "code": "validationFailed",
        "message": "One or more fields are invalid.",
        "fields": {"email": "required", "code": "maxLength"},
    }


def test_unexpected_failure_reveals_no_detail(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr("accounts.views.request_code", Mock(side_effect=RuntimeError("detail")))

    response = Client(raise_request_exception=False).post(
        "/api/v1/auth/codes", {"email": "a@example.com"}, content_type="application/json"
    )

    assert get_error(response) == (500, "serverError")
    assert b"detail" not in response.content


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(
    ("path", "body"), [("/households", bodies.build_household()), ("/pairings", bodies.DEVICE_INFO)]
)
def test_an_account_deleted_after_authentication_gets_401(
    owner_client: ApiClient, monkeypatch: pytest.MonkeyPatch, path: str, body: Any
) -> None:
    # The throttle runs between authentication and the view.
    monkeypatch.setattr(
        "access.throttling.WriteThrottle.allow_request", lambda *_: User.objects.all().delete()
    )

    assert get_error(owner_client.post(path, body)) == (401, "invalidToken")


@pytest.mark.parametrize("error_class", [IntegrityError, Child.DoesNotExist])
def test_a_database_error_with_a_valid_token_is_not_converted(
    owner_client: ApiClient, monkeypatch: pytest.MonkeyPatch, error_class: type[Exception]
) -> None:
    monkeypatch.setattr("households.views.create_household", Mock(side_effect=error_class))

    with pytest.raises(error_class):
        owner_client.post("/households", bodies.build_household())


@pytest.mark.django_db(transaction=True)
def test_lost_database_connection_fails_one_request(owner_client: ApiClient) -> None:
    with terminate_connection():
        response = owner_client.get("/me")

    assert get_error(response) == (503, "serviceUnavailable")
    assert owner_client.get("/me").status_code == 200


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(
    ("excess_byte_count", "expected_code"), [(0, "validationFailed"), (1, "bodyTooLarge")]
)
async def test_limits_the_body_size(
    settings: Settings, excess_byte_count: int, expected_code: str
) -> None:
    body = b"{}".ljust(settings.DATA_UPLOAD_MAX_MEMORY_SIZE + excess_byte_count)
    headers = [(b"content-type", b"application/json"), (b"content-length", b"%d" % len(body))]
    communicator = HttpCommunicator(application, "POST", "/api/v1/auth/codes", body, headers)

    response = await communicator.get_response(timeout=10)

    await communicator.wait()
    assert json.loads(response["body"])["code"] == expected_code


async def test_a_malformed_content_type_has_the_error_shape() -> None:
    headers = [(b"content-type", b"application/json; a*=unknown''%41")]
    communicator = HttpCommunicator(application, "POST", "/api/v1/auth/codes", b"{}", headers)

    response = await communicator.get_response(timeout=10)

    assert json.loads(response["body"])["code"] == "malformedRequest"
