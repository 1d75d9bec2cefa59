"""Keeps out of the model's input and output every contact that the user did not type."""

import re

from qiaolin.assistant.interface import ModelOutput
from qiaolin.common.contacts import E164_PATTERN
from qiaolin.search.normalizer import normalize_text

CONTACT_PROPERTIES = ("contactPhone", "contactWhatsapp", "contactWechat", "contactEmail")
PHONE_PROPERTIES = ("contactPhone", "contactWhatsapp")
FREE_TEXT_PROPERTIES = ("title", "body")

MAX_CALLING_CODE_LENGTH = 3
DIGIT_SEPARATORS = r"[ ().-]{0,3}"
EMAIL_PATTERN = re.compile(r"[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+", re.ASCII)
# With separators, a number needs nine digits, because a date or a pay range has eight.
PHONE_PATTERN = re.compile(rf"[+(]?\d(?:{DIGIT_SEPARATORS}\d){{8,14}}|\d{{8}}")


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
    """Remove from `text` the phone numbers and e-mail addresses that `user_text` lacks."""
    compact_user_text = remove_punctuation(user_text)

    def replace_contact(match: re.Match[str]) -> str:
        return match[0] if remove_punctuation(match[0]) in compact_user_text else ""

    return PHONE_PATTERN.sub(replace_contact, EMAIL_PATTERN.sub(replace_contact, text)).strip()


def remove_punctuation(text: str) -> str:
    return re.sub(r"\W", "", normalize_text(text))
