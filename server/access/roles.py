from uuid import UUID

from rest_framework.request import Request

from access.lookups import get_member
from common.errors import ApiError, ErrorCode
from households.models import Household, Role


def get_owned_household(request: Request, household_id: UUID) -> Household:
    """Return the household if the caller owns it. A co-parent gets `ownerOnly`, others 404."""
    member = get_member(request, household_id)
    if member.role != Role.OWNER:
        raise ApiError(ErrorCode.OWNER_ONLY)
    return member.household
