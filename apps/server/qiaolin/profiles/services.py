from typing import Any

from django.contrib.auth.hashers import make_password
from django.db import transaction

from qiaolin.accounts.locks import lock_user
from qiaolin.accounts.models import User, UserStatus
from qiaolin.answers.services import delete_answers_of
from qiaolin.moderation.services import delete_moderation_data_of
from qiaolin.photos.services import discard_photos
from qiaolin.sign_in.identities import delete_identities_of


@transaction.atomic
def update_account(*, user: User, changes: dict[str, Any]) -> User:
    lock_user(user)
    User.objects.filter(id=user.id).update(**changes)
    return User.objects.get(id=user.id)


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Delete the data of `user`. An anonymous row remains, for the records that refer to it."""
    lock_user(user)
    delete_answers_of(author=user)
    user.posts.all().delete()
    discard_photos(keys=list(user.photos.values_list("key", flat=True)))
    delete_moderation_data_of(user=user)
    delete_identities_of(user=user)
    user.sessions.all().delete()
    user.groups.clear()
    # Saving a new instance over the row resets every other field to its default.
    User(
        id=user.id,
        created_at=user.created_at,
        status=UserStatus.DELETED,
        password=make_password(None),
    ).save(force_update=True)
