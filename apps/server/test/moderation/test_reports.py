from functools import partial

import pytest

from qiaolin.moderation.models import Case, Report
from test.answers.factories import AnswerFactory
from test.clients import create_client, get_error, run_in_parallel
from test.factories import JobFactory, UserFactory
from test.moderation.helpers import (
    get_review_state,
    is_answer_listed,
    is_post_listed,
    open_case,
    send_reply_report,
    send_report,
)


@pytest.fixture(params=[JobFactory, AnswerFactory])
def content(request, db):
    return request.param()


@pytest.mark.parametrize(("report_count", "is_listed"), [(2, True), (3, False)])
def test_third_report_hides_a_post(guest_client, report_count, is_listed):
    post = JobFactory()

    open_case(post, report_count)

    assert is_post_listed(guest_client, post) is is_listed


@pytest.mark.parametrize(("report_count", "is_listed"), [(2, True), (3, False)])
def test_third_report_hides_an_answer(guest_client, report_count, is_listed):
    answer = AnswerFactory()

    open_case(answer, report_count)

    assert is_answer_listed(guest_client, answer) is is_listed


def test_owner_sees_a_hidden_post_as_awaiting_review(db):
    post = JobFactory()

    open_case(post)

    assert get_review_state(post) == ("removed", None, None)


def test_user_reports_content_only_once(user_client, content):
    send_report(user_client, content)

    response = send_report(user_client, content, "spam")

    assert get_error(response) == (409, "already_reported")
    assert Report.objects.count() == 1


@pytest.mark.parametrize(("factory", "field"), [(JobFactory, "owner"), (AnswerFactory, "author")])
def test_author_cannot_report_their_own_content(user, user_client, factory, field):
    response = send_report(user_client, factory(**{field: user}))

    assert get_error(response) == (403, "permission_denied")
    assert not Case.objects.exists()


def test_guest_cannot_report(guest_client, content):
    assert get_error(send_report(guest_client, content)) == (401, "not_authenticated")


def test_unknown_reason_is_refused(user_client, content):
    assert get_error(send_report(user_client, content, "boring")) == (400, "validation_failed")


def test_hidden_content_cannot_be_reported(user_client, content):
    open_case(content)

    assert get_error(send_report(user_client, content)) == (404, "not_found")


def test_answer_of_a_hidden_post_cannot_be_reported(user_client):
    answer = AnswerFactory(post__status="removed")

    assert get_error(send_report(user_client, answer)) == (404, "not_found")


def test_all_kinds_share_twenty_reports_a_day(user_client):
    for index in range(19):
        send_reply_report(user_client, reply=f"Reply {index}")
    assert send_report(user_client, AnswerFactory()).status_code == 204

    response = send_report(user_client, JobFactory())

    assert get_error(response) == (429, "rate_limited")
    assert Case.objects.count() == 20


def test_user_reports_an_assistant_reply_only_once(user_client):
    send_reply_report(user_client)

    assert get_error(send_reply_report(user_client)) == (409, "already_reported")


@pytest.mark.parametrize("reply", ["", "长" * 4001, "null\0byte"], ids=["empty", "long", "null"])
def test_invalid_assistant_reply_is_refused(user_client, reply):
    assert get_error(send_reply_report(user_client, reply=reply)) == (400, "validation_failed")


@pytest.mark.django_db(transaction=True)
def test_parallel_reports_by_one_user_count_once(user, content):
    run_in_parallel([partial(send_report, create_client(user), content) for _ in range(8)])

    content.refresh_from_db()
    assert (content.report_count, Report.objects.count()) == (1, 1)


@pytest.mark.django_db(transaction=True)
def test_parallel_reports_by_many_users_hide_content_at_three(content):
    clients = [create_client(user) for user in UserFactory.create_batch(8)]

    responses = run_in_parallel([partial(send_report, client, content) for client in clients])

    content.refresh_from_db()
    assert sorted(response.status_code for response in responses) == [204] * 3 + [404] * 5
    assert (content.status, content.report_count) == ("removed", 3)


@pytest.mark.django_db(transaction=True)
def test_parallel_reports_cannot_exceed_the_daily_quota(user):
    posts = JobFactory.create_batch(25)

    run_in_parallel([partial(send_report, create_client(user), post) for post in posts])

    assert Report.objects.count() == 20
