from typing import Any

from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from realtime.consumers import UpdatesConsumer

routes: list[Any] = [
    # Django's stubs do not accept a consumer as a view.
    path("ws/v1", UpdatesConsumer.as_asgi()),  # type: ignore[arg-type]
    # `URLRouter` raises for a path without a route, which gives a 500 and logs the path.
    re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type]
]

websocket_router = URLRouter(routes)
