import re
from dataclasses import replace
from datetime import timedelta

from common.clock import get_current_time
from common.errors import ApiError, ErrorCode
from dev.memberships import PLAN_DURATIONS
from memberships.models import Plan
from purchases.models import Purchase
from purchases.verification import Subscription

PROOF_PATTERN = re.compile(r"dev:(monthly|yearly):(trial|active|expired):([0-9a-f-]{36})")


class FakeVerifier:
    """Accepts `dev:<monthly|yearly>:<trial|active|expired>:<household id>`. Nothing renews."""

    def verify_proof(self, proof: str) -> Subscription:
        match = PROOF_PATTERN.fullmatch(proof)
        if match is None:
            raise ApiError(ErrorCode.PURCHASE_INVALID)
        plan, state, household_id = match.groups()
        durations = {
            "trial": PLAN_DURATIONS[Plan.TRIAL],
            "active": PLAN_DURATIONS[Plan(plan)],
            "expired": -timedelta(days=1),
        }
        return Subscription(
            store_id=proof,
            product_id=f"app.lullwing.{plan}",
            account_token=household_id,
            expires_at=get_current_time() + durations[state],
            is_entitled=state != "expired",
            is_trial=state == "trial",
        )

    def refresh_purchase(self, purchase: Purchase) -> Subscription:
        return replace(self.verify_proof(purchase.store_id), expires_at=purchase.expires_at)

    def acknowledge_subscription(self, subscription: Subscription) -> None:
        """Fake purchases are always acknowledged."""
