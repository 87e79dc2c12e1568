from celery import shared_task
from django.db import transaction

from common.clock import get_current_time
from memberships.models import Membership, MembershipStatus
from tablets.config import notify_config_changed


@shared_task
def expire_memberships() -> None:
    """Store each lapse and tell the household's devices about it."""
    lapsed_memberships = Membership.objects.filter(
        status=MembershipStatus.ACTIVE, expires_at__lte=get_current_time()
    )
    for household_id in lapsed_memberships.values_list("pk", flat=True):
        with transaction.atomic():
            if lapsed_memberships.filter(pk=household_id).update(status=MembershipStatus.EXPIRED):
                notify_config_changed(household_id=household_id)
