"""ASGI middleware that decides whether and when Django gets an HTTP request."""

import asyncio
from typing import Any

from django.conf import settings
from django.utils.http import parse_header_parameters

from common.error_handlers import build_error_response
from common.errors import ErrorCode
from common.middleware import add_server_time

# An overloaded process is neither restarted nor taken out of service.
PROBE_PATHS = {"/health", "/ready"}

Header = tuple[bytes, bytes]


async def send_error(code: ErrorCode, send: Any) -> None:
    response = build_error_response(code)
    add_server_time(response)
    headers = [(name.encode(), value.encode()) for name, value in response.items()]
    await send({"type": "http.response.start", "status": code.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": response.content})


def build_wsgi_headers(headers: list[Header], body_length: int) -> list[Header]:
    """WSGI needs the length of a chunked body, and takes `X_Forwarded_For` for the real header."""
    kept_headers = [
        (name, value) for name, value in headers if b"_" not in name and name != b"content-length"
    ]
    return [*kept_headers, (b"content-length", b"%d" % body_length)]


def is_content_type_valid(headers: list[Header]) -> bool:
    """Django parses this header before its error handling starts."""
    try:
        parse_header_parameters(dict(headers).get(b"content-type", b"").decode("latin-1"))
    except ValueError:
        return False
    return True


class BodyLimitMiddleware:
    """Receives the whole body before `application` starts, up to `DATA_UPLOAD_MAX_MEMORY_SIZE`.

    A slow upload then occupies no thread.
    """

    def __init__(self, application: Any) -> None:
        self.application = application

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        if not is_content_type_valid(scope["headers"]):
            await send_error(ErrorCode.MALFORMED_REQUEST, send)
            return

        body = bytearray()
        has_more_body = True
        while has_more_body:
            message = await receive()
            if message["type"] == "http.disconnect":
                return
            body += message.get("body", b"")
            if len(body) > settings.DATA_UPLOAD_MAX_MEMORY_SIZE:
                await send_error(ErrorCode.BODY_TOO_LARGE, send)
                return
            has_more_body = message.get("more_body", False)

        unread_messages = [{"type": "http.request", "body": bytes(body)}]

        async def receive_buffered() -> Any:
            return unread_messages.pop() if unread_messages else await receive()

        headers = build_wsgi_headers(scope["headers"], len(body))
        await self.application({**scope, "headers": headers}, receive_buffered, send)


class ConcurrencyLimitMiddleware:
    """Runs a few requests at a time, queues the others, and answers 503 to those that time out.

    Many running threads would starve the event loop of the GIL, and late keepalives would make
    every connected tablet poll.
    """

    def __init__(self, application: Any, *, probe_application: Any) -> None:
        self.application = application
        self.probe_application = probe_application
        self.slots = asyncio.Semaphore(settings.REQUEST_SLOT_COUNT)

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        if scope["path"] in PROBE_PATHS:
            await self.probe_application(scope, receive, send)
            return
        try:
            async with asyncio.timeout(settings.REQUEST_QUEUE_TIMEOUT_SECONDS):
                await self.slots.acquire()
        except TimeoutError:
            await send_error(ErrorCode.SERVICE_UNAVAILABLE, send)
            return

        request = asyncio.create_task(self.application(scope, receive, send))
        try:
            # A request that takes longer is waiting for a store or a client, and needs no slot.
            await asyncio.wait([request], timeout=settings.REQUEST_SLOT_TIMEOUT_SECONDS)
        finally:
            self.slots.release()
        await request
