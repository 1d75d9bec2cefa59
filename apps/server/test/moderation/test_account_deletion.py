from qiaolin.moderation.models import Action, Report
from test.answers.factories import AnswerFactory
from test.factories import JobFactory
from test.moderation.helpers import (
    get_case_page,
    is_post_listed,
    open_case,
    send_reply_report,
    send_report,
    uphold_case,
)


def test_deletion_erases_every_copy_of_the_users_text(user, user_client):
    open_case(JobFactory(owner=user))
    open_case(AnswerFactory(author=user))
    send_reply_report(user_client)

    user_client.delete("/account")

    assert not Report.objects.exists()


def test_deletion_keeps_the_action_log(moderator_client, user, user_client):
    uphold_case(moderator_client, open_case(JobFactory(owner=user)))

    user_client.delete("/account")

    assert list(Action.objects.values_list("type", "case")) == [("remove", None)]


def test_report_of_a_deleted_account_stays_in_its_case_anonymously(moderator_client, user_client):
    send_report(user_client, JobFactory())

    user_client.delete("/account")

    report = Report.objects.get()
    assert report.reporter is None
    assert "Deleted account" in get_case_page(moderator_client, report.case)


def test_report_of_a_deleted_account_does_not_count_toward_hiding(guest_client, user_client):
    post = JobFactory()
    send_report(user_client, post)
    user_client.delete("/account")

    open_case(post, report_count=2)

    assert is_post_listed(guest_client, post)
