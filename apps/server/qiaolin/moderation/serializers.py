from rest_framework import serializers

from qiaolin.common.pagination import PageSerializer
from qiaolin.common.serializers import CamelCaseSerializer
from qiaolin.posts.choices import ReportReason

MAX_CHAT_TEXT_LENGTH = 4000


class ReportSerializer(CamelCaseSerializer):
    reason = serializers.ChoiceField(ReportReason.choices)


class AssistantReplyReportSerializer(ReportSerializer):
    message = serializers.CharField(max_length=MAX_CHAT_TEXT_LENGTH, allow_blank=True)
    reply = serializers.CharField(max_length=MAX_CHAT_TEXT_LENGTH)


class BlockedUserSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="blocked_id")
    display_name = serializers.CharField(source="blocked.display_name")
    blocked_at = serializers.DateTimeField(source="created_at")


class BlockedUserPageSerializer(PageSerializer):
    results = BlockedUserSerializer(many=True)
