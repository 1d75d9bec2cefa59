"""Detects a translation that changes or omits a number.

Valid translations rewrite numbers freely (2 as 两, 1万 as 10,000, 3月 as March), and a refusal
leaves someone without a translation. So the check compares values, and lets doubtful cases pass.
"""

from qiaolin.translation.languages import TranslationLanguage
from qiaolin.translation.number_mentions import NumberMention, find_number_mentions


def are_numbers_preserved(
    *, text: str, translation: str, source: TranslationLanguage, target: TranslationLanguage
) -> bool:
    """Return False if `translation` replaces a quantity, or omits a dose or a large number."""
    text_mentions = set(find_number_mentions(text, source))
    translation_mentions = set(find_number_mentions(translation, target))
    omitted = find_unmatched_quantities(text_mentions, translation_mentions)
    added = find_unmatched_quantities(translation_mentions, text_mentions)
    is_replaced = bool(omitted and added)
    return not is_replaced and not any(mention.is_essential for mention in omitted)


def find_unmatched_quantities(
    mentions: set[NumberMention], other_mentions: set[NumberMention]
) -> list[NumberMention]:
    return [
        mention
        for mention in mentions
        if mention.is_quantity and not any(is_match(mention, other) for other in other_mentions)
    ]


def is_match(first: NumberMention, second: NumberMention) -> bool:
    has_unit_conflict = bool(first.unit and second.unit) and first.unit != second.unit
    return not has_unit_conflict and not first.values.isdisjoint(second.values)
