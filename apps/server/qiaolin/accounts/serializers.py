from rest_framework import serializers

from qiaolin.accounts.models import UserStatus
from qiaolin.common.languages import UiLanguage
from qiaolin.common.serializers import CamelCaseSerializer


class PublicUserSerializer(CamelCaseSerializer):
    """What other people may know about a user."""

    id = serializers.UUIDField()
    display_name = serializers.CharField()
    created_at = serializers.DateTimeField()


class UserSerializer(PublicUserSerializer):
    """A user's own record."""

    email = serializers.EmailField(allow_null=True)
    ui_language = serializers.ChoiceField(UiLanguage.choices)
    city_id = serializers.CharField(allow_null=True)
    default_phone = serializers.CharField(allow_null=True)
    default_whatsapp = serializers.CharField(allow_null=True)
    default_wechat = serializers.CharField(allow_null=True)
    default_email = serializers.CharField(allow_null=True)
    status = serializers.ChoiceField(UserStatus.choices)
