"""Translation and transcription. Nothing here stores or logs audio or text."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from qiaolin.common.database import release_connection
from qiaolin.common.errors import ApiError, ErrorCode
from qiaolin.inference.errors import InferenceError
from qiaolin.translation import audio
from qiaolin.translation.languages import TranslationLanguage, convert_script
from qiaolin.translation.providers import create_transcriber, create_translator

logger = logging.getLogger(__name__)

MAX_TEXT_LENGTH = 2500


@dataclass(frozen=True)
class SpeechTranslation:
    transcript: str
    translation: str


def translate_text(*, text: str, source: TranslationLanguage, target: TranslationLanguage) -> str:
    """Translate `text`. Within one language, or between the Chinese scripts, no model is called."""
    if source.iso_code != target.iso_code:
        with convert_inference_error():
            text = create_translator().translate_text(text=text, source=source, target=target)
    return convert_script(text, target)


def translate_speech(
    *, clip: bytes, source: TranslationLanguage, target: TranslationLanguage
) -> SpeechTranslation:
    transcript = transcribe_clip(clip=clip, language=source)
    translation = translate_text(text=transcript, source=source, target=target)
    return SpeechTranslation(transcript=transcript, translation=translation)


def transcribe_clip(*, clip: bytes, language: TranslationLanguage) -> str:
    release_connection()
    pcm = audio.decode_clip(clip)
    # A speech model invents text for silence.
    if audio.is_silent(pcm):
        raise ApiError(ErrorCode.SPEECH_NOT_DETECTED, "audio is silent.")
    with convert_inference_error():
        transcript = create_transcriber().transcribe_speech(
            wav=audio.encode_wav(pcm), language=language
        )
        # No one says this much in a minute; the model is repeating itself.
        if len(transcript) > MAX_TEXT_LENGTH:
            raise InferenceError(f"The transcript exceeds {MAX_TEXT_LENGTH} characters.")
    if not any(character.isalnum() for character in transcript):
        raise ApiError(ErrorCode.SPEECH_NOT_DETECTED, "audio holds no words.")
    return convert_script(transcript, language)


@contextmanager
def convert_inference_error() -> Iterator[None]:
    try:
        yield
    except InferenceError as error:
        logger.warning("Translation unavailable: %s", error)
        raise ApiError(ErrorCode.TRANSLATION_UNAVAILABLE, "The model call failed.") from error
