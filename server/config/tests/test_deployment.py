"""Production settings, in a process of their own."""

import json
import secrets
import subprocess
import sys

from django.conf import settings

from dev.environment import DEFAULTS

ENVIRONMENT = {
    **DEFAULTS,
    "ALLOWED_HOSTS": "lullwing.example",
    "PUBLIC_URL": "https://lullwing.example",
    "SECRET_KEY": secrets.token_urlsafe(50),
}

PRINT_PROXIED_REQUEST = """
import json, config.asgi
from django.test import Client
from rest_framework.request import Request
from common.rate_limits import get_client_address

response = Client().get("/terms", headers={
    "Host": "lullwing.example",
    "X-Forwarded-For": "192.0.2.1, 198.51.100.2",
    "X-Forwarded-Proto": "https",
})
print(json.dumps([response.status_code, get_client_address(Request(response.wsgi_request))]))
"""

LOG_UVICORN_RECORDS = """
import logging, uvicorn
uvicorn.Config("config.asgi:application").load()
logging.getLogger("uvicorn.access").info(
    '%s - "%s %s HTTP/%s" %d', "192.0.2.1", "GET", "/invite/secret", "1.1", 200
)
logging.getLogger("uvicorn.error").error("Failure")
"""


def run_python(*arguments: str, **variables: str) -> subprocess.CompletedProcess[str]:
    return subprocess.run(
        [sys.executable, *arguments],
        env={**ENVIRONMENT, **variables},
        cwd=settings.BASE_DIR,
        capture_output=True,
        text=True,
    )


def test_passes_the_deployment_checks() -> None:
    result = run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert (result.returncode, result.stderr) == (0, "")


def test_takes_the_scheme_and_address_from_a_declared_proxy() -> None:
    result = run_python("-c", PRINT_PROXIED_REQUEST, NUM_PROXIES="1")

    assert json.loads(result.stdout) == [200, "198.51.100.2"]


def test_ignores_forwarded_headers_without_a_declared_proxy() -> None:
    assert json.loads(run_python("-c", PRINT_PROXIED_REQUEST).stdout) == [301, "127.0.0.1"]


def test_uvicorn_logs_json_and_no_request_paths() -> None:
    result = run_python("-c", LOG_UVICORN_RECORDS, LOG_LEVEL="INFO")

    assert (result.stdout, json.loads(result.stderr)["message"]) == ("", "Failure")
