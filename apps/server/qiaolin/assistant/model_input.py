"""Selects what a model receives from a request."""

from typing import Any
from uuid import UUID

from qiaolin.assistant.choices import Intent, Role
from qiaolin.assistant.interface import ModelInput, ModelOutput, Turn
from qiaolin.assistant.typed_contacts import redact_untyped_contacts, remove_untyped_contacts
from qiaolin.cities.catalog import CityRecord, get_city
from qiaolin.common.casing import to_camel_case

MAX_TURN_COUNT = 8
# A contact or an amount counts as typed by the user for this many turns.
MAX_CHECKED_TURN_COUNT = 24
# One long message must not overflow the model's context in every later request.
MAX_TURN_LENGTH = 500


def build_model_input(*, request: dict[str, Any], own_titles_by_id: dict[UUID, str]) -> ModelInput:
    """`request` is the validated data of AssistantMessageSerializer."""
    city = get_city(request["city_id"])
    entries = [
        entry | {"text": entry["text"][:MAX_TURN_LENGTH]}
        for entry in request["history"][-MAX_TURN_COUNT:]
    ]
    user_text = "\n".join(
        entry["text"]
        for entry in request["history"][-MAX_CHECKED_TURN_COUNT:]
        if entry["role"] == Role.USER
    )
    return ModelInput(
        message=request["message"],
        history=[
            Turn(entry["role"], entry["text"], rebuild_output(entry, city, user_text))
            for entry in entries
        ],
        user_text=f"{user_text}\n{request['message']}",
        language=request["language"],
        city=city,
        own_titles_by_id={
            post_id: redact_untyped_contacts(title, user_text)
            for post_id, title in own_titles_by_id.items()
        },
    )


def rebuild_output(entry: dict[str, Any], city: CityRecord, user_text: str) -> ModelOutput:
    """Convert a history entry to model output, without the default contacts of its draft."""
    if entry["role"] == Role.USER:
        return {}
    fields: dict[str, Any]
    if "filters" in entry:
        fields = {"intent": Intent.SEARCH, **entry["filters"]}
    elif "draft" in entry:
        fields = {"intent": Intent.DRAFT_POST, **entry["draft"]}
    elif entry.get("intent") in (Intent.LIST_MINE, Intent.CLOSE_POST):
        fields = {"intent": entry["intent"], "post_id": entry.get("post_id")}
    else:
        fields = {"intent": Intent.REPLY, "text": entry["text"]}

    output = {to_camel_case(name): value for name, value in fields.items() if value is not None}
    # The user may have changed city since this turn.
    if "district" in output and not city.has_district(output["district"]):
        del output["district"]
    return remove_untyped_contacts(output, user_text)
