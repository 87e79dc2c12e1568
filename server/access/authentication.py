from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from accounts.models import ParentToken
from accounts.tokens import authenticate_parent_token
from common.errors import ApiError, ErrorCode
from tablets.models import Tablet
from tablets.presence import record_contact
from tablets.tokens import DEVICE_TOKEN_PREFIX, authenticate_device_token

Caller = ParentToken | Tablet


def authenticate_token(token: str) -> Caller:
    """Resolve a bearer token of either kind, or raise `ApiError`."""
    if not token.isascii():
        raise ApiError(ErrorCode.INVALID_TOKEN)
    if token.startswith(DEVICE_TOKEN_PREFIX):
        tablet = authenticate_device_token(token)
        record_contact(tablet)
        return tablet
    return authenticate_parent_token(token)


class BearerAuthentication(BaseAuthentication):
    """Sets `request.auth` to the `Caller`. Read it through `access.callers`."""

    def authenticate(self, request: Request) -> tuple[None, Caller] | None:
        scheme, _, token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        return None, authenticate_token(token.strip())

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class BearerScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = BearerAuthentication
    name = "bearer"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {
            "type": "http",
            "scheme": "bearer",
            "description": "A parent token or a device token.",
        }
