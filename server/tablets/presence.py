"""Keeps `Tablet.last_seen_at` current without a write on every request."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from django.db import transaction

from common.clock import get_current_time
from common.database import select_ids
from realtime.publishing import notify_parents
from tablets.models import Tablet

LAST_SEEN_RESOLUTION = timedelta(seconds=15)
OFFLINE_THRESHOLD = timedelta(minutes=2)


def record_contact(tablet: Tablet) -> None:
    now = get_current_time()
    elapsed_time = abs(now - tablet.last_seen_at)
    if elapsed_time < LAST_SEEN_RESOLUTION:
        return
    Tablet.objects.filter(pk=tablet.pk).update(last_seen_at=now)
    tablet.last_seen_at = now
    if elapsed_time > OFFLINE_THRESHOLD:
        notify_parents(household_id=tablet.child.household_id, child_id=tablet.child_id)


@transaction.atomic
def record_contacts(tablet_ids: Collection[UUID]) -> None:
    """Update many tablets in one statement. Locked rows are skipped, so it cannot deadlock."""
    now = get_current_time()
    stale_tablets = (
        Tablet.objects.select_for_update(no_key=True, skip_locked=True)
        .filter(pk__in=select_ids(tablet_ids))
        .exclude(last_seen_at__range=(now - LAST_SEEN_RESOLUTION, now))
    )
    Tablet.objects.filter(pk__in=stale_tablets).update(last_seen_at=now)
