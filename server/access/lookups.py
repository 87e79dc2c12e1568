"""Look-ups scoped to the caller. What belongs to another household raises `Http404`."""

from collections.abc import Sequence
from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework.request import Request

from access.callers import get_user
from households.models import Child, Household, Member
from memberships.services import require_active_membership
from tablets.models import Tablet


def get_member(request: Request, household_id: UUID) -> Member:
    """Return the calling parent's member row, with its household and membership."""
    members = Member.objects.select_related("household__membership")
    return get_object_or_404(members, user=get_user(request), household_id=household_id)


def get_editing_member(request: Request, household_id: UUID) -> Member:
    member = get_member(request, household_id)
    require_edit_access(request, member.household)
    return member


def get_child(
    request: Request,
    child_id: UUID,
    *,
    relations: Sequence[str] = ("household__membership", "schedule", "tablet"),
) -> Child:
    """Return a child of the calling parent or tablet. One query also loads its `relations`."""
    children = Child.objects.select_related(*relations)
    if isinstance(request.auth, Tablet):
        return get_object_or_404(children, pk=child_id, tablet=request.auth)
    return get_object_or_404(children, pk=child_id, household__members__user=get_user(request))


def get_editable_child(request: Request, child_id: UUID) -> Child:
    child = get_child(request, child_id)
    require_edit_access(request, child.household)
    return child


def require_edit_access(request: Request, household: Household) -> None:
    """The owner and the tablet can always edit; sharing with a co-parent is a paid feature."""
    if not isinstance(request.auth, Tablet) and get_user(request).id != household.owner_id:
        require_active_membership(household)
