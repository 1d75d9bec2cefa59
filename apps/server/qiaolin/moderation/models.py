from typing import Self

from django.db import models
from django.db.models import Q
from django.utils import timezone

from qiaolin.accounts.models import User
from qiaolin.answers.models import Answer, AnswerStatus
from qiaolin.posts.choices import PostStatus, ReportReason
from qiaolin.posts.models import Post


class ContentKind(models.TextChoices):
    POST = "post"
    ANSWER = "answer"
    ASSISTANT_REPLY = "assistant_reply", "Assistant reply"


class CaseStatus(models.TextChoices):
    OPEN = "open"
    DISMISSED = "dismissed"
    UPHELD = "upheld"


class ActionType(models.TextChoices):
    RESTORE = "restore", "Restored the content"
    DISMISS = "dismiss", "Dismissed the reports"
    REMOVE = "remove", "Confirmed the removal"
    UPHOLD = "uphold", "Upheld the reports"
    SUSPEND = "suspend", "Suspended the member"
    REINSTATE = "reinstate", "Reinstated the member"


class CaseQuerySet(models.QuerySet["Case"]):
    def order_by_priority(self) -> Self:
        """Put hidden content first, because its author is waiting, and then the oldest cases."""
        is_hidden = Q(post__status=PostStatus.REMOVED) | Q(answer__status=AnswerStatus.REMOVED)
        return self.order_by(models.Case(models.When(is_hidden, then=0), default=1), "opened_at")


class Case(models.Model):
    """All reports on one piece of content. It outlives the content, as the author's record."""

    kind = models.CharField(max_length=20, choices=ContentKind)
    # Both are null for an assistant reply, and after the content is deleted.
    post = models.OneToOneField(Post, models.SET_NULL, null=True, related_name="+")
    answer = models.OneToOneField(Answer, models.SET_NULL, null=True, related_name="+")
    # Null for an assistant reply.
    author = models.ForeignKey(User, models.PROTECT, null=True, related_name="cases")
    status = models.CharField(max_length=10, choices=CaseStatus, default=CaseStatus.OPEN)
    # The time of the first report since the last decision.
    opened_at = models.DateTimeField(default=timezone.now)

    objects = CaseQuerySet.as_manager()

    class Meta:
        default_permissions = ("view",)
        permissions = (("decide_case", "Can decide case"),)
        indexes = (models.Index(name="case_queue", fields=["status", "opened_at"]),)

    def __str__(self) -> str:
        return f"Case {self.pk}"

    @property
    def content(self) -> Post | Answer | None:
        return self.post or self.answer

    @property
    def is_content_hidden(self) -> bool:
        removed_statuses = (PostStatus.REMOVED, AnswerStatus.REMOVED)
        return self.content is not None and self.content.status in removed_statuses


class Report(models.Model):
    case = models.ForeignKey(Case, models.CASCADE, related_name="reports", db_index=False)
    # Null after the reporter's account is deleted.
    reporter = models.ForeignKey(User, models.PROTECT, null=True, related_name="reports")
    reason = models.CharField(max_length=10, choices=ReportReason)
    # The content at the time of the report, as a snapshots.Snapshot.
    snapshot = models.JSONField()
    # A reviewed report no longer counts toward hiding the content.
    is_reviewed = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        default_permissions = ()
        ordering = ("id",)
        constraints = (models.UniqueConstraint(name="report_unique", fields=["case", "reporter"]),)

    def __str__(self) -> str:
        return f"Report {self.pk}"


class Action(models.Model):
    """One entry of the moderation log."""

    type = models.CharField(max_length=10, choices=ActionType)
    moderator = models.ForeignKey(User, models.PROTECT, related_name="+")
    # The user whom the action affects. Null for an assistant reply.
    member = models.ForeignKey(User, models.PROTECT, null=True, related_name="+")
    case = models.ForeignKey(Case, models.SET_NULL, null=True, related_name="actions")
    reason = models.CharField(max_length=10, choices=ReportReason, null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        default_permissions = ("view",)
        ordering = ("-id",)
        verbose_name_plural = "action log"

    def __str__(self) -> str:
        description = self.get_type_display()
        return f"{description}: {self.reason}" if self.reason else description


class Member(User):
    """A user as the admin site shows one to moderators."""

    class Meta:
        proxy = True
        default_permissions = ("view",)
        permissions = (("suspend_member", "Can suspend and reinstate member"),)
