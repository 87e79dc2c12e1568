from datetime import datetime, timedelta

from django.db import models

from common.clock import get_current_time
from households.models import Household
from memberships.models import Plan

# A store may renew at the moment of expiry, and the server learns of it at its next check.
RENEWAL_GRACE_PERIOD = timedelta(hours=1)


class Store(models.TextChoices):
    APPLE = "apple"
    GOOGLE = "google"


class Purchase(models.Model):
    """A store subscription as last verified, bound to one household while that exists."""

    household = models.ForeignKey(Household, on_delete=models.CASCADE, related_name="purchases")
    store = models.CharField(max_length=16, choices=Store)
    # Apple's `originalTransactionId` or Google's purchase token.
    store_id = models.TextField()
    is_sandbox = models.BooleanField(default=False)
    plan = models.CharField(max_length=16, choices=Plan)
    # False once the store reports it expired, refunded, paused or on hold.
    is_entitled = models.BooleanField(default=False)
    is_auto_renewing = models.BooleanField(default=False)
    # True once a later Google purchase has named this one as its `linkedPurchaseToken`.
    is_replaced = models.BooleanField(default=False)
    expires_at = models.DateTimeField()
    checked_at = models.DateTimeField(default=get_current_time)
    next_check_at = models.DateTimeField(null=True, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["store", "store_id"], name="one_purchase_per_store_id")
        ]

    def __str__(self) -> str:
        return f"Purchase {self.pk}"

    @property
    def access_ends_at(self) -> datetime:
        if self.is_replaced or not self.is_entitled:
            return min(self.expires_at, self.checked_at)
        return self.expires_at + (RENEWAL_GRACE_PERIOD if self.is_auto_renewing else timedelta())
