from django.urls import path

from realtime.consumers import UpdatesConsumer

websocket_urlpatterns = [
    path("ws/v1", UpdatesConsumer.as_asgi()),  # type: ignore[arg-type]
]
