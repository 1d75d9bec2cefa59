import httpx
import pytest

from config.asgi import application
from qiaolin.common.body_limits import MAX_JSON_BYTES, MAX_UPLOAD_BYTES
from test.clients import get_error

CHUNK = b" " * 65536
LIMITS = [
    ("/posts", MAX_JSON_BYTES),
    ("/media", MAX_UPLOAD_BYTES),
    ("/translate/speech", MAX_UPLOAD_BYTES),
]


class EndlessBody:
    sent_byte_count = 0

    async def __aiter__(self):
        while True:
            self.sent_byte_count += len(CHUNK)
            yield CHUNK


async def post_body(path, body, headers=None):
    transport = httpx.ASGITransport(application)
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        return await client.post(path, content=body, headers=headers)


@pytest.mark.parametrize(("path", "max_bytes"), LIMITS)
async def test_declared_oversize_body_is_refused_unread(path, max_bytes):
    body = EndlessBody()

    response = await post_body(path, body, {"Content-Length": str(max_bytes + 1)})

    assert get_error(response) == (413, "payload_too_large")
    assert body.sent_byte_count == 0


@pytest.mark.parametrize(("path", "max_bytes"), LIMITS)
async def test_chunked_oversize_body_is_refused_at_the_limit(path, max_bytes):
    body = EndlessBody()

    response = await post_body(path, body)

    assert get_error(response) == (413, "payload_too_large")
    assert body.sent_byte_count == max_bytes + len(CHUNK)


async def test_chunked_body_at_the_limit_reaches_the_view():
    async def generate_chunks():
        content = b'{"text": "Hello", "from": "en", "to": "en"}'
        yield b" " * (MAX_JSON_BYTES - len(content))
        yield content

    response = await post_body(
        "/translate/text", generate_chunks(), {"Content-Type": "application/json"}
    )

    assert response.json() == {"text": "Hello"}
