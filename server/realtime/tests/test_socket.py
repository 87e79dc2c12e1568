from datetime import timedelta
from typing import Any

import pytest
from channels.testing import WebsocketCommunicator
from pytest_django import Settings
from time_machine import TimeMachineFixture

from accounts.models import User
from config.asgi import application
from households.models import Child
from realtime.tests.sockets import (
    RECEIVE_TIMEOUT_SECONDS,
    SocketPool,
    receive_close_code,
    receive_message,
    send_request,
)
from testing import bodies
from testing.clients import ApiClient

pytestmark = pytest.mark.django_db(transaction=True)


def build_changed_message(child: Child) -> dict[str, str]:
    return {"type": "changed", "householdId": str(child.household_id), "childId": str(child.id)}


@pytest.mark.parametrize(
    "text",
    [
        '{"type": "authenticate", "token": "parent_unknown"}',
        '{"type": "authenticate", "token": "\\ud800"}',
        '{"type": "authenticate", "token": 1}',
        '{"type": "fetch"}',
        "not json",
    ],
)
async def test_closes_after_an_invalid_first_message(sockets: SocketPool, text: str) -> None:
    socket = await sockets.connect()

    await socket.send_to(text)

    assert await receive_close_code(socket) == 4401


async def test_closes_a_socket_that_never_authenticates(
    sockets: SocketPool, settings: Settings
) -> None:
    settings.SOCKET_AUTHENTICATION_TIMEOUT_SECONDS = 0

    assert await receive_close_code(await sockets.connect()) == 4401


async def test_refuses_a_handshake_on_an_unknown_path(sockets: SocketPool) -> None:
    socket = WebsocketCommunicator(application, "/ws/v0")
    sockets.communicators.append(socket)

    is_accepted, _ = await socket.connect(RECEIVE_TIMEOUT_SECONDS)

    assert not is_accepted


async def test_ignores_messages_after_authentication(
    sockets: SocketPool, owner_client: ApiClient
) -> None:
    socket = await sockets.connect_as(owner_client)

    await socket.send_to("not json")

    assert await socket.receive_nothing()


@pytest.mark.parametrize(
    ("method", "resource", "body"),
    [
        ("PUT", "schedule", bodies.build_schedule(playMinutes=45)),
        ("PUT", "pin", bodies.PIN),
    ],
)
async def test_a_parents_write_reaches_the_tablet_and_the_other_parent(
    sockets: SocketPool,
    child: Child,
    owner_client: ApiClient,
    coparent_client: ApiClient,
    tablet_client: ApiClient,
    method: str,
    resource: str,
    body: Any,
) -> None:
    tablet_socket = await sockets.connect_as(tablet_client)
    coparent_socket = await sockets.connect_as(coparent_client)

    await send_request(owner_client, method, f"/children/{child.id}/{resource}", body)

    assert await receive_message(tablet_socket) == {"type": "fetch"}
    assert await receive_message(coparent_socket) == build_changed_message(child)


async def test_a_command_prompts_the_tablet_to_fetch(
    sockets: SocketPool, child: Child, owner_client: ApiClient, tablet_client: ApiClient
) -> None:
    socket = await sockets.connect_as(tablet_client)

    await send_request(
        owner_client, "POST", f"/children/{child.id}/commands", bodies.build_command()
    )

    assert await receive_message(socket) == {"type": "fetch"}


@pytest.mark.usefixtures("tablet")
async def test_a_command_is_sent_to_the_other_parent(
    sockets: SocketPool, child: Child, owner_client: ApiClient, coparent_client: ApiClient
) -> None:
    socket = await sockets.connect_as(coparent_client)

    response = await send_request(
        owner_client, "POST", f"/children/{child.id}/commands", bodies.build_command()
    )

    details = {"subject": "commands", "commands": [response.json()]}
    assert await receive_message(socket) == build_changed_message(child) | details


async def test_a_command_reaches_no_outsider_or_sibling(
    sockets: SocketPool,
    child: Child,
    owner_client: ApiClient,
    tablet_client: ApiClient,
    outsider_client: ApiClient,
    sibling_tablet_client: ApiClient,
) -> None:
    tablet_socket = await sockets.connect_as(tablet_client)
    outsider_socket = await sockets.connect_as(outsider_client)
    sibling_socket = await sockets.connect_as(sibling_tablet_client)

    await send_request(
        owner_client, "POST", f"/children/{child.id}/commands", bodies.build_command()
    )

    await receive_message(tablet_socket)
    assert await outsider_socket.receive_nothing()
    assert await sibling_socket.receive_nothing()


async def test_a_report_reaches_the_parent(
    sockets: SocketPool, child: Child, owner_client: ApiClient, tablet_client: ApiClient
) -> None:
    socket = await sockets.connect_as(owner_client)
    report = bodies.build_report(session=bodies.build_session())

    await send_request(tablet_client, "POST", "/tablet/report", report)

    assert await receive_message(socket) == build_changed_message(child) | {"subject": "activity"}


async def test_a_status_change_has_no_subject(
    sockets: SocketPool, child: Child, owner_client: ApiClient, tablet_client: ApiClient
) -> None:
    socket = await sockets.connect_as(owner_client)
    report = bodies.build_report(session=bodies.build_session(), status=bodies.build_status())

    await send_request(tablet_client, "POST", "/tablet/report", report)

    assert await receive_message(socket) == build_changed_message(child)


async def test_an_acknowledgement_reaches_the_parent(
    sockets: SocketPool, child: Child, owner_client: ApiClient, tablet_client: ApiClient
) -> None:
    command = bodies.build_command()
    await send_request(owner_client, "POST", f"/children/{child.id}/commands", command)
    socket = await sockets.connect_as(owner_client)
    batch = {"acknowledgements": [{"id": command["id"], "status": "applied"}]}

    await send_request(tablet_client, "POST", "/tablet/acknowledgements", batch)

    stored_commands = await send_request(owner_client, "GET", f"/children/{child.id}/commands")
    assert (await receive_message(socket))["commands"] == stored_commands.json()


async def test_a_tablet_that_comes_back_online_is_announced(
    sockets: SocketPool,
    child: Child,
    owner_client: ApiClient,
    tablet_client: ApiClient,
    time_machine: TimeMachineFixture,
) -> None:
    socket = await sockets.connect_as(owner_client)
    time_machine.shift(timedelta(minutes=3))

    await sockets.connect_as(tablet_client)

    assert await receive_message(socket) == build_changed_message(child)


async def test_an_open_socket_covers_a_new_household(
    sockets: SocketPool, owner_client: ApiClient
) -> None:
    socket = await sockets.connect_as(owner_client)
    body = bodies.build_household()

    await send_request(owner_client, "POST", "/households", body)

    expected_message = {"type": "changed", "householdId": body["id"], "childId": None}
    assert await receive_message(socket) == expected_message


async def test_sign_out_closes_the_socket(sockets: SocketPool, owner_client: ApiClient) -> None:
    socket = await sockets.connect_as(owner_client)

    await send_request(owner_client, "DELETE", "/auth/token")

    assert await receive_close_code(socket) == 4401


async def test_unpairing_prompts_a_fetch_and_closes_the_socket(
    sockets: SocketPool, child: Child, owner_client: ApiClient, tablet_client: ApiClient
) -> None:
    socket = await sockets.connect_as(tablet_client)

    await send_request(owner_client, "DELETE", f"/children/{child.id}/tablet")

    assert await receive_message(socket) == {"type": "fetch"}
    assert await receive_close_code(socket) == 4401


async def test_removal_prompts_a_refresh_and_closes_the_socket(
    sockets: SocketPool, coparent: User, coparent_client: ApiClient
) -> None:
    socket = await sockets.connect_as(coparent_client)

    await coparent.members.all().adelete()

    assert (await receive_message(socket))["type"] == "changed"
    assert await receive_close_code(socket) == 4403
