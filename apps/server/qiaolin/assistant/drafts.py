"""A draft is an unsaved Post, so that the rules of posts apply to it unchanged."""

import re
from decimal import Decimal

from qiaolin.accounts.models import User
from qiaolin.assistant.amounts import find_amounts
from qiaolin.assistant.choices import MissingField
from qiaolin.assistant.interface import ModelInput, ModelOutput
from qiaolin.assistant.texts import get_default_title
from qiaolin.assistant.typed_contacts import remove_untyped_contacts
from qiaolin.common.casing import to_camel_case
from qiaolin.common.serializers import validate_input
from qiaolin.inference.errors import InferenceError
from qiaolin.posts import rules
from qiaolin.posts.choices import ListingType
from qiaolin.posts.input_serializers import PostCreateSerializer
from qiaolin.posts.models import Post
from qiaolin.posts.validation import apply_detail_defaults, find_field_errors, has_contact


def validate_draft(output: ModelOutput, model_input: ModelInput) -> Post:
    """Return the draft that `output` states, without any price or contact that it invented."""
    if "category" not in output:
        raise InferenceError("The draft has no category.")
    body = remove_untyped_contacts(output, model_input.user_text)
    body.update(title=select_title(body, model_input.language), cityId=model_input.city.id)
    draft = Post(**validate_input(PostCreateSerializer, body))

    stated_amounts = find_stated_amounts(model_input)
    for name in rules.AMOUNT_FIELDS:
        if getattr(draft, name) not in stated_amounts:
            setattr(draft, name, None)
    apply_detail_defaults(draft)

    errors = find_field_errors(draft)
    if any(codes != ["required"] for codes in errors.values()):
        raise InferenceError(f"The draft is invalid: {errors}")
    return draft


def select_title(output: ModelOutput, language: str) -> str:
    title = output.get("title")
    if isinstance(title, str) and len(title) >= rules.MIN_TITLE_LENGTH:
        return truncate_title(title)
    is_request = output.get("listingType") == ListingType.REQUEST
    return get_default_title(output["category"], is_request=is_request, language=language)


def truncate_title(title: str) -> str:
    """Cut `title` to the maximum length, at a space if one is near the cut."""
    if len(title) <= rules.MAX_TITLE_LENGTH:
        return title
    return re.sub(r" \S{0,15}$", "", title[: rules.MAX_TITLE_LENGTH - 1]) + "…"


def find_stated_amounts(model_input: ModelInput) -> set[Decimal]:
    """Return the amounts in the user's messages and in the earlier drafts."""
    names = [to_camel_case(name) for name in rules.AMOUNT_FIELDS]
    return find_amounts(model_input.user_text) | {
        turn.output[name] for turn in model_input.history for name in names if name in turn.output
    }


def apply_default_contacts(draft: Post, user: User) -> None:
    draft.contact_phone = draft.contact_phone or user.default_phone
    draft.contact_whatsapp = draft.contact_whatsapp or user.default_whatsapp
    draft.contact_wechat = draft.contact_wechat or user.default_wechat
    draft.contact_email = draft.contact_email or user.default_email


def find_missing_fields(draft: Post) -> list[MissingField]:
    missing_fields = [MissingField(to_camel_case(name)) for name in find_field_errors(draft)]
    return missing_fields if has_contact(draft) else [*missing_fields, MissingField.CONTACT]
