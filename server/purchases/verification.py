"""The interface of a store's verifier. `settings.PURCHASE_VERIFIERS` names the factories."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from memberships.models import Plan
from purchases.models import Purchase

APPLICATION_ID = "app.lullwing"
PLANS_BY_PRODUCT_ID = {"app.lullwing.monthly": Plan.MONTHLY, "app.lullwing.yearly": Plan.YEARLY}


@dataclass(frozen=True, kw_only=True)
class Subscription:
    """The current state of a subscription, as its store reports it."""

    store_id: str
    product_id: str
    # The household id that the app passed to the store; None for a purchase outside the app.
    account_token: str | None
    expires_at: datetime
    is_entitled: bool
    is_trial: bool
    is_auto_renewing: bool = True
    is_sandbox: bool = False
    is_acknowledged: bool = True
    replaced_store_id: str | None = None

    @property
    def plan(self) -> Plan:
        return Plan.TRIAL if self.is_trial else PLANS_BY_PRODUCT_ID[self.product_id]


class Verifier(Protocol):
    """Each method raises `ApiError` with `purchaseInvalid` or `storeUnavailable`."""

    def verify_proof(self, proof: str) -> Subscription:
        """Return the current state of the subscription that a client's `proof` belongs to."""

    def refresh_purchase(self, purchase: Purchase) -> Subscription:
        """Return the current state of a stored purchase."""

    def acknowledge_subscription(self, subscription: Subscription) -> None:
        """Tell the store that access was granted."""


def create_verifier(store: str) -> Verifier:
    """Raise `storeNotConfigured` if the operator has supplied no credentials for `store`."""
    verifier: Verifier = import_string(settings.PURCHASE_VERIFIERS[store])()
    return verifier
