import uuid
from typing import Self

from django.db import models
from django.db.models import Q
from django.utils import timezone

from qiaolin.accounts.models import User
from qiaolin.accounts.visibility import build_visible_author_filter
from qiaolin.common.idempotency import MAX_IDEMPOTENCY_KEY_LENGTH
from qiaolin.posts.models import Post

MAX_ANSWER_LENGTH = 1000


class AnswerStatus(models.TextChoices):
    VISIBLE = "visible"
    REMOVED = "removed"


class AnswerQuerySet(models.QuerySet["Answer"]):
    def filter_visible_to(self, viewer: User | None) -> Self:
        """Drop removed answers, and those of suspended authors and authors that `viewer` blocks."""
        has_visible_author = build_visible_author_filter("author", viewer)
        return self.filter(has_visible_author, status=AnswerStatus.VISIBLE)

    def filter_unread_by(self, asker: User) -> Self:
        return self.filter_visible_to(asker).filter(post__owner=asker, is_unread=True)


class Answer(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    post = models.ForeignKey(Post, models.CASCADE, related_name="answers", db_index=False)
    author = models.ForeignKey(User, models.PROTECT, related_name="answers")
    body = models.CharField(max_length=MAX_ANSWER_LENGTH)
    status = models.CharField(max_length=10, choices=AnswerStatus, default=AnswerStatus.VISIBLE)
    report_count = models.PositiveIntegerField(default=0)
    # True until the post's owner opens the thread.
    is_unread = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)
    idempotency_key = models.CharField(max_length=MAX_IDEMPOTENCY_KEY_LENGTH, null=True)

    objects = AnswerQuerySet.as_manager()

    class Meta:
        constraints = (
            models.CheckConstraint(name="answer_body_not_empty", condition=~Q(body="")),
            models.CheckConstraint(
                name="answer_status", condition=Q(status__in=AnswerStatus.values)
            ),
            models.UniqueConstraint(
                name="answer_idempotency_key",
                fields=["author", "post", "idempotency_key"],
                condition=Q(idempotency_key__isnull=False),
            ),
        )
        indexes = (
            models.Index(name="answer_thread", fields=["post", "created_at", "id"]),
            models.Index(name="answer_unread", fields=["post"], condition=Q(is_unread=True)),
        )

    def __str__(self) -> str:
        return self.body
