from datetime import datetime, timedelta
from functools import partial
from typing import Any

import pytest
from pytest_django import DjangoAssertNumQueries
from time_machine import TimeMachineFixture

from accounts.models import User
from commands.models import Command
from common.clock import convert_to_epoch_ms
from tablets.models import Tablet
from testing.bodies import START_INSTANT, build_command
from testing.clients import ApiClient, get_error
from testing.concurrency import run_concurrently
from testing.factories import CommandFactory

NIGHT_END_MS = convert_to_epoch_ms(datetime.fromisoformat("2027-06-17T06:00+01:00"))


@pytest.fixture
def path(tablet: Tablet) -> str:
    return f"/children/{tablet.child_id}/commands"


def test_a_new_command_is_sent(
    owner: User, tablet: Tablet, owner_client: ApiClient, path: str
) -> None:
    body = build_command("addTime", target="play")

    assert owner_client.post(path, body).json() == {
        **body,
        "childId": str(tablet.child_id),
        "status": "sent",
        "failureReason": None,
        "createdAt": START_INSTANT,
        "deliveredAt": None,
        "sender": {"id": str(owner.id), "email": owner.email},
    }


@pytest.mark.parametrize(
    "body",
    [
        build_command("startBreak"),
        build_command("pauseBreaks"),
        build_command("restoreBreaks"),
        build_command("removeTime", target="break"),
        build_command("setBedtime", bedtimeAt=None),
        build_command("setBedtime", bedtimeAt=NIGHT_END_MS - 1),
        build_command("answerTimeRequest", requestId="request-1", isApproved=False),
    ],
)
def test_the_tablet_gets_the_payload(
    owner_client: ApiClient, tablet_client: ApiClient, path: str, body: dict[str, Any]
) -> None:
    owner_client.post(path, body)

    [command] = tablet_client.get("/tablet/commands").json()["commands"]
    assert command.items() >= body.items()


@pytest.mark.parametrize(
    ("body", "field", "code"),
    [
        (build_command("explode"), "type", "invalidChoice"),
        (build_command("addTime"), "payload.target", "required"),
        (build_command("addTime", target="bedtime"), "payload.target", "invalidChoice"),
        (build_command("setBedtime"), "payload.bedtimeAt", "required"),
        (build_command("setBedtime", bedtimeAt=NIGHT_END_MS), "payload.bedtimeAt", "notTonight"),
        (build_command("setBedtime", bedtimeAt=10**30), "payload.bedtimeAt", "maxValue"),
        (build_command("answerTimeRequest", requestId="a"), "payload.isApproved", "required"),
    ],
)
def test_rejects_an_invalid_command(
    owner_client: ApiClient, path: str, body: dict[str, Any], field: str, code: str
) -> None:
    assert owner_client.post(path, body).json()["fields"] == {field: code}


def test_drops_payload_keys_of_other_types(owner_client: ApiClient, path: str) -> None:
    assert owner_client.post(path, build_command("ping", target="play")).json()["payload"] == {}


@pytest.mark.django_db(transaction=True)
def test_two_parents_taps_are_two_commands_and_retries_add_none(
    owner_client: ApiClient, coparent_client: ApiClient, path: str
) -> None:
    taps = [
        partial(client.post, path, build_command("addTime", target="play"))
        for client in (owner_client, coparent_client)
    ]

    responses = run_concurrently(taps * 3)

    assert {response.status_code for response in responses} == {201}
    assert Command.objects.count() == 2


def test_a_retry_after_a_lapse_returns_the_stored_command(
    owner_client: ApiClient, path: str, time_machine: TimeMachineFixture
) -> None:
    body = build_command()
    owner_client.post(path, body)
    time_machine.shift(timedelta(days=8))

    assert owner_client.post(path, body).json()["createdAt"] == START_INSTANT


def test_rejects_the_id_of_another_childs_command(owner_client: ApiClient, path: str) -> None:
    body = {**build_command(), "id": str(CommandFactory.create().id)}

    assert get_error(owner_client.post(path, body)) == (409, "idConflict")


@pytest.mark.usefixtures("lapsed_membership")
def test_needs_a_membership(owner_client: ApiClient, path: str) -> None:
    assert get_error(owner_client.post(path, build_command())) == (403, "membershipRequired")


def test_needs_a_paired_tablet(owner_client: ApiClient, path: str) -> None:
    Tablet.objects.update(mode="single")

    assert get_error(owner_client.post(path, build_command())) == (409, "tabletNotPaired")


def test_limits_pending_commands(tablet: Tablet, owner_client: ApiClient, path: str) -> None:
    CommandFactory.create_batch(100, tablet=tablet)

    assert get_error(owner_client.post(path, build_command())) == (409, "commandLimitReached")


@pytest.mark.django_db(transaction=True)
@pytest.mark.usefixtures("redis_outage")
def test_commands_are_delivered_by_polling_without_redis(
    owner_client: ApiClient, tablet_client: ApiClient, path: str
) -> None:
    command = owner_client.post(path, build_command()).json()

    assert tablet_client.get("/tablet/commands").json()["commands"] == [command]


def test_lists_the_latest_twenty_in_three_queries(
    tablet: Tablet,
    owner_client: ApiClient,
    path: str,
    time_machine: TimeMachineFixture,
    django_assert_num_queries: DjangoAssertNumQueries,
) -> None:
    CommandFactory.create_batch(20, tablet=tablet)
    time_machine.shift(1)
    newest_command = CommandFactory.create(tablet=tablet)

    with django_assert_num_queries(3):
        commands = owner_client.get(path).json()

    assert (len(commands), commands[0]["id"]) == (20, str(newest_command.id))
