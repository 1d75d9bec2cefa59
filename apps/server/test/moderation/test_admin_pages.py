import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from qiaolin.moderation.models import Case
from test.answers.factories import AnswerFactory
from test.clients import create_client
from test.factories import JobFactory, RentalFactory, UserFactory, create_photo
from test.moderation.helpers import (
    MEMBERS_URL,
    QUEUE_URL,
    dismiss_case,
    get_case_page,
    open_case,
    send_reply_report,
    send_report,
    uphold_case,
)

ACTION_LOG_URL = "/admin/moderation/action/"
MARKUP = "<script>alert(1)</script>"


def list_cases(admin_client, **parameters):
    return list(admin_client.get(QUEUE_URL, parameters).context["cl"].result_list)


def count_queries(admin_client, url):
    with CaptureQueriesContext(connection) as queries:
        assert admin_client.get(url).status_code == 200
    return len(queries)


def test_queue_puts_hidden_content_before_the_oldest_cases(moderator_client):
    older_case = open_case(JobFactory(), report_count=1)
    newer_case = open_case(JobFactory(), report_count=2)
    hidden_case = open_case(AnswerFactory())

    assert list_cases(moderator_client) == [hidden_case, older_case, newer_case]


def test_decided_case_moves_from_the_queue_to_its_status_filter(moderator_client):
    case = open_case(JobFactory())

    dismiss_case(moderator_client, case)

    assert list_cases(moderator_client) == []
    assert list_cases(moderator_client, status="dismissed") == [case]


@pytest.mark.parametrize("query", ["刷单", "33612345678"])
def test_queue_is_searchable_by_text_and_contact(moderator_client, query):
    open_case(JobFactory())
    case = open_case(JobFactory(title="在家刷单", contact_phone="+33612345678"))

    assert list_cases(moderator_client, q=query) == [case]


@pytest.mark.parametrize("url", [QUEUE_URL, MEMBERS_URL, ACTION_LOG_URL])
def test_query_count_does_not_grow_with_rows(moderator_client, url):
    open_case(JobFactory())
    expected_count = count_queries(moderator_client, url)

    open_case(AnswerFactory())
    open_case(JobFactory(), report_count=1)
    uphold_case(moderator_client, open_case(JobFactory()))

    assert count_queries(moderator_client, url) == expected_count


def test_case_page_shows_the_post(moderator_client, user):
    photo = create_photo(user)
    post = RentalFactory(owner=user, body="请先付定金", photos=[photo.key])

    page = get_case_page(moderator_client, open_case(post))

    for expected_text in (
        post.title,
        post.body,
        post.contact_phone,
        photo.key,
        "900.00 USD per month",
        "Pay before viewing",
    ):
        assert expected_text in page


def test_case_page_shows_an_answer_with_its_question(moderator_client):
    answer = AnswerFactory()

    page = get_case_page(moderator_client, open_case(answer))

    assert answer.body in page
    assert answer.post.title in page


def test_case_page_shows_an_assistant_reply_with_its_message(moderator_client, user_client):
    send_reply_report(user_client, message="找工作", reply="A rude reply")

    page = get_case_page(moderator_client, Case.objects.get())

    assert "找工作" in page
    assert "A rude reply" in page


def test_case_page_shows_the_earlier_decisions_on_the_author(moderator_client, user):
    uphold_case(moderator_client, open_case(AnswerFactory(author=user)), "offensive")

    page = get_case_page(moderator_client, open_case(JobFactory(owner=user)))

    assert "Confirmed the removal: offensive" in page


def test_unedited_post_is_shown_once(moderator_client):
    post = RentalFactory()

    assert get_case_page(moderator_client, open_case(post)).count(post.title) == 1


def test_edited_post_is_shown_as_reported_and_as_it_is_now(moderator_client, user, user_client):
    post = JobFactory(owner=user, body="先交报名费")
    case = open_case(post, report_count=1)

    user_client.patch(f"/posts/{post.id}", {"body": "正规招聘"})

    page = get_case_page(moderator_client, case)
    assert page.index("先交报名费") < page.index("Edited since") < page.index("正规招聘")


def test_deleted_post_stays_in_its_case(moderator_client, user, user_client):
    post = JobFactory(owner=user, photos=[create_photo(user).key])
    case = open_case(post)

    user_client.delete(f"/posts/{post.id}")

    page = get_case_page(moderator_client, case)
    assert post.title in page
    assert "deleted 1 photo" in page


def test_deleted_answer_can_be_upheld_against_its_author(moderator_client, user, user_client):
    answer = AnswerFactory(author=user)
    case = open_case(answer, report_count=1)
    user_client.delete(f"/answers/{answer.id}")

    uphold_case(moderator_client, case)

    member_page = moderator_client.get(f"{MEMBERS_URL}{user.id}/change/").text
    assert "Upheld the reports: scam" in member_page


@pytest.mark.parametrize(
    "url",
    [
        QUEUE_URL + "?status=upheld",
        QUEUE_URL + "{case.id}/change/",
        MEMBERS_URL,
        MEMBERS_URL + "{case.author_id}/change/",
        ACTION_LOG_URL,
    ],
)
def test_user_text_is_escaped(moderator_client, url):
    post = JobFactory(title=MARKUP, body=MARKUP, district=MARKUP, owner__display_name=MARKUP)
    send_report(create_client(UserFactory(display_name=MARKUP)), post)
    case = Case.objects.get()
    uphold_case(moderator_client, case)

    page = moderator_client.get(url.format(case=case)).text

    assert MARKUP not in page
    assert "&lt;script&gt;" in page
