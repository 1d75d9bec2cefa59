"""Builds the two indexed columns of a post."""

from dataclasses import dataclass
from itertools import pairwise

from qiaolin.search.normalizer import is_chinese, split_segments


@dataclass(frozen=True)
class SearchDocument:
    # Segments, each with a space on both sides, so that LIKE can match a whole word.
    text: str
    # Words, Chinese bigrams and single Chinese characters.
    tokens: list[str]


def build_search_document(text: str) -> SearchDocument:
    segments = split_segments(text)
    tokens: set[str] = set()
    for segment in segments:
        tokens.update([*segment, *split_bigrams(segment)] if is_chinese(segment) else [segment])
    return SearchDocument(text=f" {' '.join(segments)} ", tokens=sorted(tokens))


def split_bigrams(segment: str) -> list[str]:
    return [first + second for first, second in pairwise(segment)]
