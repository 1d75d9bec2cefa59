"""Finds the numbers in a text, and what each one counts."""

import re
from dataclasses import dataclass
from decimal import Decimal
from typing import Literal

from qiaolin.common.numerals import GROUPED_INTEGER, HAN_DIGITS, SCALES, parse_numeral
from qiaolin.translation.languages import TranslationLanguage
from qiaolin.translation.number_words import (
    DOSE_UNITS,
    FREQUENCY_UNITS,
    HALF_WORDS,
    SCALE_WORDS,
    WORD_VALUES_BY_LANGUAGE,
)

Unit = Literal["dose", "frequency"]

HALF = Decimal("0.5")
HALF_HOUR_MINUTES = Decimal(30)
# Up to this value a translation may use a word that is not listed: 24 hours, 15 minutes, 100%.
MAX_PARAPHRASED_VALUE = 100

HAN_DIGIT = f"[{''.join(HAN_DIGITS)}]"
# In 千克 and 千米, 千 belongs to the unit.
SCALE = f"(?!千[克米])[{''.join(SCALES)}]"
LETTER = "[a-zß-ÿ가-힣]"
# The repetitions are bounded because parsing is quadratic in the number of scales.
NUMBER_PATTERN = re.compile(
    rf"(?P<digits>(?:{GROUPED_INTEGER}|\d+)(?:[.,．]\d+)*(?:{SCALE}\d*){{0,8}})"
    rf"|(?:{HAN_DIGIT}|{SCALE}){{1,20}}"
    rf"|(?P<word>{LETTER}+)"
)
# 38度5, 1米75 and 3块5 are decimals.
SPOKEN_POINT_PATTERN = re.compile(r"(?<=\d)[度米块塊](?=\d\d?(?:\b|[了的]))")
DIGIT_GROUPS_PATTERN = re.compile(r"(?<!\d)\d+(?:[-() ]{1,2}\d+)+")
HALF_PATTERN = re.compile(HALF_WORDS)

# These match the text that follows a number.
UNIT_PATTERNS: dict[Unit, re.Pattern[str]] = {
    "dose": re.compile(rf"\s?(?:{DOSE_UNITS})"),
    "frequency": re.compile(rf"\s?(?:{FREQUENCY_UNITS})"),
}
# A scale after a range also applies to its start: 4-5千.
SCALE_SUFFIX_PATTERN = re.compile(
    rf"(?:[-–~～到至][\d.]+)?\s?({'|'.join(SCALE_WORDS)}|{SCALE})(?!{LETTER})"
)
CLOCK_PATTERN = re.compile(r":\d\d|\s?(?:h(?![a-z])|uhr|[点點时時시])")
MONTH_PATTERN = re.compile(r"\s?[月월]")
# After these, a small number is an ordinal, an estimate, a denominator or part of a longer one.
FRAGMENT_PREFIXES = (
    "第",
    "几",
    "/",
    "ty-",
    "ty ",
    "nta y ",
    "nta e ",
    "vinte e ",
    "vingt-",
    "nte-",
)


@dataclass(frozen=True)
class NumberMention:
    # Every value with which a translation may write the number.
    values: frozenset[Decimal]
    unit: Unit | None = None
    # False for a numeral that may be part of an expression, such as 十分 or "no one".
    is_quantity: bool = False
    # True if no valid translation omits it.
    is_essential: bool = False


def find_number_mentions(text: str, language: TranslationLanguage) -> list[NumberMention]:
    text = SPOKEN_POINT_PATTERN.sub(".", text.lower())
    word_values = WORD_VALUES_BY_LANGUAGE.get(language.iso_code, {})
    joined_values = index_joined_values(text)
    mentions = []
    for match in NUMBER_PATTERN.finditer(text):
        if match["word"] and match["word"] not in word_values:
            continue
        values = {Decimal(word_values[match[0]])} if match["word"] else parse_numeral(match[0])
        equivalents = derive_equivalents(match, values) | joined_values.get(match.start(), set())
        mentions.append(build_mention(match, values, equivalents))
    # "Half" is 0.5, 30 minutes, or the fraction of another number: 一片半.
    halves = frozenset(value + HALF for mention in mentions for value in mention.values)
    halves |= {HALF, HALF_HOUR_MINUTES}
    return mentions + [
        NumberMention(halves, is_quantity=find_unit(match) == "dose")
        for match in HALF_PATTERN.finditer(text)
    ]


def index_joined_values(text: str) -> dict[int, set[Decimal]]:
    """Map each index inside digit groups, such as a phone number, to the value of all digits."""
    joined_values: dict[int, set[Decimal]] = {}
    for match in DIGIT_GROUPS_PATTERN.finditer(text):
        value = Decimal(re.sub(r"\D", "", match[0]))
        joined_values |= {index: {value} for index in range(*match.span())}
    return joined_values


def build_mention(
    match: re.Match[str], values: set[Decimal], equivalents: set[Decimal]
) -> NumberMention:
    all_values = frozenset(values | equivalents)
    is_fragment = match.string.endswith(FRAGMENT_PREFIXES, 0, match.start())
    is_month = MONTH_PATTERN.match(match.string, match.end())
    unit = find_unit(match)
    # The zeros of 15:00 count nothing.
    is_count = (match["digits"] or unit) and any(values)
    if not is_count or (max(values) <= 12 and (is_fragment or is_month)):
        return NumberMention(all_values)
    # A dose of 1 may become "a tablet".
    is_essential = (unit == "dose" and 1 not in values) or max(values) > MAX_PARAPHRASED_VALUE
    return NumberMention(all_values, unit, is_quantity=True, is_essential=is_essential)


def find_unit(match: re.Match[str]) -> Unit | None:
    for unit, pattern in UNIT_PATTERNS.items():
        if pattern.match(match.string, match.end()):
            return unit
    return None


def derive_equivalents(match: re.Match[str], values: set[Decimal]) -> set[Decimal]:
    """Return the values with which another language writes the same amount."""
    suffix = match.string[match.end() :]
    if scale := SCALE_SUFFIX_PATTERN.match(suffix):
        return {value * (SCALE_WORDS | SCALES)[scale[1]] for value in values}
    if CLOCK_PATTERN.match(suffix):
        return {value - 12 for value in values if 12 < value <= 24}
    if suffix.lstrip().startswith("折"):
        # 8折 is 20% off, and 85折 is 15% off.
        return {100 - (value * 10 if value < 10 else value) for value in values}
    return set()
