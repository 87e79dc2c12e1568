"""Fills the variables that production requires: from the root `.env`, then from defaults."""

import os
from pathlib import Path

import environ

DEFAULTS = {
    "ALLOWED_HOSTS": "*",
    "DATABASE_URL": "postgres://localhost/lullwing",
    "DEFAULT_FROM_EMAIL": "Lullwing <hello@lullwing.example>",
    "EMAIL_URL": "smtp://localhost:1025",
    "OPERATOR_EMAIL": "privacy@lullwing.example",
    "OPERATOR_NAME": "Example Operator",
    "PUBLIC_URL": "http://localhost:8000",
    "REDIS_URL": "redis://localhost:6379/0",
    "SECRET_KEY": "insecure-key-for-development-and-tests-only",
}


def load_environment() -> None:
    environ.Env.read_env(Path(__file__).resolve().parents[2] / ".env")
    for name, value in DEFAULTS.items():
        os.environ.setdefault(name, value)
