from django.apps import AppConfig

from qiaolin.translation.languages import validate_language_setting


class TranslationConfig(AppConfig):
    name = "qiaolin.translation"

    def ready(self) -> None:
        validate_language_setting()
