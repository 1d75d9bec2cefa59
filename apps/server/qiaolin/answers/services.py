"""Every write holds the post's row lock, which keeps `Post.answer_count` exact."""

from collections.abc import Collection, Iterable
from uuid import UUID

from django.db import transaction
from django.db.models import Count, OuterRef, Subquery
from django.db.models.functions import Coalesce

from qiaolin.accounts.locks import lock_user
from qiaolin.accounts.models import User
from qiaolin.answers.events import publish_answer_created
from qiaolin.answers.models import Answer, AnswerStatus
from qiaolin.common.errors import ApiError, ErrorCode
from qiaolin.common.quotas import Quota, consume_quota
from qiaolin.posts.models import Post
from qiaolin.posts.services import check_not_removed, lock_post

DAILY_ANSWER_QUOTA = Quota("answers", limit=100)


@transaction.atomic
def create_answer(
    *, post: Post, author: User, body: str, idempotency_key: str | None = None
) -> Answer:
    """Add an answer to the help post `post`, and announce it after commit."""
    lock_user(author)
    post = lock_post(post)
    if idempotency_key and (
        existing := post.answers.filter(author=author, idempotency_key=idempotency_key).first()
    ):
        return existing

    check_accepts_answers(post)
    consume_quota(DAILY_ANSWER_QUOTA, subject=author.id)
    answer = post.answers.create(
        author=author, body=body, is_unread=author != post.owner, idempotency_key=idempotency_key
    )
    update_answer_counts([post.id])
    transaction.on_commit(lambda: publish_answer_created(answer), robust=True)
    return answer


@transaction.atomic
def set_answer_status(*, answer: Answer, status: AnswerStatus) -> None:
    lock_post(answer.post)
    Answer.objects.filter(id=answer.id).update(status=status)
    answer.status = status
    update_answer_counts([answer.post_id])


@transaction.atomic
def delete_answer(*, answer: Answer) -> None:
    lock_post(answer.post)
    answer.delete()
    update_answer_counts([answer.post_id])


@transaction.atomic
def delete_answers_of(*, author: User) -> None:
    """Delete every answer of `author`. Account deletion calls this before it deletes posts.

    The author's own posts are locked with the answered ones, in id order, so that two users who
    answered each other can delete their accounts at the same time without a deadlock.
    """
    lock_user(author)
    post_ids = {
        *author.answers.values_list("post_id", flat=True),
        *author.posts.values_list("id", flat=True),
    }
    locked_post_ids = lock_posts(post_ids)
    author.answers.all().delete()
    update_answer_counts(locked_post_ids)


@transaction.atomic
def recount_threads_of(*, author: User) -> None:
    """Update the counts of the posts that `author` answered, after a change of their status."""
    update_answer_counts(lock_posts(author.answers.values_list("post_id", flat=True)))


def lock_posts(post_ids: Iterable[UUID]) -> list[UUID]:
    posts = Post.objects.filter(id__in=post_ids).order_by("id").select_for_update()
    return list(posts.values_list("id", flat=True))


@transaction.atomic
def mark_thread_read(*, post: Post) -> None:
    lock_post(post).answers.filter(is_unread=True).update(is_unread=False)


def check_accepts_answers(post: Post) -> None:
    check_not_removed(post)
    if not post.is_active:
        raise ApiError(ErrorCode.POST_CLOSED, "A closed post takes no answers.")


def update_answer_counts(post_ids: Collection[UUID]) -> None:
    visible_answers = Answer.objects.filter(post=OuterRef("id")).filter_visible_to(None)
    visible_count = visible_answers.values("post").annotate(count=Count("*")).values("count")
    Post.objects.filter(id__in=post_ids).update(answer_count=Coalesce(Subquery(visible_count), 0))
