"""The interface that the assistant's model sits behind."""

from dataclasses import dataclass
from typing import Any, Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from qiaolin.cities.catalog import CityRecord

# One flat object with the camelCase properties of `output_schema`. It is untrusted.
ModelOutput = dict[str, Any]


@dataclass(frozen=True)
class Turn:
    role: str
    text: str
    # For an assistant turn, the output that would have produced it. Empty for a user turn.
    output: ModelOutput


@dataclass(frozen=True)
class ModelInput:
    """Everything that a model may know. It holds no stored contact and no other user's text."""

    message: str
    history: list[Turn]
    language: str
    city: CityRecord
    own_titles_by_id: dict[UUID, str]
    # All that the user wrote, including what `history` cuts off. Output is checked against it.
    user_text: str


class AssistantModel(Protocol):
    def interpret_message(self, model_input: ModelInput) -> ModelOutput:
        """Return the intent of `model_input.message` with its fields, or raise InferenceError."""


def create_assistant_model() -> AssistantModel:
    model: AssistantModel = import_string(settings.ASSISTANT_MODEL_BACKEND)()
    return model
