import pytest

from test.assistant.fakes import FakeAssistantModel
from test.inference.model_stub import serve_model_stub


@pytest.fixture
def model(monkeypatch):
    fake = FakeAssistantModel()
    monkeypatch.setattr("qiaolin.assistant.services.create_assistant_model", lambda: fake)
    return fake


@pytest.fixture
def model_stub(settings):
    with serve_model_stub(settings) as stub:
        yield stub
