from rest_framework import serializers

from qiaolin.accounts.serializers import PublicUserSerializer
from qiaolin.answers.models import MAX_ANSWER_LENGTH
from qiaolin.common.pagination import PageSerializer
from qiaolin.common.serializers import CamelCaseSerializer


class AnswerCreateSerializer(CamelCaseSerializer):
    body = serializers.CharField(max_length=MAX_ANSWER_LENGTH)


class AnswerSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    post_id = serializers.UUIDField()
    author_id = serializers.UUIDField()
    author = PublicUserSerializer()
    body = serializers.CharField()
    created_at = serializers.DateTimeField()


class AnswerPageSerializer(PageSerializer):
    results = AnswerSerializer(many=True)


class UnreadAnswerCountSerializer(CamelCaseSerializer):
    post_id = serializers.UUIDField()
    count = serializers.IntegerField()


class SubscriptionSerializer(CamelCaseSerializer):
    post_id = serializers.UUIDField()
