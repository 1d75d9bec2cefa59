import factory

from qiaolin.answers.models import Answer
from qiaolin.answers.services import update_answer_counts
from test.factories import HelpFactory, UserFactory


class AnswerFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Answer

    post = factory.SubFactory(HelpFactory)
    author = factory.SubFactory(UserFactory)
    body = "缅街的社区诊所有讲普通话的医生。"

    @classmethod
    def _create(cls, model_class, **fields):
        answer = model_class.objects.create(**fields)
        update_answer_counts([answer.post_id])
        return answer
