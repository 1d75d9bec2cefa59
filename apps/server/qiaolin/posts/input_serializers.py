"""Per-field validation of post writes. `validation` checks the rules that span fields."""

from typing import Any

from rest_framework import serializers

from qiaolin.cities.serializers import CityIdField
from qiaolin.common.contacts import (
    OPTIONAL,
    build_email_field,
    build_phone_field,
    build_wechat_field,
)
from qiaolin.common.serializers import CamelCaseSerializer
from qiaolin.photos.models import MAX_PHOTO_KEY_LENGTH
from qiaolin.posts import choices, rules


class AmountField(serializers.DecimalField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            max_digits=None, decimal_places=2, min_value=0, max_value=rules.MAX_AMOUNT, **kwargs
        )

    def quantize(self, value: Any) -> Any:
        # Quantizing a value such as 1e100 raises InvalidOperation before max_value is checked.
        return value


class PostUpdateSerializer(CamelCaseSerializer):
    listing_type = serializers.ChoiceField(choices.ListingType.choices, required=False)
    title = serializers.CharField(
        min_length=rules.MIN_TITLE_LENGTH, max_length=rules.MAX_TITLE_LENGTH
    )
    body = serializers.CharField(max_length=rules.MAX_BODY_LENGTH, required=False, allow_blank=True)
    city_id = CityIdField()
    district = serializers.CharField(**OPTIONAL)
    photos = serializers.ListField(
        child=serializers.CharField(max_length=MAX_PHOTO_KEY_LENGTH),
        max_length=rules.MAX_PHOTO_COUNT,
        required=False,
    )

    contact_phone = build_phone_field()
    contact_whatsapp = build_phone_field()
    contact_wechat = build_wechat_field()
    contact_email = build_email_field()

    job_type = serializers.ChoiceField(choices.JobType.choices, **OPTIONAL)
    employment = serializers.ChoiceField(choices.Employment.choices, **OPTIONAL)
    pay_amount = AmountField(**OPTIONAL)
    pay_unit = serializers.ChoiceField(choices.PayUnit.choices, **OPTIONAL)
    includes_lodging = serializers.BooleanField(**OPTIONAL)

    rental_type = serializers.ChoiceField(choices.RentalType.choices, **OPTIONAL)
    rent = AmountField(**OPTIONAL)
    rent_unit = serializers.ChoiceField(choices.RentUnit.choices, **OPTIONAL)
    bedrooms = serializers.IntegerField(min_value=0, max_value=rules.MAX_BEDROOM_COUNT, **OPTIONAL)
    available_from = serializers.DateField(**OPTIONAL)

    item_category = serializers.ChoiceField(choices.ItemCategory.choices, **OPTIONAL)
    price = AmountField(**OPTIONAL)
    condition = serializers.ChoiceField(choices.Condition.choices, **OPTIONAL)


class PostCreateSerializer(PostUpdateSerializer):
    category = serializers.ChoiceField(choices.Category.choices)
