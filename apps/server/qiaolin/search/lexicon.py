"""The phrases that search knows in a city, and longest-match splitting against them."""

from collections.abc import Iterator
from dataclasses import dataclass
from enum import Enum, auto
from functools import cache
from typing import NamedTuple

from qiaolin.cities.catalog import District, get_city
from qiaolin.search.concepts import Concept, compile_concepts, format_concept_token
from qiaolin.search.normalizer import Units, split_units
from qiaolin.search.vocabulary import GENERAL_SECTION, load_stop_words, load_synonym_groups


class Marker(Enum):
    STOP_WORD = auto()
    PROTECTED_WORD = auto()


Phrases = dict[Units, Concept | Marker]


class Match(NamedTuple):
    indexes: range
    meaning: Concept | Marker


@dataclass(frozen=True)
class PhraseTable:
    phrases: Phrases
    # Every leading part of every phrase, which tells a scan when to stop.
    prefixes: frozenset[Units]


@dataclass(frozen=True)
class Lexicon:
    shared: PhraseTable
    # The names of one city and its districts. They take precedence over shared phrases.
    local: PhraseTable

    def get_meaning(self, phrase: Units) -> Concept | Marker | None:
        return self.local.phrases.get(phrase) or self.shared.phrases.get(phrase)

    def find_matches(self, units: Units) -> list[Match]:
        """Find the longest phrase at each position from left to right, and their overlaps."""
        matches = []
        start = 0
        while start < len(units):
            if match := self.find_longest_match(units, start):
                matches.append(match)
            start = match.indexes.stop if match else start + 1
        return [*matches, *self.find_overlapping_matches(units, matches)]

    def find_longest_match(self, units: Units, start: int) -> Match | None:
        match = None
        for stop in range(start + 1, len(units) + 1):
            phrase = units[start:stop]
            if phrase not in self.shared.prefixes and phrase not in self.local.prefixes:
                break
            if meaning := self.get_meaning(phrase):
                match = Match(range(start, stop), meaning)
        return match

    def find_overlapping_matches(self, units: Units, matches: list[Match]) -> Iterator[Match]:
        """Yield the phrases that start inside one of `matches` and end on a leftover unit.

        双人床垫 splits into 双人床 and 垫, so 床垫 counts too. 帮炒油锅 splits into 帮炒 and 油锅
        with nothing left over, so 炒油锅 does not.
        """
        spans = [match.indexes for match in matches if len(match.indexes) > 1]
        covered_indexes = {index for span in spans for index in span}
        for span in spans:
            for start in span[1:]:
                match = self.find_longest_match(units, start)
                if match and match.indexes[-1] not in covered_indexes:
                    yield match


def build_phrase_table(phrases: Phrases) -> PhraseTable:
    prefixes = (phrase[: index + 1] for phrase in phrases for index in range(len(phrase)))
    return PhraseTable(phrases, frozenset(prefixes))


@cache
def load_shared_table() -> PhraseTable:
    stop_words = load_stop_words()
    return build_phrase_table(
        {
            **compile_concepts(load_synonym_groups()),
            **dict.fromkeys(map(split_units, stop_words.words), Marker.STOP_WORD),
            **dict.fromkeys(map(split_units, stop_words.protected_words), Marker.PROTECTED_WORD),
        }
    )


@cache
def load_lexicon(city_id: str) -> Lexicon:
    """Districts are local to `city_id`: elsewhere, `Sol` and `Walnut` remain ordinary words."""
    city = get_city(city_id)
    # Every result is in the city, whether or not its text names the city.
    city_names = map(split_units, (city.name_zh, city.name_en, city.name_es))
    phrases: Phrases = dict.fromkeys(city_names, Marker.STOP_WORD)
    for district in city.districts:
        phrases |= build_district_phrases(district)
    return Lexicon(shared=load_shared_table(), local=build_phrase_table(phrases))


def build_district_phrases(district: District) -> Phrases:
    """The district keeps the tokens that its names have in the synonym groups, such as Queens."""
    names = [split_units(name) for name in (district.name, district.name_zh, *district.aliases)]
    query_token = format_concept_token("-".join(("in", *names[0])))
    post_tokens = frozenset({query_token})
    for name in names:
        if isinstance(concept := load_shared_table().phrases.get(name), Concept):
            post_tokens |= concept.get_post_tokens(GENERAL_SECTION)
    return dict.fromkeys(names, Concept(query_token, {GENERAL_SECTION: post_tokens}))
