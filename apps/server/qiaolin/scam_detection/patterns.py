"""Compiles the phrases of scam_keywords.json to regular expressions over tokenized text."""

import re
from collections.abc import Iterable

from qiaolin.search.normalizer import is_chinese, split_segments

# The enumeration comma 、 is absent, so that one negation covers a whole list.
CLAUSE_SEPARATOR_PATTERN = re.compile(r"[,.;!?，。；！？\n]+")
CLAUSE_BOUNDARY = ", "
WORD_START = r"(?<!\S)"
MAX_GAP_TOKEN_COUNT = 6


def tokenize_text(text: str) -> str:
    """Return each normalized word, Chinese character and clause boundary, followed by a space."""
    return CLAUSE_BOUNDARY.join(map(tokenize_clause, CLAUSE_SEPARATOR_PATTERN.split(text)))


def tokenize_clause(clause: str) -> str:
    tokens: list[str] = []
    for segment in split_segments(clause):
        tokens.extend(segment if is_chinese(segment) else [segment])
    return "".join(f"{token} " for token in tokens)


def build_phrase_pattern(phrases: Iterable[str]) -> str:
    """Match any of `phrases` literally, preferring the longest."""
    tokenized_phrases = sorted(map(tokenize_text, phrases), key=len, reverse=True)
    return f"(?:{'|'.join(map(re.escape, tokenized_phrases))})"


def build_keyword_pattern(keywords: Iterable[str], *, negation_pattern: str) -> str:
    """Match any of `keywords`, in which `|` separates alternatives and `…` is a short gap.

    A gap holds neither a negation nor a clause boundary.
    """
    gap_pattern = rf"(?:(?!{negation_pattern})\w+ ){{0,{MAX_GAP_TOKEN_COUNT}}}"
    patterns = (
        gap_pattern.join(build_phrase_pattern(part.split("|")) for part in keyword.split("…"))
        for keyword in keywords
    )
    return f"(?:{'|'.join(patterns)})"
