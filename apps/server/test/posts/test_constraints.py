"""The database refuses an invalid post even when a write bypasses validation."""

import pytest
from django.db import DataError, IntegrityError

from qiaolin.posts.models import Post
from test.factories import HelpFactory, ItemFactory, JobFactory, RentalFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("factory", "changes", "constraint_name"),
    [
        (HelpFactory, {"title": "请炒锅"}, "post_title_length"),
        (HelpFactory, {"photos": ["photo.jpg"] * 10}, "post_photo_count"),
        (HelpFactory, {"contact_phone": None}, "post_has_contact"),
        (HelpFactory, {"contact_phone": ""}, "post_phone_format"),
        (HelpFactory, {"contact_whatsapp": "2125550142"}, "post_whatsapp_format"),
        (HelpFactory, {"contact_wechat": "陈老板的微信"}, "post_wechat_format"),
        (HelpFactory, {"contact_email": "chen"}, "post_email_format"),
        (HelpFactory, {"category": "event"}, "post_category_choice"),
        (HelpFactory, {"status": "draft"}, "post_status_choice"),
        (HelpFactory, {"price": 1}, "post_help_details"),
        (JobFactory, {"listing_type": "swap"}, "post_listing_type_choice"),
        (JobFactory, {"job_type": None}, "post_job_details"),
        (JobFactory, {"rent": 900}, "post_job_details"),
        (JobFactory, {"job_type": "pilot"}, "post_job_type_choice"),
        (JobFactory, {"employment": "seasonal"}, "post_employment_choice"),
        (JobFactory, {"pay_amount": 18}, "post_pay_has_unit"),
        (JobFactory, {"pay_amount": -1, "pay_unit": "hour"}, "post_pay_amount_range"),
        (JobFactory, {"pay_unit": "night"}, "post_pay_unit_choice"),
        (RentalFactory, {"rent": None}, "post_rental_details"),
        (RentalFactory, {"rental_type": "tent"}, "post_rental_type_choice"),
        (RentalFactory, {"rent": 1_000_001}, "post_rent_range"),
        (RentalFactory, {"rent_unit": "hour"}, "post_rent_unit_choice"),
        (RentalFactory, {"bedrooms": 21}, "post_bedroom_count"),
        (ItemFactory, {"price": None}, "post_item_details"),
        (ItemFactory, {"price": -1}, "post_price_range"),
        (ItemFactory, {"item_category": "pets"}, "post_item_category_choice"),
        (ItemFactory, {"condition": "broken"}, "post_condition_choice"),
    ],
)
def test_check_constraint_refuses_the_write(factory, changes, constraint_name):
    factory()

    with pytest.raises(IntegrityError, match=constraint_name):
        Post.objects.update(**changes)


@pytest.mark.parametrize(("name", "length"), [("title", 61), ("body", 2001)])
def test_column_refuses_oversize_text(name, length):
    HelpFactory()

    with pytest.raises(DataError, match="too long"):
        Post.objects.update(**{name: "字" * length})


def test_idempotency_key_is_unique_per_owner(user):
    HelpFactory(owner=user, idempotency_key="draft-1")

    with pytest.raises(IntegrityError, match="post_idempotency_key"):
        HelpFactory(owner=user, idempotency_key="draft-1")
