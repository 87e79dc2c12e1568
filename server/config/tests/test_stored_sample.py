"""A database of the first release still works after migrating."""

import re
from pathlib import Path

import pytest
from django.apps import apps
from django.core.management import call_command
from django.db import connection
from pytest_django import Settings

from testing.bodies import PIN
from testing.clients import ApiClient, get_error

SAMPLE_SQL = (Path(__file__).parent / "samples" / "version1.sql").read_text(encoding="utf-8")

SECRET_KEY = "insecure-key-for-development-and-tests-only"
CHILD_ID = "ddd35183-d486-42d3-8601-d518b6674024"
PARENT_TOKEN = "parent_Ve5gZumEAjKpPkUXfIHBq0VXuOLI_lRMZB3L8gtbfYI"
DEVICE_TOKEN = "device_c19663cc70114b4fa77a323f627e1098.vd34aac8Dx-90Ak5J_iQ8CuOG1ijI87Jls5AApQz2v0"
REMOVED_DEVICE_TOKEN = (
    "device_455939999cf649a6a83e7fd7a4d1b989.Sl7Lu0pjesvaTQFQjMLRTu63RgvZVuSIP-VYzihV02c"
)


@pytest.fixture(autouse=True)
def migrate_sample(db: None, settings: Settings) -> None:
    """The test's rollback restores the schema that this replaces."""
    settings.SECRET_KEY = SECRET_KEY
    with connection.cursor() as cursor:
        cursor.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
        cursor.execute(SAMPLE_SQL)
    call_command("migrate", verbosity=0)


def test_the_models_load_every_row() -> None:
    expected_tables = re.findall(r"^INSERT INTO public\.(?!django_)(\w+)", SAMPLE_SQL, re.MULTILINE)

    rows = [row for model in apps.get_models() for row in model._default_manager.all()]

    assert sorted(row._meta.db_table for row in rows) == sorted(expected_tables)


def test_the_parent_sees_the_dashboard() -> None:
    dashboard = ApiClient(PARENT_TOKEN).get(f"/children/{CHILD_ID}/dashboard").json()

    assert (dashboard["child"]["nickname"], dashboard["session"]["state"]) == ("Zoë", "playing")
    assert {command["status"] for command in dashboard["commands"]} == {"applied", "sent"}
    assert dashboard["activity"]["entries"][0]["sender"]["email"] == "owner@example.com"


def test_the_tablet_gets_its_config() -> None:
    config = ApiClient(DEVICE_TOKEN).get("/tablet/config").json()

    assert (config["schedule"]["playMinutes"], config["pinHash"]) == (45, PIN["pinHash"])
    assert (config["membership"]["plan"], config["membership"]["isActive"]) == ("yearly", True)


def test_the_replaced_tablet_is_still_removed() -> None:
    response = ApiClient(REMOVED_DEVICE_TOKEN).get("/tablet/config")

    assert get_error(response) == (401, "deviceRemoved")
