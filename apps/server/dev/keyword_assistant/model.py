"""A stand-in for the assistant's model that matches keywords, for development without one."""

from uuid import UUID

from dev.keyword_assistant.drafts import build_draft
from dev.keyword_assistant.parser import ParsedMessage, mask_spans, parse_message
from dev.keyword_assistant.searches import build_search
from dev.keyword_assistant.vocabulary import VOCABULARY
from qiaolin.assistant.choices import Intent, Role
from qiaolin.assistant.interface import ModelInput, ModelOutput
from qiaolin.search.normalizer import split_units


class KeywordAssistantModel:
    def interpret_message(self, model_input: ModelInput) -> ModelOutput:
        city = model_input.city
        message = parse_message(model_input.message, city)
        if message.has_cue("close") or is_selecting_post_to_close(message, model_input):
            return {"intent": Intent.CLOSE_POST, "postId": find_own_post(message, model_input)}
        if message.has_cue("list_mine"):
            return {"intent": Intent.LIST_MINE}

        is_listing = message.has_cue("offer") and not message.has_cue("search")
        if message.category and (is_listing or message.has_cue("post")):
            return build_draft(message, {}, city)

        previous_output = get_previous_output(model_input)
        if is_follow_up(message, previous_output):
            if previous_output["intent"] == Intent.DRAFT_POST:
                return build_draft(message, previous_output, city) | {"isRevision": True}
            return build_search(message, previous_output)
        if message.category or message.has_cue("search"):
            return build_search(message, {})
        return {"intent": Intent.REPLY, "text": select_reply(message)[model_input.language]}


def get_previous_output(model_input: ModelInput) -> ModelOutput:
    outputs = [turn.output for turn in model_input.history if turn.role == Role.ASSISTANT]
    return outputs[-1] if outputs else {"intent": Intent.REPLY}


def is_follow_up(message: ParsedMessage, previous_output: ModelOutput) -> bool:
    if previous_output["intent"] not in (Intent.SEARCH, Intent.DRAFT_POST):
        return False
    if message.has_cue("search") and (
        message.category or previous_output["intent"] != Intent.SEARCH
    ):
        return False
    category = previous_output.get("category")
    has_change = message.get_fields(category) or message.amounts or message.unit or message.contacts
    return message.category in (None, category) and bool(has_change)


def is_selecting_post_to_close(message: ParsedMessage, model_input: ModelInput) -> bool:
    """Return whether `message` answers "Which post should I close?"."""
    match model_input.history:
        case [*_, request, response] if response.output.get("intent") == Intent.LIST_MINE:
            was_closing = parse_message(request.text, model_input.city).has_cue("close")
            return was_closing and find_own_post(message, model_input) is not None
    return False


def find_own_post(message: ParsedMessage, model_input: ModelInput) -> UUID | None:
    """Return the post whose title shares the most words with `message`, or None for a tie."""
    ignored_spans = [
        (match.start, match.end)
        for match in message.matches
        if match.term.cue in ("close", "list_mine", "filler")
    ]
    words = set(split_units(mask_spans(message.text, ignored_spans)))
    scores_by_id = {
        post_id: len(words.intersection(split_units(title)))
        for post_id, title in model_input.own_titles_by_id.items()
    }
    best_score = max(scores_by_id.values(), default=0)
    best_ids = [post_id for post_id, score in scores_by_id.items() if score == best_score]
    return best_ids[0] if len(best_ids) == 1 else None


def select_reply(message: ParsedMessage) -> dict[str, str]:
    replies_by_cue: dict[str, dict[str, str]] = VOCABULARY["replies"]
    cues = [match.term.cue for match in message.matches if match.term.cue in replies_by_cue]
    return replies_by_cue[cues[0] if cues else "fallback"]
