"""The services that the server connects to."""

from datetime import timedelta

from config.settings.core import BASE_DIR, env

# PostgreSQL

DATABASES = {"default": env.db("DATABASE_URL")}
DATABASES["default"].setdefault("OPTIONS", {}).update(
    pool={
        "min_size": 2,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        "timeout": 2,
        # The default of 300 lets the pool's backoff outlast a database restart by minutes.
        "reconnect_timeout": 5,
    },
    # Planning a query costs PostgreSQL as much as running it, so repeated ones are prepared.
    server_side_binding=True,
    prepare_threshold=2,
)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Redis

REDIS_URL = env.str("REDIS_URL")
REDIS_KEY_PREFIX = "lullwing"
REDIS_TIMEOUT_SECONDS = 2

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": REDIS_TIMEOUT_SECONDS}]
        },
    }
}

# Celery

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
    # A request that queues a task fails at once while Redis is down.
    "max_retries": 0,
    # The task of a killed worker runs again after this time. It exceeds every retry delay.
    "visibility_timeout": 15 * 60,
}
CELERY_TASK_ACKS_LATE = True
# By default a worker exits after 100 attempts to reach the broker.
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": interval}
    for task, interval in {
        "accounts.tasks.delete_expired_credentials": timedelta(hours=1),
        "commands.tasks.expire_commands": timedelta(minutes=1),
        "family.tasks.delete_expired_invites": timedelta(hours=1),
        "memberships.tasks.expire_memberships": timedelta(minutes=1),
        "privacy.tasks.delete_expired_exports": timedelta(hours=1),
        "privacy.tasks.delete_expired_history": timedelta(hours=6),
        "purchases.tasks.queue_purchase_checks": timedelta(minutes=1),
        "tablets.tasks.delete_expired_pairings": timedelta(hours=1),
    }.items()
}

# Mail

email_config = env.email("EMAIL_URL")
EMAIL_BACKEND = email_config["EMAIL_BACKEND"]
EMAIL_HOST = email_config["EMAIL_HOST"]
EMAIL_PORT = email_config["EMAIL_PORT"]
EMAIL_HOST_USER = email_config["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = email_config["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = email_config.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = email_config.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

# Stores. A store without credentials answers `storeNotConfigured`.

APPLE_APP_ID = env.int("APPLE_APP_ID", default=None)
if APPLE_APP_ID:
    APPLE_ISSUER_ID = env.str("APPLE_ISSUER_ID")
    APPLE_KEY_ID = env.str("APPLE_KEY_ID")
    APPLE_PRIVATE_KEY_FILE = env.str("APPLE_PRIVATE_KEY_FILE")
    APPLE_ROOT_CERTIFICATE_FILES = env.list("APPLE_ROOT_CERTIFICATE_FILES")

GOOGLE_SERVICE_ACCOUNT_FILE = env.str("GOOGLE_SERVICE_ACCOUNT_FILE", default="")
GOOGLE_PLAY_API_URL = "https://androidpublisher.googleapis.com/"

# Export files. The API and the worker must see the same storage; it is never served directly.

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR.parent / "build" / "media"))
FILE_UPLOAD_PERMISSIONS = 0o600
if s3_bucket_name := env.str("S3_BUCKET_NAME", default=""):
    STORAGES = {
        "default": {
            "BACKEND": "storages.backends.s3.S3Storage",
            "OPTIONS": {
                "bucket_name": s3_bucket_name,
                "endpoint_url": env.str("S3_ENDPOINT_URL"),
                "access_key": env.str("S3_ACCESS_KEY_ID"),
                "secret_key": env.str("S3_SECRET_ACCESS_KEY"),
                "region_name": env.str("S3_REGION_NAME", default="us-east-1"),
            },
        }
    }
