"""The list's filters: their validation, and the query that they produce."""

from decimal import Decimal
from typing import Any

from django.db.models import Q
from rest_framework import serializers

from qiaolin.accounts.models import User
from qiaolin.cities.catalog import get_city
from qiaolin.cities.serializers import CityIdField
from qiaolin.common.pagination import PAGE_SIZE
from qiaolin.common.serializers import CamelCaseSerializer
from qiaolin.posts import choices
from qiaolin.posts.choices import Category, RentUnit
from qiaolin.posts.input_serializers import AmountField
from qiaolin.posts.keyword_search import filter_newest_matches
from qiaolin.posts.models import Post, PostQuerySet
from qiaolin.search.queries import build_keyword_filter

MAX_QUERY_LENGTH = 100

RENT_PERIODS_PER_YEAR: dict[str, int] = {RentUnit.NIGHT: 365, RentUnit.WEEK: 52, RentUnit.MONTH: 12}
PRICE_UNITS_BY_CATEGORY: dict[str, list[str | None]] = {
    Category.JOB: [*choices.PayUnit.values],
    Category.RENTAL: [*RentUnit.values],
    Category.ITEM: [None],
}
CATEGORY_BY_SUBTYPE_FILTER = {
    "job_type": Category.JOB,
    "rental_type": Category.RENTAL,
    "item_category": Category.ITEM,
}
LOOKUP_BY_FILTER = {
    "district": "district",
    "employment": "employment",
    "listing_type": "listing_type",
    "created_after": "created_at__gt",
}


class PostFiltersSerializer(CamelCaseSerializer):
    city_id = CityIdField()
    category = serializers.ChoiceField(Category.choices, required=False)
    q = serializers.CharField(max_length=MAX_QUERY_LENGTH, required=False, allow_blank=True)
    district = serializers.CharField(required=False)
    listing_type = serializers.ChoiceField(choices.ListingType.choices, required=False)
    job_type = serializers.ChoiceField(choices.JobType.choices, required=False)
    employment = serializers.ChoiceField(choices.Employment.choices, required=False)
    includes_lodging = serializers.BooleanField(
        required=False, help_text="If true, keeps only the jobs that include lodging."
    )
    rental_type = serializers.ChoiceField(choices.RentalType.choices, required=False)
    item_category = serializers.ChoiceField(choices.ItemCategory.choices, required=False)
    min_price = AmountField(required=False)
    max_price = AmountField(required=False)
    price_unit = serializers.ChoiceField(choices.PriceUnit.choices, required=False)
    created_after = serializers.DateTimeField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "district" in attrs and not get_city(attrs["city_id"]).has_district(attrs["district"]):
            raise serializers.ValidationError({"district": "Not in cityId."}, "unknown_district")
        if has_price_range(attrs):
            validate_price_range(attrs)
        return attrs


def has_price_range(filters: dict[str, Any]) -> bool:
    return "min_price" in filters or "max_price" in filters


def validate_price_range(filters: dict[str, Any]) -> None:
    if filters.get("category") not in PRICE_UNITS_BY_CATEGORY:
        raise serializers.ValidationError({"category": "Must be job, rental or item."}, "required")
    if filters.get("price_unit") not in PRICE_UNITS_BY_CATEGORY[filters["category"]]:
        code = "invalid_choice" if "price_unit" in filters else "required"
        raise serializers.ValidationError({"price_unit": "Must be a unit of category."}, code)
    if "max_price" in filters and filters.get("min_price", 0) > filters["max_price"]:
        raise serializers.ValidationError({"max_price": "Below minPrice."}, "min_value")


def search_posts(
    *, filters: dict[str, Any], viewer: User | None, page_number: int = 1
) -> PostQuerySet:
    """Return the cards that match `filters`, at least up to the first one after `page_number`.

    `filters` is the validated data of PostFiltersSerializer.
    """
    scope = Q(**{name: filters[name] for name in ("city_id", "category") if name in filters})
    posts = Post.objects.filter(scope & build_detail_filter(filters)).filter_listed_for(viewer)
    cards = posts.select_cards()
    if not filters.get("q"):
        return cards
    keywords = build_keyword_filter(filters["q"], city_id=filters["city_id"])
    if keywords is None:
        return cards.none()
    return filter_newest_matches(
        cards, keywords, scope=scope, max_count=page_number * PAGE_SIZE + 1
    )


def build_detail_filter(filters: dict[str, Any]) -> Q:
    condition = Q(
        **{LOOKUP_BY_FILTER[name]: filters[name] for name in LOOKUP_BY_FILTER if name in filters}
    )
    for name, category in CATEGORY_BY_SUBTYPE_FILTER.items():
        if name in filters:
            condition &= Q(category=category, subtype=filters[name])
    if filters.get("includes_lodging"):
        condition &= Q(includes_lodging=True)
    if has_price_range(filters):
        condition &= build_price_filter(filters)
    return condition


def build_price_filter(filters: dict[str, Any]) -> Q:
    """Compare pay within its unit, and rent after converting the range to the post's unit."""
    if filters["category"] == Category.ITEM:
        return build_range_filter("price", filters)
    if filters["category"] == Category.JOB:
        return Q(pay_unit=filters["price_unit"]) & build_range_filter("pay_amount", filters)
    condition = Q()
    for rent_unit, period_count in RENT_PERIODS_PER_YEAR.items():
        factor = Decimal(RENT_PERIODS_PER_YEAR[filters["price_unit"]]) / period_count
        condition |= Q(rent_unit=rent_unit) & build_range_filter("rent", filters, factor)
    return condition


def build_range_filter(column: str, filters: dict[str, Any], factor: Decimal = Decimal(1)) -> Q:
    lookups = {"min_price": f"{column}__gte", "max_price": f"{column}__lte"}
    return Q(
        **{lookups[name]: round(filters[name] * factor, 6) for name in lookups if name in filters}
    )
