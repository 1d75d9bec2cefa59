from collections.abc import Collection
from uuid import UUID

from django.db import transaction

from qiaolin.posts import labels
from qiaolin.posts.choices import RentalType
from qiaolin.posts.models import Post
from qiaolin.search.documents import build_search_document

REINDEX_BATCH_SIZE = 200


def index_post(post: Post) -> None:
    """Set the search columns of `post` from its content. The caller saves it."""
    # One language is enough: a label's translations are in the same synonym group.
    label_texts = [label.zh for label in get_searchable_labels(post)]
    document = build_search_document(
        f"{post.title}\n{post.body}",
        labels=[*label_texts, post.district] if post.district else label_texts,
        category=post.category,
        city_id=post.city_id,
    )
    post.search_text = document.text
    post.search_tokens = document.tokens


def get_searchable_labels(post: Post) -> list[labels.Label]:
    # The database computes `post.subtype`, so an unsaved post lacks it.
    subtype = post.job_type or post.rental_type or post.item_category
    result = [labels.CATEGORY_LABELS[post.category]]
    if subtype:
        result.append(labels.SUBTYPE_LABELS[subtype])
    if post.category in labels.LISTING_TYPE_LABELS:
        result.append(labels.LISTING_TYPE_LABELS[post.category][post.listing_type])
    if post.employment:
        result.append(labels.EMPLOYMENT_LABELS[post.employment])
    if post.includes_lodging:
        result.append(labels.LODGING_LABEL)
    # A search for 一房 asks for a whole home, not for one room of a shared one.
    if post.bedrooms is not None and post.rental_type != RentalType.SHARED:
        result.append(labels.build_bedrooms_label(post.bedrooms))
    if post.condition:
        result.append(labels.CONDITION_LABELS[post.condition])
    if post.price == 0:
        result.append(labels.FREE_LABEL)
    return result


def reindex_posts(*, batch_size: int = REINDEX_BATCH_SIZE) -> int:
    """Rebuild the search columns of every post, and return the number of changed rows."""
    all_ids = Post.objects.order_by("id").values_list("id", flat=True)
    changed_count = 0
    post_ids = list(all_ids[:batch_size])
    while post_ids:
        changed_count += reindex_batch(post_ids)
        post_ids = list(all_ids.filter(id__gt=post_ids[-1])[:batch_size])
    return changed_count


@transaction.atomic
def reindex_batch(post_ids: Collection[UUID]) -> int:
    """The row locks keep a concurrent edit from being overwritten with its old text's tokens."""
    changed_posts = []
    for post in Post.objects.filter(id__in=post_ids).order_by("id").select_for_update(no_key=True):
        previous_columns = (post.search_text, post.search_tokens)
        index_post(post)
        if (post.search_text, post.search_tokens) != previous_columns:
            changed_posts.append(post)
    return Post.objects.bulk_update(changed_posts, ["search_text", "search_tokens"])
