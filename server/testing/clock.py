from datetime import UTC, datetime

# A Wednesday, 13:00 in London.
START_TIME = datetime(2027, 6, 16, 12, tzinfo=UTC)
