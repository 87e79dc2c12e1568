"""Row locks that serialise writes. Take them in this order: household, child, tablet."""

from uuid import UUID

from django.shortcuts import get_object_or_404

from households.models import Child, Household


def lock_household(household_id: UUID) -> Household:
    return get_object_or_404(Household.objects.select_for_update(no_key=True), pk=household_id)


def lock_households_of_user(user_id: UUID) -> list[Household]:
    """Lock in id order, so that two members of the same households cannot deadlock."""
    households = Household.objects.filter(members__user=user_id).order_by("pk")
    return list(households.select_for_update(no_key=True, of=["self"]))


def lock_child(child_id: UUID) -> Child:
    """Return a fresh copy of the child, whose related rows load under the lock."""
    return get_object_or_404(Child.objects.select_for_update(no_key=True), pk=child_id)
