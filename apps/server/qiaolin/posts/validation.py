"""Rules that span several fields, checked on the whole post after a create or an edit."""

from qiaolin.cities.catalog import get_city
from qiaolin.common.errors import ApiError, ErrorCode
from qiaolin.posts import rules
from qiaolin.posts.choices import Category, Condition, Employment, ListingType, RentUnit
from qiaolin.posts.models import Post


def apply_detail_defaults(post: Post) -> None:
    defaults = {
        "employment": Employment.FULL_TIME,
        "includes_lodging": False,
        "rent_unit": RentUnit.MONTH,
        "available_from": get_city(post.city_id).get_local_date(),
        "condition": Condition.USED,
    }
    for name in rules.DETAIL_FIELDS[post.category]:
        if getattr(post, name) is None:
            setattr(post, name, defaults.get(name))


def find_field_errors(post: Post) -> dict[str, list[str]]:
    """Return error codes by field name. The result is empty for a consistent post."""
    errors = {}
    for name in rules.REQUIRED_DETAIL_FIELDS[post.category]:
        if getattr(post, name) is None:
            errors[name] = ["required"]
    if post.pay_amount is not None and post.pay_unit is None:
        errors["pay_unit"] = ["required"]
    for name in rules.get_inapplicable_fields(post.category):
        if getattr(post, name) is not None:
            errors[name] = ["not_applicable"]
    if post.category == Category.HELP and post.listing_type != ListingType.OFFER:
        errors["listing_type"] = ["not_applicable"]
    if post.district and not get_city(post.city_id).has_district(post.district):
        errors["district"] = ["unknown_district"]
    if len(set(post.photos)) != len(post.photos):
        errors["photos"] = ["duplicate"]
    return errors


def has_contact(post: Post) -> bool:
    return any(getattr(post, name) for name in rules.CONTACT_FIELDS)


def validate_post(post: Post) -> None:
    if errors := find_field_errors(post):
        raise ApiError(ErrorCode.VALIDATION_FAILED, "Invalid field values.", fields=errors)
    if not has_contact(post):
        raise ApiError(ErrorCode.CONTACT_REQUIRED, "A post needs at least one contact method.")
