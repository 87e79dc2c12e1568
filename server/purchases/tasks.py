import logging
from datetime import timedelta

from celery import shared_task

from common.clock import get_current_time
from common.errors import ApiError, ErrorCode
from purchases.models import Purchase
from purchases.scheduling import get_next_check_time
from purchases.services import refresh_purchase

logger = logging.getLogger(__name__)

# A check that fails or is lost is queued again after this time.
CHECK_TIMEOUT = timedelta(minutes=15)
MAX_BATCH_SIZE = 200


@shared_task
def queue_purchase_checks() -> None:
    now = get_current_time()
    due_purchases = Purchase.objects.filter(next_check_at__lte=now).order_by("next_check_at")
    for purchase_id in due_purchases.values_list("pk", flat=True)[:MAX_BATCH_SIZE]:
        if due_purchases.filter(pk=purchase_id).update(next_check_at=now + CHECK_TIMEOUT):
            check_purchase.delay(purchase_id)


@shared_task
def check_purchase(purchase_id: int) -> None:
    """Apply a renewal, refund or payment failure. A failed check keeps the stored state."""
    purchases = Purchase.objects.filter(pk=purchase_id, is_replaced=False)
    purchase = purchases.first()
    if purchase is None:
        return
    try:
        refresh_purchase(purchase)
    except ApiError as error:
        logger.warning("%s was not refreshed: %s", purchase, error.code)
        if error.code != ErrorCode.STORE_UNAVAILABLE:
            next_check_at = get_next_check_time(
                expires_at=purchase.expires_at, now=get_current_time()
            )
            purchases.update(next_check_at=next_check_at)
