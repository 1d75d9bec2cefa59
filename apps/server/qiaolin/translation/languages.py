from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.db import models
from opencc import OpenCC


class TranslationLanguage(models.TextChoices):
    """BCP 47 tags. A label is the name that the model's prompt uses."""

    SIMPLIFIED_CHINESE = "zh", "Simplified Chinese"
    TRADITIONAL_CHINESE = "zh-Hant", "Traditional Chinese"
    ENGLISH = "en", "English"
    SPANISH = "es", "Spanish"
    FRENCH = "fr", "French"
    ITALIAN = "it", "Italian"
    PORTUGUESE = "pt", "Portuguese"
    GERMAN = "de", "German"
    JAPANESE = "ja", "Japanese"
    KOREAN = "ko", "Korean"

    @property
    def iso_code(self) -> str:
        """The ISO 639-1 code, which both Chinese scripts share."""
        return self.value.partition("-")[0]


SCRIPT_CONVERTERS = {
    TranslationLanguage.SIMPLIFIED_CHINESE: OpenCC("t2s"),
    # Unlike s2t, s2tw writes the forms in everyday use: 吃 and 裡, not 喫 and 裏.
    TranslationLanguage.TRADITIONAL_CHINESE: OpenCC("s2tw"),
}


def convert_script(text: str, language: TranslationLanguage) -> str:
    """Write Chinese `text` in the script of `language`. Other languages pass unchanged."""
    converter = SCRIPT_CONVERTERS.get(language)
    return str(converter.convert(text)) if converter else text


def get_offered_languages() -> list[str]:
    return list(dict.fromkeys(settings.TRANSLATION_LANGUAGES or TranslationLanguage.values))


def validate_language_setting() -> None:
    languages = get_offered_languages()
    if len(languages) < 2 or not set(languages) <= set(TranslationLanguage.values):
        raise ImproperlyConfigured(
            f"TRANSLATION_LANGUAGES is {languages}. "
            f"It must list at least two of {TranslationLanguage.values}, and nothing else."
        )
