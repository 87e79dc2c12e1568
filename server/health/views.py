"""Probes for a process supervisor and a load balancer."""

from http import HTTPStatus

from django.db import OperationalError, connection
from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_safe
from redis import RedisError

from common.error_handlers import handle_service_error
from common.redis import get_redis_client


@require_safe
def report_liveness(request: HttpRequest) -> JsonResponse:
    return JsonResponse({})


@require_safe
def report_readiness(request: HttpRequest) -> JsonResponse:
    """Only PostgreSQL decides the status: polls, reports and commands work without Redis."""
    results = {"postgresql": is_database_available(), "redis": is_redis_available()}
    status = HTTPStatus.OK if results["postgresql"] else HTTPStatus.SERVICE_UNAVAILABLE
    return JsonResponse(results, status=status)


def is_database_available() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except OperationalError as error:
        handle_service_error(error)
        return False
    return True


def is_redis_available() -> bool:
    try:
        return bool(get_redis_client().ping())
    except RedisError:
        return False
