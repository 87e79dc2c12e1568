from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from rest_framework.exceptions import Throttled
from rest_framework.request import Request

from common.error_handlers import SERVICE_ERRORS, handle_service_error
from common.rate_limits import enforce_rate_limit_if_available, get_client_address

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; "
    "base-uri 'none'; frame-ancestors 'none'"
)
OUTAGE_TEXT = "Something went wrong on our side. Please try again in a few minutes."


def render_page(
    request: HttpRequest,
    template_name: str,
    context: dict[str, Any] | None = None,
    status: int = 200,
) -> HttpResponse:
    """Render an HTML page that can run no script, load nothing and appear in no frame."""
    operator = {"name": settings.OPERATOR_NAME, "email": settings.OPERATOR_EMAIL}
    page_context = {"operator": operator, **(context or {})}
    response = render(request, template_name, page_context, status=status)
    response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response


def render_message_page(
    request: HttpRequest, *, heading: str, message: str, status: int = 200
) -> HttpResponse:
    context = {"heading": heading, "message": message}
    return render_page(request, "pages/message.html", context, status)


def handle_page_outage(view: Callable[..., HttpResponse]) -> Callable[..., HttpResponse]:
    """Make `view` answer with a 503 page while a backing service is unavailable."""

    @wraps(view)
    def call_view(request: HttpRequest, **kwargs: Any) -> HttpResponse:
        try:
            return view(request, **kwargs)
        except SERVICE_ERRORS as error:
            handle_service_error(error)
            return render_message_page(
                request,
                heading="We can't open this right now",
                message=OUTAGE_TEXT,
                status=HTTPStatus.SERVICE_UNAVAILABLE,
            )

    return call_view


def limit_link_page_rate(view: Callable[..., HttpResponse]) -> Callable[..., HttpResponse]:
    """Make `view` answer with a 429 page above the `link_page_per_address` rate."""

    @wraps(view)
    def call_view(request: HttpRequest, **kwargs: Any) -> HttpResponse:
        client_address = get_client_address(Request(request))
        try:
            enforce_rate_limit_if_available("link_page_per_address", client_address)
        except Throttled as error:
            response = render_message_page(
                request,
                heading="We can't open this right now",
                message="There have been too many tries. Please try again in a minute.",
                status=HTTPStatus.TOO_MANY_REQUESTS,
            )
            response["Retry-After"] = error.wait  # type: ignore[attr-defined]
            return response
        return view(request, **kwargs)

    return call_view
