from datetime import datetime, timedelta

MIN_CHECK_INTERVAL = timedelta(minutes=5)
MAX_CHECK_INTERVAL = timedelta(days=1)
# Both stores stop retrying a failed payment within this time, and Google then drops the token.
BILLING_RETRY_PERIOD = timedelta(days=60)


def get_next_check_time(*, expires_at: datetime, now: datetime) -> datetime | None:
    """Check daily for refunds, at `expires_at` for the renewal, then with exponential backoff."""
    if now - expires_at > BILLING_RETRY_PERIOD:
        return None
    return now + min(max(abs(expires_at - now), MIN_CHECK_INTERVAL), MAX_CHECK_INTERVAL)
