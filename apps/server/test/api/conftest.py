import pytest

from test.answers.factories import AnswerFactory
from test.factories import HelpFactory


@pytest.fixture(autouse=True)
def use_stand_ins(settings):
    """These tests cover every route, so each outside service needs a backend that answers."""
    settings.ASSISTANT_MODEL_BACKEND = "dev.keyword_assistant.model.KeywordAssistantModel"
    settings.TRANSLATOR_BACKEND = "dev.translation.PhraseTableTranslator"
    settings.TRANSCRIBER_BACKEND = "dev.translation.SampleTranscriber"


@pytest.fixture
def path_parameters(user):
    """The ids of `user`, of their help post and of their answer to it."""
    answer = AnswerFactory(post=HelpFactory(owner=user), author=user)
    return {"user_id": str(user.id), "post_id": str(answer.post_id), "answer_id": str(answer.id)}
