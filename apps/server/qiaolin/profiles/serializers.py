from rest_framework import serializers

from qiaolin.accounts.models import MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH, User
from qiaolin.accounts.serializers import UserSerializer
from qiaolin.cities.serializers import CityIdField
from qiaolin.common.contacts import build_email_field, build_phone_field, build_wechat_field
from qiaolin.common.languages import UiLanguage
from qiaolin.common.serializers import CamelCaseSerializer
from qiaolin.posts.models import Post


class AccountSerializer(UserSerializer):
    """A user's own record, with the counts of their posts."""

    active_post_count = serializers.SerializerMethodField()
    closed_post_count = serializers.SerializerMethodField()

    def get_active_post_count(self, user: User) -> int:
        return Post.objects.filter(owner=user).filter_active().count()

    def get_closed_post_count(self, user: User) -> int:
        return Post.objects.filter(owner=user).exclude_active().count()


class SingleLineField(serializers.CharField):
    def to_internal_value(self, data: str) -> str:
        return " ".join(super().to_internal_value(data).split())


class AccountUpdateSerializer(CamelCaseSerializer):
    display_name = SingleLineField(
        min_length=MIN_DISPLAY_NAME_LENGTH, max_length=MAX_DISPLAY_NAME_LENGTH
    )
    ui_language = serializers.ChoiceField(UiLanguage.choices)
    city_id = CityIdField()
    default_phone = build_phone_field()
    default_whatsapp = build_phone_field()
    default_wechat = build_wechat_field()
    default_email = build_email_field()
