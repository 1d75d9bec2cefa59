"""Writes the sample posts directly, so that they use none of their owners' daily quotas."""

from functools import cache
from pathlib import Path

from django.db.models import F
from django.db.models.functions import Least
from django.utils import timezone

from dev.seed.samples import SamplePost, load_sample_posts
from qiaolin.accounts.models import User
from qiaolin.moderation.reports import report_post
from qiaolin.photos import storage
from qiaolin.photos.encoding import EncodedPhoto, encode_photo
from qiaolin.photos.keys import generate_photo_key, get_thumbnail_key
from qiaolin.photos.models import Photo, PhotoStatus
from qiaolin.posts.choices import PostStatus, ReportReason
from qiaolin.posts.models import Post
from qiaolin.posts.rules import POST_LIFETIME
from qiaolin.posts.services import prepare_post

PHOTOS_DIRECTORY = Path(__file__).with_name("photos")


def seed_posts(users: dict[str, User]) -> None:
    """Create the missing sample posts, and republish those that expired since an earlier run."""
    samples = load_sample_posts()
    existing_posts = Post.objects.in_bulk([sample.id for sample in samples])
    for sample in samples:
        post = existing_posts.get(sample.id)
        if post is None:
            create_sample_post(sample, users)
        elif has_expired(post) and sample.age < POST_LIFETIME:
            republish_post(post, sample)


def has_expired(post: Post) -> bool:
    return post.effective_status == PostStatus.CLOSED and post.closed_at is None


def set_post_dates(post: Post, sample: SamplePost) -> None:
    post.created_at = post.updated_at = timezone.now() - sample.age
    post.expires_at = post.created_at + POST_LIFETIME


def create_sample_post(sample: SamplePost, users: dict[str, User]) -> None:
    owner = users[sample.owner_key]
    post = Post(
        id=sample.id,
        owner=owner,
        contact_phone=owner.default_phone,
        contact_whatsapp=owner.default_whatsapp,
        contact_wechat=owner.default_wechat,
        contact_email=owner.default_email,
        answer_count=len(sample.answers),
        **sample.fields,
    )
    post.photos = [create_sample_photo(name, owner).key for name in sample.photo_names]
    set_post_dates(post, sample)
    prepare_post(post)
    post.save(force_insert=True)
    for answer in sample.answers:
        post.answers.create(
            author=users[answer.author_key],
            body=answer.body,
            is_unread=answer.author_key != sample.owner_key,
            created_at=timezone.now() - answer.age,
        )
    for reporter_key in sample.reporter_keys:
        report_post(post=post, reporter=users[reporter_key], reason=ReportReason.SPAM)


def republish_post(post: Post, sample: SamplePost) -> None:
    previous_created_at = post.created_at
    set_post_dates(post, sample)
    post.status = PostStatus.ACTIVE
    post.save()
    offset = post.created_at - previous_created_at
    post.answers.update(created_at=Least(F("created_at") + offset, timezone.now()))


def create_sample_photo(name: str, uploader: User) -> Photo:
    key = generate_photo_key()
    encoded = encode_sample_photo(name)
    storage.write_object(key, encoded.full_size)
    storage.write_object(get_thumbnail_key(key), encoded.thumbnail)
    return Photo.objects.create(key=key, uploader=uploader, status=PhotoStatus.ATTACHED)


@cache
def encode_sample_photo(name: str) -> EncodedPhoto:
    with (PHOTOS_DIRECTORY / name).open("rb") as file:
        return encode_photo(file)
