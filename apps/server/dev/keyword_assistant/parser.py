"""Splits a message into known words, amounts, contacts and the remaining words."""

import re
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from dev.keyword_assistant.vocabulary import VOCABULARY, Cue, TermMatch, find_terms
from qiaolin.assistant.amounts import AMOUNT_PATTERN, parse_amount
from qiaolin.cities.catalog import CityRecord
from qiaolin.common.contact_masking import EMAIL_PATTERN, find_phone_numbers
from qiaolin.search.normalizer import normalize_text, split_segments

WECHAT_PATTERN = re.compile(
    r"(?:微信号?是?|wechat(?: id)?(?: is| es)?)[ :]*([\w-]{5,32})", re.ASCII
)
NON_PRICE_PATTERN = re.compile("|".join(VOCABULARY["non_price_patterns"]))


@dataclass(frozen=True)
class ParsedMessage:
    text: str
    matches: list[TermMatch]
    amounts: list[Decimal]
    contacts: dict[str, str]
    # Where the amounts and the contacts are in `text`.
    value_spans: list[tuple[int, int]]
    # `text`, normalized, with a space in place of every character that was understood.
    remainder: str

    def has_cue(self, cue: Cue) -> bool:
        return any(match.term.cue == cue for match in self.matches)

    @property
    def category(self) -> str | None:
        terms = [match.term for match in self.matches if match.term.category]
        decisive_terms = [term for term in terms if term.is_decisive]
        return next((term.category for term in decisive_terms + terms), None)

    @property
    def unit(self) -> str | None:
        return next((match.term.unit for match in self.matches if match.term.unit), None)

    @property
    def keyword(self) -> str | None:
        return next((match.word for match in self.matches if match.term.is_keyword), None)

    @property
    def unknown_words(self) -> list[str]:
        return split_segments(self.remainder)

    def get_fields(self, category: str | None) -> dict[str, Any]:
        """Return the fields that suit `category`. Of two values, the first mentioned wins."""
        fields: dict[str, Any] = {}
        for match in reversed(self.matches):
            if match.term.category in (None, category):
                fields |= match.term.fields
        return fields


def parse_message(text: str, city: CityRecord) -> ParsedMessage:
    normalized = normalize_characters(text)
    contacts: dict[str, str] = {}
    contact_spans: list[tuple[int, int]] = []
    finders_by_name: dict[str, Callable[[str], Iterator[re.Match[str]]]] = {
        "contactWechat": WECHAT_PATTERN.finditer,
        "contactEmail": EMAIL_PATTERN.finditer,
        "contactPhone": find_phone_numbers,
    }
    for name, find_contacts in finders_by_name.items():
        if contact := next(find_contacts(normalized), None):
            contacts[name] = contact[contact.lastindex or 0]
            contact_spans.append(contact.span())
            normalized = mask_spans(normalized, [contact.span()])

    matches = find_terms(normalized, city)
    remainder = mask_spans(normalized, [(match.start, match.end) for match in matches])
    non_price_spans = [match.span() for match in NON_PRICE_PATTERN.finditer(normalized)]
    amounts = list(AMOUNT_PATTERN.finditer(mask_spans(remainder, non_price_spans)))
    amount_spans = [amount.span() for amount in amounts]
    return ParsedMessage(
        text=text,
        matches=matches,
        amounts=[parse_amount(amount[0]) for amount in amounts],
        contacts=contacts,
        value_spans=amount_spans + contact_spans,
        remainder=mask_spans(remainder, amount_spans),
    )


def normalize_characters(text: str) -> str:
    """Normalize `text` so that each character keeps its index."""
    # After two digits, a Chinese comma ends a clause: "iPhone 13，300" is not 13,300.
    separated = re.sub(r"(?<=\d\d)，", ";", text)
    return "".join(normalize_text(character)[:1] or " " for character in separated)


def mask_spans(text: str, spans: Iterable[tuple[int, int]], mask: str = " ") -> str:
    for start, end in spans:
        text = text[:start] + mask * (end - start) + text[end:]
    return text
