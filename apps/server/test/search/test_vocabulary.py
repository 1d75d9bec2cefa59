"""Sweeps over the data files. Each test lists the entries that fail."""

from collections import Counter

import pytest

from qiaolin.cities.catalog import load_cities
from qiaolin.posts import labels
from qiaolin.posts.choices import Category
from qiaolin.search.inflection import expand_spanish_genders, pluralize_english, pluralize_spanish
from qiaolin.search.normalizer import split_units
from qiaolin.search.vocabulary import GENERAL_SECTION, load_stop_words, load_synonym_groups
from test.search.matching import is_match

GROUPS = load_synonym_groups()


def test_group_ids_are_unique_across_sections():
    id_counts = Counter(group.id for group in GROUPS)

    assert [group_id for group_id, count in id_counts.items() if count > 1] == []


def test_sections_are_post_categories():
    assert {group.section for group in GROUPS} == {*Category.values, GENERAL_SECTION}


def test_every_word_finds_its_group():
    assert [
        (group.id, word)
        for group in GROUPS
        for word in group.words
        if not is_match(word, group.words[0], category=group.section)
    ] == []


def test_every_word_is_found_by_its_group():
    assert [
        (group.id, word)
        for group in GROUPS
        for word in group.words
        if not is_match(group.words[0], word, category=group.section)
    ] == []


def test_broad_words_find_their_included_words():
    assert [
        (group.id, word)
        for group in GROUPS
        for word in group.included_words
        if not is_match(group.words[0], word, category=group.section)
    ] == []


def test_no_synonym_is_also_a_stop_word_or_protected():
    stop_words = load_stop_words()
    reserved = set(map(split_units, [*stop_words.words, *stop_words.protected_words]))

    assert [word for group in GROUPS for word in group.words if split_units(word) in reserved] == []


def test_every_district_name_and_alias_finds_the_district():
    assert [
        (city.id, name)
        for city in load_cities().values()
        for district in city.districts
        for name in (district.name_zh, *district.aliases)
        if not is_match(name, district.name, city_id=city.id)
    ] == []


def test_translations_of_a_label_find_its_indexed_chinese_text():
    indexed_labels = [
        *labels.CATEGORY_LABELS.values(),
        *(label for by_type in labels.LISTING_TYPE_LABELS.values() for label in by_type.values()),
        *(set(labels.SUBTYPE_LABELS.values()) - {labels.OTHER_LABEL}),
        *labels.EMPLOYMENT_LABELS.values(),
        *labels.CONDITION_LABELS.values(),
        *map(labels.build_bedrooms_label, range(6)),
        labels.LODGING_LABEL,
        labels.FREE_LABEL,
    ]

    assert [
        text
        for label in indexed_labels
        for text in (label.en, label.es)
        if not any(is_match(text, label.zh, category=category) for category in Category.values)
    ] == []


@pytest.mark.parametrize(
    ("inflect", "phrase", "expected"),
    [
        (pluralize_english, "nanny", "nannies"),
        (pluralize_english, "toy", "toys"),
        (pluralize_english, "waitress", "waitresses"),
        (pluralize_spanish, "aprendiz", "aprendices"),
        (pluralize_spanish, "cama individual", "camas individuales"),
        (pluralize_spanish, "mozo de almacén", "mozos de almacén"),
        (expand_spanish_genders, "pintor/a", ["pintor", "pintora"]),
        (expand_spanish_genders, "mozo/a de almacén", ["mozo de almacén", "moza de almacén"]),
    ],
)
def test_inflection(inflect, phrase, expected):
    assert inflect(phrase) == expected
