from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from qiaolin.common.languages import UiLanguage
from qiaolin.common.serializers import CamelCaseSerializer
from qiaolin.translation.languages import TranslationLanguage, get_offered_languages
from qiaolin.translation.services import MAX_TEXT_LENGTH

SOURCES_BY_FIELD_NAME = {"from": "source", "to": "target"}


@extend_schema_field(
    {"type": "string", "enum": TranslationLanguage.values}, component_name="TranslationLanguage"
)
class LanguageField(serializers.ChoiceField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(TranslationLanguage.choices, **kwargs)

    def to_internal_value(self, data: Any) -> TranslationLanguage:
        return TranslationLanguage(super().to_internal_value(data))


class LanguagePairSerializer(CamelCaseSerializer):
    def get_fields(self) -> "dict[str, serializers.Field[Any, Any, Any, Any]]":
        # `from` is a Python keyword, so it cannot be a class attribute.
        return super().get_fields() | {
            name: LanguageField(source=source) for name, source in SOURCES_BY_FIELD_NAME.items()
        }

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        allowed_languages = get_offered_languages()
        # Dictation is in the UI language, whatever TRANSLATION_LANGUAGES lists.
        if attrs["source"] == attrs["target"]:
            allowed_languages += UiLanguage.values
        errors = {
            name: "This server does not offer the language."
            for name, source in SOURCES_BY_FIELD_NAME.items()
            if attrs[source] not in allowed_languages
        }
        if errors:
            raise serializers.ValidationError(errors, code="invalid_choice")
        return attrs


class TextInputSerializer(LanguagePairSerializer):
    text = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class SpeechInputSerializer(LanguagePairSerializer):
    audio = serializers.FileField(allow_empty_file=True)


class TextTranslationSerializer(CamelCaseSerializer):
    text = serializers.CharField()


class SpeechTranslationSerializer(CamelCaseSerializer):
    transcript = serializers.CharField()
    translation = serializers.CharField()


class LanguageListSerializer(CamelCaseSerializer):
    languages = serializers.ListField(child=LanguageField())
