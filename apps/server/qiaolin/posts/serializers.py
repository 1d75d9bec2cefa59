from datetime import UTC
from typing import Any

from django.conf import settings
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from qiaolin.accounts.serializers import PublicUserSerializer
from qiaolin.common.casing import to_camel_case
from qiaolin.common.pagination import PageSerializer
from qiaolin.common.serializers import RowSerializer
from qiaolin.photos.keys import get_thumbnail_url
from qiaolin.photos.serializers import PhotoSerializer
from qiaolin.posts import choices
from qiaolin.posts.models import Post
from qiaolin.posts.rules import CONTACT_FIELDS
from qiaolin.scam_detection.warnings import ScamWarning, find_scam_warnings


class PostCardSerializer(RowSerializer):
    """A post as lists show it, without its body or contact details."""

    id = serializers.UUIDField()
    owner_id = serializers.UUIDField()
    category = serializers.ChoiceField(choices.Category.choices)
    listing_type = serializers.ChoiceField(choices.ListingType.choices)
    title = serializers.CharField()
    city_id = serializers.CharField()
    district = serializers.CharField(allow_null=True)
    currency = serializers.CharField()
    thumbnail_url = serializers.SerializerMethodField()
    status = serializers.ChoiceField(choices.PostStatus.choices, source="effective_status")
    created_at = serializers.DateTimeField(default_timezone=UTC)
    expires_at = serializers.DateTimeField(default_timezone=UTC)
    answer_count = serializers.IntegerField()

    job_type = serializers.ChoiceField(choices.JobType.choices, allow_null=True)
    employment = serializers.ChoiceField(choices.Employment.choices, allow_null=True)
    pay_amount = serializers.FloatField(allow_null=True)
    pay_unit = serializers.ChoiceField(choices.PayUnit.choices, allow_null=True)
    includes_lodging = serializers.BooleanField(allow_null=True)

    rental_type = serializers.ChoiceField(choices.RentalType.choices, allow_null=True)
    rent = serializers.FloatField(allow_null=True)
    rent_unit = serializers.ChoiceField(choices.RentUnit.choices, allow_null=True)
    bedrooms = serializers.IntegerField(allow_null=True)
    available_from = serializers.DateField(allow_null=True)

    item_category = serializers.ChoiceField(choices.ItemCategory.choices, allow_null=True)
    price = serializers.FloatField(allow_null=True)
    condition = serializers.ChoiceField(choices.Condition.choices, allow_null=True)

    def get_thumbnail_url(self, post: Post) -> str | None:
        return get_thumbnail_url(post.photos[0]) if post.photos else None


class PostCardPageSerializer(PageSerializer):
    results = PostCardSerializer(many=True)


class PostLifecycleSerializer(PostCardSerializer):
    """A card with the facts that explain why a post is not active."""

    closed_at = serializers.DateTimeField(allow_null=True)
    review_outcome = serializers.ChoiceField(choices.ReviewOutcome.choices, allow_null=True)
    removal_reason = serializers.ChoiceField(choices.ReportReason.choices, allow_null=True)


class PostLifecyclePageSerializer(PageSerializer):
    results = PostLifecycleSerializer(many=True)


class PostSerializer(PostLifecycleSerializer):
    """A whole post. Only its owner gets its review outcome, or its contacts after it ends."""

    body = serializers.CharField()
    photos = PhotoSerializer(many=True)
    owner = PublicUserSerializer()
    updated_at = serializers.DateTimeField()
    contact_phone = serializers.CharField(allow_null=True)
    contact_whatsapp = serializers.CharField(allow_null=True)
    contact_wechat = serializers.CharField(allow_null=True)
    contact_email = serializers.CharField(allow_null=True)
    share_url = serializers.SerializerMethodField()
    scam_warnings = serializers.SerializerMethodField()

    def get_share_url(self, post: Post) -> str:
        return f"{settings.PUBLIC_URL}/p/{post.id}"

    @extend_schema_field(serializers.ListField(child=serializers.ChoiceField(ScamWarning.choices)))
    def get_scam_warnings(self, post: Post) -> list[ScamWarning]:
        return find_scam_warnings(f"{post.title}\n{post.body}", category=post.category)

    def to_representation(self, instance: Post) -> dict[str, Any]:
        data = super().to_representation(instance)
        if instance.owner != self.context["viewer"]:
            data["reviewOutcome"] = None
            if not instance.is_active:
                data.update({to_camel_case(name): None for name in CONTACT_FIELDS})
        return data
