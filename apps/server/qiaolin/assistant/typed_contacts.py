"""Keeps out of the model's input and output every contact that the user did not type."""

import re

from qiaolin.assistant.interface import ModelOutput
from qiaolin.common.contact_masking import replace_contacts
from qiaolin.common.contacts import E164_PATTERN
from qiaolin.search.normalizer import normalize_text

CONTACT_PROPERTIES = ("contactPhone", "contactWhatsapp", "contactWechat", "contactEmail")
PHONE_PROPERTIES = ("contactPhone", "contactWhatsapp")
FREE_TEXT_PROPERTIES = ("title", "body")

MAX_CALLING_CODE_LENGTH = 3
DIGIT_SEPARATORS = r"[ ().-]{0,3}"


def remove_untyped_contacts(output: ModelOutput, user_text: str) -> ModelOutput:
    """Return `output` with only the contacts that occur in `user_text`."""
    result = dict(output)
    for name, value in output.items():
        if name in FREE_TEXT_PROPERTIES and isinstance(value, str):
            result[name] = redact_untyped_contacts(value, user_text)
        elif name in CONTACT_PROPERTIES:
            is_typed = contains_phone if name in PHONE_PROPERTIES else contains_identifier
            if not is_typed(normalize_text(user_text), str(value)):
                del result[name]
    return result


def contains_phone(text: str, e164_number: str) -> bool:
    """Match with or without the calling code, a leading 0 or 00, and separators."""
    if not re.fullmatch(E164_PATTERN, e164_number):
        return False
    digits = e164_number.removeprefix("+")
    return any(
        re.search(rf"(?<!\d)0{{0,2}}{DIGIT_SEPARATORS.join(digits[code_length:])}(?!\d)", text)
        for code_length in range(MAX_CALLING_CODE_LENGTH + 1)
    )


def contains_identifier(text: str, identifier: str) -> bool:
    """Match a whole WeChat ID or e-mail address."""
    words = re.findall(r"[\w.@+-]*[\w-]", text, re.ASCII)
    return identifier.lower() in words


def redact_untyped_contacts(text: str, user_text: str) -> str:
    """Remove from `text` the contacts that `user_text` lacks."""
    compact_user_text = remove_punctuation(user_text)

    def get_replacement(contact: str) -> str:
        return contact if remove_punctuation(contact) in compact_user_text else ""

    return replace_contacts(text, get_replacement).strip()


def remove_punctuation(text: str) -> str:
    return re.sub(r"\W", "", normalize_text(text))
