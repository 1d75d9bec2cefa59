import pytest

from test.factories import HelpFactory
from test.search.matching import search_titles


@pytest.mark.parametrize(
    ("query", "title"),
    [
        ("炒锅", "誠請炒鍋師傅"),
        ("床", "搬家出双人床"),
        ("中餐", "中歺馆请人"),
        ("企台", "请熟手企枱"),
        ("ＩＰＨＯＮＥ", "出iphone13手机"),
        ("iphone 13", "出iphone13手机"),
        ("habitacion", "Habitación en Usera"),
        ("3楼", "3️⃣楼单间出租"),
        ("沙发 自取", "搬家出沙发，自取"),
    ],
)
def test_query_finds_title(guest_client, query, title):
    HelpFactory(title=title)

    assert search_titles(guest_client, query) == [title]


@pytest.mark.parametrize(
    ("query", "title"),
    [
        ("car", "Baby carrier"),
        ("沙发 冰箱", "搬家出沙发"),
        ("红木桌", "红木椅和实木桌"),
        ("%？", "搬家出沙发"),
    ],
)
def test_query_does_not_find_title(guest_client, query, title):
    HelpFactory(title=title)

    assert search_titles(guest_client, query) == []


def test_query_matches_body(guest_client):
    HelpFactory(title="Sunny room", body="With a balcony.")

    assert search_titles(guest_client, "balcony") == ["Sunny room"]
