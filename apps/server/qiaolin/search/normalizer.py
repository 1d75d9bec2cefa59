"""The one normalizer for indexed text and for queries."""

import re
import unicodedata

from opencc import OpenCC

HAN_RANGES = "\u3400-\u4dbf\u4e00-\u9fff\U00020000-\U0003134f"
# A segment is a run of Chinese characters, of digits, or of other letters.
SEGMENT_PATTERN = re.compile(rf"[{HAN_RANGES}]+|\d+|[^\W\d_{HAN_RANGES}]+")
# A unit is a Chinese character, a number, a word, or a separator that no phrase may span:
# punctuation other than hyphens and apostrophes, a line break, or a space inside Chinese text.
UNIT_PATTERN = re.compile(
    rf"[{HAN_RANGES}]|\d+|[^\W\d_{HAN_RANGES}]+"
    rf"|[^\w\s'’-]|\n|(?<=[{HAN_RANGES}])[\s_'’-]+(?=[{HAN_RANGES}])"
)
HAN_PATTERN = re.compile(f"[{HAN_RANGES}]")
# Combining accents, and the marks that turn a digit into a keycap emoji.
MARK_PATTERN = re.compile("[\u0300-\u036f\ufe0f\u20e3]")
CHARACTER_VARIANTS = str.maketrans("歺枱檯", "餐台台")

Units = tuple[str, ...]

traditional_to_simplified = OpenCC("t2s")


def normalize_text(text: str) -> str:
    """Fold width, case, accents, Traditional characters and common variant characters."""
    decomposed = unicodedata.normalize("NFKD", unicodedata.normalize("NFKC", text).casefold())
    unaccented = unicodedata.normalize("NFC", MARK_PATTERN.sub("", decomposed))
    return str(traditional_to_simplified.convert(unaccented.translate(CHARACTER_VARIANTS)))


def split_segments(text: str) -> list[str]:
    """Normalize `text` and split it at punctuation and wherever two scripts meet."""
    return SEGMENT_PATTERN.findall(normalize_text(text))


def split_units(text: str) -> Units:
    """Normalize `text` and split it into the units that phrases are matched on."""
    return tuple(UNIT_PATTERN.findall(normalize_text(text)))


def is_chinese(segment: str) -> bool:
    return HAN_PATTERN.match(segment) is not None
