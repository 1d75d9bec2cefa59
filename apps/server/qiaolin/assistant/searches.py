from typing import Any

from qiaolin.assistant.interface import ModelOutput
from qiaolin.cities.catalog import CityRecord
from qiaolin.common.serializers import validate_input
from qiaolin.posts.choices import Category, ListingType, PriceUnit
from qiaolin.posts.filters import PostFiltersSerializer


def validate_search(output: ModelOutput, city: CityRecord) -> dict[str, Any]:
    """Return the list filters that `output` states, or raise ValidationError."""
    query = output | {"cityId": city.id}
    category = query.get("category")
    if category not in (None, Category.HELP):
        # A job seeker wants vacancies, not the posts of other job seekers.
        query.setdefault("listingType", ListingType.OFFER)
    # Models write 0 and false for "no preference". minPrice 0 would hide negotiable pay.
    for name in ("minPrice", "includesLodging"):
        if not query.get(name):
            query.pop(name, None)

    has_price_range = "minPrice" in query or "maxPrice" in query
    if category == Category.ITEM or not has_price_range:
        query.pop("priceUnit", None)
    elif category == Category.RENTAL:
        query.setdefault("priceUnit", PriceUnit.MONTH)
    return validate_input(PostFiltersSerializer, query)
