"""Loads vocabulary.toml, and finds its words and a city's districts in a message."""

import re
import tomllib
from dataclasses import dataclass, field
from functools import cache
from pathlib import Path
from typing import Any, Literal

from qiaolin.cities.catalog import CityRecord
from qiaolin.search.normalizer import normalize_text

VOCABULARY = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))

Cue = Literal[
    # An instruction to write a post, which is no part of its title.
    "post",
    # The wording of a listing ("for rent"). It means a draft unless a search cue is present.
    "offer",
    "search",
    "list_mine",
    "close",
    "greeting",
    "thanks",
    "minimum",
    "maximum",
    "whatsapp",
    "filler",
]


@dataclass(frozen=True)
class Term:
    words: str
    cue: Cue | None = None
    category: str | None = None
    unit: str | None = None
    is_decisive: bool = False
    is_keyword: bool = False
    fields: dict[str, Any] = field(default_factory=dict)


@dataclass(frozen=True)
class TermMatch:
    term: Term
    word: str
    start: int
    end: int


def find_terms(normalized_text: str, city: CityRecord) -> list[TermMatch]:
    pattern, terms_by_word = compile_vocabulary(city)
    return [
        TermMatch(terms_by_word[match["word"]], match["word"], *match.span())
        for match in pattern.finditer(normalized_text)
    ]


@cache
def compile_vocabulary(city: CityRecord) -> tuple[re.Pattern[str], dict[str, Term]]:
    terms = [Term(**entry) for entry in VOCABULARY["terms"]]
    for district in city.districts:
        words = ", ".join([district.name, district.name_zh, *district.aliases])
        terms.append(Term(words, fields={"district": district.name}))
    terms_by_word = {
        word: term for term in terms for word in normalize_text(term.words).split(", ")
    }

    alternatives = "|".join(map(re.escape, sorted(terms_by_word, key=len, reverse=True)))
    # Chinese has no spaces, so a boundary is required only between two letters or two digits.
    boundary = r"(?!(?<=[a-z])[a-z]|(?<=\d)\d)"
    return re.compile(rf"{boundary}(?P<word>{alternatives})(?:e?s)?{boundary}"), terms_by_word
