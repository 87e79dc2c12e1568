"""Deletion without the app, in three forms: e-mail address, confirmation code, target."""

from contextlib import suppress
from datetime import timedelta
from http import HTTPStatus
from typing import Any

from django.core.signing import BadSignature
from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.csrf import csrf_protect
from django.views.decorators.http import require_http_methods
from rest_framework.exceptions import Throttled, ValidationError
from rest_framework.request import Request

from access.confirmation import consume_confirmation_code
from accounts.codes import CODE_LIFETIME_MINUTES
from accounts.models import CodePurpose, User
from accounts.serializers import CodeRequestSerializer, SignInRequestSerializer
from accounts.services import request_code
from common.error_handlers import SERVICE_ERRORS, handle_service_error
from common.errors import ApiError, ErrorCode
from common.pages import OUTAGE_TEXT, render_message_page, render_page
from common.rate_limits import get_client_address
from privacy.deletion_targets import list_deletion_targets
from privacy.signed_tokens import sign_ids, unsign_ids

GRANT_LIFETIME = timedelta(minutes=10)
GRANT_PURPOSE = "deletion-grant"

CODE_ERROR_TEXTS = {
    ErrorCode.CODE_INVALID: "That code isn't right. Check the newest e-mail and try again.",
    ErrorCode.CODE_EXPIRED: "That code has expired. Please ask for a new one.",
    ErrorCode.CODE_ATTEMPTS_EXCEEDED: "That was too many tries. Please ask for a new code.",
}
TIMEOUT_TEXT = "This page timed out, and nothing was deleted. Please start again."


@csrf_protect
@require_http_methods(["GET", "HEAD", "POST"])
def handle_deletion_page(request: HttpRequest) -> HttpResponse:
    if request.method != "POST":
        return render_form(request, "email")
    step = "code" if "code" in request.POST else "email"
    try:
        if "grant" in request.POST:
            return handle_target_form(request)
        return handle_code_form(request) if step == "code" else handle_email_form(request)
    except Throttled:
        error = "There have been too many tries. Please come back later."
        return render_form(request, step, error=error, status=HTTPStatus.TOO_MANY_REQUESTS)
    except SERVICE_ERRORS as service_error:
        handle_service_error(service_error)
        return render_form(request, step, error=OUTAGE_TEXT, status=HTTPStatus.SERVICE_UNAVAILABLE)


def handle_email_form(request: HttpRequest) -> HttpResponse:
    """The reply and the work are the same whether or not the address has an account."""
    try:
        email = CodeRequestSerializer.parse(request.POST)["email"]
    except ValidationError:
        return render_form(request, "email", error="Enter an address like name@example.com.")
    client_address = get_client_address(Request(request))
    request_code(email=email, purpose=CodePurpose.CONFIRMATION, client_address=client_address)
    return render_form(request, "code", email=email)


def handle_code_form(request: HttpRequest) -> HttpResponse:
    try:
        values = SignInRequestSerializer.parse(request.POST)
        consume_confirmation_code(**values, client_address=get_client_address(Request(request)))
    except ValidationError:
        return render_form(request, "code", error=CODE_ERROR_TEXTS[ErrorCode.CODE_INVALID])
    except ApiError as error:
        return render_form(request, "code", error=CODE_ERROR_TEXTS[error.code])

    user = User.objects.filter(email=values["email"]).first()
    if user is None:
        message = f"There is no Lullwing account for {values['email']}."
        return render_message_page(request, heading="There's nothing to delete", message=message)
    grant = sign_ids(user.id, purpose=GRANT_PURPOSE, lifetime=GRANT_LIFETIME)
    return render_form(request, "target", grant=grant, targets=list_deletion_targets(user))


def handle_target_form(request: HttpRequest) -> HttpResponse:
    """A double click or a reload submits this form twice, and only the second reply is shown."""
    grant = request.POST["grant"]
    try:
        [user_id] = unsign_ids(grant, purpose=GRANT_PURPOSE)
        user = User.objects.get(pk=user_id)
    except BadSignature:
        return render_form(request, "email", error=TIMEOUT_TEXT)
    except User.DoesNotExist:
        message = "There's nothing left to delete."
        return render_message_page(
            request, heading="Your account has been deleted", message=message
        )

    if "target" not in request.POST or "confirmed" not in request.POST:
        error = "Choose what to delete, and tick the box to confirm."
    else:
        # `Http404` means that a concurrent request deleted the household first.
        with suppress(Http404):
            if target := list_deletion_targets(user).get(request.POST["target"]):
                target.delete()
                return render_page(request, "privacy/delete_done.html", {"label": target.label})
        error = "What you chose has already been deleted. This list shows what's left."
    targets = list_deletion_targets(user)
    return render_form(request, "target", error=error, grant=grant, targets=targets)


def handle_csrf_failure(request: HttpRequest, reason: str = "") -> HttpResponse:
    return render_message_page(
        request,
        heading="That didn't go through",
        message="Nothing was deleted. Allow cookies for this site, then choose "
        "“Delete your data” below to start again.",
        status=HTTPStatus.FORBIDDEN,
    )


def render_form(
    request: HttpRequest, step: str, *, error: str = "", status: int | None = None, **values: Any
) -> HttpResponse:
    context = {
        "email": request.POST.get("email", ""),
        "code_lifetime_minutes": CODE_LIFETIME_MINUTES,
        "error": error,
        **values,
    }
    default_status = HTTPStatus.BAD_REQUEST if error else HTTPStatus.OK
    return render_page(request, f"privacy/delete_{step}.html", context, status or default_status)
