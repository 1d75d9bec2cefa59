from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from qiaolin.assistant.amounts import find_amounts


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("$1,200 a month", "1200"),
        ("1.200 al mes", "1200"),
        ("租金１２００", "1200"),
        ("12,50 la hora", "12.5"),
        ("1,200.50", "1200.5"),
        ("月薪4k5", "4500"),
        ("1.2K", "1200"),
        ("1,5k", "1500"),
        ("2 mil euros", "2000"),
        ("mil euros", "1000"),
        ("1万2", "12000"),
        ("一千二", "1200"),
        ("千二", "1200"),
        ("兩千五", "2500"),
        ("一千零五十", "1050"),
        ("时薪十八", "18"),
        ("五块", "5"),
        ("九百一个月", "900"),
        ("一千二一个月", "1200"),
        ("900一个月", "900"),
        ("免费送", "0"),
    ],
)
def test_reads_an_amount_as_people_write_it(text, expected):
    assert find_amounts(text) == {Decimal(expected)}


def test_reads_a_space_as_both_a_group_separator_and_a_boundary():
    assert find_amounts("iPhone 8 200") == {8, 200, 8200}


@pytest.mark.parametrize("text", ["一个沙发", "a familiar kitchen", "可送货"])
def test_finds_no_amount_in_ordinary_words(text):
    assert find_amounts(text) == set()


@settings(deadline=None, max_examples=1000)
@given(st.text("0125٣ .,，k零一两九十百千万mil"))
def test_any_sequence_of_numerals_gives_non_negative_amounts(text):
    assert all(amount >= 0 for amount in find_amounts(text))
