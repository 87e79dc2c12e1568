from collections.abc import Awaitable, Callable

from asgiref.sync import markcoroutinefunction
from django.http import HttpRequest, HttpResponseBase

from common.clock import convert_to_epoch_ms, get_current_time


def add_server_time(response: HttpResponseBase) -> HttpResponseBase:
    response["X-Server-Time"] = convert_to_epoch_ms(get_current_time())
    # Clients set their clock from this header, so a cached response would turn it back.
    response.setdefault("Cache-Control", "no-store")
    return response


class ServerTimeMiddleware:
    """Asynchronous, because each synchronous hook costs a request one thread switch."""

    async_capable = True
    sync_capable = False

    def __init__(self, get_response: Callable[[HttpRequest], Awaitable[HttpResponseBase]]) -> None:
        self.get_response = get_response
        markcoroutinefunction(self)

    async def __call__(self, request: HttpRequest) -> HttpResponseBase:
        return add_server_time(await self.get_response(request))
