from django.db import transaction
from django.utils import timezone

from qiaolin.accounts.locks import lock_user
from qiaolin.accounts.models import User
from qiaolin.answers.models import Answer, AnswerStatus
from qiaolin.answers.services import set_answer_status
from qiaolin.common.errors import ApiError, ErrorCode
from qiaolin.common.quotas import Quota, consume_quota
from qiaolin.moderation.models import Case, CaseStatus, ContentKind
from qiaolin.moderation.snapshots import Snapshot, take_snapshot
from qiaolin.posts.choices import PostStatus
from qiaolin.posts.models import Post
from qiaolin.posts.services import lock_post

HIDING_REPORT_COUNT = 3
DAILY_REPORT_QUOTA = Quota("reports", limit=20)


@transaction.atomic
def report_post(*, post: Post, reporter: User, reason: str) -> None:
    lock_user(reporter)
    post = lock_post(post)
    case, _ = Case.objects.get_or_create(kind=ContentKind.POST, post=post, author=post.owner)
    add_report(case, reporter=reporter, reason=reason, snapshot=take_snapshot(post))
    post.report_count = count_pending_reports(case)
    if post.report_count >= HIDING_REPORT_COUNT:
        post.status = PostStatus.REMOVED
        post.review_outcome = None
    post.save(update_fields=["report_count", "status", "review_outcome"])


@transaction.atomic
def report_answer(*, answer: Answer, reporter: User, reason: str) -> None:
    lock_user(reporter)
    answer = lock_post(answer.post).answers.get(id=answer.id)
    case, _ = Case.objects.get_or_create(
        kind=ContentKind.ANSWER, answer=answer, author_id=answer.author_id
    )
    add_report(case, reporter=reporter, reason=reason, snapshot=take_snapshot(answer))
    answer.report_count = count_pending_reports(case)
    answer.save(update_fields=["report_count"])
    if answer.report_count >= HIDING_REPORT_COUNT:
        set_answer_status(answer=answer, status=AnswerStatus.REMOVED)


@transaction.atomic
def report_assistant_reply(*, message: str, reply: str, reporter: User, reason: str) -> None:
    """Open a case for `reply`. The server stores no chat, so the app supplies both texts."""
    lock_user(reporter)
    snapshot = Snapshot(message=message, body=reply)
    earlier_report = reporter.reports.filter(snapshot=snapshot).first()
    case = (
        earlier_report.case
        if earlier_report
        else Case.objects.create(kind=ContentKind.ASSISTANT_REPLY)
    )
    add_report(case, reporter=reporter, reason=reason, snapshot=snapshot)


def add_report(case: Case, *, reporter: User, reason: str, snapshot: Snapshot) -> None:
    if case.author_id == reporter.id:
        raise ApiError(ErrorCode.PERMISSION_DENIED, "An author cannot report their own content.")
    if case.reports.filter(reporter=reporter).exists():
        raise ApiError(ErrorCode.ALREADY_REPORTED, "A user can report the same content only once.")
    if case.is_content_hidden:
        raise ApiError(ErrorCode.NOT_FOUND, "The content is already hidden.")
    consume_quota(DAILY_REPORT_QUOTA, subject=reporter.id)
    case.reports.create(reporter=reporter, reason=reason, snapshot=snapshot)
    if case.status != CaseStatus.OPEN:
        case.status = CaseStatus.OPEN
        case.opened_at = timezone.now()
        case.save(update_fields=["status", "opened_at"])


def count_pending_reports(case: Case) -> int:
    """Skip reports of deleted accounts, or one person could register again and report again."""
    return case.reports.filter(is_reviewed=False, reporter__isnull=False).count()
