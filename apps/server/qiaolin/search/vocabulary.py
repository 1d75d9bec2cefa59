"""Reads synonym_groups.toml and stop_words.toml."""

import tomllib
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any

from qiaolin.search.inflection import expand_spanish_genders, pluralize_english, pluralize_spanish

GENERAL_SECTION = "general"


@dataclass(frozen=True)
class SynonymGroup:
    id: str
    # A post category, or GENERAL_SECTION.
    section: str
    words: tuple[str, ...]
    # Generated forms. They yield to a word that any group lists.
    plurals: tuple[str, ...] = ()
    # Narrower words, whose groups a search for this group also finds.
    included_words: tuple[str, ...] = ()


@dataclass(frozen=True)
class StopWords:
    words: tuple[str, ...]
    characters: str
    protected_words: tuple[str, ...]


def read_data_file(name: str) -> dict[str, Any]:
    return tomllib.loads(Path(__file__).with_name(name).read_text("utf-8"))


def load_synonym_groups() -> list[SynonymGroup]:
    return [
        parse_synonym_group(entry, group_id=group_id, section=section)
        for section, entries in read_data_file("synonym_groups.toml").items()
        for group_id, entry in entries.items()
    ]


def parse_synonym_group(
    entry: dict[str, list[str]], *, group_id: str, section: str
) -> SynonymGroup:
    english = entry.get("en", [])
    spanish = [form for word in entry.get("es", []) for form in expand_spanish_genders(word)]
    return SynonymGroup(
        id=group_id,
        section=section,
        words=(*entry["zh"], *english, *spanish, *entry.get("other", [])),
        plurals=(*map(pluralize_english, english), *map(pluralize_spanish, spanish)),
        included_words=tuple(entry.get("includes", [])),
    )


@cache
def load_stop_words() -> StopWords:
    data = read_data_file("stop_words.toml")
    return StopWords(
        words=tuple(word for words in data["words"].values() for word in words),
        characters="".join(data["characters"]),
        protected_words=tuple(data["protected"]),
    )
