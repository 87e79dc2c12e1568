from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

NIGHT_END_TIME = time(6)


def get_day_range(instant: datetime, zone: ZoneInfo) -> tuple[datetime, datetime]:
    """Return the local midnights before and after `instant`."""
    local_date = instant.astimezone(zone).date()
    return (
        datetime.combine(local_date, time.min, zone),
        datetime.combine(local_date + timedelta(days=1), time.min, zone),
    )


def get_night_end(instant: datetime, zone: ZoneInfo) -> datetime:
    """Return the first local 06:00 after `instant`."""
    local_instant = instant.astimezone(zone)
    end_date = local_instant.date()
    if local_instant.time() >= NIGHT_END_TIME:
        end_date += timedelta(days=1)
    return datetime.combine(end_date, NIGHT_END_TIME, zone)
