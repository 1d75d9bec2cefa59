import pytest

from test.translation.requests import post_speech, post_text


@pytest.fixture(autouse=True)
def use_stand_ins(settings):
    settings.TRANSLATOR_BACKEND = "dev.translation.PhraseTableTranslator"
    settings.TRANSCRIBER_BACKEND = "dev.translation.SampleTranscriber"


def test_phrase_is_found_whatever_its_case_and_punctuation(guest_client):
    response = post_text(guest_client, "donde esta el bano", "es", "zh")

    assert response.json() == {"text": "洗手间在哪里？"}


def test_unknown_text_is_marked_as_not_translated(guest_client):
    response = post_text(guest_client, "今天下雨")

    assert response.json() == {"text": "[Not translated: no model is connected] 今天下雨"}


def test_transcript_is_marked_as_a_sample(guest_client):
    assert post_speech(guest_client).json()["transcript"].startswith("[Sample] ")
