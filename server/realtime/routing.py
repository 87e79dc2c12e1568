from channels.routing import URLRouter
from django.urls import path

from realtime.consumers import UpdatesConsumer

# Django's stubs do not accept a consumer as a view.
websocket_router = URLRouter([path("ws/v1", UpdatesConsumer.as_asgi())])  # type: ignore[arg-type, list-item]
