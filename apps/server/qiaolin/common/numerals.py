"""Parses numbers written with digits, Chinese numerals or both."""

import re
from decimal import Decimal

HAN_DIGITS = {character: value for value, character in enumerate("零一二三四五六七八九")} | {
    "〇": 0,
    "两": 2,
    "兩": 2,
}
# Simplified, Traditional and Korean forms.
SCALES = {
    character: value
    for characters, value in {
        "十십": 10,
        "百백": 100,
        "千천": 1000,
        "万萬만": 10**4,
        "亿億억": 10**8,
    }.items()
    for character in characters
}

GROUP_SEPARATORS = ".,' \u00a0\u202f"
GROUPED_INTEGER = rf"(?!0)\d{{1,3}}(?:[{GROUP_SEPARATORS}]\d{{3}})+(?!\d)"
GROUPED_PATTERN = re.compile(rf"(?P<integer>{GROUPED_INTEGER})(?:[.,](?P<fraction>\d\d?))?")
DECIMAL_PATTERN = re.compile(r"\d+(?:[.,．]\d+)?")
SCALED_TOKEN_PATTERN = re.compile(r"\d+(?:\.\d+)?|\w")


def parse_numeral(numeral: str) -> set[Decimal]:
    """Return every value that `numeral` can mean: "1,200" is 1200 in English, 1.2 in Spanish."""
    if any(character in SCALES for character in numeral):
        return {parse_scaled_numeral(numeral)}
    if numeral[0] in HAN_DIGITS:
        # Without a scale it is read digit by digit (二〇二七) or is an estimate (两三).
        digits = [str(HAN_DIGITS[character]) for character in numeral]
        return {Decimal("".join(digits)), *map(Decimal, digits)}
    return parse_digits(numeral)


def parse_digits(numeral: str) -> set[Decimal]:
    values = set()
    if grouped := GROUPED_PATTERN.fullmatch(numeral):
        integer = re.sub(r"\D", "", grouped["integer"])
        values.add(Decimal(f"{integer}.{grouped['fraction'] or 0}"))
    if DECIMAL_PATTERN.fullmatch(numeral):
        values.add(Decimal(re.sub(r"\D", ".", numeral)))
    if not values or " " in numeral:
        # A date, a list or a phone number: 12.03.2027, 612 345 678.
        values.update(map(Decimal, re.findall(r"\d+", numeral)))
    return values


def parse_scaled_numeral(numeral: str) -> Decimal:
    """Parse a numeral with scale characters, such as 三百零五, 1.5万 or 1万2."""
    terms: list[Decimal] = []
    multiplier = Decimal(0)
    # A last digit counts in the scale below the one before it: 1万2 is 12,000.
    implied_scale = 1
    for token in SCALED_TOKEN_PATTERN.findall(numeral.replace(",", "")):
        if scale := SCALES.get(token):
            multiplier += sum(term for term in terms if term < scale)
            terms = [*(term for term in terms if term >= scale), Decimal(multiplier or 1) * scale]
            multiplier, implied_scale = Decimal(0), scale // 10
        else:
            multiplier = Decimal(HAN_DIGITS.get(token, token))
            if multiplier == 0 or len(token) > 1:
                implied_scale = 1
    return sum(terms) + multiplier * implied_scale
