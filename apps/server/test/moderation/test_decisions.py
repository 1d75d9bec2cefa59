from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from qiaolin.moderation.models import Action
from qiaolin.posts.models import Post
from test.answers.factories import AnswerFactory
from test.clients import get_error, run_in_parallel
from test.factories import JobFactory
from test.moderation.helpers import (
    create_admin_client,
    dismiss_case,
    get_review_state,
    is_answer_listed,
    is_post_listed,
    open_case,
    reinstate_member,
    send_report,
    suspend_member,
    uphold_case,
)


@pytest.fixture
def post(db):
    return JobFactory()


def test_restored_post_returns_to_the_list(moderator_client, guest_client, post):
    dismiss_case(moderator_client, open_case(post))

    assert is_post_listed(guest_client, post)
    assert get_review_state(post) == ("active", "restored", None)


def test_restored_answer_returns_to_the_thread(moderator_client, guest_client):
    answer = AnswerFactory()

    dismiss_case(moderator_client, open_case(answer))

    assert is_answer_listed(guest_client, answer)


@pytest.mark.parametrize("factory", [JobFactory, AnswerFactory])
def test_earlier_reports_do_not_count_after_a_restore(moderator_client, factory):
    content = factory()
    dismiss_case(moderator_client, open_case(content))

    case = open_case(content, report_count=2)

    assert (case.status, case.is_content_hidden, content.report_count) == ("open", False, 2)


def test_earlier_reporter_cannot_report_a_restored_post(moderator_client, user_client, post):
    send_report(user_client, post)
    dismiss_case(moderator_client, open_case(post, report_count=2))

    assert get_error(send_report(user_client, post)) == (409, "already_reported")


def test_three_new_reports_put_a_restored_post_under_review_again(moderator_client, post):
    dismiss_case(moderator_client, open_case(post))

    open_case(post)

    assert get_review_state(post) == ("removed", None, None)


def test_post_that_expired_under_review_is_restored_as_closed(moderator_client, post):
    case = open_case(post)
    Post.objects.update(expires_at=timezone.now() - timedelta(days=1))

    dismiss_case(moderator_client, case)

    assert get_review_state(post) == ("closed", "restored", None)


def test_post_that_its_owner_closed_is_restored_as_closed(moderator_client):
    post = JobFactory(status="closed", closed_at=timezone.now())

    dismiss_case(moderator_client, open_case(post))

    assert get_review_state(post) == ("closed", "restored", None)


def test_post_is_restored_as_closed_at_the_active_limit(moderator_client, post):
    case = open_case(post)
    JobFactory.create_batch(20, owner=post.owner)

    dismiss_case(moderator_client, case)

    assert get_review_state(post) == ("closed", "restored", None)


@pytest.mark.django_db(transaction=True)
def test_parallel_restores_cannot_exceed_the_active_limit(moderator, user):
    cases = [open_case(post) for post in JobFactory.create_batch(4, owner=user)]
    JobFactory.create_batch(19, owner=user)

    run_in_parallel([partial(dismiss_case, create_admin_client(moderator), case) for case in cases])

    assert Post.objects.filter_active().count() == 20


def test_owner_learns_nothing_of_reports_dismissed_before_hiding(moderator_client, post):
    dismiss_case(moderator_client, open_case(post, report_count=1))

    assert get_review_state(post) == ("active", None, None)


@pytest.mark.parametrize("report_count", [1, 3])
def test_owner_sees_the_reason_of_a_confirmed_removal(moderator_client, post, report_count):
    uphold_case(moderator_client, open_case(post, report_count), "spam")

    assert get_review_state(post) == ("removed", "removal_confirmed", "spam")


def test_moderator_removes_an_answer_after_one_report(moderator_client, guest_client):
    answer = AnswerFactory()

    uphold_case(moderator_client, open_case(answer, report_count=1))

    assert not is_answer_listed(guest_client, answer)


def test_removal_requires_a_reason(moderator_client, post):
    response = uphold_case(moderator_client, open_case(post), reason="")

    assert response.status_code == 400
    assert get_review_state(post) == ("removed", None, None)


def test_removal_can_be_reversed(moderator_client, post):
    case = open_case(post)
    uphold_case(moderator_client, case)

    dismiss_case(moderator_client, case)

    assert get_review_state(post) == ("active", "restored", None)


@pytest.mark.parametrize(
    ("decide_case", "report_count", "expected_type"),
    [(dismiss_case, 3, "restore"), (dismiss_case, 1, "dismiss"), (uphold_case, 3, "remove")],
)
def test_decision_is_logged_once_despite_a_double_click(
    moderator, moderator_client, post, decide_case, report_count, expected_type
):
    case = open_case(post, report_count)

    decide_case(moderator_client, case)
    decide_case(moderator_client, case)

    log = Action.objects.values_list("type", "moderator", "member", "case")
    assert list(log) == [(expected_type, moderator.id, post.owner_id, case.id)]


def test_each_change_of_a_member_status_is_logged_once(moderator_client, user):
    for change_status in (suspend_member, suspend_member, reinstate_member, reinstate_member):
        change_status(moderator_client, user)

    log = Action.objects.values_list("type", "member")
    assert list(log) == [("reinstate", user.id), ("suspend", user.id)]
