"""What a moderator can do. Each function logs one Action, and a repeated call changes nothing."""

from django.db import transaction
from django.utils import timezone

from qiaolin.accounts.locks import lock_user
from qiaolin.accounts.models import User, UserStatus
from qiaolin.answers.models import AnswerStatus
from qiaolin.answers.services import recount_threads_of, set_answer_status
from qiaolin.moderation.models import Action, ActionType, Case, CaseStatus
from qiaolin.posts.choices import PostStatus, ReviewOutcome
from qiaolin.posts.models import Post
from qiaolin.posts.services import has_active_post_capacity


@transaction.atomic
def dismiss_case(*, case: Case, moderator: User) -> None:
    """Reject the reports, and restore the content if it is hidden."""
    case = lock_case(case)
    if case.status == CaseStatus.DISMISSED:
        return
    action_type = ActionType.RESTORE if case.is_content_hidden else ActionType.DISMISS
    if case.post and case.is_content_hidden:
        restore_post(case.post)
    if case.answer:
        set_answer_status(answer=case.answer, status=AnswerStatus.VISIBLE)
    close_case(case, CaseStatus.DISMISSED)
    case.actions.create(type=action_type, moderator=moderator, member=case.author)


@transaction.atomic
def uphold_case(*, case: Case, reason: str, moderator: User) -> None:
    """Record a violation, and remove the content if it still exists."""
    case = lock_case(case)
    if case.status == CaseStatus.UPHELD:
        return
    action_type = ActionType.REMOVE if case.content else ActionType.UPHOLD
    if case.post:
        remove_post(case.post, reason)
    if case.answer:
        set_answer_status(answer=case.answer, status=AnswerStatus.REMOVED)
    close_case(case, CaseStatus.UPHELD)
    case.actions.create(type=action_type, moderator=moderator, member=case.author, reason=reason)


@transaction.atomic
def suspend_member(*, member: User, moderator: User) -> None:
    active_member = User.objects.filter(id=member.id, status=UserStatus.ACTIVE)
    if active_member.update(status=UserStatus.SUSPENDED):
        recount_threads_of(author=member)
        Action.objects.create(type=ActionType.SUSPEND, moderator=moderator, member=member)


@transaction.atomic
def reinstate_member(*, member: User, moderator: User) -> None:
    suspended_member = User.objects.filter(id=member.id, status=UserStatus.SUSPENDED)
    if suspended_member.update(status=UserStatus.ACTIVE):
        recount_threads_of(author=member)
        Action.objects.create(type=ActionType.REINSTATE, moderator=moderator, member=member)


def lock_case(case: Case) -> Case:
    """Reload `case` after locking its author, its post and itself, the order of every write."""
    if case.author:
        lock_user(case.author)
    if post_id := (case.answer.post_id if case.answer else case.post_id):
        # Unlike lock_post, this tolerates a post that was deleted since `case` was read.
        Post.objects.select_for_update().filter(id=post_id).first()
    return Case.objects.select_for_update().get(id=case.id)


def close_case(case: Case, status: CaseStatus) -> None:
    case.status = status
    case.save(update_fields=["status"])
    case.reports.update(is_reviewed=True)
    if content := case.content:
        content.report_count = 0
        content.save(update_fields=["report_count"])


def restore_post(post: Post) -> None:
    """List `post` again, or close it if it has ended or its owner is at the active limit."""
    now = timezone.now()
    if post.closed_at or post.expires_at <= now:
        post.status = PostStatus.CLOSED
    elif has_active_post_capacity(post.owner):
        post.status = PostStatus.ACTIVE
    else:
        post.status = PostStatus.CLOSED
        post.closed_at = now
    post.review_outcome = ReviewOutcome.RESTORED
    post.removal_reason = None
    post.save(update_fields=["status", "closed_at", "review_outcome", "removal_reason"])


def remove_post(post: Post, reason: str) -> None:
    post.status = PostStatus.REMOVED
    post.review_outcome = ReviewOutcome.REMOVAL_CONFIRMED
    post.removal_reason = reason
    post.save(update_fields=["status", "review_outcome", "removal_reason"])
