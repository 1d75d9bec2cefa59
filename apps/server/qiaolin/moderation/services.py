from uuid import UUID

from django.db import transaction
from django.db.models import Q

from qiaolin.accounts.locks import lock_user
from qiaolin.accounts.models import Block, User, UserStatus
from qiaolin.common.errors import ApiError, ErrorCode
from qiaolin.moderation.models import Case, ContentKind


@transaction.atomic
def block_user(*, blocker: User, blocked_id: UUID) -> None:
    if blocked_id == blocker.id:
        raise ApiError(ErrorCode.PERMISSION_DENIED, "A user cannot block their own account.")
    lock_user(blocker)
    blocked = User.objects.exclude(status=UserStatus.DELETED).get(id=blocked_id)
    Block.objects.get_or_create(blocker=blocker, blocked=blocked)


def unblock_user(*, blocker: User, blocked_id: UUID) -> None:
    blocker.blocks.filter(blocked_id=blocked_id).delete()


@transaction.atomic
def delete_moderation_data_of(*, user: User) -> None:
    """Delete the blocks of `user` and every copy of their text, and anonymize their reports.

    Call it after their posts and answers are locked or deleted, since a report locks in that order.
    """
    Block.objects.filter(Q(blocker=user) | Q(blocked=user)).delete()
    user.cases.all().delete()
    Case.objects.filter(kind=ContentKind.ASSISTANT_REPLY, reports__reporter=user).delete()
    user.reports.update(reporter=None)
