from datetime import timedelta

import pytest
from django.core.files.storage import default_storage
from django.test import Client
from time_machine import TimeMachineFixture

from households.models import Household
from privacy.models import Export
from privacy.tests.helpers import (
    create_link,
    download_export,
)
from testing.clients import ApiClient, get_error
from testing.database import terminate_connection


def test_the_file_is_an_uncached_attachment(coparent_client: ApiClient, export: Export) -> None:
    response = download_export(coparent_client, export)

    assert (
        response["Content-Disposition"] == 'attachment; filename="lullwing-export-2027-06-16.json"'
    )
    assert response["Cache-Control"] == "no-store"


def test_a_link_expires_after_five_minutes(
    owner_client: ApiClient, export: Export, time_machine: TimeMachineFixture
) -> None:
    url = create_link(owner_client, export)
    time_machine.shift(timedelta(minutes=5))

    assert Client().get(url).status_code == 410


def test_a_link_expires_with_its_export(
    owner_client: ApiClient, export: Export, time_machine: TimeMachineFixture
) -> None:
    time_machine.shift(timedelta(hours=23, minutes=59))
    url = create_link(owner_client, export)
    time_machine.shift(timedelta(minutes=1))

    assert Client().get(url).status_code == 410


def test_a_link_stops_working_when_its_parent_leaves(
    coparent_client: ApiClient, export: Export
) -> None:
    url = create_link(coparent_client, export)
    coparent_client.post(f"/households/{export.household_id}/leave")

    assert Client().get(url).status_code == 410


def test_rejects_an_altered_link(owner_client: ApiClient, export: Export) -> None:
    assert Client().get(create_link(owner_client, export) + "é").status_code == 410


def test_a_missing_file_asks_for_a_new_export(owner_client: ApiClient, export: Export) -> None:
    default_storage.delete(export.file_name)

    response = download_export(owner_client, export)

    assert response.status_code == 410
    assert "make a new one" in response.text


@pytest.mark.django_db(transaction=True)
def test_a_database_outage_shows_a_retry_page(owner_client: ApiClient, export: Export) -> None:
    url = create_link(owner_client, export)

    with terminate_connection():
        response = Client().get(url)

    assert response.status_code == 503
    assert "try again" in response.text


def test_a_pending_export_has_no_link(owner_client: ApiClient, household: Household) -> None:
    export = household.exports.create()

    assert get_error(owner_client.post(f"/exports/{export.id}/link")) == (409, "exportNotReady")
