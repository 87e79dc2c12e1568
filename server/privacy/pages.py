from http import HTTPStatus

from django.core.files.storage import default_storage
from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_safe

from accounts.models import TOKEN_IDLE_TIMEOUT
from common.pages import handle_page_outage, limit_link_page_rate, render_message_page, render_page
from family.models import MAX_MEMBER_COUNT
from family.tasks import EXPIRED_INVITE_RETENTION
from privacy.exports import find_downloadable_export
from privacy.models import EXPORT_LIFETIME
from privacy.retention import HISTORY_RETENTION


@require_safe
def show_privacy_notice(request: HttpRequest) -> HttpResponse:
    context = {
        "history_days": HISTORY_RETENTION.days,
        "invite_days": EXPIRED_INVITE_RETENTION.days,
        "sign_in_days": TOKEN_IDLE_TIMEOUT.days,
        "export_hours": int(EXPORT_LIFETIME.total_seconds() / 3600),
    }
    return render_page(request, "privacy/notice.html", context)


@require_safe
def show_terms(request: HttpRequest) -> HttpResponse:
    return render_page(request, "privacy/terms.html", {"max_member_count": MAX_MEMBER_COUNT})


@require_safe
@limit_link_page_rate
@handle_page_outage
def download_export(request: HttpRequest, token: str) -> HttpResponse:
    export = find_downloadable_export(token)
    if export is None:
        return render_message_page(
            request,
            heading="This download link has expired",
            message="Links last a few minutes. Go back to the Lullwing app to get a new one.",
            status=HTTPStatus.GONE,
        )
    try:
        # `FileResponse` would occupy a thread for as long as the download takes.
        with default_storage.open(export.file_name) as file:
            response = HttpResponse(file.read(), content_type="application/json")
    except FileNotFoundError:
        # A database restore brings back rows, but not their files.
        return render_message_page(
            request,
            heading="This export is no longer available",
            message="Go back to the Lullwing app to make a new one.",
            status=HTTPStatus.GONE,
        )
    download_name = f"lullwing-export-{export.created_at:%Y-%m-%d}.json"
    response["Content-Disposition"] = f'attachment; filename="{download_name}"'
    return response
