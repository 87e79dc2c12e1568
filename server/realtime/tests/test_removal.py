from channels.db import database_sync_to_async

from accounts.models import User
from households.models import Household
from realtime.tests.sockets import SocketPool, receive_close_code, receive_message, send_request
from testing.clients import ApiClient
from testing.confirmation import request_confirmation


async def test_the_remove_endpoint_closes_the_coparents_socket(
    sockets: SocketPool, owner_client: ApiClient, coparent_client: ApiClient, coparent: User
) -> None:
    socket = await sockets.connect_as(coparent_client)
    member = await database_sync_to_async(coparent.members.get)()
    body = await database_sync_to_async(request_confirmation)(owner_client)

    await send_request(owner_client, "POST", f"/members/{member.id}/remove", body)

    assert (await receive_message(socket))["type"] == "changed"
    assert await receive_close_code(socket) == 4403


async def test_deleting_the_household_closes_the_tablets_socket(
    sockets: SocketPool, owner_client: ApiClient, tablet_client: ApiClient, household: Household
) -> None:
    socket = await sockets.connect_as(tablet_client)
    body = await database_sync_to_async(request_confirmation)(owner_client)

    await send_request(owner_client, "POST", f"/households/{household.id}/delete", body)

    assert await receive_message(socket) == {"type": "fetch"}
    assert await receive_close_code(socket) == 4401


async def test_deleting_a_coparents_account_notifies_the_owner(
    sockets: SocketPool, owner_client: ApiClient, coparent_client: ApiClient, household: Household
) -> None:
    socket = await sockets.connect_as(owner_client)
    body = await database_sync_to_async(request_confirmation)(coparent_client)

    await send_request(coparent_client, "POST", "/me/delete", body)

    assert (await receive_message(socket))["householdId"] == str(household.id)
