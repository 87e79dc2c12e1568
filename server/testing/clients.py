from typing import Any

from django.test import Client, TestCase

from accounts.models import User
from accounts.tokens import issue_parent_token
from tablets.models import Tablet
from tablets.tokens import issue_device_token


class ApiClient:
    """Sends JSON to a path under `prefix` and runs the request's on-commit callbacks."""

    def __init__(self, token: str = "", *, prefix: str = "/api/v1") -> None:
        self.token = token
        self.prefix = prefix

    def send(self, method: str, path: str, body: Any = None, **options: Any) -> Any:
        client = Client(headers={"Authorization": f"Bearer {self.token}"} if self.token else {})
        if body is not None:
            options.update(data=body, content_type="application/json")
        with TestCase.captureOnCommitCallbacks(execute=True):
            return getattr(client, method.lower())(self.prefix + path, **options)

    def get(self, path: str, **options: Any) -> Any:
        return self.send("GET", path, **options)

    def post(self, path: str, body: Any = None, **options: Any) -> Any:
        return self.send("POST", path, body, **options)

    def put(self, path: str, body: Any) -> Any:
        return self.send("PUT", path, body)

    def patch(self, path: str, body: Any) -> Any:
        return self.send("PATCH", path, body)

    def delete(self, path: str, body: Any = None) -> Any:
        return self.send("DELETE", path, body)


def create_parent_client(user: User) -> ApiClient:
    return ApiClient(issue_parent_token(user))


def create_tablet_client(tablet: Tablet) -> ApiClient:
    return ApiClient(issue_device_token(tablet))


def get_error(response: Any) -> tuple[int, str]:
    return response.status_code, response.json()["code"]
