"""Validates a model's output into an action. Nothing here reads or writes the database."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from rest_framework import serializers

from qiaolin.assistant.choices import Intent
from qiaolin.assistant.drafts import validate_draft
from qiaolin.assistant.interface import AssistantModel, ModelInput, ModelOutput
from qiaolin.assistant.output_schema import build_output_properties
from qiaolin.assistant.searches import validate_search
from qiaolin.assistant.serializers import MAX_MESSAGE_LENGTH
from qiaolin.cities.catalog import CityRecord
from qiaolin.common.casing import to_camel_case
from qiaolin.common.serializers import CamelCaseSerializer, validate_input
from qiaolin.inference.errors import InferenceError
from qiaolin.posts.choices import Category
from qiaolin.posts.filters import CATEGORY_BY_SUBTYPE_FILTER
from qiaolin.posts.models import Post
from qiaolin.posts.rules import get_inapplicable_fields


@dataclass(frozen=True)
class SearchAction:
    # The validated data of PostFiltersSerializer.
    filters: dict[str, Any]


@dataclass(frozen=True)
class DraftPostAction:
    # Unsaved, and without an owner or default contacts.
    draft: Post
    is_revision: bool


@dataclass(frozen=True)
class ListMineAction:
    pass


@dataclass(frozen=True)
class ClosePostAction:
    # A post of the caller, or None if the model could not tell which one is meant.
    post_id: UUID | None


@dataclass(frozen=True)
class ReplyAction:
    text: str


Action = SearchAction | DraftPostAction | ListMineAction | ClosePostAction | ReplyAction


class IntentSerializer(CamelCaseSerializer):
    intent = serializers.ChoiceField(Intent.choices)
    category = serializers.ChoiceField(Category.choices, required=False)


class ClosePostOutputSerializer(CamelCaseSerializer):
    post_id = serializers.UUIDField(default=None)


class ReplyOutputSerializer(CamelCaseSerializer):
    text = serializers.CharField(max_length=MAX_MESSAGE_LENGTH)


def infer_action(*, model: AssistantModel, model_input: ModelInput) -> Action:
    """Raises InferenceError if `model` fails or its output is invalid."""
    output = model.interpret_message(model_input)
    try:
        return validate_action(select_properties(output, model_input.city), model_input)
    except serializers.ValidationError as error:
        raise InferenceError(f"The output is invalid: {error.get_codes()}") from error


def select_properties(output: ModelOutput, city: CityRecord) -> ModelOutput:
    """Keep the properties of the schema that have a value and that suit the category."""
    names = build_output_properties(city)
    output = {name: output[name] for name in names if output.get(name) not in (None, "")}
    for name, subtype_category in CATEGORY_BY_SUBTYPE_FILTER.items():
        if to_camel_case(name) in output:
            output.setdefault("category", subtype_category)

    category = validate_input(IntentSerializer, output).get("category")
    if category:
        for name in get_inapplicable_fields(category):
            output.pop(to_camel_case(name), None)
    if category == Category.HELP:
        output.pop("listingType", None)
    return output


def validate_action(output: ModelOutput, model_input: ModelInput) -> Action:
    match output["intent"]:
        case Intent.SEARCH:
            return SearchAction(validate_search(output, model_input.city))
        case Intent.DRAFT_POST:
            draft = validate_draft(output, model_input)
            return DraftPostAction(draft, is_revision=output.get("isRevision") is True)
        case Intent.LIST_MINE:
            return ListMineAction()
        case Intent.CLOSE_POST:
            post_id = validate_input(ClosePostOutputSerializer, output)["post_id"]
            if post_id and post_id not in model_input.own_titles_by_id:
                raise InferenceError("postId is not an active post of the caller.")
            return ClosePostAction(post_id)
        case _:
            return ReplyAction(validate_input(ReplyOutputSerializer, output)["text"])
