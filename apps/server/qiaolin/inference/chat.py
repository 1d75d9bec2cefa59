"""OpenAI-compatible chat completions, as Ollama, llama.cpp and vLLM serve them."""

from collections.abc import Mapping, Sequence

from django.conf import settings

from qiaolin.inference.errors import InferenceError
from qiaolin.inference.text import remove_unencodable_characters
from qiaolin.inference.transport import post_to_model

REASONING_START_TAG = "<think>"
REASONING_END_TAG = "</think>"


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
    reply = strip_reasoning(extract_content(completion), messages).strip()
    if not reply:
        raise InferenceError("The reply is empty.")
    return reply


def extract_content(completion: object) -> str:
    match completion:
        case {"choices": [{"finish_reason": "stop", "message": {"content": str(content)}}, *_]}:
            return remove_unencodable_characters(content)
        case {"choices": [{"finish_reason": "length"}, *_]}:
            raise InferenceError("The reply was cut off at max_tokens or the context size.")
    raise InferenceError("The response is not a finished chat completion.")


def strip_reasoning(content: str, messages: Sequence[Mapping[str, str]]) -> str:
    _, end_tag, reply = content.partition(REASONING_END_TAG)
    if content.lstrip().startswith(REASONING_START_TAG):
        return reply
    # Some chat templates supply the start tag, so a lone end tag counts unless it is the user's.
    is_quoted = any(REASONING_END_TAG in message["content"] for message in messages)
    return reply if end_tag and not is_quoted else content
