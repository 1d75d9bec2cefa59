import pytest

from test.factories import ItemFactory, JobFactory, RentalFactory
from test.search.matching import search_titles

TITLE = "详情请电"


@pytest.mark.parametrize(
    ("query", "factory", "fields"),
    [
        ("仓库", JobFactory, {"job_type": "warehouse"}),
        ("Warehouse", JobFactory, {"job_type": "warehouse"}),
        ("Almacén", JobFactory, {"job_type": "warehouse"}),
        ("半工", JobFactory, {"employment": "parttime"}),
        ("包住", JobFactory, {"includes_lodging": True}),
        ("求职", JobFactory, {"listing_type": "request"}),
        ("八大道", JobFactory, {"district": "Sunset Park"}),
        ("皇后区", JobFactory, {"district": "Flushing"}),
        ("queens", JobFactory, {"district": "Other Queens"}),
        ("两房", RentalFactory, {"rental_type": "whole", "bedrooms": 2}),
        ("studio", RentalFactory, {"rental_type": "whole", "bedrooms": 0}),
        ("muebles", ItemFactory, {"item_category": "furniture"}),
        ("九成新", ItemFactory, {"condition": "likenew"}),
        ("gratis", ItemFactory, {"price": 0}),
    ],
)
def test_query_finds_post_by_field(guest_client, query, factory, fields):
    factory(title=TITLE, **fields)

    assert search_titles(guest_client, query) == [TITLE]


@pytest.mark.parametrize(
    ("query", "factory", "fields"),
    [
        ("waiter", JobFactory, {"job_type": "restaurant"}),
        ("招聘", JobFactory, {"listing_type": "request"}),
        ("长岛", JobFactory, {"district": "Long Island City"}),
        ("一房", RentalFactory, {"rental_type": "shared", "bedrooms": 1}),
        ("全新", ItemFactory, {"condition": "likenew"}),
        ("car", ItemFactory, {"item_category": "vehicle"}),
    ],
)
def test_query_does_not_find_post_by_field(guest_client, query, factory, fields):
    factory(title=TITLE, **fields)

    assert search_titles(guest_client, query) == []
