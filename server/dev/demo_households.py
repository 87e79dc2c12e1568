from typing import Any
from uuid import uuid4

from django.db import transaction

from accounts.models import User
from accounts.tokens import issue_parent_token
from dev.memberships import set_membership
from households.services import create_child, create_household
from schedules.serializers import ScheduleSerializer
from schedules.services import update_schedule


@transaction.atomic
def create_demo_household(
    *,
    nickname: str,
    age: int,
    time_zone: str,
    plan: str,
    schedule: dict[str, Any],
    email: str | None = None,
) -> dict[str, Any]:
    """Create a signed-in parent with one child. `schedule` overrides the default values."""
    user, _ = User.objects.get_or_create(email=email or f"demo-{uuid4().hex[:8]}@example.com")
    household = create_household(owner=user, household_id=uuid4(), name="Demo family")
    child = create_child(
        household_id=household.id, child_id=uuid4(), nickname=nickname, age=age, time_zone=time_zone
    )
    set_membership(household_id=household.id, plan=plan)

    defaults = ScheduleSerializer.serialize(child.schedule)
    bedtimes = {**defaults["bedtimes"], **schedule.get("bedtimes", {})}
    values = ScheduleSerializer.parse({**defaults, **schedule, "bedtimes": bedtimes})
    update_schedule(child_id=child.id, **values)

    return {
        "email": user.email,
        "parentToken": issue_parent_token(user),
        "householdId": household.id,
        "childId": child.id,
    }
