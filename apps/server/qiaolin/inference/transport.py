"""The one HTTP client for the operator's model servers."""

import asyncio
from http import HTTPStatus
from typing import Any

import httpx
from asgiref.sync import async_to_sync

from qiaolin.common.database import release_connection
from qiaolin.inference.errors import InferenceError

# Loading the CA bundle takes far longer than opening a connection, so every call shares it.
TLS_CONTEXT = httpx.create_ssl_context()


def post_to_model(*, url: str, api_key: str, timeout_seconds: float, **content: Any) -> object:
    """POST `content` (httpx's `json`, or `data` and `files`) and return the parsed JSON response.

    `timeout_seconds` bounds the whole call. Raises InferenceError for every failure.
    """
    headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
    release_connection()
    try:
        request = httpx.Request("POST", url, headers=headers, **content)
        response = async_to_sync(send_request)(request, timeout_seconds)
        if response.status_code != HTTPStatus.OK:
            raise InferenceError(f"The model server responded with status {response.status_code}.")
        return response.json()
    except TimeoutError:
        raise InferenceError(f"The model server exceeded {timeout_seconds} s.") from None
    except (httpx.HTTPError, httpx.InvalidURL, ValueError) as error:
        # The original error can quote the request or the response, so it is not chained.
        raise InferenceError(f"The model call failed with {type(error).__name__}.") from None


async def send_request(request: httpx.Request, timeout_seconds: float) -> httpx.Response:
    # httpx's own timeouts restart with every received byte; only cancellation gives a deadline.
    # Each call has its own client, so none waits for a pooled connection.
    async with (
        asyncio.timeout(timeout_seconds),
        httpx.AsyncClient(verify=TLS_CONTEXT, timeout=timeout_seconds, trust_env=False) as client,
    ):
        return await client.send(request)
