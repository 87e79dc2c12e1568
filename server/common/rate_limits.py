"""Fixed-window rate limits in Redis.

DRF's throttles read and write their history in two steps, so parallel requests pass them.
"""

from contextlib import suppress
from ipaddress import IPv6Address, IPv6Network, ip_address

from django.conf import settings
from redis import RedisError
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from common.hashing import hash_with_key
from common.redis import build_redis_key, get_redis_client

PERIOD_SECONDS = {"second": 1, "minute": 60, "hour": 3600, "day": 86400}


def enforce_rate_limit(scope: str, identifier: str) -> None:
    """Count a call by `identifier`; raise `Throttled` above `settings.RATE_LIMITS[scope]`.

    A Redis failure propagates: a guarded endpoint answers 503 instead of running unguarded.
    """
    identifier_hash = hash_with_key(identifier, purpose="rate-limit")
    for rate in settings.RATE_LIMITS[scope].split(","):
        max_count, period = rate.strip().split("/")
        key = build_redis_key("rate-limit", scope, period, identifier_hash)
        pipeline = get_redis_client().pipeline()
        pipeline.set(key, 0, ex=PERIOD_SECONDS[period], nx=True)
        pipeline.incr(key)
        pipeline.ttl(key)
        _, call_count, remaining_seconds = pipeline.execute()
        if call_count > int(max_count):
            raise Throttled(wait=max(remaining_seconds, 1))


def enforce_rate_limit_if_available(scope: str, identifier: str) -> None:
    """Fail open without Redis. For a limit that bounds load, and guards no guessable secret."""
    with suppress(RedisError):
        enforce_rate_limit(scope, identifier)


def get_client_address(request: Request) -> str:
    """Return the caller's IPv4 address, or its IPv6 /64 network, which one subscriber controls."""
    identifier = BaseThrottle().get_ident(request) or ""
    try:
        address = ip_address(identifier)
    except ValueError:
        return identifier
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return str(address)
