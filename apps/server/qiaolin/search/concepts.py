"""Compiles synonym groups into concept tokens.

A post stores a token for each group that it mentions and for each broader group. A word of
several groups has a token of its own, which all of those groups store. Any word of a query is
therefore exactly one token.
"""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

from qiaolin.search.normalizer import Units, split_units
from qiaolin.search.vocabulary import GENERAL_SECTION, SynonymGroup


@dataclass(frozen=True)
class Concept:
    """What a word means in a query and in a post."""

    query_token: str
    post_tokens_by_section: dict[str, frozenset[str]]

    def get_post_tokens(self, category: str) -> frozenset[str]:
        """Select the word's meaning in `category`, else its general one, else all of them."""
        tokens = self.post_tokens_by_section
        return tokens.get(category) or tokens.get(GENERAL_SECTION) or merge_tokens(tokens.values())


def merge_tokens(token_sets: Iterable[Iterable[str]]) -> frozenset[str]:
    return frozenset[str]().union(*token_sets)


def format_concept_token(*ids: str) -> str:
    """The normalizer drops `#`, so no typed text equals a concept token."""
    return "#" + "+".join(sorted(ids))


def compile_concepts(groups: list[SynonymGroup]) -> dict[Units, Concept]:
    ids_by_word = index_group_ids(groups)
    tokens_by_id = collect_post_tokens(groups, ids_by_word)
    section_by_id = {group.id: group.section for group in groups}

    def build_concept(group_ids: frozenset[str]) -> Concept:
        tokens_by_section: dict[str, frozenset[str]] = defaultdict(frozenset)
        for group_id in group_ids:
            section = section_by_id.get(group_id, GENERAL_SECTION)
            tokens_by_section[section] |= tokens_by_id[group_id]
        return Concept(format_concept_token(*group_ids), dict(tokens_by_section))

    concepts = {group_ids: build_concept(group_ids) for group_ids in set(ids_by_word.values())}
    return {word: concepts[group_ids] for word, group_ids in ids_by_word.items()}


def index_group_ids(groups: list[SynonymGroup]) -> dict[Units, frozenset[str]]:
    """Map each word to its groups. An included word that no group lists is its own group."""
    listed: dict[Units, frozenset[str]] = defaultdict(frozenset)
    plurals: dict[Units, frozenset[str]] = defaultdict(frozenset)
    included: dict[Units, frozenset[str]] = {}
    for group in groups:
        for word in map(split_units, group.words):
            listed[word] |= {group.id}
        for word in map(split_units, group.plurals):
            plurals[word] |= {group.id}
        for word in map(split_units, group.included_words):
            included[word] = frozenset({"-".join(word)})
    return {**plurals, **included, **listed}


def collect_post_tokens(
    groups: list[SynonymGroup], ids_by_word: dict[Units, frozenset[str]]
) -> dict[str, frozenset[str]]:
    """Map each group id to the tokens of all the query words that find the group."""
    own_tokens: dict[str, set[str]] = defaultdict(set)
    for group_ids in set(ids_by_word.values()):
        for group_id in group_ids:
            own_tokens[group_id].add(format_concept_token(*group_ids))

    section_by_id = {group.id: group.section for group in groups}
    broader_ids: dict[str, set[str]] = defaultdict(set)
    for group in groups:
        for word in group.included_words:
            group_ids = ids_by_word[split_units(word)]
            sibling_ids = {key for key in group_ids if section_by_id.get(key) == group.section}
            for narrower_id in sibling_ids or group_ids:
                broader_ids[narrower_id].add(group.id)

    def collect_tokens(group_id: str) -> frozenset[str]:
        return merge_tokens([own_tokens[group_id], *map(collect_tokens, broader_ids[group_id])])

    return {group_id: collect_tokens(group_id) for group_id in own_tokens}
