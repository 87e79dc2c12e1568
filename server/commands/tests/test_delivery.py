from datetime import timedelta
from typing import Any
from uuid import uuid4

import pytest
from pytest_django import DjangoAssertNumQueries
from time_machine import TimeMachineFixture

from commands.models import Command
from commands.tasks import expire_commands
from tablets.models import Tablet
from testing.bodies import START_INSTANT
from testing.clients import ApiClient, create_parent_client, create_tablet_client
from testing.clock import START_TIME
from testing.factories import CommandFactory, TabletFactory

JUST_OVERDUE = timedelta(minutes=30, milliseconds=1)


@pytest.fixture
def command(tablet: Tablet) -> Command:
    return CommandFactory.create(tablet=tablet)


def send_acknowledgement(client: ApiClient, command: Command, status: str) -> None:
    item = {"id": str(command.id), "status": status, "failureReason": "notPlaying"}
    client.post("/tablet/acknowledgements", {"acknowledgements": [item]})


def list_pending_ids(client: ApiClient) -> list[str]:
    return [command["id"] for command in client.get("/tablet/commands").json()["commands"]]


def fetch_command(command: Command) -> Any:
    client = create_parent_client(command.child.household.owner)
    return client.get(f"/children/{command.child_id}/commands").json()[0]


def fetch_outcome(command: Command) -> tuple[str, str | None]:
    body = fetch_command(command)
    return body["status"], body["failureReason"]


def test_poll_returns_only_its_own_commands_oldest_first(
    tablet: Tablet, command: Command, tablet_client: ApiClient
) -> None:
    older_command = CommandFactory.create(
        tablet=tablet, created_at=START_TIME - timedelta(seconds=1)
    )
    CommandFactory.create()

    assert list_pending_ids(tablet_client) == [str(older_command.id), str(command.id)]


def test_poll_takes_two_queries(
    tablet: Tablet, tablet_client: ApiClient, django_assert_num_queries: DjangoAssertNumQueries
) -> None:
    CommandFactory.create_batch(5, tablet=tablet)

    with django_assert_num_queries(2):
        tablet_client.get("/tablet/commands")


def test_a_command_waits_thirty_minutes_for_an_offline_tablet(
    command: Command, tablet_client: ApiClient, time_machine: TimeMachineFixture
) -> None:
    time_machine.shift(timedelta(minutes=30))
    expire_commands()

    assert fetch_outcome(command) == ("sent", None)
    assert list_pending_ids(tablet_client) == [str(command.id)]


@pytest.mark.parametrize(
    ("status", "expected_count"), [("delivered", 1), ("applied", 0), ("failed", 0)]
)
def test_a_command_stays_pending_until_its_outcome(
    command: Command, tablet_client: ApiClient, status: str, expected_count: int
) -> None:
    send_acknowledgement(tablet_client, command, status)

    assert len(list_pending_ids(tablet_client)) == expected_count


@pytest.mark.parametrize(
    ("statuses", "expected_outcome"),
    [
        (["delivered"], ("delivered", None)),
        (["delivered", "applied"], ("applied", None)),
        (["failed"], ("failed", "notPlaying")),
        (["applied", "delivered"], ("applied", None)),
        (["applied", "failed"], ("applied", None)),
        (["failed", "applied"], ("failed", "notPlaying")),
    ],
)
def test_status_never_moves_backwards(
    command: Command, tablet_client: ApiClient, statuses: list[str], expected_outcome: Any
) -> None:
    for status in statuses:
        send_acknowledgement(tablet_client, command, status)

    assert fetch_outcome(command) == expected_outcome


def test_a_batch_skips_unknown_ids_and_keeps_the_first_outcome(
    command: Command, tablet_client: ApiClient
) -> None:
    items = [
        {"id": str(uuid4()), "status": "failed"},
        {"id": str(command.id), "status": "applied"},
        {"id": str(command.id), "status": "failed"},
    ]

    tablet_client.post("/tablet/acknowledgements", {"acknowledgements": items})

    assert fetch_outcome(command) == ("applied", None)


def test_delivery_time_is_that_of_the_first_acknowledgement(
    command: Command, tablet_client: ApiClient, time_machine: TimeMachineFixture
) -> None:
    send_acknowledgement(tablet_client, command, "delivered")
    time_machine.shift(5)
    send_acknowledgement(tablet_client, command, "applied")

    assert fetch_command(command)["deliveredAt"] == START_INSTANT


def test_another_tablet_cannot_acknowledge(
    command: Command, sibling_tablet_client: ApiClient
) -> None:
    send_acknowledgement(sibling_tablet_client, command, "applied")

    assert fetch_outcome(command) == ("sent", None)


def test_a_full_batch_takes_six_queries(
    tablet: Tablet, tablet_client: ApiClient, django_assert_num_queries: DjangoAssertNumQueries
) -> None:
    commands = CommandFactory.create_batch(200, tablet=tablet)
    items = [{"id": str(command.id), "status": "applied"} for command in commands]

    with django_assert_num_queries(6):
        tablet_client.post("/tablet/acknowledgements", {"acknowledgements": items})


def test_an_overdue_command_reads_as_expired_before_the_job_runs(
    command: Command, tablet_client: ApiClient, time_machine: TimeMachineFixture
) -> None:
    time_machine.shift(JUST_OVERDUE)

    assert fetch_outcome(command) == ("failed", "expired")
    assert list_pending_ids(tablet_client) == []


@pytest.mark.parametrize(
    ("status", "expected_row"), [("delivered", ("failed", "expired")), ("applied", ("applied", ""))]
)
def test_the_job_fails_only_pending_commands(
    tablet: Tablet, time_machine: TimeMachineFixture, status: str, expected_row: tuple[str, str]
) -> None:
    CommandFactory.create(tablet=tablet, status=status)
    time_machine.shift(JUST_OVERDUE)

    expire_commands()

    assert Command.objects.values_list("status", "failure_reason").get() == expected_row


@pytest.mark.parametrize(
    ("status", "expected_outcome"),
    [("applied", ("applied", None)), ("delivered", ("failed", "expired"))],
)
def test_only_a_late_outcome_overrides_the_expiry(
    command: Command,
    tablet_client: ApiClient,
    time_machine: TimeMachineFixture,
    status: str,
    expected_outcome: Any,
) -> None:
    time_machine.shift(JUST_OVERDUE)
    expire_commands()

    send_acknowledgement(tablet_client, command, status)

    assert fetch_outcome(command) == expected_outcome


def test_a_replacement_tablet_gets_no_earlier_command(tablet: Tablet, command: Command) -> None:
    Tablet.objects.all().delete()

    replacement_client = create_tablet_client(TabletFactory.create(child=tablet.child))

    assert list_pending_ids(replacement_client) == []
    assert fetch_outcome(command) == ("failed", "tabletRemoved")


def test_the_job_keeps_the_reason_of_a_removed_tablet(
    command: Command, time_machine: TimeMachineFixture
) -> None:
    Tablet.objects.all().delete()
    time_machine.shift(JUST_OVERDUE)

    expire_commands()

    assert fetch_outcome(command) == ("failed", "tabletRemoved")


def test_the_pending_filter_has_no_status_parameter_that_would_hide_its_index() -> None:
    _, parameters = Command.objects.filter_pending(START_TIME).query.sql_with_params()

    assert parameters == (START_TIME - timedelta(minutes=30),)
