from datetime import datetime
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils.module_loading import import_string

from common.errors import ApiError, ErrorCode
from households.models import Household
from memberships.models import Membership, MembershipStatus, Plan
from tablets.config import notify_config_changed


def require_active_membership(household: Household) -> None:
    """The one check that guards every paid feature."""
    if not household.membership.is_active:
        raise ApiError(ErrorCode.MEMBERSHIP_REQUIRED)


def create_initial_membership(household: Household) -> None:
    import_string(settings.INITIAL_MEMBERSHIP_FACTORY)(household)


def create_empty_membership(household: Household) -> None:
    Membership.objects.create(household=household)


@transaction.atomic
def update_membership(
    *,
    household_id: UUID,
    plan: Plan,
    status: MembershipStatus,
    expires_at: datetime | None,
    trial_ends_at: datetime | None,
    is_cancelled: bool = False,
) -> None:
    Membership.objects.filter(pk=household_id).update(
        plan=plan,
        status=status,
        expires_at=expires_at,
        trial_ends_at=trial_ends_at,
        is_cancelled=is_cancelled,
    )
    notify_config_changed(household_id=household_id)
