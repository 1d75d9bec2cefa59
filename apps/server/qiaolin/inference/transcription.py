"""OpenAI-compatible audio transcription, as whisper.cpp, vLLM and LocalAI serve it."""

from django.conf import settings

from qiaolin.inference.errors import InferenceError
from qiaolin.inference.text import remove_unencodable_characters
from qiaolin.inference.transport import post_to_model

# The app waits 60 s for a speech turn, which also covers the upload and the translation.
TRANSCRIPTION_TIMEOUT_SECONDS = 35


def transcribe_wav(*, wav: bytes, language_code: str) -> str:
    """Return the text spoken in `wav`, which may be empty. `language_code` is ISO 639-1.

    Raises InferenceError for every failure.
    """
    if not settings.TRANSCRIPTION_BASE_URL:
        raise InferenceError("TRANSCRIPTION_BASE_URL is not set.")
    transcription = post_to_model(
        url=f"{settings.TRANSCRIPTION_BASE_URL.rstrip('/')}/audio/transcriptions",
        api_key=settings.TRANSCRIPTION_API_KEY,
        timeout_seconds=TRANSCRIPTION_TIMEOUT_SECONDS,
        data={
            "model": settings.TRANSCRIPTION_MODEL,
            "language": language_code,
            "response_format": "json",
        },
        files={"file": ("speech.wav", wav, "audio/wav")},
    )
    match transcription:
        case {"text": str(text)}:
            # whisper.cpp ends every segment with a line break.
            return " ".join(remove_unencodable_characters(text).split())
    raise InferenceError("The response is not a transcription.")
