import json
from functools import partial
from typing import Any

import pytest
from pytest_django import DjangoAssertNumQueries

from activity.models import ActivityEntry, LearningEvent, Session
from households.models import Child
from testing.bodies import (
    build_entry,
    build_learning_event,
    build_report,
    build_session,
    build_status,
)
from testing.clients import ApiClient
from testing.concurrency import run_concurrently
from testing.factories import ActivityEntryFactory, ChildFactory


def send_report(client: ApiClient, **overrides: Any) -> Any:
    return client.post("/tablet/report", build_report(**overrides))


def test_the_parent_sees_what_was_reported(
    child: Child, tablet_client: ApiClient, owner_client: ApiClient
) -> None:
    entry, event = build_entry(), build_learning_event()

    send_report(tablet_client, session=build_session(), entries=[entry], learningEvents=[event])

    dashboard = owner_client.get(f"/children/{child.id}/dashboard").json()
    assert dashboard["session"] == build_session()
    assert dashboard["activity"]["entries"] == [{**entry, "sender": None}]
    assert dashboard["activity"]["learningEvents"] == [event]


@pytest.mark.parametrize(
    ("sequence", "expected_state"), [(4, "playing"), (5, "playing"), (6, "onBreak")]
)
def test_only_a_higher_sequence_replaces_the_session(
    tablet_client: ApiClient, sequence: int, expected_state: str
) -> None:
    send_report(tablet_client, session=build_session(sequence=5))

    send_report(tablet_client, session=build_session(sequence=sequence, state="onBreak"))

    assert Session.objects.get().state == expected_state


@pytest.mark.django_db(transaction=True)
def test_concurrent_reports_leave_the_newest_session(tablet_client: ApiClient) -> None:
    run_concurrently(
        [partial(send_report, tablet_client, session=build_session(sequence=n)) for n in range(6)]
    )

    assert Session.objects.get().sequence == 5


def test_a_repeated_id_is_accepted_and_stored_once(tablet_client: ApiClient) -> None:
    items = {"entries": [build_entry()] * 2, "learningEvents": [build_learning_event()] * 2}
    send_report(tablet_client, **items)

    assert send_report(tablet_client, **items).json() == {"configVersion": 1, "rejectedIds": []}
    assert (ActivityEntry.objects.count(), LearningEvent.objects.count()) == (1, 1)


def test_a_tablet_cannot_overwrite_another_childs_entry(tablet_client: ApiClient) -> None:
    entry = ActivityEntryFactory.create(child=ChildFactory.create())

    send_report(tablet_client, entries=[build_entry(id=str(entry.id))])

    assert ActivityEntry.objects.values_list("child", "kind").get() == (entry.child_id, "resume")


@pytest.mark.parametrize(
    "overrides",
    [
        {"id": "not-a-uuid"},
        {"kind": "party"},
        {"at": "yesterday"},
        {"sequence": 2**63},
        {"details": {"minutes": "NaN"}},
        {"details": {"commandId": "x"}},
        {"details": None},
    ],
    ids=str,
)
def test_an_invalid_entry_is_rejected_alone(
    tablet_client: ApiClient, overrides: dict[str, Any]
) -> None:
    invalid_entry, valid_entry = build_entry(**overrides), build_entry()

    response = send_report(tablet_client, entries=[invalid_entry, None, valid_entry])

    assert response.json()["rejectedIds"] == [invalid_entry["id"]]
    assert str(ActivityEntry.objects.get().id) == valid_entry["id"]


def test_an_invalid_learning_event_is_rejected_alone(tablet_client: ApiClient) -> None:
    invalid_event = build_learning_event(lessonId="a\x00")

    response = send_report(tablet_client, learningEvents=[invalid_event, build_learning_event()])

    assert response.json()["rejectedIds"] == [invalid_event["id"]]
    assert LearningEvent.objects.count() == 1


def test_rejects_a_batch_of_more_than_200(tablet_client: ApiClient) -> None:
    response = send_report(tablet_client, entries=[build_entry()] * 201)

    assert response.json()["fields"] == {"entries": "maxLength"}


@pytest.mark.parametrize(
    ("engine_state", "code"),
    [
        ([], "invalid"),
        ({"a": "\x00"}, "invalid"),
        ({"\ud800": 1}, "invalid"),
        ({"a": json.loads("[" * 16 + "]" * 16)}, "invalid"),
        ({"a": "x" * 16384}, "maxLength"),
    ],
)
def test_rejects_an_engine_state(tablet_client: ApiClient, engine_state: Any, code: str) -> None:
    response = send_report(tablet_client, session=build_session(engineState=engine_state))

    assert response.json()["fields"] == {"session.engineState": code}


@pytest.mark.django_db(transaction=True)
@pytest.mark.usefixtures("redis_outage")
def test_a_report_is_stored_without_redis(tablet_client: ApiClient) -> None:
    assert send_report(tablet_client, entries=[build_entry()]).status_code == 200
    assert ActivityEntry.objects.count() == 1


@pytest.mark.parametrize("item_count", [1, 200])
def test_query_count_is_independent_of_the_batch_size(
    tablet_client: ApiClient, django_assert_num_queries: DjangoAssertNumQueries, item_count: int
) -> None:
    send_report(tablet_client, session=build_session(sequence=1), status=build_status())

    with django_assert_num_queries(8):
        send_report(
            tablet_client,
            session=build_session(sequence=2),
            status=build_status(),
            entries=[build_entry() for _ in range(item_count)],
            learningEvents=[build_learning_event() for _ in range(item_count)],
        )
