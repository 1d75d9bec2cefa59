from qiaolin.answers.models import Answer, AnswerStatus
from qiaolin.answers.services import delete_answers_of, set_answer_status
from test.answers.api import get_answer_count
from test.answers.factories import AnswerFactory
from test.clients import create_client, get_error


def test_author_deletes_their_answer(user, user_client, post):
    answer = AnswerFactory(post=post, author=user)

    assert user_client.delete(f"/answers/{answer.id}").status_code == 204
    assert not Answer.objects.exists()
    assert get_answer_count(post) == 0


def test_guest_cannot_delete_an_answer(guest_client):
    answer = AnswerFactory()

    assert get_error(guest_client.delete(f"/answers/{answer.id}")) == (401, "not_authenticated")
    assert Answer.objects.exists()


def test_asker_cannot_delete_the_answer_of_another_user(post):
    answer = AnswerFactory(post=post)

    response = create_client(post.owner).delete(f"/answers/{answer.id}")

    assert get_error(response) == (403, "permission_denied")
    assert Answer.objects.exists()


def test_deleting_a_post_deletes_its_answers(post):
    AnswerFactory(post=post)

    create_client(post.owner).delete(f"/posts/{post.id}")

    assert not Answer.objects.exists()


def test_removed_answer_is_not_counted(post):
    set_answer_status(answer=AnswerFactory(post=post), status=AnswerStatus.REMOVED)

    assert get_answer_count(post) == 0


def test_restored_answer_is_counted(post):
    answer = AnswerFactory(post=post, status="removed")

    set_answer_status(answer=answer, status=AnswerStatus.VISIBLE)

    assert get_answer_count(post) == 1


def test_deleting_the_answers_of_an_author_keeps_the_others(user, post):
    AnswerFactory(post=post, author=user)
    AnswerFactory(post=post, author=user, status="removed")
    other_answer = AnswerFactory(post=post)

    delete_answers_of(author=user)

    assert list(Answer.objects.all()) == [other_answer]
    assert get_answer_count(post) == 1
