"""Copies of reported content, which a later edit or deletion does not change."""

from typing import NotRequired, TypedDict

from qiaolin.answers.models import Answer
from qiaolin.cities.catalog import get_city
from qiaolin.posts.models import Post
from qiaolin.posts.rules import CONTACT_FIELDS


class Snapshot(TypedDict):
    body: str
    title: NotRequired[str]
    # The category, place and price of a post.
    facts: NotRequired[list[str]]
    contacts: NotRequired[list[str]]
    # Photo keys. The objects themselves are deleted with the post.
    photos: NotRequired[list[str]]
    # The user's message that an assistant reply answers.
    message: NotRequired[str]


def take_snapshot(content: Post | Answer) -> Snapshot:
    if isinstance(content, Answer):
        return Snapshot(body=content.body)
    facts = [
        content.get_category_display(),
        get_city(content.city_id).name_en,
        content.district,
        format_price(content),
    ]
    contacts = dict.fromkeys(getattr(content, name) for name in CONTACT_FIELDS)
    return Snapshot(
        title=content.title,
        body=content.body,
        facts=[fact for fact in facts if fact],
        contacts=[contact for contact in contacts if contact],
        photos=content.photos,
    )


def format_price(post: Post) -> str | None:
    if post.amount is None:
        return None
    unit = post.pay_unit or post.rent_unit
    return f"{post.amount:,.2f} {post.currency}" + (f" per {unit}" if unit else "")
