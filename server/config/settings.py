"""Production settings. A variable that is read without a default is required."""

from datetime import timedelta
from pathlib import Path

import environ
from django.core.exceptions import ImproperlyConfigured

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent

MIN_SECRET_KEY_LENGTH = 32
SECRET_KEY = env.str("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters")
# Device tokens never expire, so a rotated key stays listed here while its tablets are in use.
SECRET_KEY_FALLBACKS = env.list("SECRET_KEY_FALLBACKS", default=[])
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
# The origin that links in e-mails and export downloads start with.
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")

INSTALLED_APPS = [
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "common",
    "accounts",
    "households",
    "memberships",
    "schedules",
    "tablets",
    "commands",
    "activity",
    "dashboard",
    "realtime",
    "family",
    "purchases",
    "privacy",
]

MIDDLEWARE = [
    "common.middleware.ServerTimeMiddleware",
    "django.middleware.security.SecurityMiddleware",
]

ROOT_URLCONF = "config.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

LANGUAGE_CODE = "en-gb"
USE_I18N = False
TIME_ZONE = "UTC"

DATA_UPLOAD_MAX_MEMORY_SIZE = 256 * 1024

# Each API process runs this many requests at a time; see common/admission.py.
REQUEST_SLOT_COUNT = 4
REQUEST_SLOT_TIMEOUT_SECONDS = 0.5
REQUEST_QUEUE_TIMEOUT_SECONDS = 5.0

# An activity reply has at most this many entries, and as many learning events.
MAX_ACTIVITY_ROW_COUNT = 10_000

# Dotted paths of the implementations that another settings module can replace.
CLOCK = "django.utils.timezone.now"
INITIAL_MEMBERSHIP_FACTORY = "memberships.services.create_empty_membership"
PURCHASE_VERIFIERS = {
    "apple": "purchases.apple.AppleVerifier",
    "google": "purchases.google.GoogleVerifier",
}

# HTTPS. A proxy terminates TLS.

NUM_PROXIES = env.int("NUM_PROXIES", default=0)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if NUM_PROXIES else None
SECURE_SSL_REDIRECT = CSRF_COOKIE_SECURE = PUBLIC_URL.startswith("https:")
SECURE_REDIRECT_EXEMPT = ["^health$", "^ready$"]
SECURE_HSTS_SECONDS = 365 * 24 * 3600
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True

# These two checks ask for middleware that would cost every poll and protect nothing more.
SILENCED_SYSTEM_CHECKS = [
    "security.W002",  # Every page sends `frame-ancestors 'none'`; see common/pages.py.
    "security.W003",  # The API uses no cookies, and the only form has `csrf_protect`.
]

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

SOCKET_AUTHENTICATION_TIMEOUT_SECONDS = 5.0
SOCKET_KEEPALIVE_INTERVAL_SECONDS = 10.0

# Each value is a comma-separated list of COUNT/PERIOD. RATE_LIMIT_<SCOPE> overrides it.
RATE_LIMITS = {
    scope: env.str(f"RATE_LIMIT_{scope.upper()}", default=default_rates)
    for scope, default_rates in {
        "code_request_per_address": "30/hour",
        "code_request_per_email": "5/hour,20/day",
        "sign_in_per_address": "60/hour",
        "pairing_per_address": "60/hour",
        "pairing_claim_per_address": "60/hour",
        "pairing_claim_per_user": "20/hour,60/day",
        "confirmation_per_address": "60/hour",
        "invite_per_address": "60/hour",
        "invite_per_user": "20/hour,40/day",
        "invite_per_email": "5/hour,10/day",
        "invite_token_per_address": "120/hour",
        "purchase_per_user": "60/hour",
        "export_per_household": "5/hour,10/day",
        "write_per_tablet": "3000/hour",
        "write_per_user": "1000/hour",
    }.items()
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

# Web pages

OPERATOR_NAME = env.str("OPERATOR_NAME")
OPERATOR_EMAIL = env.str("OPERATOR_EMAIL")
APP_STORE_URL = env.str("APP_STORE_URL", default="")
GOOGLE_PLAY_URL = env.str("GOOGLE_PLAY_URL", default="")

CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]
CSRF_COOKIE_AGE = None
CSRF_FAILURE_VIEW = "privacy.deletion_page.handle_csrf_failure"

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

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["access.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["access.permissions.IsParent"],
    "DEFAULT_THROTTLE_CLASSES": ["access.throttling.WriteThrottle"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.DepthSafeJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "common.openapi.ApiSchema",
    "EXCEPTION_HANDLER": "common.error_handlers.handle_api_exception",
    "NUM_PROXIES": NUM_PROXIES,
    "UNAUTHENTICATED_USER": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Lullwing API",
    "DESCRIPTION": "Conventions, limits and the socket protocol are in docs/api.md.",
    "VERSION": "1",
    "SERVE_URLCONF": "config.urls",
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "CAMELIZE_NAMES": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_NAME_OVERRIDES": {
        "AcknowledgementStatus": "commands.serializers.ACKNOWLEDGEMENT_STATUSES",
        "ActivityKind": "activity.models.ActivityKind",
        "ActivityTarget": "activity.serializers.ACTIVITY_TARGETS",
        "ActivityType": "schedules.models.ActivityType",
        "BedtimeStep": "schedules.models.BedtimeStep",
        "CommandFailureReason": "commands.models.FailureReason",
        "CommandStatus": "commands.models.CommandStatus",
        "CommandTarget": "commands.serializers.COMMAND_TARGETS",
        "CommandType": "commands.models.CommandType",
        "ErrorCode": "common.openapi.ERROR_CODES",
        "ExportStatus": "privacy.models.ExportStatus",
        "InviteStatus": "family.models.InviteStatus",
        "MembershipPlan": "memberships.models.Plan",
        "MembershipStatus": "memberships.models.MembershipStatus",
        "NextActivityCard": "schedules.models.NextActivityCard",
        "PairingStatus": "tablets.models.PairingStatus",
        "PermissionStatus": "tablets.models.PermissionStatus",
        "Platform": "tablets.models.Platform",
        "Role": "households.models.Role",
        "SessionState": "activity.models.SessionState",
        "SingleMode": "tablets.serializers.SELECTABLE_MODES",
        "Store": "purchases.models.Store",
        "TabletMode": "tablets.models.TabletMode",
        "TimeRequestStatus": "activity.serializers.TIME_REQUEST_STATUSES",
        "WarningKind": "activity.serializers.WARNING_KINDS",
    },
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"()": "common.logs.JsonFormatter"}},
    "handlers": {
        # The DEBUG records of Celery and boto3 contain task arguments and request bodies.
        "console": {"class": "logging.StreamHandler", "formatter": "default", "level": "INFO"}
    },
    "loggers": {
        "uvicorn": {"level": "NOTSET", "propagate": True},
        # The access log would record client addresses and the tokens in links.
        "uvicorn.access": {"propagate": False},
    },
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="WARNING")},
}
