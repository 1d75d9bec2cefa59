from datetime import timedelta

import pytest
from django.utils import timezone

from qiaolin.accounts.models import Block
from test.assistant.messages import build_history, get_post_titles, send_message
from test.clients import get_error
from test.factories import JobFactory, RentalFactory, UserFactory


@pytest.fixture
def run_search(user_client, model):
    def send_search(**output):
        model.output = {"intent": "search", **output}
        return send_message(user_client)

    return send_search


def test_returns_the_first_cards_of_the_list_with_the_same_filters(user_client, run_search):
    RentalFactory.create_batch(5, rent=900)
    RentalFactory(rent=1100)
    RentalFactory(rent=900, rental_type="whole")

    body = run_search(category="rental", rentalType="shared", maxPrice=1000).json()

    listed_cards = user_client.get("/posts", body["filters"]).json()["results"]
    assert len(listed_cards) == 5
    assert body["posts"] == listed_cards[:3]


def test_filters_by_added_job_type_weekly_pay_and_lodging(run_search):
    job = {"job_type": "driver", "pay_unit": "week", "pay_amount": 900, "includes_lodging": True}
    JobFactory(**job, title="Matching job")
    JobFactory(**job | {"job_type": "beauty"})
    JobFactory(**job | {"pay_amount": 700})
    JobFactory(**job | {"includes_lodging": False})

    response = run_search(jobType="driver", minPrice=800, priceUnit="week", includesLodging=True)

    assert get_post_titles(response) == ["Matching job"]


@pytest.mark.parametrize(("listing_type", "title"), [(None, "中餐馆请人"), ("request", "炒锅求职")])
def test_finds_offers_unless_requests_are_asked_for(run_search, listing_type, title):
    JobFactory(title="中餐馆请人")
    JobFactory(title="炒锅求职", listing_type="request")

    assert get_post_titles(run_search(category="job", listingType=listing_type)) == [title]


def test_omits_the_posts_of_a_blocked_user(user, run_search):
    Block.objects.create(blocker=user, blocked=JobFactory().owner)
    JobFactory(title="Visible job")

    assert get_post_titles(run_search(category="job")) == ["Visible job"]


def test_omits_the_posts_of_a_suspended_user(run_search):
    JobFactory(owner=UserFactory(status="suspended"))
    JobFactory(title="Visible job")

    assert get_post_titles(run_search(category="job")) == ["Visible job"]


def test_says_so_when_no_active_post_matches(run_search):
    JobFactory(created_at=timezone.now() - timedelta(days=31))

    body = run_search(category="job", text="I found ten great jobs!").json()

    assert body["posts"] == []
    assert body["text"].startswith("Nothing matches right now.")


def test_ignores_empty_values_and_the_fields_of_other_categories(run_search):
    response = run_search(
        category="job", q="", district=None, rentalType="whole", minPrice=0, includesLodging=False
    )

    expected = {"cityId": "us-new-york", "category": "job", "listingType": "offer"}
    assert response.json()["filters"] == expected


def test_the_model_cannot_change_the_city(run_search):
    assert run_search(cityId="es-madrid").json()["filters"] == {"cityId": "us-new-york"}


@pytest.mark.parametrize(
    "output",
    [
        {"category": "pets"},
        {"category": ["job"]},
        {"district": "Usera"},
        {"q": "字" * 101},
        {"category": "item", "maxPrice": -1},
        {"category": "item", "minPrice": 20, "maxPrice": 10},
    ],
)
def test_filters_that_the_list_refuses_are_a_model_failure(run_search, output):
    assert get_error(run_search(**output)) == (503, "assistant_unavailable")


def test_a_district_of_the_previous_city_leaves_the_history(user_client, model, run_search):
    history = build_history("Jobs in Flushing", run_search(category="job", district="Flushing"))

    send_message(user_client, history=history, cityId="es-madrid")

    assert "district" not in model.inputs[-1].history[-1].output


@pytest.mark.parametrize("post_count", [1, 10])
def test_the_query_count_is_constant(user, run_search, django_assert_num_queries, post_count):
    JobFactory.create_batch(post_count, owner=user)

    with django_assert_num_queries(8):
        run_search(category="job")
