"""Reads the sample posts. Each file in posts/ is named after its city's id."""

import tomllib
import uuid
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from typing import Any

from qiaolin.cities.catalog import get_city

POSTS_DIRECTORY = Path(__file__).with_name("posts")


@dataclass(frozen=True)
class SampleAnswer:
    author_key: str
    age: timedelta
    body: str


@dataclass(frozen=True)
class SamplePost:
    # Derived from the city and title, so that a later run recognizes the post.
    id: uuid.UUID
    owner_key: str
    age: timedelta
    photo_names: list[str]
    answers: list[SampleAnswer]
    reporter_keys: list[str]
    # Keyword arguments of Post.
    fields: dict[str, Any]


def load_sample_posts() -> list[SamplePost]:
    return [
        parse_sample_post(entry, city_id=path.stem)
        for path in sorted(POSTS_DIRECTORY.glob("*.toml"))
        for entry in tomllib.loads(path.read_text("utf-8"))["posts"]
    ]


def parse_sample_post(entry: dict[str, Any], *, city_id: str) -> SamplePost:
    city = get_city(city_id)
    fields = {**entry, "city_id": city.id, "currency": city.currency}
    if day_count := fields.pop("available_in_days", None):
        fields["available_from"] = city.get_local_date() + timedelta(days=day_count)
    return SamplePost(
        id=uuid.uuid5(uuid.NAMESPACE_URL, f"{city.id}/{fields['title']}"),
        owner_key=fields.pop("owner"),
        age=timedelta(**fields.pop("age")),
        photo_names=fields.pop("photos", []),
        answers=[
            SampleAnswer(answer["author"], timedelta(**answer["age"]), answer["body"])
            for answer in fields.pop("answers", [])
        ],
        reporter_keys=fields.pop("reporters", []),
        fields=fields,
    )
