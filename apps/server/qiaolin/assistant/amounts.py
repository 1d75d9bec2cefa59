"""Finds amounts inside a sentence: 1,200, 1.200, 12,50, 4k5, 2 mil, 1万2, 一千二."""

import re
from decimal import Decimal

from qiaolin.common.numerals import parse_numeral
from qiaolin.search.normalizer import normalize_text

HAN_DIGIT = "[一二两三四五六七八九]"
NUMBER = r"(?<!\d)(?:[1-9]\d{0,2}(?:[.,]\d{3})+|(?<![a-z])[1-9] \d{3}|\d+)(?:[.,]\d\d?)?(?!\d)"
THOUSAND_SUFFIX = r"(?<=\d)k(?![a-z])|(?<![a-z]) ?mil\b"
SCALED_TERM = rf"(?:{NUMBER}|{HAN_DIGIT})?(?:[十百千万]|{THOUSAND_SUFFIX})零?"
# In 九百一个月, the 一 belongs to "a month".
LAST_DIGIT = rf"(?!一[个月周天晚小])(?:\d+|{HAN_DIGIT})"
AMOUNT_PATTERN = re.compile(
    rf"(?:{SCALED_TERM}){{1,7}}(?:{LAST_DIGIT})?|{NUMBER}|{HAN_DIGIT}(?=[块元刀欧镑蚊])"
)
FREE_PATTERN = re.compile(
    r"免费|不要钱|(?<![包接])送(?![货餐外])|\b(?:free|giv(?:e|ing) away|gratis|regal[oa])\b"
)


def find_amounts(text: str) -> set[Decimal]:
    """Return every amount that `text` can be read to state. A word for "free" states 0."""
    # A space or a Chinese comma may group digits (1 200) or separate two numbers (iPhone 8 200).
    parts = [normalize_text(text), normalize_text(re.sub(r"[ ，](?=\d)", "\n", text))]
    amounts = {parse_amount(match) for part in parts for match in AMOUNT_PATTERN.findall(part)}
    return amounts | {Decimal(0)} if FREE_PATTERN.search(parts[0]) else amounts


def parse_amount(text: str) -> Decimal:
    """Return the value of a match of AMOUNT_PATTERN."""
    numeral = re.sub(r",(?=\d\d?\D)", ".", re.sub(THOUSAND_SUFFIX, "千", text))
    # A price has at most two decimals, so 1.200 is 1200.
    return max(parse_numeral(numeral))
