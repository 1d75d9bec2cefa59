"""Builds the two indexed columns of a post."""

from dataclasses import dataclass
from functools import cache
from itertools import pairwise

from qiaolin.search.concepts import Concept, merge_tokens
from qiaolin.search.lexicon import load_lexicon
from qiaolin.search.normalizer import is_chinese, split_segments, split_units


@dataclass(frozen=True)
class SearchDocument:
    # Concept tokens and segments, each between spaces, so that a search can match a whole word.
    text: str
    # Concept tokens, words, Chinese bigrams and single Chinese characters.
    tokens: list[str]


def build_search_document(
    text: str, *, labels: list[str], category: str, city_id: str
) -> SearchDocument:
    """Index `text` by its characters and its concepts, and `labels` by their concepts alone."""
    concept_tokens = find_concept_tokens(text, category, city_id).union(
        *(find_label_tokens(label, category, city_id) for label in labels)
    )
    segments = split_segments(text)
    tokens = set(concept_tokens)
    for segment in segments:
        tokens.update([*segment, *split_bigrams(segment)] if is_chinese(segment) else [segment])
    return SearchDocument(
        text=f" {' '.join([*sorted(concept_tokens), *segments])} ", tokens=sorted(tokens)
    )


def find_concept_tokens(text: str, category: str, city_id: str) -> frozenset[str]:
    return merge_tokens(
        match.meaning.get_post_tokens(category)
        for match in load_lexicon(city_id).find_matches(split_units(text))
        if isinstance(match.meaning, Concept)
    )


# Labels come from fixed lists, so this cache is bounded.
find_label_tokens = cache(find_concept_tokens)


def split_bigrams(segment: str) -> list[str]:
    return [first + second for first, second in pairwise(segment)]
