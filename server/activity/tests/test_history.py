from datetime import timedelta
from typing import Any

import pytest
from pytest_django import Settings

from accounts.models import User
from households.models import Child
from tablets.models import Tablet
from testing.clients import ApiClient
from testing.clock import START_TIME
from testing.factories import (
    ActivityEntryFactory,
    ChildFactory,
    CommandFactory,
    LearningEventFactory,
)

HOUR = timedelta(hours=1)


def fetch_activity(client: ApiClient, child: Child, duration: timedelta = HOUR) -> Any:
    query = {"from": START_TIME.isoformat(), "to": (START_TIME + duration).isoformat()}
    return client.get(f"/children/{child.id}/activity", query_params=query).json()


def test_range_includes_its_start_and_excludes_its_end(
    child: Child, owner_client: ApiClient
) -> None:
    entry = ActivityEntryFactory.create(child=child, at=START_TIME)
    event = LearningEventFactory.create(child=child, completed_at=START_TIME)
    ActivityEntryFactory.create(child=child, at=START_TIME + HOUR)
    LearningEventFactory.create(child=child, completed_at=START_TIME + HOUR)

    activity = fetch_activity(owner_client, child)

    assert [item["id"] for item in activity["entries"]] == [str(entry.id)]
    assert [item["id"] for item in activity["learningEvents"]] == [str(event.id)]


def test_omits_a_siblings_history(child: Child, owner_client: ApiClient) -> None:
    sibling = ChildFactory.create(household=child.household)
    ActivityEntryFactory.create(child=sibling)
    ActivityEntryFactory.create(child=sibling, at=START_TIME - HOUR)
    LearningEventFactory.create(child=sibling)

    activity = fetch_activity(owner_client, child)

    assert activity == {"previousEntry": None, "entries": [], "learningEvents": []}


def test_sequence_orders_entries_with_the_same_time(child: Child, owner_client: ApiClient) -> None:
    for sequence in (2, 3, 1):
        ActivityEntryFactory.create(child=child, sequence=sequence)

    entries = fetch_activity(owner_client, child)["entries"]

    assert [entry["sequence"] for entry in entries] == [1, 2, 3]


def test_previous_entry_is_the_last_before_the_range(child: Child, owner_client: ApiClient) -> None:
    last_entry = ActivityEntryFactory.create(child=child, at=START_TIME - HOUR)
    ActivityEntryFactory.create(child=child, at=START_TIME - 2 * HOUR)

    activity = fetch_activity(owner_client, child)

    assert (activity["previousEntry"]["id"], activity["entries"]) == (str(last_entry.id), [])


def test_an_entry_names_the_sender_of_its_command(
    coparent: User, child: Child, tablet: Tablet, owner_client: ApiClient
) -> None:
    command = CommandFactory.create(tablet=tablet, sender=coparent)
    ActivityEntryFactory.create(child=child, details={"commandId": str(command.id)})

    [entry] = fetch_activity(owner_client, child)["entries"]

    assert entry["sender"] == {"id": str(coparent.id), "email": coparent.email}


def test_another_households_command_reveals_no_sender(
    child: Child, owner_client: ApiClient
) -> None:
    ActivityEntryFactory.create(child=child, details={"commandId": str(CommandFactory.create().id)})

    assert fetch_activity(owner_client, child)["entries"][0]["sender"] is None


@pytest.mark.parametrize("duration", [-HOUR, timedelta(days=8, seconds=1)])
def test_rejects_a_range(child: Child, owner_client: ApiClient, duration: timedelta) -> None:
    assert fetch_activity(owner_client, child, duration)["fields"] == {"to": "invalidRange"}


def test_returns_only_the_newest_rows_above_the_limit(
    child: Child, owner_client: ApiClient, settings: Settings
) -> None:
    settings.MAX_ACTIVITY_ROW_COUNT = 2
    instants = [START_TIME + timedelta(minutes=index) for index in range(4)]
    entry_ids = [str(ActivityEntryFactory.create(child=child, at=at).id) for at in instants]
    event_ids = [
        str(LearningEventFactory.create(child=child, completed_at=at).id) for at in instants
    ]

    activity = fetch_activity(owner_client, child)

    assert activity["previousEntry"]["id"] == entry_ids[1]
    assert [entry["id"] for entry in activity["entries"]] == entry_ids[2:]
    assert [event["id"] for event in activity["learningEvents"]] == event_ids[2:]
