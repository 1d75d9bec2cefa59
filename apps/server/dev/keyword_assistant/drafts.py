import re

from dev.keyword_assistant.parser import ParsedMessage, mask_spans
from dev.keyword_assistant.vocabulary import VOCABULARY
from qiaolin.assistant.interface import ModelOutput
from qiaolin.cities.catalog import CityRecord
from qiaolin.posts.choices import ItemCategory, ListingType
from qiaolin.posts.filters import PRICE_UNITS_BY_CATEGORY
from qiaolin.posts.rules import MAX_AMOUNT

AMOUNT_PROPERTIES = {"job": "payAmount", "rental": "rent", "item": "price"}
UNIT_PROPERTIES = {"job": "payUnit", "rental": "rentUnit"}
# A point or comma before a digit or a letter is inside a number or an e-mail address.
CLAUSE_PATTERN = re.compile(r"(?:[^,.;:!?，。；：！？\n]|(?<=\d),(?=\d)|\.(?=\w))+")
SUBJECT_PATTERN = re.compile(r"\w(?:.*\w)?")


def build_draft(
    message: ParsedMessage, previous_draft: ModelOutput, city: CityRecord
) -> ModelOutput:
    """Return `previous_draft` revised by `message`, or a new draft if it is empty."""
    category = message.category or previous_draft["category"]
    draft = (previous_draft or start_draft(message)) | message.get_fields(category)
    amounts = [amount for amount in message.amounts if amount <= MAX_AMOUNT]
    if amounts and category in AMOUNT_PROPERTIES:
        # A revision ends with the new amount. In a listing, a count is smaller than the price.
        draft[AMOUNT_PROPERTIES[category]] = amounts[-1] if previous_draft else max(amounts)
    if category in UNIT_PROPERTIES and message.unit in PRICE_UNITS_BY_CATEGORY[category]:
        draft[UNIT_PROPERTIES[category]] = message.unit
    return draft | build_contacts(message, city)


def start_draft(message: ParsedMessage) -> ModelOutput:
    title, title_end = find_title(message)
    is_request = message.has_cue("search") and not message.has_cue("offer")
    return {
        "intent": "draftPost",
        "category": message.category,
        "listingType": ListingType.REQUEST if is_request else ListingType.OFFER,
        "itemCategory": ItemCategory.OTHER if message.unknown_words else None,
        "title": title[:1].upper() + title[1:],
        "body": find_body(message, title_end),
    }


def find_title(message: ParsedMessage) -> tuple[str, int]:
    """Return the first clause that names the subject, up to any amount or contact, and its end."""
    trimmed_spans = [
        (match.start, match.end)
        for match in message.matches
        if match.term.unit or match.term.cue in ("post", "filler", "greeting", "whatsapp")
    ]
    subject_text = mask_spans(message.text, trimmed_spans)
    for clause in CLAUSE_PATTERN.finditer(mask_spans(message.text, message.value_spans, "\n")):
        if subject := SUBJECT_PATTERN.search(subject_text, *clause.span()):
            return message.text[subject.start() : subject.end()], clause.end()
    return "", 0


def find_body(message: ParsedMessage, start: int) -> str:
    """Return the clauses after `start` that say something which no field covers."""
    return "\n".join(
        clause[0].strip()
        for clause in CLAUSE_PATTERN.finditer(message.text, start)
        if SUBJECT_PATTERN.search(message.remainder, *clause.span())
    )


def build_contacts(message: ParsedMessage, city: CityRecord) -> ModelOutput:
    contacts = dict(message.contacts)
    if phone := contacts.pop("contactPhone", None):
        calling_code = "" if "+" in phone else VOCABULARY["calling_codes"].get(city.country_code)
        if calling_code is not None:
            name = "contactWhatsapp" if message.has_cue("whatsapp") else "contactPhone"
            contacts[name] = "+" + calling_code + re.sub(r"\D", "", phone).lstrip("0")
    return contacts
