from rest_framework import serializers

from qiaolin.accounts.serializers import UserSerializer
from qiaolin.common.languages import UiLanguage
from qiaolin.common.serializers import CamelCaseSerializer, LowercaseEmailField
from qiaolin.sign_in.codes import CODE_LENGTH


class CodeRecipientSerializer(CamelCaseSerializer):
    email = LowercaseEmailField(max_length=254)
    language = serializers.ChoiceField(UiLanguage.choices, default=UiLanguage.CHINESE.value)


class CodeCredentialSerializer(CamelCaseSerializer):
    email = LowercaseEmailField(max_length=254)
    code = serializers.RegexField(rf"^[0-9]{{{CODE_LENGTH}}}$")


class IdTokenCredentialSerializer(CamelCaseSerializer):
    id_token = serializers.CharField(max_length=8192)


class AppleCredentialSerializer(IdTokenCredentialSerializer):
    nonce = serializers.CharField(
        max_length=256, help_text="The value whose hexadecimal SHA-256 the app gave to Apple."
    )
    authorization_code = serializers.CharField(max_length=1024, required=False, allow_null=True)


class SignInResultSerializer(CamelCaseSerializer):
    token = serializers.CharField()
    user = UserSerializer()
    is_new_user = serializers.BooleanField()
