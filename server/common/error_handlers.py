"""Converts every failure to the API's one error shape."""

import logging
from collections.abc import Iterator
from typing import Any

import kombu.exceptions
import redis
from django.core.exceptions import ObjectDoesNotExist, RequestDataTooBig
from django.db import IntegrityError, OperationalError, connection
from django.http import Http404, HttpRequest, JsonResponse
from psycopg_pool import PoolTimeout
from rest_framework import exceptions
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import exception_handler

from common.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

SERVICE_ERRORS = (OperationalError, redis.RedisError, kombu.exceptions.OperationalError)

ERROR_CODES_BY_EXCEPTION: dict[type[Exception], ErrorCode] = {
    exceptions.ValidationError: ErrorCode.VALIDATION_FAILED,
    exceptions.NotAuthenticated: ErrorCode.INVALID_TOKEN,
    exceptions.PermissionDenied: ErrorCode.FORBIDDEN,
    exceptions.MethodNotAllowed: ErrorCode.METHOD_NOT_ALLOWED,
    exceptions.Throttled: ErrorCode.THROTTLED,
    exceptions.NotFound: ErrorCode.NOT_FOUND,
    Http404: ErrorCode.NOT_FOUND,
}


def build_error_body(code: ErrorCode) -> dict[str, Any]:
    return {"code": code, "message": code.message}


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, SERVICE_ERRORS):
        handle_service_error(exception)
        exception = ApiError(ErrorCode.SERVICE_UNAVAILABLE)
    elif isinstance(exception, RequestDataTooBig):
        exception = ApiError(ErrorCode.BODY_TOO_LARGE)
    elif isinstance(exception, IntegrityError | ObjectDoesNotExist):
        exception = find_authentication_error(context["request"]) or exception

    response = exception_handler(exception, context)
    if response is None:
        return None

    response.data = build_error_body(get_error_code(exception))
    if isinstance(exception, exceptions.ValidationError):
        response.data["fields"] = dict(flatten_error_codes(exception.get_codes()))
    if response.status_code == ErrorCode.INVALID_TOKEN.status_code:
        response["WWW-Authenticate"] = "Bearer"
    return response


def find_authentication_error(request: Request) -> ApiError | None:
    """Authenticate again, to detect a token or account that was deleted during `request`."""
    try:
        if request.successful_authenticator:
            request.successful_authenticator.authenticate(request)
    except ApiError as error:
        return error
    return None


def handle_service_error(exception: Exception) -> None:
    logger.error("Backing service unavailable: %r", exception)
    # After a database restart, each pooled connection would fail one request.
    if isinstance(exception, OperationalError) and not isinstance(exception.__cause__, PoolTimeout):
        connection.pool.drain()  # type: ignore[attr-defined]


def get_error_code(exception: Exception) -> ErrorCode:
    if isinstance(exception, ApiError):
        return exception.code
    return ERROR_CODES_BY_EXCEPTION.get(type(exception), ErrorCode.MALFORMED_REQUEST)


def flatten_error_codes(codes: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield `(dotted field path, camelCase code)` for each of DRF's nested error codes."""
    if isinstance(codes, dict):
        for key, nested_codes in codes.items():
            nested_path = path if key == "non_field_errors" else (*path, str(key))
            yield from flatten_error_codes(nested_codes, nested_path)
    elif isinstance(codes, list):
        yield from flatten_error_codes(codes[0], path)
    else:
        first_word, *other_words = codes.split("_")
        yield ".".join(path) or "body", first_word + "".join(map(str.capitalize, other_words))


def build_error_response(code: ErrorCode) -> JsonResponse:
    return JsonResponse(build_error_body(code), status=code.status_code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ErrorCode.MALFORMED_REQUEST)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ErrorCode.NOT_FOUND)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ErrorCode.SERVER_ERROR)
