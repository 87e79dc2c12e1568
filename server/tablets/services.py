from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef

from accounts.models import ParentToken
from common.errors import ApiError, ErrorCode
from common.fields import get_time_zone_names
from households.locks import lock_child
from households.models import Child
from households.notices import email_parents
from realtime.publishing import notify_parents
from schedules.services import update_schedule
from tablets.config import notify_config_changed
from tablets.emails import build_revocation_email
from tablets.models import RemovedTablet, Tablet, TabletMode


def lock_tablet(tablet: Tablet) -> Tablet:
    """Return a fresh, locked copy of the calling tablet."""
    try:
        locked_tablet = Tablet.objects.select_for_update(no_key=True).get(pk=tablet.pk)
    except Tablet.DoesNotExist:
        raise ApiError(ErrorCode.DEVICE_REMOVED) from None
    locked_tablet.child = tablet.child
    return locked_tablet


@transaction.atomic
def create_tablet(
    *,
    child_id: UUID,
    mode: TabletMode,
    platform: str,
    time_zone: str,
    replace_tablet: bool,
    registration_token: ParentToken | None = None,
) -> Tablet:
    child = lock_child(child_id)
    if Tablet.objects.filter(child=child).exists():
        if not replace_tablet:
            raise ApiError(ErrorCode.TABLET_EXISTS)
        delete_tablets([child.id], retained_token=registration_token)
    elif not child.activity_entries.exists():
        adopt_time_zone(child, time_zone)
    notify_parents(household_id=child.household_id, child_id=child.id)
    return Tablet.objects.create(
        child=child,
        mode=mode,
        platform=platform,
        time_zone=time_zone,
        registration_token=registration_token,
    )


def adopt_time_zone(child: Child, time_zone: str) -> None:
    """Use the first tablet's `time_zone`, since the child was added in the zone of a phone."""
    if time_zone in get_time_zone_names():
        # `update_schedule` changes its own copy, and the registration response reads `child`.
        child.schedule = update_schedule(
            child_id=child.id, revision=child.schedule.revision, time_zone=time_zone
        )


@transaction.atomic
def remove_tablet(*, child_id: UUID) -> None:
    """Unpair the child's tablet, if any. The child's schedule and history stay."""
    child = lock_child(child_id)
    delete_tablets([child.id])
    notify_parents(household_id=child.household_id, child_id=child.id)


def delete_tablets(child_ids: list[UUID], *, retained_token: ParentToken | None = None) -> None:
    """Also revoke the parent token on each tablet, which may be lost and never sign out itself.

    The children must be locked.
    """
    tablets = Tablet.objects.filter(child__in=child_ids)
    # The lock waits for a report in progress, whose new rows the cascade would otherwise miss.
    locked_tablets = list(tablets.select_for_update())
    # Without this record a tablet would keep its locks.
    RemovedTablet.objects.bulk_create(
        (RemovedTablet(pk=tablet.id) for tablet in locked_tablets), ignore_conflicts=True
    )
    tablets.delete()
    token_ids = {tablet.registration_token_id for tablet in locked_tablets}
    if retained_token is not None:
        token_ids.discard(retained_token.id)
    is_in_use = Exists(Tablet.objects.filter(registration_token=OuterRef("pk")))
    ParentToken.objects.filter(~is_in_use, pk__in=filter(None, token_ids)).delete()


@transaction.atomic
def set_tablet_mode(*, tablet: Tablet, mode: str) -> None:
    if Tablet.objects.filter(pk=tablet.pk).exclude(mode=mode).update(mode=mode):
        notify_config_changed(household_id=tablet.child.household_id, child_id=tablet.child_id)


def update_tablet_status(tablet: Tablet, *, sequence: int | None = None, **status: Any) -> bool:
    """Store what a locked `tablet` reported, and return whether anything changed.

    A `sequence` below the stored one is from a delayed report, whose `status` is ignored.
    """
    if sequence is not None:
        if sequence < tablet.status_sequence:
            return False
        status["status_sequence"] = sequence
    if all(getattr(tablet, name) == value for name, value in status.items()):
        return False

    was_authorised = tablet.is_authorised
    for name, value in status.items():
        setattr(tablet, name, value)
    if tablet.is_authorised != was_authorised:
        tablet.is_revoked = tablet.is_revocation_email_due = was_authorised
    tablet.save(update_fields=[*status, "is_revoked", "is_revocation_email_due"])
    return True


@transaction.atomic
def send_due_revocation_email(tablet: Tablet) -> None:
    """E-mail the parents once. If queueing fails, the e-mail stays due for the next report."""
    due_tablets = Tablet.objects.filter(pk=tablet.pk, is_revocation_email_due=True)
    if due_tablets.update(is_revocation_email_due=False):
        content = build_revocation_email(nickname=tablet.child.nickname)
        email_parents(household_id=tablet.child.household_id, content=content)
