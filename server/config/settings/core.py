"""Django itself: secrets, apps, HTTPS, pages and logs."""

from pathlib import Path

import environ
from django.core.exceptions import ImproperlyConfigured

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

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

# Web pages

OPERATOR_NAME = env.str("OPERATOR_NAME")
OPERATOR_EMAIL = env.str("OPERATOR_EMAIL")
APP_STORE_URL = env.str("APP_STORE_URL", default="")
GOOGLE_PLAY_URL = env.str("GOOGLE_PLAY_URL", default="")

CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]
CSRF_COOKIE_AGE = None
CSRF_FAILURE_VIEW = "privacy.deletion_page.handle_csrf_failure"

# Logs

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
