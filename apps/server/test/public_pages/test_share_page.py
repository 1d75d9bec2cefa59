import re
import uuid
from datetime import timedelta

import pytest
from django.contrib.staticfiles import finders
from django.utils import timezone
from pytest_django.asserts import assertContains, assertNotContains

from test.factories import HelpFactory, ItemFactory, JobFactory, RentalFactory

pytestmark = pytest.mark.django_db

WECHAT_USER_AGENT = "Mozilla/5.0 (iPhone) AppleWebKit/605.1.15 Mobile MicroMessenger/8.0.50"


def get_page(client, post, language="en", **headers):
    return client.get(f"/p/{post.id}", {"lang": language}, headers=headers)


def get_open_graph(response):
    return dict(re.findall(r'<meta property="og:(\w+)" content="([^"]*)">', response.text))


def test_share_url_of_a_post_opens_its_page(client, settings):
    post = RentalFactory(title="朝南单间出租")
    share_url = client.get(f"/posts/{post.id}").json()["shareUrl"]

    response = client.get(share_url.removeprefix(settings.PUBLIC_URL))

    assertContains(response, "<h1>朝南单间出租</h1>", html=True)


def test_open_graph_tags_describe_the_post(client, settings):
    post = RentalFactory(
        title="Sunny room",
        body="Near the\n7 train.",
        district="Flushing",
        photos=["a.jpg", "b.jpg"],
    )

    assert get_open_graph(get_page(client, post)) == {
        "site_name": "Qiaolin",
        "type": "website",
        "title": "Sunny room",
        "description": "$900/month · Flushing, New York · Near the 7 train.",
        "url": f"{settings.PUBLIC_URL}/p/{post.id}",
        "image": f"{settings.PHOTO_BASE_URL}/a.jpg",
    }


def test_post_without_photos_has_the_logo_as_its_image(client, settings):
    image_url = get_open_graph(get_page(client, JobFactory()))["image"]

    assert finders.find(image_url.removeprefix(settings.PUBLIC_URL + settings.STATIC_URL))


def test_button_opens_the_post_in_the_app(client):
    post = JobFactory()

    assertContains(get_page(client, post), f'href="qiaolin://posts/{post.id}"')


@pytest.mark.parametrize(
    ("factory", "fields", "language", "expected"),
    [
        (JobFactory, {"pay_amount": 18.5, "pay_unit": "hour"}, "zh", "$18.50/小时 · 纽约"),
        (JobFactory, {}, "en", "Negotiable · New York"),
        (ItemFactory, {"price": 0}, "es", "Gratis · Nueva York"),
        (ItemFactory, {"city_id": "ca-toronto"}, "en", "CAD 120 · Toronto"),
        (RentalFactory, {"city_id": "es-madrid", "rent": 1200}, "es", "1.200 €/mes · Madrid"),
        (HelpFactory, {"district": "Flushing"}, "zh", "纽约 法拉盛"),
    ],
)
def test_price_and_region_follow_the_language(client, factory, fields, language, expected):
    response = get_page(client, factory(**fields), language)

    assert get_open_graph(response)["description"] == expected


def test_request_is_tagged_as_one(client):
    post = JobFactory(listing_type="request", employment="parttime", includes_lodging=True)

    response = get_page(client, post, "zh")

    assert re.findall("<li>(.*?)</li>", response.text) == ["求职", "餐馆", "兼职", "包住"]


@pytest.mark.parametrize("contact", ["5550142", "5550177", "lin_jie88", "lin@example.com"])
def test_page_holds_no_contact_from_a_field_or_from_the_text(client, contact):
    post = RentalFactory(
        title="单间出租 2125550142",
        body="找 lin_jie88，或者 lin@example.com，WhatsApp 6465550177",
        contact_phone="+12125550142",
        contact_whatsapp="+16465550177",
        contact_wechat="lin_jie88",
        contact_email="lin@example.com",
    )

    assertNotContains(get_page(client, post), contact)


@pytest.mark.parametrize("field_name", ["title", "body"])
def test_markup_stays_text(client, field_name):
    post = ItemFactory(**{field_name: '"></title><script>alert(1)</script>'})

    response = get_page(client, post)

    assertNotContains(response, "<script>")
    assertContains(response, "&quot;&gt;&lt;/title&gt;&lt;script&gt;alert(1)&lt;/script&gt;")


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"status": "closed"}, id="closed"),
        pytest.param({"status": "removed"}, id="removed"),
        pytest.param({"created_at": timezone.now() - timedelta(days=31)}, id="expired"),
        pytest.param({"owner__status": "suspended"}, id="suspended owner"),
    ],
)
def test_unlisted_post_gets_the_page_of_an_unknown_id(client, fields):
    post = RentalFactory(**fields)

    response = client.get(f"/p/{post.id}")

    assert (response.status_code, response.text) == (404, client.get(f"/p/{uuid.uuid4()}").text)


def test_truncated_link_gets_the_unavailable_page(client):
    response = client.get("/p/3f2a9c", {"lang": "en"})

    assertContains(response, "This post is no longer available", status_code=404)


def test_page_is_not_stored_by_caches(client):
    assert "no-store" in get_page(client, JobFactory()).headers["Cache-Control"]


def test_wechat_browser_gets_the_hint(client):
    assertContains(get_page(client, JobFactory(), user_agent=WECHAT_USER_AGENT), "Open in Browser")


def test_other_browsers_get_no_hint(client):
    assertNotContains(get_page(client, JobFactory(), user_agent="Safari"), "Open in Browser")
