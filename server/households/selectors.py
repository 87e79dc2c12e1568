from uuid import UUID

from django.db.models import Prefetch, QuerySet

from accounts.models import User
from households.models import Child, Member


def list_children() -> QuerySet[Child]:
    """Return children in display order, with the rows that `ChildSerializer` reads."""
    return Child.objects.select_related("schedule", "tablet").order_by("created_at", "id")


def list_members_of_user(user: User) -> QuerySet[Member]:
    """Return the user's member rows, with the rows that `HouseholdSerializer` reads."""
    return (
        Member.objects.filter(user=user)
        .select_related("household__membership")
        .prefetch_related(Prefetch("household__children", list_children()))
        .order_by("joined_at", "id")
    )


def list_parent_emails(household_id: UUID) -> list[str]:
    members = Member.objects.filter(household_id=household_id).order_by("joined_at")
    return list(members.values_list("user__email", flat=True))
