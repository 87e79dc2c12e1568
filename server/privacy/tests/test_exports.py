from datetime import timedelta
from typing import IO
from unittest.mock import Mock

import pytest
from django.core.files.storage import FileSystemStorage
from django.db import connection
from kombu.exceptions import OperationalError
from pytest_django import Settings
from time_machine import TimeMachineFixture

from households.models import Household
from privacy.deletion import delete_household
from privacy.export_format import write_export
from privacy.exports import request_export
from privacy.models import Export
from privacy.tasks import build_export
from privacy.tests.helpers import (
    create_child_with_history,
    download_export,
    list_stored_files,
)
from testing.clients import ApiClient, get_error
from testing.factories import MemberFactory
from testing.queries import count_queries


@pytest.fixture
def exports_path(household: Household) -> str:
    return f"/households/{household.id}/exports"


def test_an_export_is_ready_for_24_hours(owner_client: ApiClient, exports_path: str) -> None:
    owner_client.post(exports_path)

    [export] = owner_client.get(exports_path).json()

    assert (export["status"], export["expiresAt"]) == ("ready", "2027-06-17T12:00:00.000Z")


def test_works_with_a_storage_that_has_no_paths(
    owner_client: ApiClient, household: Household, settings: Settings
) -> None:
    settings.STORAGES = {"default": {"BACKEND": "django.core.files.storage.InMemoryStorage"}}

    response = download_export(owner_client, request_export(household.id))

    assert (response.json()["household"]["name"], list_stored_files()) == ("The Okafors", [])


def test_an_expired_export_is_not_listed_or_linked(
    owner_client: ApiClient, export: Export, exports_path: str, time_machine: TimeMachineFixture
) -> None:
    time_machine.shift(timedelta(hours=24))

    assert owner_client.get(exports_path).json() == []
    assert owner_client.post(f"/exports/{export.id}/link").status_code == 404


def test_a_second_request_returns_the_pending_export(
    owner_client: ApiClient, household: Household, exports_path: str
) -> None:
    export = household.exports.create()

    assert owner_client.post(exports_path).json()["id"] == str(export.id)


@pytest.mark.usefixtures("lapsed_membership")
def test_exporting_needs_no_membership(coparent_client: ApiClient, exports_path: str) -> None:
    assert coparent_client.post(exports_path).status_code == 202


def test_exports_are_throttled(
    owner_client: ApiClient, exports_path: str, settings: Settings
) -> None:
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "export_per_household": "1/hour"}
    owner_client.post(exports_path)

    assert get_error(owner_client.post(exports_path)) == (429, "throttled")


def test_a_broker_outage_fails_the_export(
    owner_client: ApiClient, exports_path: str, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(build_export, "delay", Mock(side_effect=OperationalError))

    assert owner_client.post(exports_path).json()["status"] == "failed"


def test_a_storage_error_fails_the_export(
    owner_client: ApiClient, exports_path: str, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(FileSystemStorage, "save", Mock(side_effect=OSError))

    owner_client.post(exports_path)

    assert owner_client.get(exports_path).json()[0]["status"] == "failed"


def test_an_overdue_export_fails_and_is_not_built(
    owner_client: ApiClient,
    household: Household,
    exports_path: str,
    time_machine: TimeMachineFixture,
) -> None:
    export = household.exports.create()
    time_machine.shift(timedelta(minutes=15))

    build_export(export.id)

    assert owner_client.get(exports_path).json()[0]["status"] == "failed"


def test_a_deletion_during_the_build_leaves_no_file(
    household: Household, monkeypatch: pytest.MonkeyPatch
) -> None:
    save_file = FileSystemStorage.save

    def delete_household_and_save(storage: FileSystemStorage, name: str, file: IO[bytes]) -> str:
        delete_household(household.id)
        return save_file(storage, name, file)

    monkeypatch.setattr(FileSystemStorage, "save", delete_household_and_save)

    build_export(household.exports.create().id)

    assert list_stored_files() == []


@pytest.mark.django_db(transaction=True)
def test_no_cursor_outlives_its_transaction_as_pgbouncer_requires(household: Household) -> None:
    holdable_flags = set()

    def record_cursors(data: bytes) -> None:
        with connection.cursor() as cursor:
            cursor.execute("SELECT is_holdable FROM pg_cursors")
            holdable_flags.update(cursor.fetchall())

    write_export(household, Mock(write=record_cursors))

    assert holdable_flags == {(False,)}


@pytest.mark.usefixtures("export")
def test_the_build_query_count_is_constant(household: Household) -> None:
    expected_count = count_queries(lambda: request_export(household.id))
    create_child_with_history(household)
    MemberFactory.create_batch(2, household=household)

    assert count_queries(lambda: request_export(household.id)) == expected_count


@pytest.mark.usefixtures("export")
def test_the_list_query_count_is_constant(
    owner_client: ApiClient, household: Household, exports_path: str
) -> None:
    expected_count = count_queries(lambda: owner_client.get(exports_path))
    request_export(household.id)

    assert count_queries(lambda: owner_client.get(exports_path)) == expected_count
