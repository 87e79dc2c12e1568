import os

from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# This loads the app registry, which the imports below depend on.
django_application = get_asgi_application()

from channels.routing import ProtocolTypeRouter  # noqa: E402

from common.body_limit import BodyLimitMiddleware  # noqa: E402
from realtime.availability import ChannelLayerCheckMiddleware  # noqa: E402
from realtime.routing import websocket_router  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(django_application),
        "websocket": ChannelLayerCheckMiddleware(websocket_router),
    }
)
