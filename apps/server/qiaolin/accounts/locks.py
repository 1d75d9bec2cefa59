from qiaolin.accounts.models import User, UserStatus
from qiaolin.common.errors import ApiError, ErrorCode


def lock_user(user: User) -> None:
    """Serialize the writes of `user` until commit, and refuse them once the account is deleted."""
    locked_user = User.objects.select_for_update(no_key=True).only("status").get(id=user.id)
    if locked_user.status == UserStatus.DELETED:
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, "The account is deleted.")
