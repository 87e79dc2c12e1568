"""A clock whose offset is kept in Redis, so that the API and Celery processes move together."""

from datetime import UTC, datetime, timedelta

from redis import RedisError

from common.redis import build_redis_key, get_redis_client


def get_offset_ms() -> int:
    try:
        return int(get_redis_client().get(build_redis_key("clock-offset")) or 0)
    except RedisError:
        # The production clock does not depend on Redis, so this one must not fail with it.
        return 0


def set_offset_ms(offset_ms: int) -> None:
    get_redis_client().set(build_redis_key("clock-offset"), offset_ms)


def get_offset_time() -> datetime:
    return datetime.now(UTC) + timedelta(milliseconds=get_offset_ms())
