"""Serves HTTP and WebSockets under uvicorn.

Every view is synchronous, so HTTP runs through Django's WSGI handler on long-lived threads. Its
ASGI handler would start a thread for each request and switch to it twice for each middleware.
"""

import os
from typing import cast

from a2wsgi import WSGIMiddleware
from a2wsgi.asgi_typing import Receive, Scope, Send
from a2wsgi.wsgi_typing import WSGIApp
from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# a2wsgi types the WSGI environment as a TypedDict, and Django as a dict.
django_application = cast(WSGIApp, get_wsgi_application())

# These modules import models, which the line above has loaded.
from qiaolin.answers.routing import websocket_application  # noqa: E402
from qiaolin.common.body_limits import BodyLimitMiddleware  # noqa: E402

# A route that waits on an outside service has threads of its own, so it cannot starve the others.
THREAD_COUNT_BY_PATH_PREFIX = {
    "/assistant": 100,
    "/translate": 100,
    "/auth": 20,
    "/media/": 20,
    "/media": 4,
    "": 20,
}

http_applications = {
    path_prefix: BodyLimitMiddleware(WSGIMiddleware(django_application, workers=thread_count))
    for path_prefix, thread_count in THREAD_COUNT_BY_PATH_PREFIX.items()
}


async def application(scope: Scope, receive: Receive, send: Send) -> None:
    if scope["type"] == "websocket":
        await websocket_application(scope, receive, send)
    elif scope["type"] == "http":
        path_prefix = next(filter(scope["path"].startswith, http_applications))
        await http_applications[path_prefix](scope, receive, send)
