from datetime import timedelta
from uuid import UUID

from common.clock import get_current_time
from households.models import Household
from memberships.models import MembershipStatus, Plan
from memberships.services import create_empty_membership, update_membership
from purchases.models import Purchase

PLAN_DURATIONS = {
    Plan.TRIAL: timedelta(days=7),
    Plan.MONTHLY: timedelta(days=30),
    Plan.YEARLY: timedelta(days=365),
}


def create_trial_membership(household: Household) -> None:
    create_empty_membership(household)
    set_membership(household_id=household.id, plan=Plan.TRIAL)
    household.membership.refresh_from_db()


def set_membership(*, household_id: UUID, plan: str, status: str = MembershipStatus.ACTIVE) -> None:
    """Set a membership without a purchase. An expired one ends now."""
    Purchase.objects.filter(household_id=household_id).delete()
    is_active = status == MembershipStatus.ACTIVE and plan != Plan.NONE
    expires_at = get_current_time() + (PLAN_DURATIONS[Plan(plan)] if is_active else timedelta())
    update_membership(
        household_id=household_id,
        plan=Plan(plan),
        status=MembershipStatus.ACTIVE if is_active else MembershipStatus.EXPIRED,
        expires_at=None if plan == Plan.NONE else expires_at,
        trial_ends_at=expires_at if plan == Plan.TRIAL else None,
    )
