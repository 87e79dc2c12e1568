from datetime import datetime

from django.conf import settings
from django.utils.module_loading import import_string


def get_current_time() -> datetime:
    """Return the time of `settings.CLOCK`. No other code reads a wall clock."""
    current_time: datetime = import_string(settings.CLOCK)()
    return current_time


def convert_to_epoch_ms(instant: datetime) -> int:
    return round(instant.timestamp() * 1000)
