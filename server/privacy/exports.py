import logging
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.core.signing import BadSignature
from django.db import transaction
from django.urls import reverse
from kombu.exceptions import OperationalError

from common.errors import ApiError, ErrorCode
from common.rate_limits import enforce_rate_limit
from households.locks import lock_household
from households.models import Member
from privacy.models import Export, ExportStatus
from privacy.signed_tokens import sign_ids, unsign_ids
from privacy.tasks import build_export

logger = logging.getLogger(__name__)

LINK_LIFETIME = timedelta(minutes=5)
LINK_PURPOSE = "export-link"


def request_export(household_id: UUID) -> Export:
    """Queue an export, or return the one that is being built."""
    with transaction.atomic():
        household = lock_household(household_id)
        if pending_export := household.exports.filter_pending().first():
            return pending_export
        enforce_rate_limit("export_per_household", str(household_id))
        export = Export.objects.create(household=household)
    try:
        build_export.delay(export.id)
    except OperationalError as error:
        logger.error("%s was not queued: %r", export, error)
        export.status = ExportStatus.FAILED
        export.save(update_fields=["status"])
    return export


def create_download_url(*, export: Export, member: Member) -> str:
    if export.status != ExportStatus.READY:
        raise ApiError(ErrorCode.EXPORT_NOT_READY)
    token = sign_ids(export.id, member.id, purpose=LINK_PURPOSE, lifetime=LINK_LIFETIME)
    return f"{settings.PUBLIC_URL}{reverse('export-download', args=[token])}"


def find_downloadable_export(token: str) -> Export | None:
    """Return the export while the link is valid and its parent is still a member."""
    try:
        export_id, member_id = unsign_ids(token, purpose=LINK_PURPOSE)
    except BadSignature:
        return None
    exports = Export.objects.filter_unexpired()
    return exports.filter(pk=export_id, household__members=member_id).first()
