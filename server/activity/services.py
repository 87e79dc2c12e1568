from typing import Any

from django.db import transaction

from activity.models import ActivityEntry, LearningEvent, Session
from realtime.publishing import notify_parents
from tablets.models import Tablet
from tablets.services import lock_tablet, send_due_revocation_email, update_tablet_status


@transaction.atomic
def store_report(
    *,
    tablet: Tablet,
    entries: list[dict[str, Any]],
    learning_events: list[dict[str, Any]],
    session: dict[str, Any] | None = None,
    status: dict[str, Any] | None = None,
) -> Tablet:
    """Store a tablet's report. Idempotent."""
    tablet = lock_tablet(tablet)
    child = tablet.child

    ActivityEntry.objects.bulk_create(
        [ActivityEntry(child=child, **values) for values in entries], ignore_conflicts=True
    )
    LearningEvent.objects.bulk_create(
        [LearningEvent(child=child, **values) for values in learning_events], ignore_conflicts=True
    )
    is_session_changed = session is not None and store_session(tablet, session)
    is_status_changed = status is not None and update_tablet_status(tablet, **status)

    if is_status_changed:
        notify_parents(household_id=child.household_id, child_id=child.id)
    elif entries or learning_events or is_session_changed:
        details = {"subject": "activity"}
        notify_parents(household_id=child.household_id, child_id=child.id, details=details)
    if tablet.is_revocation_email_due:
        transaction.on_commit(lambda: send_due_revocation_email(tablet), robust=True)
    return tablet


def store_session(tablet: Tablet, values: dict[str, Any]) -> bool:
    """Store the session unless one with the same or a higher sequence is stored."""
    if Session.objects.filter(tablet=tablet, sequence__lt=values["sequence"]).update(**values):
        return True
    _, is_created = Session.objects.get_or_create(tablet=tablet, defaults=values)
    return is_created
