"""Stand-ins for the translation and speech models. Each marks the output that is not real."""

import json
from functools import cache
from pathlib import Path

from qiaolin.search.normalizer import split_segments
from qiaolin.translation.languages import TranslationLanguage

APP_PHRASES_PATH = Path(__file__).parents[2] / "mobile/src/features/translate/phrases/phrases.json"
GREETINGS = [
    {"zh": "你好", "en": "Hello", "es": "Hola"},
    {"zh": "早上好", "en": "Good morning", "es": "Buenos días"},
    {"zh": "谢谢", "en": "Thank you", "es": "Gracias"},
    {"zh": "再见", "en": "Goodbye", "es": "Adiós"},
]

SAMPLE_MARKER = "[Sample] "
SAMPLE_SENTENCES = {
    "zh": "我对青霉素过敏。",
    "en": "Are you allergic to any medicine?",
    "es": "¿Tiene alergia a algún medicamento?",
    "fr": "Avez-vous des allergies à des médicaments ?",
    "it": "Ha allergie a qualche farmaco?",
    "pt": "Tem alergia a algum medicamento?",
    "de": "Sind Sie gegen Medikamente allergisch?",
    "ja": "薬のアレルギーはありますか？",
    "ko": "약물 알레르기가 있으신가요?",
}


class PhraseTableTranslator:
    """Translates the app's bundled phrases, and returns any other text with a marker."""

    def translate_text(
        self, *, text: str, source: TranslationLanguage, target: TranslationLanguage
    ) -> str:
        phrase = load_phrase_table().get(build_lookup_key(text.removeprefix(SAMPLE_MARKER)), {})
        return phrase.get(target.iso_code, f"[Not translated: no model is connected] {text}")


class SampleTranscriber:
    """Returns one sentence per language, whatever was said."""

    def transcribe_speech(self, *, wav: bytes, language: TranslationLanguage) -> str:
        return SAMPLE_MARKER + SAMPLE_SENTENCES[language.iso_code]


def build_lookup_key(text: str) -> str:
    return " ".join(split_segments(text))


@cache
def load_phrase_table() -> dict[str, dict[str, str]]:
    """Map each sentence's lookup key to that sentence in every language."""
    phrases_by_topic = json.loads(APP_PHRASES_PATH.read_text(encoding="utf-8"))
    return {
        build_lookup_key(sentence): phrase
        for phrases in (GREETINGS, *phrases_by_topic.values())
        for phrase in phrases
        for sentence in phrase.values()
    }
