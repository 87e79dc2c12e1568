from uuid import UUID

from django.db import transaction

from accounts.models import User
from common.errors import ApiError, ErrorCode
from common.serializers import build_field_error
from households.locks import lock_child, lock_household
from households.models import Child, Household, Member, Role
from memberships.services import create_initial_membership
from realtime.publishing import notify_parents
from schedules.models import Schedule
from tablets.config import notify_config_changed

MAX_OWNED_HOUSEHOLD_COUNT = 10
MAX_CHILD_COUNT = 10


@transaction.atomic
def create_household(*, owner: User, household_id: UUID, name: str) -> Household:
    """Create the household, or return the one that an earlier call created with this id."""
    User.objects.select_for_update(no_key=True).get(pk=owner.pk)
    household, is_created = Household.objects.get_or_create(
        pk=household_id, defaults={"owner": owner, "name": name}
    )
    if household.owner_id != owner.id:
        raise ApiError(ErrorCode.ID_CONFLICT)
    if is_created:
        if owner.owned_households.count() > MAX_OWNED_HOUSEHOLD_COUNT:
            raise ApiError(ErrorCode.HOUSEHOLD_LIMIT_REACHED)
        Member.objects.create(household=household, user=owner, role=Role.OWNER)
        create_initial_membership(household)
        notify_parents(household_id=household.id)
    return household


def update_household(*, household_id: UUID, name: str | None = None) -> None:
    if name is not None:
        Household.objects.filter(pk=household_id).update(name=name)
        notify_parents(household_id=household_id)


@transaction.atomic
def create_child(
    *, household_id: UUID, child_id: UUID, nickname: str, age: int, time_zone: str
) -> Child:
    """Create the child with the default schedule, or return the one that has this id."""
    household = lock_household(household_id)
    child, is_created = Child.objects.get_or_create(
        pk=child_id, defaults={"household": household, "nickname": nickname, "age": age}
    )
    if child.household_id != household.id:
        raise ApiError(ErrorCode.ID_CONFLICT)
    if is_created:
        if household.children.count() > MAX_CHILD_COUNT:
            raise ApiError(ErrorCode.CHILD_LIMIT_REACHED)
        Schedule.objects.create(child=child, time_zone=time_zone)
        notify_parents(household_id=household.id, child_id=child.id)
    return child


@transaction.atomic
def update_child(*, child_id: UUID, nickname: str | None = None, age: int | None = None) -> Child:
    child = lock_child(child_id)
    child.nickname = nickname or child.nickname
    child.age = age or child.age
    if not child.schedule.supports_age(child.age):
        raise build_field_error("age", "no_suitable_activity_type")
    child.save(update_fields=["nickname", "age"])
    notify_config_changed(household_id=child.household_id, child_id=child.id)
    return child
