"""Caps request bodies ahead of Django, whose own limit does not cover uploaded files."""

from tempfile import SpooledTemporaryFile
from typing import IO

from a2wsgi.asgi_typing import ASGIApp, HTTPRequestEvent, HTTPScope, Receive, Send

from qiaolin.common.errors import ApiError, ErrorCode
from qiaolin.common.exception_handler import build_error_response

MAX_JSON_BYTES = 256 * 1024
MAX_UPLOAD_BYTES = 10 * 1024 * 1024
UPLOAD_PATHS = {"/media", "/translate/speech"}
CHUNK_BYTES = 256 * 1024


class BodyLimitMiddleware:
    """Receives the whole body before it calls `application`, so a slow client holds no thread."""

    def __init__(self, application: ASGIApp) -> None:
        self.application = application

    async def __call__(self, scope: HTTPScope, receive: Receive, send: Send) -> None:
        max_bytes = MAX_UPLOAD_BYTES if scope["path"] in UPLOAD_PATHS else MAX_JSON_BYTES
        if int(dict(scope["headers"]).get(b"content-length", 0)) > max_bytes:
            await send_refusal(send, max_bytes)
            return

        with SpooledTemporaryFile(MAX_JSON_BYTES) as body:
            has_more_body = True
            while has_more_body:
                event = await receive()
                if event["type"] != "http.request":
                    return
                body.write(event.get("body", b""))
                if body.tell() > max_bytes:
                    await send_refusal(send, max_bytes)
                    return
                has_more_body = event.get("more_body", False)
            await self.application(set_content_length(scope, body.tell()), replay_body(body), send)


def set_content_length(scope: HTTPScope, byte_count: int) -> HTTPScope:
    """WSGI reads a body only up to Content-Length, which a chunked request lacks."""
    headers = [header for header in scope["headers"] if header[0] != b"content-length"]
    return {**scope, "headers": [*headers, (b"content-length", b"%d" % byte_count)]}


def replay_body(body: IO[bytes]) -> Receive:
    body.seek(0)

    async def receive_chunk() -> HTTPRequestEvent:
        chunk = body.read(CHUNK_BYTES)
        return {"type": "http.request", "body": chunk, "more_body": len(chunk) == CHUNK_BYTES}

    return receive_chunk


async def send_refusal(send: Send, max_bytes: int) -> None:
    error = ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"The request body exceeds {max_bytes} bytes.")
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": error.status, "headers": headers})
    await send({"type": "http.response.body", "body": build_error_response(error).content})
