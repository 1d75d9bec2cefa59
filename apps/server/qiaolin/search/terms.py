"""Splits a query into terms: concept tokens, and literal text for everything else."""

import re
from itertools import groupby

from qiaolin.search.concepts import Concept
from qiaolin.search.lexicon import Lexicon, Marker
from qiaolin.search.normalizer import Units, is_chinese, split_segments, split_units
from qiaolin.search.vocabulary import load_stop_words

# Most Chinese words have two characters. A run of odd length ends in a word of three.
CHINESE_WORD_PATTERN = re.compile(r".{1,3}$|..")


def split_query_terms(query: str, lexicon: Lexicon) -> list[str]:
    """Return the distinct terms of `query`. A query of stop words alone is taken literally."""
    units = split_units(query)
    matches = sorted(lexicon.find_matches(units), key=lambda match: match.indexes.start)
    terms: list[str] = []
    position = 0
    for indexes, meaning in matches:
        phrase = units[indexes.start : indexes.stop]
        if isinstance(meaning, Concept) and is_chinese_character("".join(phrase)):
            # The character may be part of an unknown word, which split_chinese_run decides.
            continue
        terms += split_unknown_units(units[position : indexes.start], lexicon)
        if isinstance(meaning, Concept):
            terms.append(meaning.query_token)
        elif meaning is Marker.PROTECTED_WORD:
            terms += join_chinese_units(phrase)
        position = max(position, indexes.stop)
    terms += split_unknown_units(units[position:], lexicon)

    if any(match.meaning is Marker.STOP_WORD for match in matches):
        # In a sentence, a leftover character is nearly always a verb or a measure word.
        terms = [term for term in terms if not is_chinese_character(term)] or terms
    return list(dict.fromkeys(terms or split_segments(query)))


def is_chinese_character(text: str) -> bool:
    return len(text) == 1 and is_chinese(text)


def join_chinese_units(units: Units) -> list[str]:
    """Join adjacent Chinese characters, keep words and numbers, and drop separators."""
    segments: list[str] = []
    for is_chinese_run, run in groupby(units, is_chinese):
        if is_chinese_run:
            segments.append("".join(run))
        else:
            segments += filter(str.isalnum, run)
    return segments


def split_unknown_units(units: Units, lexicon: Lexicon) -> list[str]:
    terms: list[str] = []
    for segment in join_chinese_units(units):
        terms += split_chinese_run(segment, lexicon) if is_chinese(segment) else [segment]
    return terms


def split_chinese_run(run: str, lexicon: Lexicon) -> list[str]:
    """Split `run`, which holds no known word of two or more characters, at stop characters."""
    terms: list[str] = []
    for fragment in re.finditer(f"[^{load_stop_words().characters}]+", run):
        if len(fragment[0]) > 1:
            terms += CHINESE_WORD_PATTERN.findall(fragment[0])
        elif isinstance(concept := lexicon.get_meaning((fragment[0],)), Concept):
            terms.append(concept.query_token)
        else:
            # A lone character forms a word with the next stop character, or else the previous.
            start = max(0, min(fragment.start(), len(run) - 2))
            terms.append(run[start : start + 2])
    return terms
