import pytest


@pytest.fixture
def fake_providers(settings):
    settings.TRANSLATOR_BACKEND = "test.translation.fakes.FakeTranslator"
    settings.TRANSCRIBER_BACKEND = "test.translation.fakes.FakeTranscriber"
