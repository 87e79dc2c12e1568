from celery import shared_task

from common.clock import get_current_time
from tablets.models import Pairing
from tablets.pairing import EXCHANGE_GRACE_PERIOD


@shared_task
def delete_expired_pairings() -> None:
    Pairing.objects.filter(expires_at__lte=get_current_time() - EXCHANGE_GRACE_PERIOD).delete()
