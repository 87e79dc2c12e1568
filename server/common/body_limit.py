from typing import Any

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.core.handlers.asgi import ASGIHandler

from common.error_handlers import build_error_response
from common.errors import ErrorCode
from common.middleware import add_server_time


class BodyLimitMiddleware:
    """Stops reading a body at `DATA_UPLOAD_MAX_MEMORY_SIZE`.

    Django's ASGI handler spools a whole body to disk before it applies that setting.
    """

    def __init__(self, handler: ASGIHandler) -> None:
        self.handler = handler

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        received_byte_count = 0

        async def receive_within_limit() -> Any:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            if received_byte_count > settings.DATA_UPLOAD_MAX_MEMORY_SIZE:
                raise RequestDataTooBig
            return message

        try:
            await self.handler(scope, receive_within_limit, send)
        except RequestDataTooBig:
            response = add_server_time(build_error_response(ErrorCode.BODY_TOO_LARGE))
            await self.handler.send_response(response, send)
