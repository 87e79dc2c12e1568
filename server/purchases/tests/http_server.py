import json
from collections.abc import Callable
from http.server import BaseHTTPRequestHandler, HTTPServer
from typing import Any

Handler = Callable[[bytes], tuple[int, bytes]]


class StoreServer(HTTPServer):
    """A loopback server that answers from `handlers`, by path, and with 404 otherwise."""

    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.handlers: dict[str, Handler] = {}
        self.requested_paths: list[str] = []
        self.authorization_headers: dict[str, str] = {}

    def set_json_response(self, path: str, body: Any, status: int = 200) -> None:
        self.handlers[path] = lambda _: (status, json.dumps(body).encode())


class RequestHandler(BaseHTTPRequestHandler):
    server: StoreServer

    def do_GET(self) -> None:
        path = self.path.partition("?")[0]
        self.server.requested_paths.append(path)
        self.server.authorization_headers[path] = self.headers.get("Authorization", "")
        handler = self.server.handlers.get(path, lambda _: (404, b"{}"))
        status, body = handler(self.rfile.read(int(self.headers.get("Content-Length", 0))))
        self.send_response(status)
        self.send_header("Content-Type", "application/json")
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body)

    def do_POST(self) -> None:
        self.do_GET()
