"""The interfaces of TRANSLATOR_BACKEND and TRANSCRIBER_BACKEND."""

from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from qiaolin.translation.languages import TranslationLanguage


class Translator(Protocol):
    def translate_text(
        self, *, text: str, source: TranslationLanguage, target: TranslationLanguage
    ) -> str:
        """Return the complete translation of `text`, or raise InferenceError."""


class Transcriber(Protocol):
    def transcribe_speech(self, *, wav: bytes, language: TranslationLanguage) -> str:
        """Return the words in 16 kHz mono `wav` ("" for none), or raise InferenceError."""


def create_translator() -> Translator:
    translator: Translator = import_string(settings.TRANSLATOR_BACKEND)()
    return translator


def create_transcriber() -> Transcriber:
    transcriber: Transcriber = import_string(settings.TRANSCRIBER_BACKEND)()
    return transcriber
