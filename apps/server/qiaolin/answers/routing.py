from typing import Any

from channels.security.websocket import WebsocketDenier

from qiaolin.answers.consumers import ThreadConsumer


async def websocket_application(scope: Any, receive: Any, send: Any) -> None:
    """Serve `/ws` to any Origin, since no cookie authenticates a socket. Refuse other paths."""
    consumer_class = ThreadConsumer if scope["path"] == "/ws" else WebsocketDenier
    await consumer_class.as_asgi()(scope, receive, send)
