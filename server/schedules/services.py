from typing import Any
from uuid import UUID

from django.db import transaction

from accounts.models import ParentToken
from accounts.tokens import require_fresh_sign_in
from common.errors import ApiError, ErrorCode
from common.serializers import build_field_error
from households.locks import lock_child
from households.models import Child
from households.notices import email_parents
from schedules.emails import build_pin_reset_email
from schedules.models import Schedule
from tablets.config import notify_config_changed


@transaction.atomic
def update_schedule(*, child_id: UUID, revision: int, **values: Any) -> Schedule:
    """Save `values` over `revision`. Values equal to the stored ones succeed at any revision."""
    child = lock_child(child_id)
    schedule = child.schedule
    if all(getattr(schedule, name) == value for name, value in values.items()):
        return schedule
    if revision != schedule.revision:
        raise ApiError(ErrorCode.REVISION_CONFLICT)

    for name, value in values.items():
        setattr(schedule, name, value)
    if not schedule.supports_age(child.age):
        raise build_field_error("activityTypes", "no_suitable_activity_type")
    schedule.revision += 1
    schedule.save(update_fields=["revision", *values])
    notify_config_changed(household_id=child.household_id, child_id=child.id)
    return schedule


@transaction.atomic
def set_pin(*, child: Child, pin_hash: str, pin_salt: str) -> None:
    lock_child(child.id)
    Schedule.objects.filter(child=child).update(pin_hash=pin_hash, pin_salt=pin_salt)
    notify_config_changed(household_id=child.household_id, child_id=child.id)


@transaction.atomic
def reset_pin(*, child: Child, parent_token: ParentToken, pin_hash: str, pin_salt: str) -> None:
    """Replace a forgotten PIN. If the notices cannot be queued, the PIN stays as it was."""
    require_fresh_sign_in(parent_token)
    set_pin(child=child, pin_hash=pin_hash, pin_salt=pin_salt)
    content = build_pin_reset_email(nickname=child.nickname, parent_email=parent_token.user.email)
    email_parents(household_id=child.household_id, content=content)
