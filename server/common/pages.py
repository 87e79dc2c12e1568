from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; "
    "base-uri 'none'; frame-ancestors 'none'"
)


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
