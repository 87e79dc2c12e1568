from django.db import models

from common.clock import get_current_time
from households.models import Household


class Plan(models.TextChoices):
    NONE = "none"
    TRIAL = "trial"
    MONTHLY = "monthly"
    YEARLY = "yearly"


class MembershipStatus(models.TextChoices):
    ACTIVE = "active"
    EXPIRED = "expired"


class Membership(models.Model):
    household = models.OneToOneField(
        Household, primary_key=True, on_delete=models.CASCADE, related_name="membership"
    )
    plan = models.CharField(max_length=16, choices=Plan, default=Plan.NONE)
    status = models.CharField(
        max_length=16, choices=MembershipStatus, default=MembershipStatus.EXPIRED
    )
    trial_ends_at = models.DateTimeField(null=True)
    expires_at = models.DateTimeField(null=True)
    # True when the store reports that auto-renewal is off.
    is_cancelled = models.BooleanField(default=False, db_default=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(status=MembershipStatus.EXPIRED)
                | (models.Q(expires_at__isnull=False) & ~models.Q(plan=Plan.NONE)),
                name="active_membership_has_plan_and_expiry",
            )
        ]
        indexes = [
            models.Index(
                fields=["expires_at"],
                condition=models.Q(status=MembershipStatus.ACTIVE),
                name="active_membership_expiry",
            )
        ]

    def __str__(self) -> str:
        return f"Membership {self.pk}"

    @property
    def is_active(self) -> bool:
        return (
            self.status == MembershipStatus.ACTIVE
            and self.expires_at is not None
            and self.expires_at > get_current_time()
        )

    @property
    def current_status(self) -> MembershipStatus:
        """The status, which is right even before the expiry job has stored it."""
        return MembershipStatus.ACTIVE if self.is_active else MembershipStatus.EXPIRED
