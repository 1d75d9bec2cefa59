import uuid
from decimal import Decimal
from typing import Self

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q
from django.db.models.functions import Coalesce, Now
from django.utils import timezone

from qiaolin.accounts.models import User
from qiaolin.accounts.visibility import build_visible_author_filter
from qiaolin.cities.models import City
from qiaolin.common.idempotency import MAX_IDEMPOTENCY_KEY_LENGTH
from qiaolin.photos.models import MAX_PHOTO_KEY_LENGTH
from qiaolin.posts import choices, rules
from qiaolin.posts.choices import PostStatus
from qiaolin.posts.constraints import build_post_constraints

HAS_ACTIVE_STATUS = Q(status=PostStatus.ACTIVE)


class PostQuerySet(models.QuerySet["Post"]):
    """Expiry is decided here, at read time, so a stopped scheduler shows no expired post."""

    def filter_active(self) -> Self:
        return self.filter(HAS_ACTIVE_STATUS, expires_at__gt=Now())

    def exclude_active(self) -> Self:
        return self.exclude(HAS_ACTIVE_STATUS, expires_at__gt=Now())

    def filter_listed_for(self, viewer: User | None) -> Self:
        """Keep the posts that lists and searches show to `viewer`."""
        return self.filter_active().filter(build_visible_author_filter("owner", viewer))

    def filter_readable_by(self, viewer: User | None) -> Self:
        """Keep the posts that `viewer` can open: closed ones too, and all of their own."""
        is_public = ~Q(status=PostStatus.REMOVED) & build_visible_author_filter("owner", viewer)
        return self.filter(is_public | Q(owner=viewer) if viewer else is_public)

    def select_cards(self) -> Self:
        """Order by newest first, and skip the columns that a card does not show."""
        return self.defer(
            *("body", "search_text", "search_tokens", "updated_at", "idempotency_key"),
            *("report_count", "subtype", *rules.CONTACT_FIELDS),
        ).order_by("-created_at", "-id")


class Post(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    owner = models.ForeignKey(User, models.PROTECT, related_name="posts")
    category = models.CharField(max_length=10, choices=choices.Category)
    listing_type = models.CharField(
        max_length=10, choices=choices.ListingType, default=choices.ListingType.OFFER
    )
    title = models.CharField(max_length=rules.MAX_TITLE_LENGTH)
    body = models.CharField(max_length=rules.MAX_BODY_LENGTH, blank=True)
    city = models.ForeignKey(City, models.PROTECT, related_name="+", db_index=False)
    district = models.CharField(max_length=60, null=True, blank=True)
    currency = models.CharField(max_length=3)
    # Photo keys in display order. The first is the cover.
    photos = ArrayField(models.CharField(max_length=MAX_PHOTO_KEY_LENGTH), default=list, blank=True)

    contact_phone = models.CharField(max_length=16, null=True, blank=True)
    contact_whatsapp = models.CharField(max_length=16, null=True, blank=True)
    contact_wechat = models.CharField(max_length=32, null=True, blank=True)
    contact_email = models.EmailField(null=True, blank=True)

    job_type = models.CharField(max_length=12, choices=choices.JobType, null=True)
    employment = models.CharField(max_length=10, choices=choices.Employment, null=True)
    pay_amount = models.DecimalField(max_digits=9, decimal_places=2, null=True)
    pay_unit = models.CharField(max_length=10, choices=choices.PayUnit, null=True)
    includes_lodging = models.BooleanField(null=True)

    rental_type = models.CharField(max_length=12, choices=choices.RentalType, null=True)
    rent = models.DecimalField(max_digits=9, decimal_places=2, null=True)
    rent_unit = models.CharField(max_length=10, choices=choices.RentUnit, null=True)
    bedrooms = models.PositiveSmallIntegerField(null=True)
    available_from = models.DateField(null=True)

    item_category = models.CharField(max_length=12, choices=choices.ItemCategory, null=True)
    price = models.DecimalField(max_digits=9, decimal_places=2, null=True)
    condition = models.CharField(max_length=10, choices=choices.Condition, null=True)

    status = models.CharField(max_length=10, choices=PostStatus, default=PostStatus.ACTIVE)
    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField()
    # When the owner marked the post closed. Null for a post that ran until it expired.
    closed_at = models.DateTimeField(null=True, blank=True)
    idempotency_key = models.CharField(max_length=MAX_IDEMPOTENCY_KEY_LENGTH, null=True)

    answer_count = models.PositiveIntegerField(default=0)
    report_count = models.PositiveIntegerField(default=0)
    # Null while a removed post awaits review, and for a post that was never reviewed.
    review_outcome = models.CharField(max_length=20, choices=choices.ReviewOutcome, null=True)
    removal_reason = models.CharField(max_length=10, choices=choices.ReportReason, null=True)

    # One column for the job, rental or item type keeps the search index narrow.
    subtype = models.GeneratedField(
        expression=Coalesce("job_type", "rental_type", "item_category"),
        output_field=models.CharField(max_length=12, null=True),
        db_persist=True,
    )
    search_text = models.TextField()
    search_tokens = ArrayField(models.TextField(db_collation="C"))

    objects = PostQuerySet.as_manager()

    class Meta:
        constraints = build_post_constraints()
        indexes = (
            models.Index(
                name="post_city_newest",
                fields=["city", "-created_at", "-id"],
                condition=HAS_ACTIVE_STATUS,
            ),
            models.Index(
                name="post_city_category_newest",
                fields=["city", "category", "-created_at", "-id"],
                condition=HAS_ACTIVE_STATUS,
            ),
            # With fastupdate, the insert that flushes the pending list stalls for about 1 s.
            GinIndex(
                name="post_search",
                fields=["city", "category", "subtype", "district", "search_tokens"],
                condition=HAS_ACTIVE_STATUS,
                fastupdate=False,
            ),
        )

    def __str__(self) -> str:
        return self.title

    @property
    def effective_status(self) -> str:
        """`status`, except that an expired post is closed before the scheduler stores that."""
        if self.status == PostStatus.ACTIVE and self.expires_at <= timezone.now():
            return PostStatus.CLOSED
        return self.status

    @property
    def amount(self) -> Decimal | None:
        """The pay, rent or price."""
        amounts = (self.pay_amount, self.rent, self.price)
        return next((amount for amount in amounts if amount is not None), None)

    @property
    def is_active(self) -> bool:
        return self.effective_status == PostStatus.ACTIVE
