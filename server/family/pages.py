from http import HTTPStatus

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_safe

from common.errors import ApiError, ErrorCode
from common.pages import handle_page_outage, limit_link_page_rate, render_message_page, render_page
from family.selectors import get_pending_invite

REFUSAL_TEXTS = {
    ErrorCode.INVITE_INVALID: (
        "This link doesn't work",
        "If the invite was sent more than once, use the newest e-mail. Otherwise, ask the person "
        "who invited you to send it again.",
    ),
    ErrorCode.INVITE_EXPIRED: (
        "This invite has expired",
        "Ask the person who invited you to send it again from the Lullwing app.",
    ),
    ErrorCode.INVITE_REVOKED: (
        "This invite was withdrawn",
        "If that's a surprise, ask the person who invited you for a new one.",
    ),
    ErrorCode.INVITE_USED: (
        "This invite has been accepted",
        "Open the Lullwing app and sign in with the address that received the invite.",
    ),
}


@require_safe
@limit_link_page_rate
@handle_page_outage
def show_invite_page(request: HttpRequest, token: str) -> HttpResponse:
    """Link to the app. Mail scanners fetch this page too, so it changes nothing."""
    try:
        context = {
            "invite": get_pending_invite(token),
            "token": token,
            "app_store_url": settings.APP_STORE_URL,
            "google_play_url": settings.GOOGLE_PLAY_URL,
        }
        response = render_page(request, "family/invite.html", context)
    except ApiError as error:
        heading, message = REFUSAL_TEXTS[error.code]
        response = render_message_page(
            request, heading=heading, message=message, status=HTTPStatus.GONE
        )
    response["Referrer-Policy"] = "no-referrer"
    response["X-Robots-Tag"] = "noindex"
    return response
