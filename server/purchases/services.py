import logging
from datetime import datetime
from uuid import UUID

from django.db import transaction

from common.clock import get_current_time
from common.database import release_connection
from common.errors import ApiError, ErrorCode
from common.rate_limits import enforce_rate_limit
from households.locks import lock_household
from households.models import Household
from memberships.models import MembershipStatus, Plan
from memberships.services import update_membership
from purchases.models import Purchase
from purchases.scheduling import MIN_CHECK_INTERVAL, get_next_check_time
from purchases.verification import Subscription, Verifier, create_verifier

logger = logging.getLogger(__name__)


def register_purchase(*, household: Household, store: str, proof: str) -> None:
    """Verify a new or restored purchase, bind it to `household` and update the membership."""
    enforce_rate_limit("purchase_per_user", str(household.owner_id))
    verifier = create_verifier(store)
    checked_at = get_current_time()
    release_connection()
    subscription = verifier.verify_proof(proof)
    save_subscription(
        household_id=household.id, store=store, subscription=subscription, checked_at=checked_at
    )
    acknowledge_if_required(verifier, subscription)


def refresh_purchase(purchase: Purchase) -> None:
    verifier = create_verifier(purchase.store)
    checked_at = get_current_time()
    subscription = verifier.refresh_purchase(purchase)
    save_subscription(
        household_id=purchase.household_id,
        store=purchase.store,
        subscription=subscription,
        checked_at=checked_at,
    )
    acknowledge_if_required(verifier, subscription)


def acknowledge_if_required(verifier: Verifier, subscription: Subscription) -> None:
    """Google refunds an unacknowledged purchase after 3 days. The next check retries a failure."""
    if subscription.is_entitled and not subscription.is_acknowledged:
        release_connection()
        try:
            verifier.acknowledge_subscription(subscription)
        except ApiError as error:
            logger.warning("A purchase was not acknowledged: %s", error.code)


@transaction.atomic
def save_subscription(
    *, household_id: UUID, store: str, subscription: Subscription, checked_at: datetime
) -> None:
    """Store `subscription`, unless a check that began after `checked_at` is already stored."""
    household = lock_household(household_id)
    previous_purchase = get_longest_purchase(household)

    purchase, is_new = bind_purchase(household, store, subscription.store_id, checked_at)
    if is_new:
        require_available_account_token(household, subscription.account_token)
    if subscription.replaced_store_id:
        replaced, _ = bind_purchase(household, store, subscription.replaced_store_id, checked_at)
        if not replaced.is_replaced:
            replaced.is_replaced, replaced.checked_at = True, checked_at
            replaced.next_check_at = None
            replaced.save()
    if not purchase.is_replaced and purchase.checked_at <= checked_at:
        update_purchase(purchase, subscription, checked_at)

    synchronize_membership(household, previous_purchase)


def bind_purchase(
    household: Household, store: str, store_id: str, checked_at: datetime
) -> tuple[Purchase, bool]:
    """Return the household's row for `store_id` and whether it is new. A new one grants nothing."""
    purchase, is_new = Purchase.objects.get_or_create(
        store=store,
        store_id=store_id,
        defaults={
            "household": household,
            "plan": Plan.NONE,
            "expires_at": checked_at,
            "checked_at": checked_at,
        },
    )
    if purchase.household_id != household.id:
        raise ApiError(ErrorCode.PURCHASE_BELONGS_TO_OTHER_HOUSEHOLD)
    return purchase, is_new


def require_available_account_token(household: Household, account_token: str | None) -> None:
    """A purchase that was made for another household can move only after that one's deletion."""
    if not account_token:
        return
    try:
        buyer_id = UUID(account_token)
    except ValueError:
        raise ApiError(ErrorCode.PURCHASE_INVALID) from None
    if buyer_id != household.id and Household.objects.filter(pk=buyer_id).exists():
        raise ApiError(ErrorCode.PURCHASE_BELONGS_TO_OTHER_HOUSEHOLD)


def update_purchase(purchase: Purchase, subscription: Subscription, checked_at: datetime) -> None:
    purchase.plan = subscription.plan
    purchase.expires_at = subscription.expires_at
    purchase.is_entitled = subscription.is_entitled
    purchase.is_auto_renewing = subscription.is_auto_renewing
    purchase.is_sandbox = subscription.is_sandbox
    purchase.checked_at = checked_at
    if subscription.is_entitled and not subscription.is_acknowledged:
        purchase.next_check_at = checked_at + MIN_CHECK_INTERVAL
    else:
        purchase.next_check_at = get_next_check_time(expires_at=purchase.expires_at, now=checked_at)
    purchase.save()


def get_longest_purchase(household: Household) -> Purchase | None:
    purchases = household.purchases.filter(is_replaced=False)
    return max(purchases, key=lambda purchase: purchase.access_ends_at, default=None)


def synchronize_membership(household: Household, previous_purchase: Purchase | None) -> None:
    """Make the membership follow the purchase whose access ends last.

    An active membership gets shorter only when the store shortens the purchase that granted it.
    """
    purchase = get_longest_purchase(household)
    if purchase is None:
        return
    membership = household.membership
    expires_at = purchase.access_ends_at
    is_cancelled = not purchase.is_auto_renewing
    stored_terms = (membership.plan, membership.expires_at, membership.is_cancelled)
    if stored_terms == (purchase.plan, expires_at, is_cancelled):
        return
    is_granted_by_purchase = (
        previous_purchase is not None and previous_purchase.access_ends_at == membership.expires_at
    )
    is_shorter = membership.expires_at is not None and expires_at < membership.expires_at
    if membership.is_active and is_shorter and not is_granted_by_purchase:
        return
    is_active = expires_at > get_current_time()
    update_membership(
        household_id=household.id,
        plan=Plan(purchase.plan),
        status=MembershipStatus.ACTIVE if is_active else MembershipStatus.EXPIRED,
        expires_at=expires_at,
        trial_ends_at=purchase.expires_at if purchase.plan == Plan.TRIAL else None,
        is_cancelled=is_cancelled,
    )
