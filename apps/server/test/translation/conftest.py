import pytest

from test.inference.model_stub import serve_model_stub


@pytest.fixture
def fake_providers(settings):
    settings.TRANSLATOR_BACKEND = "test.translation.fakes.FakeTranslator"
    settings.TRANSCRIBER_BACKEND = "test.translation.fakes.FakeTranscriber"


@pytest.fixture
def model_stub(settings):
    with serve_model_stub(settings) as stub:
        yield stub
