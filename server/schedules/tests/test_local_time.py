from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from schedules.local_time import get_day_range, get_night_end


@pytest.mark.parametrize(
    ("instant", "expected_end"),
    [
        ("2027-06-16T19:00Z", "2027-06-17T05:00Z"),
        ("2027-06-17T04:59Z", "2027-06-17T05:00Z"),
        ("2027-06-17T05:00Z", "2027-06-18T05:00Z"),
        ("2027-10-30T19:00Z", "2027-10-31T06:00Z"),
    ],
)
def test_night_ends_at_the_next_local_six(instant: str, expected_end: str) -> None:
    night_end = get_night_end(datetime.fromisoformat(instant), ZoneInfo("Europe/London"))

    assert night_end == datetime.fromisoformat(expected_end)


@pytest.mark.parametrize(
    ("zone", "instant", "expected_hours"),
    [
        ("Europe/London", "2027-03-28T12:00Z", 23),
        ("Europe/London", "2027-10-31T12:00Z", 25),
        # Daylight saving skips this day's midnight.
        ("America/Havana", "2027-03-14T18:00Z", 23),
    ],
)
def test_day_length_follows_daylight_saving(zone: str, instant: str, expected_hours: int) -> None:
    start, end = get_day_range(datetime.fromisoformat(instant), ZoneInfo(zone))

    assert end.timestamp() - start.timestamp() == expected_hours * 3600
