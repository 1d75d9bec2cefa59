import pytest
from django.core.exceptions import ImproperlyConfigured

from qiaolin.translation.languages import validate_language_setting
from test.translation.requests import post_speech, post_text

pytestmark = pytest.mark.usefixtures("fake_providers")


def test_ten_languages_are_offered_by_default(guest_client):
    languages = guest_client.get("/translate/languages").json()["languages"]

    assert languages == ["zh", "zh-Hant", "en", "es", "fr", "it", "pt", "de", "ja", "ko"]


def test_operator_narrows_the_list(guest_client, settings):
    settings.TRANSLATION_LANGUAGES = ["zh", "it"]

    assert guest_client.get("/translate/languages").json() == {"languages": ["zh", "it"]}


@pytest.mark.parametrize("target", ["en", "tlh"])
def test_language_outside_the_list_is_refused(guest_client, settings, target):
    settings.TRANSLATION_LANGUAGES = ["zh", "it"]

    response = post_text(guest_client, source="zh", target=target)

    assert response.json()["fields"] == {"to": ["invalid_choice"]}


def test_dictation_works_in_a_ui_language_outside_the_list(guest_client, settings):
    settings.TRANSLATION_LANGUAGES = ["zh", "it"]

    assert post_speech(guest_client, source="es", target="es").status_code == 200


@pytest.mark.parametrize("languages", [["zh"], ["zh", "zh"], ["zh-CN", "en"]])
def test_unusable_setting_stops_startup(settings, languages):
    settings.TRANSLATION_LANGUAGES = languages

    with pytest.raises(ImproperlyConfigured, match="TRANSLATION_LANGUAGES"):
        validate_language_setting()
