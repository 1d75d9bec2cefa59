from datetime import timedelta

import pytest
from django.utils import timezone

from test.clients import get_error, get_titles
from test.factories import ItemFactory, JobFactory, RentalFactory


def list_posts(client, **parameters):
    return client.get("/posts", {"cityId": "us-new-york", **parameters})


def test_list_shows_only_the_requested_city(guest_client):
    JobFactory(title="In New York")
    JobFactory(title="In Madrid", city_id="es-madrid")

    assert get_titles(list_posts(guest_client)) == ["In New York"]


def test_list_orders_newest_first(guest_client):
    JobFactory(title="Newer")
    JobFactory(title="Older", created_at=timezone.now() - timedelta(hours=1))

    assert get_titles(list_posts(guest_client)) == ["Newer", "Older"]


@pytest.mark.parametrize("status", ["closed", "removed"])
def test_list_hides_inactive_post(guest_client, status):
    JobFactory(status=status)

    assert get_titles(list_posts(guest_client)) == []


def test_list_hides_expired_post_before_the_scheduler_closes_it(guest_client):
    JobFactory(status="active", expires_at=timezone.now() - timedelta(seconds=1))

    assert get_titles(list_posts(guest_client)) == []


def test_list_carries_no_contact_details(guest_client):
    JobFactory(contact_phone="+12125550142")

    assert b"2125550142" not in list_posts(guest_client).content


@pytest.mark.parametrize(
    ("post_count", "page", "expected_size", "expected_next_page"),
    [(20, 1, 20, None), (21, 1, 20, 2), (21, 2, 1, None)],
)
def test_list_pages_by_twenty(
    guest_client, user, post_count, page, expected_size, expected_next_page
):
    JobFactory.create_batch(post_count, owner=user)

    body = list_posts(guest_client, page=page).json()

    assert (len(body["results"]), body["nextPage"]) == (expected_size, expected_next_page)


def test_guest_list_runs_one_query(guest_client, django_assert_num_queries):
    JobFactory.create_batch(3, photos=["cover.jpg"])

    with django_assert_num_queries(1):
        list_posts(guest_client, q="餐馆")


@pytest.mark.parametrize(
    ("factory", "matching", "other", "parameters"),
    [
        (JobFactory, {"job_type": "nanny"}, {}, {"jobType": "nanny"}),
        (JobFactory, {"employment": "parttime"}, {}, {"employment": "parttime"}),
        (JobFactory, {"includes_lodging": True}, {}, {"includesLodging": "true"}),
        (JobFactory, {"listing_type": "request"}, {}, {"listingType": "request"}),
        (JobFactory, {"district": "Flushing"}, {"district": "Elmhurst"}, {"district": "Flushing"}),
        (RentalFactory, {"rental_type": "whole"}, {}, {"rentalType": "whole"}),
        (ItemFactory, {"item_category": "baby"}, {}, {"itemCategory": "baby"}),
        (ItemFactory, {"price": 0}, {"price": 1}, {"category": "item", "maxPrice": 0}),
    ],
)
def test_filter_keeps_only_matching_post(guest_client, factory, matching, other, parameters):
    factory(title="Matching", **matching)
    factory(title="Other", **other)

    assert get_titles(list_posts(guest_client, **parameters)) == ["Matching"]


def test_job_type_other_excludes_item_category_other(guest_client):
    ItemFactory(item_category="other")

    assert get_titles(list_posts(guest_client, jobType="other")) == []


def test_rent_is_compared_after_unit_conversion(guest_client):
    RentalFactory(title="200 a week", rent=200, rent_unit="week")
    RentalFactory(title="220 a week", rent=220, rent_unit="week")

    response = list_posts(guest_client, category="rental", maxPrice=900, priceUnit="month")

    assert get_titles(response) == ["200 a week"]


def test_pay_is_compared_within_its_unit(guest_client):
    JobFactory(title="Hourly", pay_amount=20, pay_unit="hour")
    JobFactory(title="Monthly", pay_amount=5000, pay_unit="month")

    response = list_posts(guest_client, category="job", minPrice=18, priceUnit="hour")

    assert get_titles(response) == ["Hourly"]


@pytest.mark.parametrize(
    ("parameters", "expected_fields"),
    [
        ({"cityId": "us-atlantis"}, {"cityId": ["unknown_city"]}),
        ({"district": "Usera"}, {"district": ["unknown_district"]}),
        ({"q": "a\x00b"}, {"q": ["null_characters_not_allowed"]}),
        ({"q": "字" * 101}, {"q": ["max_length"]}),
        ({"page": 501}, {"page": ["max_value"]}),
        ({"category": "rental", "maxPrice": 900}, {"priceUnit": ["required"]}),
        ({"category": "item", "minPrice": 9, "maxPrice": 1}, {"maxPrice": ["min_value"]}),
        ({"category": "item", "maxPrice": "1e100"}, {"maxPrice": ["max_value"]}),
    ],
)
def test_invalid_filter_names_its_field(guest_client, parameters, expected_fields):
    response = list_posts(guest_client, **parameters)

    assert get_error(response) == (400, "validation_failed")
    assert response.json()["fields"] == expected_fields


def test_repeated_list_hides_a_post_that_expired_in_between(guest_client):
    post = JobFactory()
    list_posts(guest_client)
    post.expires_at = timezone.now()
    post.save()

    assert get_titles(list_posts(guest_client)) == []
