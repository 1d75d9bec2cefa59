from typing import Any

from django.db import transaction
from django.utils import timezone

from qiaolin.accounts.locks import lock_user
from qiaolin.accounts.models import User
from qiaolin.cities.catalog import get_city
from qiaolin.common.errors import ApiError, ErrorCode
from qiaolin.common.quotas import Quota, consume_quota
from qiaolin.photos.services import attach_photos, discard_photos
from qiaolin.posts.choices import PostStatus
from qiaolin.posts.indexing import index_post
from qiaolin.posts.models import Post
from qiaolin.posts.rules import POST_LIFETIME
from qiaolin.posts.validation import apply_detail_defaults, validate_post

MAX_ACTIVE_POST_COUNT = 20
DAILY_POST_QUOTA = Quota("posts", limit=10, error_code=ErrorCode.DAILY_POST_LIMIT)


@transaction.atomic
def create_post(*, owner: User, fields: dict[str, Any], idempotency_key: str | None = None) -> Post:
    lock_user(owner)
    if idempotency_key and (
        existing := owner.posts.filter(idempotency_key=idempotency_key).first()
    ):
        return existing

    now = timezone.now()
    post = Post(
        owner=owner, created_at=now, updated_at=now, expires_at=now + POST_LIFETIME, **fields
    )
    post.idempotency_key = idempotency_key
    post.currency = get_city(post.city_id).currency
    prepare_post(post)
    check_active_post_limit(owner)
    consume_quota(DAILY_POST_QUOTA, subject=owner.id)
    attach_photos(uploader=owner, keys=post.photos)
    post.save(force_insert=True)
    return post


@transaction.atomic
def update_post(*, post: Post, changes: dict[str, Any]) -> Post:
    post = lock_post(post)
    check_not_removed(post)
    previous_photos = set(post.photos)
    if changes.get("city_id", post.city_id) != post.city_id:
        post.currency = get_city(changes["city_id"]).currency
        post.district = None
    for name, value in changes.items():
        setattr(post, name, value)
    prepare_post(post)
    attach_photos(uploader=post.owner, keys=set(post.photos) - previous_photos)
    discard_photos(keys=previous_photos - set(post.photos))
    post.updated_at = timezone.now()
    post.save()
    return post


@transaction.atomic
def close_post(*, post: Post) -> Post:
    post = lock_post(post)
    check_not_removed(post)
    if post.is_active:
        post.status = PostStatus.CLOSED
        post.closed_at = post.updated_at = timezone.now()
        post.save(update_fields=["status", "closed_at", "updated_at"])
    return post


@transaction.atomic
def renew_post(*, post: Post) -> Post:
    lock_user(post.owner)
    post = lock_post(post)
    check_not_removed(post)
    if not post.is_active:
        check_active_post_limit(post.owner)
    post.status = PostStatus.ACTIVE
    post.closed_at = None
    post.updated_at = timezone.now()
    post.expires_at = post.updated_at + POST_LIFETIME
    post.save(update_fields=["status", "closed_at", "updated_at", "expires_at"])
    return post


@transaction.atomic
def delete_post(*, post: Post) -> None:
    post = lock_post(post)
    discard_photos(keys=post.photos)
    post.delete()


def close_expired_posts() -> None:
    # expires_at has no index: the planner would prefer it to the city indexes in every search.
    expired = Post.objects.filter(status=PostStatus.ACTIVE, expires_at__lte=timezone.now())
    expired.update(status=PostStatus.CLOSED)


def prepare_post(post: Post) -> None:
    apply_detail_defaults(post)
    validate_post(post)
    index_post(post)


def lock_post(post: Post) -> Post:
    """Reload `post` under a row lock. To avoid deadlocks, call `lock_user` before this."""
    return Post.objects.select_related("owner").select_for_update(of=("self",)).get(id=post.id)


def check_not_removed(post: Post) -> None:
    if post.status == PostStatus.REMOVED:
        raise ApiError(ErrorCode.POST_REMOVED, "A removed post can only be deleted.")


def has_active_post_capacity(owner: User) -> bool:
    return Post.objects.filter(owner=owner).filter_active().count() < MAX_ACTIVE_POST_COUNT


def check_active_post_limit(owner: User) -> None:
    if not has_active_post_capacity(owner):
        raise ApiError(
            ErrorCode.ACTIVE_POST_LIMIT,
            f"A user may have at most {MAX_ACTIVE_POST_COUNT} active posts.",
        )
