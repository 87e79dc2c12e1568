from datetime import timedelta
from threading import Event
from unittest.mock import Mock

import pytest
from django.db import OperationalError
from pytest_django import DjangoAssertNumQueries, Settings
from time_machine import TimeMachineFixture

from realtime.keepalive import SocketIdentity, build_messages, keepalive_loop, send_keepalives
from realtime.tests.sockets import SocketPool, receive_close_code, receive_message
from tablets.models import Tablet
from testing.clients import ApiClient
from testing.clock import START_TIME
from testing.factories import CommandFactory, TabletFactory

pytestmark = pytest.mark.django_db(transaction=True)


def list_identities(*tablets: Tablet) -> list[SocketIdentity]:
    return [SocketIdentity(tablet.id, is_tablet=True) for tablet in tablets]


@pytest.fixture(autouse=True)
def extend_query_timeout(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr("realtime.keepalive.QUERY_TIMEOUT_SECONDS", 60)


@pytest.fixture
def short_interval(settings: Settings) -> None:
    settings.SOCKET_KEEPALIVE_INTERVAL_SECONDS = 0.02


@pytest.mark.usefixtures("short_interval")
async def test_a_tablet_gets_repeated_keepalives_with_its_config_version(
    sockets: SocketPool, tablet_client: ApiClient
) -> None:
    socket = await sockets.connect_as(tablet_client)

    messages = [await receive_message(socket), await receive_message(socket)]

    assert messages == [{"type": "keepalive", "configVersion": 1}] * 2


@pytest.mark.usefixtures("short_interval")
async def test_a_parent_gets_keepalives(sockets: SocketPool, owner_client: ApiClient) -> None:
    socket = await sockets.connect_as(owner_client)

    assert await receive_message(socket) == {"type": "keepalive"}


@pytest.mark.usefixtures("short_interval")
async def test_the_loop_survives_an_unexpected_error(
    sockets: SocketPool, owner_client: ApiClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr("realtime.keepalive.build_messages", Mock(side_effect=[RuntimeError, {}]))

    socket = await sockets.connect_as(owner_client)

    assert await receive_close_code(socket) == 4401


async def test_a_failed_database_gives_a_bare_keepalive(
    sockets: SocketPool, tablet_client: ApiClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr("realtime.keepalive.build_messages", Mock(side_effect=OperationalError))
    socket = await sockets.connect_as(tablet_client)

    await send_keepalives(dict(keepalive_loop.identities))

    assert await receive_message(socket) == {"type": "keepalive"}


async def test_a_keepalive_does_not_wait_for_a_blocked_query(
    sockets: SocketPool, tablet_client: ApiClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    query_end = Event()
    monkeypatch.setattr("realtime.keepalive.build_messages", lambda _: query_end.wait(60))
    monkeypatch.setattr("realtime.keepalive.QUERY_TIMEOUT_SECONDS", 0.01)
    socket = await sockets.connect_as(tablet_client)

    await send_keepalives(dict(keepalive_loop.identities))
    query_end.set()

    assert await receive_message(socket) == {"type": "keepalive"}


async def test_closes_the_socket_of_an_expired_token(
    sockets: SocketPool, owner_client: ApiClient, time_machine: TimeMachineFixture
) -> None:
    socket = await sockets.connect_as(owner_client)
    time_machine.shift(timedelta(days=180))

    await send_keepalives(dict(keepalive_loop.identities))

    assert await receive_close_code(socket) == 4401


async def test_the_loop_stops_with_the_last_socket(
    sockets: SocketPool, owner_client: ApiClient
) -> None:
    await sockets.connect_as(owner_client)

    await sockets.disconnect_all()

    assert (keepalive_loop.identities, keepalive_loop.task) == ({}, None)


def test_a_pending_command_turns_the_keepalive_into_a_fetch(tablet: Tablet) -> None:
    CommandFactory.create(tablet=tablet)

    assert build_messages(list_identities(tablet)) == {tablet.id: {"type": "fetch"}}


def test_refreshes_last_seen_of_connected_tablets_only(
    tablet: Tablet, time_machine: TimeMachineFixture
) -> None:
    disconnected_tablet = TabletFactory.create()
    time_machine.shift(20)

    build_messages(list_identities(tablet))

    assert dict(Tablet.objects.values_list("id", "last_seen_at")) == {
        tablet.id: START_TIME + timedelta(seconds=20),
        disconnected_tablet.id: START_TIME,
    }


@pytest.mark.parametrize("tablet_count", [1, 20])
def test_query_count_is_independent_of_the_socket_count(
    django_assert_num_queries: DjangoAssertNumQueries, tablet_count: int
) -> None:
    identities = list_identities(*TabletFactory.create_batch(tablet_count))

    with django_assert_num_queries(4):
        build_messages(identities)
