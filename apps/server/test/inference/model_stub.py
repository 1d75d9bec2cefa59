"""A local HTTP server that stands in for the operator's model servers."""

import socket
from contextlib import contextmanager
from threading import Event

from pytest_httpserver import HTTPServer
from werkzeug import Response

CHAT_PATH = "/v1/chat/completions"
TRANSCRIPTION_PATH = "/v1/audio/transcriptions"


def build_completion(content, finish_reason="stop"):
    message = {"role": "assistant", "content": content}
    return {"choices": [{"index": 0, "message": message, "finish_reason": finish_reason}]}


class StubServer(HTTPServer):
    def thread_target(self):
        # Stopping waits for the next poll, which by default adds 0.5 s to every test.
        self.server.serve_forever(poll_interval=0.01)


class ModelStub:
    def __init__(self, server, settings, unconnectable_url):
        self.server = server
        self.settings = settings
        self.unconnectable_url = unconnectable_url
        self.test_finished = Event()

    def expect_post(self, path=CHAT_PATH):
        return self.server.expect_request(path, method="POST")

    def respond_with_reply(self, content, finish_reason="stop"):
        self.expect_post().respond_with_json(build_completion(content, finish_reason))

    def respond_with_transcript(self, text):
        self.expect_post(TRANSCRIPTION_PATH).respond_with_json({"text": text})

    def respond_with_status(self, status, path=CHAT_PATH):
        self.expect_post(path).respond_with_json({"error": {"message": "refused"}}, status)

    def respond_with_body(self, body, path=CHAT_PATH):
        self.expect_post(path).respond_with_data(body, content_type="application/json")

    def exceed_timeout(self, path=CHAT_PATH):
        """Send whitespace until the test ends, which only a total deadline interrupts."""
        self.settings.CHAT_TIMEOUT_SECONDS = 0.2

        def generate_whitespace():
            while not self.test_finished.wait(0.02):
                yield " "

        self.expect_post(path).respond_with_handler(lambda _: Response(generate_whitespace()))

    def refuse_connections(self):
        self.settings.CHAT_BASE_URL = self.settings.TRANSCRIPTION_BASE_URL = self.unconnectable_url

    def get_requests(self, path=CHAT_PATH):
        """Return the received Werkzeug requests. `request.json` is the body of a chat request."""
        return [request for request, _ in self.server.log if request.path == path]


@contextmanager
def serve_model_stub(settings):
    """Point both model addresses in `settings` at a new ModelStub."""
    # A bound socket that does not listen refuses every connection.
    with StubServer("127.0.0.1", 0, threaded=True) as server, socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        settings.CHAT_BASE_URL = settings.TRANSCRIPTION_BASE_URL = server.url_for("/v1")
        settings.CHAT_MODEL = "chat-model"
        settings.TRANSCRIPTION_MODEL = "speech-model"
        settings.CHAT_API_KEY = settings.TRANSCRIPTION_API_KEY = ""
        stub = ModelStub(server, settings, f"http://127.0.0.1:{bound_socket.getsockname()[1]}/v1")
        try:
            yield stub
        finally:
            stub.test_finished.set()
