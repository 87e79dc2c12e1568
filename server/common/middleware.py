from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase

from common.clock import convert_to_epoch_ms, get_current_time


def add_server_time(response: HttpResponseBase) -> HttpResponseBase:
    response["X-Server-Time"] = convert_to_epoch_ms(get_current_time())
    # Clients set their clock from this header, so a cached response would turn it back.
    response.setdefault("Cache-Control", "no-store")
    return response


class ServerTimeMiddleware:
    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        return add_server_time(self.get_response(request))
