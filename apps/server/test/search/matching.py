from qiaolin.search.documents import build_search_document
from qiaolin.search.queries import build_keyword_filter
from test.clients import get_titles


def search_titles(client, query, city_id="us-new-york"):
    return get_titles(client.get("/posts", {"cityId": city_id, "q": query}))


def is_match(query, text, *, category="help", city_id="es-seville"):
    """Evaluate the keyword filter in memory, for sweeps that are too large for HTTP."""
    keyword_filter = build_keyword_filter(query, city_id=city_id)
    if keyword_filter is None:
        return False
    document = build_search_document(text, labels=[], category=category, city_id=city_id)
    has_substrings = all(substring in document.text for substring in keyword_filter.substrings)
    return has_substrings and set(keyword_filter.tokens) <= set(document.tokens)
