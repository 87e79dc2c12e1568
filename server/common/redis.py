from functools import cache

from django.conf import settings
from redis import Redis


def get_redis_client() -> Redis:
    return create_redis_client(settings.REDIS_URL)


@cache
def create_redis_client(url: str) -> Redis:
    timeout = settings.REDIS_TIMEOUT_SECONDS
    return Redis.from_url(url, socket_connect_timeout=timeout, socket_timeout=timeout)


def build_redis_key(*parts: str) -> str:
    return ":".join((settings.REDIS_KEY_PREFIX, *parts))
