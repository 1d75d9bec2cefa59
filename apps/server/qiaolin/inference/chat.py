"""OpenAI-compatible chat completions, as Ollama, llama.cpp and vLLM serve them."""

import re
from collections.abc import Mapping, Sequence

from django.conf import settings

from qiaolin.inference.errors import InferenceError
from qiaolin.inference.transport import post_to_model

# A chat template may supply the opening tag itself, so that only the closing one is generated.
REASONING_PATTERN = re.compile(r"\A.*?</think>|\A\s*<think>.*", re.DOTALL)
# PostgreSQL refuses NUL, and UTF-8 cannot encode a lone surrogate.
UNENCODABLE_PATTERN = re.compile("[\x00\ud800-\udfff]")


def complete_chat(
    *,
    messages: Sequence[Mapping[str, str]],
    max_tokens: int,
    json_schema: Mapping[str, object] | None = None,
    timeout_seconds: float | None = None,
) -> str:
    """Return the model's complete, non-empty reply to `messages`, without its reasoning.

    `timeout_seconds` defaults to CHAT_TIMEOUT_SECONDS. Raises InferenceError for every failure.
    """
    if not settings.CHAT_BASE_URL:
        raise InferenceError("CHAT_BASE_URL is not set.")
    body: dict[str, object] = {
        "model": settings.CHAT_MODEL,
        "messages": messages,
        "max_tokens": max_tokens,
        "temperature": 0,
        "reasoning_effort": "none",
    }
    if json_schema is not None:
        body["response_format"] = {
            "type": "json_schema",
            "json_schema": {"name": "reply", "schema": json_schema},
        }
    completion = post_to_model(
        url=f"{settings.CHAT_BASE_URL.rstrip('/')}/chat/completions",
        api_key=settings.CHAT_API_KEY,
        timeout_seconds=timeout_seconds or settings.CHAT_TIMEOUT_SECONDS,
        json=body,
    )
    return extract_reply(completion)


def extract_reply(completion: object) -> str:
    match completion:
        case {"choices": [{"finish_reason": "stop", "message": {"content": str(content)}}, *_]}:
            reply = UNENCODABLE_PATTERN.sub("", REASONING_PATTERN.sub("", content)).strip()
        case {"choices": [{"finish_reason": "length"}, *_]}:
            raise InferenceError("The reply was cut off at max_tokens or the context size.")
        case _:
            raise InferenceError("The response is not a finished chat completion.")
    if not reply:
        raise InferenceError("The reply is empty.")
    return reply
