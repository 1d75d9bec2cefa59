import pytest

from qiaolin.public_pages.languages import get_page_language


@pytest.mark.parametrize(
    ("query", "accept_language", "expected"),
    [
        ("lang=es", "en-US,en;q=0.9", "es"),
        ("lang=fr", "en-US,en;q=0.9", "en"),
        ("", "zh-TW,zh;q=0.9,en;q=0.8", "zh"),
        ("", "fr-FR,en;q=0.5,es-419;q=0.8", "es"),
        ("", "fr-FR", "zh"),
        ("", ";;;", "zh"),
    ],
)
def test_language_comes_from_the_query_then_the_header(rf, query, accept_language, expected):
    request = rf.get(f"/?{query}", headers={"Accept-Language": accept_language})

    assert get_page_language(request) == expected
