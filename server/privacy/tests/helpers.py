from pathlib import Path
from typing import Any

from django.apps import apps
from django.conf import settings
from django.test import Client

from activity.models import Session
from common.clock import get_current_time
from family.tests.invites import insert_invite
from households.models import Child, Household
from privacy.exports import request_export
from privacy.models import Export
from testing.clients import ApiClient
from testing.factories import (
    ActivityEntryFactory,
    ChildFactory,
    CommandFactory,
    LearningEventFactory,
    TabletFactory,
)

PIN_HASH = "ab" * 32
PIN_SALT = "cd" * 16
STORE_ID = "secret-purchase-token"


def create_child_with_history(household: Household) -> Child:
    child = ChildFactory.create(
        household=household, schedule__pin_hash=PIN_HASH, schedule__pin_salt=PIN_SALT
    )
    tablet = TabletFactory.create(child=child)
    Session.objects.create(
        tablet=tablet,
        sequence=1,
        state="playing",
        adjust_minutes=0,
        updated_at=get_current_time(),
        engine_state={},
    )
    ActivityEntryFactory.create(child=child)
    LearningEventFactory.create(child=child)
    CommandFactory.create(tablet=tablet)
    return child


def populate_household(household: Household) -> None:
    """Add a row to every table that holds household data, and an export file."""
    create_child_with_history(household)
    insert_invite(household)
    household.purchases.create(
        store="google",
        store_id=f"{STORE_ID}-{household.id}",
        plan="monthly",
        expires_at=get_current_time(),
    )
    request_export(household.id)


def create_link(client: ApiClient, export: Export) -> str:
    return str(client.post(f"/exports/{export.id}/link").json()["url"])


def download_export(client: ApiClient, export: Export) -> Any:
    return Client().get(create_link(client, export))


def count_rows() -> dict[str, int]:
    """Return the row count of every table that is not empty."""
    counts = {model.__name__: model._default_manager.count() for model in apps.get_models()}
    return {name: count for name, count in counts.items() if count}


def list_stored_files() -> list[Path]:
    return [path for path in Path(settings.MEDIA_ROOT).rglob("*") if path.is_file()]
