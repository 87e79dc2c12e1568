import gc
import os
import sys

from a2wsgi import WSGIMiddleware
from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# The default of 700 allocations would run the cycle collector several times in each request.
gc.set_threshold(20_000)
# Threads release the GIL at every query. Forcing a switch every 5 ms as well only costs time.
sys.setswitchinterval(0.05)

# This loads the app registry, which the imports below depend on.
django_application = get_wsgi_application()

from channels.routing import ProtocolTypeRouter  # noqa: E402

from common.admission import BodyLimitMiddleware, ConcurrencyLimitMiddleware  # noqa: E402
from realtime.availability import ChannelLayerCheckMiddleware  # noqa: E402
from realtime.routing import websocket_router  # noqa: E402

# The views are synchronous, and Django's ASGI handler would start a thread for each request and
# switch to it several times. Most of these threads are a reserve for slow calls to the stores.
http_application = ConcurrencyLimitMiddleware(
    WSGIMiddleware(django_application, workers=64),  # type: ignore[arg-type]
    probe_application=WSGIMiddleware(django_application, workers=8),  # type: ignore[arg-type]
)

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(http_application),
        "websocket": ChannelLayerCheckMiddleware(websocket_router),
    }
)
