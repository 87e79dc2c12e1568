import asyncio
import json

import pytest
from asgiref.testing import ApplicationCommunicator
from channels.testing import HttpCommunicator

from common.admission import BodyLimitMiddleware, ConcurrencyLimitMiddleware, build_wsgi_headers

SCOPE = {"path": "/", "headers": []}


class HeldApplication:
    """Echoes each request's body once `is_released` is set."""

    def __init__(self):
        self.is_released = asyncio.Event()
        self.started_paths = []

    async def __call__(self, scope, receive, send):
        self.started_paths.append(scope["path"])
        body = (await receive())["body"]
        await self.is_released.wait()
        await send({"type": "http.response.start", "status": 200, "headers": []})
        await send({"type": "http.response.body", "body": body})


@pytest.fixture
def application():
    return HeldApplication()


@pytest.fixture
def limiter(settings, application):
    settings.REQUEST_SLOT_COUNT = 1
    settings.REQUEST_SLOT_TIMEOUT_SECONDS = 60
    settings.REQUEST_QUEUE_TIMEOUT_SECONDS = 60
    return ConcurrencyLimitMiddleware(application, probe_application=application)


async def start_request(application, path):
    """Return the task that awaits the response, after the request has got as far as it can."""
    task = asyncio.create_task(HttpCommunicator(application, "GET", path).get_response(60))
    for _ in range(20):
        await asyncio.sleep(0)
    return task


async def test_queues_a_request_while_every_slot_is_taken(limiter, application):
    await start_request(limiter, "/first")

    await start_request(limiter, "/second")

    assert application.started_paths == ["/first"]


async def test_runs_a_queued_request_when_a_slot_is_released(limiter, application):
    await start_request(limiter, "/first")
    queued_request = await start_request(limiter, "/second")

    application.is_released.set()

    assert (await queued_request)["status"] == 200


async def test_refuses_a_request_after_the_queue_timeout(settings, limiter):
    await start_request(limiter, "/first")
    settings.REQUEST_QUEUE_TIMEOUT_SECONDS = 0

    response = await (await start_request(limiter, "/second"))

    assert response["status"] == 503
    assert json.loads(response["body"])["code"] == "serviceUnavailable"


async def test_a_slow_request_gives_up_its_slot(settings, limiter, application):
    settings.REQUEST_SLOT_TIMEOUT_SECONDS = 0
    await start_request(limiter, "/first")

    await start_request(limiter, "/second")

    assert application.started_paths == ["/first", "/second"]


@pytest.mark.parametrize("path", ["/health", "/ready"])
async def test_a_probe_needs_no_slot(limiter, application, path):
    await start_request(limiter, "/first")

    await start_request(limiter, path)

    assert application.started_paths == ["/first", path]


async def test_passes_on_a_chunked_body_in_one_message(application):
    application.is_released.set()
    communicator = ApplicationCommunicator(BodyLimitMiddleware(application), SCOPE)

    await communicator.send_input({"type": "http.request", "body": b"ab", "more_body": True})
    await communicator.send_input({"type": "http.request", "body": b"cd"})

    await communicator.receive_output(60)
    assert (await communicator.receive_output(60))["body"] == b"abcd"


async def test_drops_a_request_whose_client_disconnects_during_the_body(application):
    communicator = ApplicationCommunicator(BodyLimitMiddleware(application), SCOPE)

    await communicator.send_input({"type": "http.request", "body": b"ab", "more_body": True})
    await communicator.send_input({"type": "http.disconnect"})
    await communicator.wait(60)

    assert application.started_paths == []


def test_gives_a_chunked_body_its_length():
    assert (b"content-length", b"4") in build_wsgi_headers([(b"transfer-encoding", b"chunked")], 4)


def test_drops_a_header_that_wsgi_would_merge_with_the_proxys():
    headers = build_wsgi_headers([(b"x_forwarded_for", b"192.0.2.1")], 0)

    assert b"x_forwarded_for" not in dict(headers)
