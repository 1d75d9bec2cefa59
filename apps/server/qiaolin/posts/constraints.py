from django.db.models import BaseConstraint, CheckConstraint, Q, UniqueConstraint
from django.db.models.functions import Length
from django.db.models.lookups import GreaterThanOrEqual

from qiaolin.common.contacts import E164_PATTERN, WECHAT_ID_PATTERN
from qiaolin.posts import choices, rules

CHOICES_BY_FIELD = {
    "category": choices.Category,
    "status": choices.PostStatus,
    "listing_type": choices.ListingType,
    "job_type": choices.JobType,
    "employment": choices.Employment,
    "pay_unit": choices.PayUnit,
    "rental_type": choices.RentalType,
    "rent_unit": choices.RentUnit,
    "item_category": choices.ItemCategory,
    "condition": choices.Condition,
}


def build_post_constraints() -> list[BaseConstraint]:
    conditions = {
        "title_length": Q(GreaterThanOrEqual(Length("title"), rules.MIN_TITLE_LENGTH)),
        "photo_count": Q(photos__len__lte=rules.MAX_PHOTO_COUNT),
        "bedroom_count": Q(bedrooms__lte=rules.MAX_BEDROOM_COUNT),
        "has_contact": ~Q(**{f"{name}__isnull": True for name in rules.CONTACT_FIELDS}),
        "phone_format": Q(contact_phone__regex=E164_PATTERN),
        "whatsapp_format": Q(contact_whatsapp__regex=E164_PATTERN),
        "wechat_format": Q(contact_wechat__regex=WECHAT_ID_PATTERN),
        "email_format": Q(contact_email__regex=r"^.+@.+$"),
        "pay_has_unit": Q(pay_amount__isnull=True) | Q(pay_unit__isnull=False),
    }
    for name in rules.AMOUNT_FIELDS:
        conditions[f"{name}_range"] = Q(**{f"{name}__range": (0, rules.MAX_AMOUNT)})
    for name, field_choices in CHOICES_BY_FIELD.items():
        conditions[f"{name}_choice"] = Q(**{f"{name}__in": field_choices.values})
    for category in choices.Category.values:
        conditions[f"{category}_details"] = ~Q(category=category) | build_details_condition(
            category
        )
    return [
        UniqueConstraint(
            name="post_idempotency_key",
            fields=["owner", "idempotency_key"],
            condition=Q(idempotency_key__isnull=False),
        ),
        *(
            CheckConstraint(name=f"post_{name}", condition=value)
            for name, value in conditions.items()
        ),
    ]


def build_details_condition(category: str) -> Q:
    return Q(
        **{f"{name}__isnull": False for name in rules.REQUIRED_DETAIL_FIELDS[category]},
        **{f"{name}__isnull": True for name in rules.get_inapplicable_fields(category)},
    )
