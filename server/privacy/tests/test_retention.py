from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.core.files.storage import FileSystemStorage
from time_machine import TimeMachineFixture

from activity.models import ActivityEntry, LearningEvent
from commands.models import Command
from households.models import Child, Household
from privacy.exports import request_export
from privacy.models import Export
from privacy.retention import delete_in_batches
from privacy.tasks import delete_expired_exports, delete_expired_history
from privacy.tests.helpers import create_child_with_history, list_stored_files
from testing.clients import ApiClient
from testing.confirmation import request_confirmation
from testing.factories import ActivityEntryFactory
from testing.queries import count_queries


@pytest.mark.parametrize(
    ("age", "expected_count"),
    [(timedelta(days=90), 1), (timedelta(days=90, seconds=1), 0), (-timedelta(days=91), 0)],
)
def test_history_is_kept_for_ninety_days(
    household: Household, time_machine: TimeMachineFixture, age: timedelta, expected_count: int
) -> None:
    create_child_with_history(household)
    time_machine.shift(age)

    delete_expired_history()

    counts = {ActivityEntry.objects.count(), LearningEvent.objects.count(), Command.objects.count()}
    assert counts == {expected_count}


def test_rows_are_deleted_in_bounded_batches(child: Child) -> None:
    ActivityEntryFactory.create_batch(5, child=child)

    query_count = count_queries(lambda: delete_in_batches(ActivityEntry.objects.all(), 2))

    # A SELECT and a DELETE for each of 3 batches, then an empty SELECT.
    assert (query_count, ActivityEntry.objects.count()) == (7, 0)


@pytest.mark.parametrize(("hour_count", "expected_count"), [(23, 1), (24, 0)])
def test_an_export_is_deleted_after_24_hours(
    household: Household, time_machine: TimeMachineFixture, hour_count: int, expected_count: int
) -> None:
    request_export(household.id)
    time_machine.shift(timedelta(hours=hour_count))

    delete_expired_exports()

    assert (Export.objects.count(), len(list_stored_files())) == (expected_count, expected_count)


def test_a_failed_export_is_deleted_after_24_hours(
    household: Household, time_machine: TimeMachineFixture
) -> None:
    household.exports.create(status="failed")
    time_machine.shift(timedelta(hours=24))

    delete_expired_exports()

    assert Export.objects.count() == 0


def test_a_file_that_outlived_a_storage_outage_is_deleted(
    owner_client: ApiClient, household: Household, monkeypatch: pytest.MonkeyPatch
) -> None:
    request_export(household.id)
    with monkeypatch.context() as patch:
        patch.setattr(FileSystemStorage, "delete", Mock(side_effect=OSError))
        owner_client.post("/me/delete", request_confirmation(owner_client))

    delete_expired_exports()

    assert (Household.objects.count(), list_stored_files()) == (0, [])
