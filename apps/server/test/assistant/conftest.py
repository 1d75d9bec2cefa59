import pytest

from test.assistant.fakes import FakeAssistantModel


@pytest.fixture
def model(monkeypatch):
    fake = FakeAssistantModel()
    monkeypatch.setattr("qiaolin.assistant.services.create_assistant_model", lambda: fake)
    return fake
