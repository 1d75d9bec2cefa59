"""Turns a keyword query into what `search_text` and `search_tokens` must contain."""

from dataclasses import dataclass

from qiaolin.search.documents import split_bigrams
from qiaolin.search.lexicon import load_lexicon
from qiaolin.search.normalizer import is_chinese
from qiaolin.search.terms import split_query_terms


@dataclass(frozen=True)
class KeywordFilter:
    # A row matches if its text contains all of these.
    substrings: list[str]
    # These let the GIN index find the candidates. They ignore the order of bigrams.
    tokens: list[str]


def build_keyword_filter(query: str, *, city_id: str) -> KeywordFilter | None:
    """Return None for a query without a term. `city_id` selects the known district names."""
    substrings: list[str] = []
    tokens: list[str] = []
    for term in split_query_terms(query, load_lexicon(city_id)):
        if is_chinese(term):
            substrings.append(term)
            tokens += split_bigrams(term) or [term]
        else:
            substrings.append(f" {term} ")
            tokens.append(term)
    return KeywordFilter(substrings, tokens) if tokens else None
