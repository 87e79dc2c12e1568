from uuid import UUID

from django.db.models import F

from realtime.publishing import notify_parents, notify_tablet
from tablets.models import Tablet


def get_tablet_with_config(tablet_id: UUID) -> Tablet | None:
    """Read a tablet's config and its version in one query, so that they agree."""
    tablets = Tablet.objects.select_related("child__schedule", "child__household__membership")
    return tablets.filter(pk=tablet_id).first()


def notify_config_changed(*, household_id: UUID, child_id: UUID | None = None) -> None:
    """Raise the config version of one child's tablet, or of all, and notify every device.

    Call it in the transaction of the change.
    """
    tablets = Tablet.objects.filter(child__household_id=household_id)
    if child_id is not None:
        tablets = tablets.filter(child_id=child_id)
    tablets.update(config_version=F("config_version") + 1)
    for tablet_id in tablets.values_list("pk", flat=True):
        notify_tablet(tablet_id)
    notify_parents(household_id=household_id, child_id=child_id)
