from typing import Any

from rest_framework import serializers

from qiaolin.assistant.choices import Intent, MissingField, Role
from qiaolin.cities.serializers import CityIdField
from qiaolin.common.languages import UiLanguage
from qiaolin.common.serializers import CamelCaseSerializer
from qiaolin.posts.filters import PostFiltersSerializer
from qiaolin.posts.input_serializers import PostCreateSerializer
from qiaolin.posts.serializers import PostCardSerializer

MAX_MESSAGE_LENGTH = 2000
MAX_HISTORY_LENGTH = 200


class AssistantFiltersSerializer(PostFiltersSerializer):
    """The query of `GET /posts` that lists every result of a search."""

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # Filters in the history are only context, so a district that no longer exists is valid.
        return attrs


class AssistantDraftSerializer(PostCreateSerializer):
    """A body for `POST /posts`, which accepts it once no field is missing."""


class HistoryEntrySerializer(CamelCaseSerializer):
    """An earlier message. An assistant entry repeats what its response held, except for cards."""

    role = serializers.ChoiceField(Role.choices)
    text = serializers.CharField(max_length=MAX_MESSAGE_LENGTH, allow_blank=True)
    intent = serializers.ChoiceField(Intent.choices, required=False)
    filters = AssistantFiltersSerializer(required=False)
    draft = AssistantDraftSerializer(required=False)
    post_id = serializers.UUIDField(required=False)


class AssistantMessageSerializer(CamelCaseSerializer):
    message = serializers.CharField(max_length=MAX_MESSAGE_LENGTH)
    history = serializers.ListField(
        child=HistoryEntrySerializer(), max_length=MAX_HISTORY_LENGTH, default=list
    )
    city_id = CityIdField()
    language = serializers.ChoiceField(UiLanguage.choices)


class SearchResponseSerializer(CamelCaseSerializer):
    intent = serializers.ChoiceField([Intent.SEARCH.value])
    text = serializers.CharField()
    filters = AssistantFiltersSerializer()
    posts = PostCardSerializer(many=True)


class DraftPostResponseSerializer(CamelCaseSerializer):
    intent = serializers.ChoiceField([Intent.DRAFT_POST.value])
    text = serializers.CharField()
    draft = AssistantDraftSerializer()
    is_revision = serializers.BooleanField(help_text="Whether it replaces the previous draft.")
    missing_fields = serializers.ListField(child=serializers.ChoiceField(MissingField.choices))


class ListMineResponseSerializer(CamelCaseSerializer):
    intent = serializers.ChoiceField([Intent.LIST_MINE.value])
    text = serializers.CharField()
    posts = PostCardSerializer(many=True)


class ClosePostResponseSerializer(CamelCaseSerializer):
    intent = serializers.ChoiceField([Intent.CLOSE_POST.value])
    text = serializers.CharField()
    post = PostCardSerializer()


class ReplyResponseSerializer(CamelCaseSerializer):
    intent = serializers.ChoiceField([Intent.REPLY.value])
    text = serializers.CharField()


RESPONSE_SERIALIZER_BY_INTENT: dict[str, type[CamelCaseSerializer]] = {
    Intent.SEARCH.value: SearchResponseSerializer,
    Intent.DRAFT_POST.value: DraftPostResponseSerializer,
    Intent.LIST_MINE.value: ListMineResponseSerializer,
    Intent.CLOSE_POST.value: ClosePostResponseSerializer,
    Intent.REPLY.value: ReplyResponseSerializer,
}
