"""Turns a keyword query into a filter on `search_text` and `search_tokens`."""

from django.db.models import Q

from qiaolin.search.documents import split_bigrams
from qiaolin.search.lexicon import load_lexicon
from qiaolin.search.normalizer import is_chinese
from qiaolin.search.terms import split_query_terms

MATCH_NOTHING = Q(pk__in=[])


def build_keyword_filter(query: str, *, city_id: str | None = None) -> Q:
    """Match rows that contain every term of `query`. `city_id` adds that city's district names.

    The tokens let the GIN index find rare terms. LIKE keeps bigrams adjacent, and comes first
    because it rejects a row faster when PostgreSQL scans by date instead.
    """
    terms = split_query_terms(query, load_lexicon(city_id))
    if not terms:
        return MATCH_NOTHING
    text_filter = Q()
    tokens: list[str] = []
    for term in terms:
        if is_chinese(term):
            text_filter &= Q(search_text__contains=term)
            tokens += split_bigrams(term) or [term]
        else:
            text_filter &= Q(search_text__contains=f" {term} ")
            tokens.append(term)
    return text_filter & Q(search_tokens__contains=tokens)
