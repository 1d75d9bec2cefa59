"""Turns a keyword query into conditions on `search_text` and `search_tokens`."""

from dataclasses import dataclass

from django.db.models import Q

from qiaolin.search.documents import split_bigrams
from qiaolin.search.lexicon import load_lexicon
from qiaolin.search.normalizer import is_chinese
from qiaolin.search.terms import split_query_terms


@dataclass(frozen=True)
class KeywordFilter:
    # Decides whether a row contains every term.
    by_text: Q
    # Lets the GIN index find the candidates. It ignores the order of bigrams.
    by_tokens: Q


def build_keyword_filter(query: str, *, city_id: str) -> KeywordFilter | None:
    """Return None for a query without a term. `city_id` selects the known district names."""
    by_text = Q()
    tokens: list[str] = []
    for term in split_query_terms(query, load_lexicon(city_id)):
        if is_chinese(term):
            by_text &= Q(search_text__contains=term)
            tokens += split_bigrams(term) or [term]
        else:
            by_text &= Q(search_text__contains=f" {term} ")
            tokens.append(term)
    return KeywordFilter(by_text, by_tokens=Q(search_tokens__contains=tokens)) if tokens else None
