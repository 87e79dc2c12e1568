from typing import Any

from realtime.publishing import send_to_groups

# No socket joins this group.
PROBE_GROUP = "probe"


class ChannelLayerCheckMiddleware:
    """Refuses a handshake while Redis is down. The client polls, and reconnects with backoff.

    A consumer would raise instead, and channels-redis would never free its queue.
    """

    def __init__(self, application: Any) -> None:
        self.application = application

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        if await send_to_groups([PROBE_GROUP], {"type": "probe"}):
            await self.application(scope, receive, send)
        else:
            await receive()
            await send({"type": "websocket.close"})
