"""Turns a keyword query into a filter on `search_text` and `search_tokens`."""

from django.db.models import Q

from qiaolin.search.documents import split_bigrams
from qiaolin.search.normalizer import is_chinese, split_segments

MATCH_NOTHING = Q(pk__in=[])


def build_keyword_filter(query: str) -> Q:
    """Match rows that contain every term of `query`.

    The tokens let the GIN index find rare terms. LIKE keeps bigrams adjacent, and comes first
    because it rejects a row faster when PostgreSQL scans by date instead.
    """
    segments = split_segments(query)
    if not segments:
        return MATCH_NOTHING
    text_filter = Q()
    tokens: list[str] = []
    for segment in segments:
        if is_chinese(segment):
            text_filter &= Q(search_text__contains=segment)
            tokens += split_bigrams(segment) or [segment]
        else:
            text_filter &= Q(search_text__contains=f" {segment} ")
            tokens.append(segment)
    return text_filter & Q(search_tokens__contains=tokens)
