import gc
import os

from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# The default of 700 allocations would run the cycle collector several times in each request.
gc.set_threshold(20_000)

# This loads the app registry, which the imports below depend on.
django_application = get_asgi_application()

from channels.routing import ProtocolTypeRouter  # noqa: E402

from common.admission import BodyLimitMiddleware, ConcurrencyLimitMiddleware  # noqa: E402
from realtime.availability import ChannelLayerCheckMiddleware  # noqa: E402
from realtime.routing import websocket_router  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(ConcurrencyLimitMiddleware(django_application)),
        "websocket": ChannelLayerCheckMiddleware(websocket_router),
    }
)
