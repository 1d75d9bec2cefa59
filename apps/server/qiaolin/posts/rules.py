"""What a valid post holds. Request validation and database constraints both read these."""

from datetime import timedelta

from qiaolin.posts.choices import Category

MIN_TITLE_LENGTH = 4
MAX_TITLE_LENGTH = 60
MAX_BODY_LENGTH = 2000
MAX_PHOTO_COUNT = 9
MAX_AMOUNT = 1_000_000
MAX_BEDROOM_COUNT = 20
POST_LIFETIME = timedelta(days=30)

AMOUNT_FIELDS = ("pay_amount", "rent", "price")
CONTACT_FIELDS = ("contact_phone", "contact_whatsapp", "contact_wechat", "contact_email")

REQUIRED_DETAIL_FIELDS: dict[str, tuple[str, ...]] = {
    Category.JOB: ("job_type", "employment", "includes_lodging"),
    Category.RENTAL: ("rental_type", "rent", "rent_unit", "available_from"),
    Category.ITEM: ("item_category", "price", "condition"),
    Category.HELP: (),
}

DETAIL_FIELDS: dict[str, tuple[str, ...]] = {
    **REQUIRED_DETAIL_FIELDS,
    Category.JOB: (*REQUIRED_DETAIL_FIELDS[Category.JOB], "pay_amount", "pay_unit"),
    Category.RENTAL: (*REQUIRED_DETAIL_FIELDS[Category.RENTAL], "bedrooms"),
}


def get_inapplicable_fields(category: str) -> list[str]:
    """Return the detail fields of the other categories, which must be null in `category`."""
    return [name for other, names in DETAIL_FIELDS.items() if other != category for name in names]
