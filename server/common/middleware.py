from django.http import HttpRequest, HttpResponseBase
from django.utils.deprecation import MiddlewareMixin

from common.clock import convert_to_epoch_ms, get_current_time


def add_server_time(response: HttpResponseBase) -> HttpResponseBase:
    response["X-Server-Time"] = convert_to_epoch_ms(get_current_time())
    # Clients set their clock from this header, so a cached response would turn it back.
    response.setdefault("Cache-Control", "no-store")
    return response


class ServerTimeMiddleware(MiddlewareMixin):
    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        return add_server_time(response)
