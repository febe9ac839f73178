"""A loopback server for the OpenAI-compatible HTTP API, and its `model_server` fixture."""

import base64
import json
import threading
from contextlib import suppress
from dataclasses import dataclass
from email.message import Message
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import pytest

from evenkeel.ai.remote import get_endpoint

CHAT_PATH = "/v1/chat/completions"
IMAGE_PATH = "/v1/images/generations"
TRANSCRIPTION_PATH = "/v1/audio/transcriptions"
MODEL_NAME = "test-model"


@dataclass(frozen=True)
class RecordedRequest:
    path: str
    headers: Message
    body: bytes

    def parse_json(self):
        return json.loads(self.body)

    def parse_user_data(self):
        """Return the `data` argument of a structured output request."""
        return json.loads(self.parse_json()["messages"][-1]["content"])


class ModelRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        request_body = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.requests.append(RecordedRequest(self.path, self.headers, request_body))
        status_code, response_body = self.server.responses.get(self.path, (404, b"{}"))
        self.server.stop_event.wait(self.server.delay_seconds)
        with suppress(ConnectionError):  # The client disconnects at its deadline.
            self.send_response(status_code)
            self.send_header("Content-Type", "application/json")
            self.send_header("Content-Length", str(len(response_body)))
            self.end_headers()
            self.write_body(response_body)

    def write_body(self, body):
        if not self.server.byte_delay_seconds:
            self.wfile.write(body)
            return
        for byte in body:
            self.wfile.write(bytes([byte]))
            self.server.stop_event.wait(self.server.byte_delay_seconds)

    def log_message(self, *args):
        """Suppress the access log."""


class FakeModelServer(ThreadingHTTPServer):
    def __init__(self, settings):
        super().__init__(("127.0.0.1", 0), ModelRequestHandler)
        self.settings = settings
        self.requests = []
        self.responses = {}
        self.delay_seconds = 0
        self.byte_delay_seconds = 0
        self.stop_event = threading.Event()

    def configure_endpoint(self, capability, *, api_key=""):
        """Point `capability` at this server and return its endpoint."""
        url = f"http://127.0.0.1:{self.server_port}/v1"
        self.settings.AI_ENDPOINTS |= {
            capability: {"url": url, "model": MODEL_NAME, "api_key": api_key}
        }
        return get_endpoint(capability)

    def respond_with_output(self, output):
        self.respond_with_message(json.dumps(output))

    def respond_with_message(self, content):
        message = {"role": "assistant", "content": content}
        completion = {
            "id": "chatcmpl-1",
            "object": "chat.completion",
            "created": 0,
            "model": MODEL_NAME,
            "choices": [{"index": 0, "message": message, "finish_reason": "stop"}],
        }
        self.respond_with_json(CHAT_PATH, completion)

    def respond_with_image(self, content):
        image = {"b64_json": base64.b64encode(content).decode()}
        self.respond_with_json(IMAGE_PATH, {"created": 0, "data": [image]})

    def respond_with_transcript(self, text):
        self.respond_with_json(TRANSCRIPTION_PATH, {"text": text})

    def respond_with_json(self, path, value):
        self.responses[path] = (200, json.dumps(value).encode())

    def respond_with_error(self, status_code, *, message="Request failed."):
        error = {"message": message, "type": "server_error", "param": None, "code": None}
        self.respond_with_body(json.dumps({"error": error}).encode(), status_code=status_code)

    def respond_with_body(self, body, *, status_code=200):
        for path in (CHAT_PATH, IMAGE_PATH, TRANSCRIPTION_PATH):
            self.responses[path] = (status_code, body)

    def stop(self):
        self.stop_event.set()
        self.shutdown()
        self.server_close()


@pytest.fixture
def model_server(settings, monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    settings.AI_ENDPOINTS = {}
    server = FakeModelServer(settings)
    threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    yield server
    server.stop()
