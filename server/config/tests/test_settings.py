import subprocess
import sys

import pytest
from django.conf import settings

from config import celery_app
from dev.environment import DEFAULTS

PRINT_DEV_MODULES = (
    "import sys, config.asgi, config.urls;"
    "print([name for name in sys.modules if name.split('.')[0] in ('dev', 'testing')])"
)


def start_production(environment: dict[str, str]) -> subprocess.CompletedProcess[str]:
    command = [sys.executable, "-c", PRINT_DEV_MODULES]
    return subprocess.run(
        command, env=environment, cwd=settings.BASE_DIR, capture_output=True, text=True
    )


def test_production_imports_no_development_code() -> None:
    assert start_production(DEFAULTS).stdout == "[]\n"


@pytest.mark.parametrize("variable", ["SECRET_KEY", "DATABASE_URL", "REDIS_URL", "EMAIL_URL"])
def test_production_refuses_to_start_without(variable: str) -> None:
    environment = {name: value for name, value in DEFAULTS.items() if name != variable}

    assert f"Set the {variable} environment variable" in start_production(environment).stderr


def test_production_refuses_a_short_secret_key() -> None:
    assert "SECRET_KEY must have" in start_production({**DEFAULTS, "SECRET_KEY": "short"}).stderr


def test_production_refuses_a_malformed_rate_limit() -> None:
    result = start_production({**DEFAULTS, "RATE_LIMIT_WRITE_PER_USER": "5/hour,20/min"})

    assert "RATE_LIMIT_WRITE_PER_USER must be" in result.stderr


def test_every_periodic_job_is_a_registered_task() -> None:
    celery_app.autodiscover_tasks(force=True)

    assert set(settings.CELERY_BEAT_SCHEDULE) <= set(celery_app.tasks)
