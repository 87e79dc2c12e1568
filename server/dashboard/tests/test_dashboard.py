from datetime import datetime, timedelta

from pytest_django import DjangoAssertNumQueries

from households.models import Child, Household
from schedules.models import Schedule
from tablets.models import Tablet
from testing.bodies import START_INSTANT, build_report, build_schedule, build_session
from testing.clients import ApiClient
from testing.clock import START_TIME
from testing.factories import (
    ActivityEntryFactory,
    ChildFactory,
    CommandFactory,
    LearningEventFactory,
    TabletFactory,
)


def test_dashboard_of_a_new_child_is_empty(child: Child, owner_client: ApiClient) -> None:
    dashboard = owner_client.get(f"/children/{child.id}/dashboard").json()

    assert dashboard.pop("child")["tablet"] is None
    assert dashboard == {
        "schedule": build_schedule(),
        "session": None,
        "activity": {"previousEntry": None, "entries": [], "learningEvents": []},
        "commands": [],
        "lastPing": None,
    }


def test_today_starts_at_midnight_in_the_schedules_zone(
    child: Child, owner_client: ApiClient
) -> None:
    Schedule.objects.update(time_zone="Asia/Tokyo")
    midnight = datetime.fromisoformat("2027-06-16T00:00+09:00")
    LearningEventFactory.create(child=child, lesson_id="today", completed_at=midnight)
    LearningEventFactory.create(child=child, completed_at=midnight - timedelta(seconds=1))

    activity = owner_client.get(f"/children/{child.id}/dashboard").json()["activity"]

    assert [event["lessonId"] for event in activity["learningEvents"]] == ["today"]


def test_last_ping_outlives_the_recent_commands(tablet: Tablet, owner_client: ApiClient) -> None:
    created_at = START_TIME - timedelta(seconds=1)
    CommandFactory.create(
        tablet=tablet, type="ping", created_at=created_at, delivered_at=START_TIME
    )
    CommandFactory.create_batch(20, tablet=tablet)

    dashboard = owner_client.get(f"/children/{tablet.child_id}/dashboard").json()

    assert dashboard["lastPing"]["deliveredAt"] == START_INSTANT


def test_dashboard_takes_eight_queries_for_any_amount_of_history(
    tablet: Tablet, owner_client: ApiClient, django_assert_num_queries: DjangoAssertNumQueries
) -> None:
    for command in CommandFactory.create_batch(5, tablet=tablet, type="ping"):
        ActivityEntryFactory.create(child=tablet.child, details={"commandId": str(command.id)})
        LearningEventFactory.create(child=tablet.child)

    with django_assert_num_queries(8):
        owner_client.get(f"/children/{tablet.child_id}/dashboard")


def test_overview_lists_children_in_creation_order_in_three_queries(
    household: Household,
    tablet_client: ApiClient,
    owner_client: ApiClient,
    django_assert_num_queries: DjangoAssertNumQueries,
) -> None:
    tablet_client.post("/tablet/report", build_report(session=build_session()))
    ChildFactory.create(household=household, nickname="Ada", created_at=START_TIME + timedelta(2))
    TabletFactory.create(
        child__household=household,
        child__nickname="Leo",
        child__created_at=START_TIME + timedelta(1),
    )
    ChildFactory.create(nickname="Outsider")

    with django_assert_num_queries(3):
        overview = owner_client.get(f"/households/{household.id}/overview").json()

    assert [(row["child"]["nickname"], row["session"]) for row in overview] == [
        ("Mia", build_session()),
        ("Leo", None),
        ("Ada", None),
    ]
