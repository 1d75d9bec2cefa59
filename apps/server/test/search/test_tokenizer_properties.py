import string
import unicodedata

from hypothesis import HealthCheck, assume, given, settings
from hypothesis import strategies as st

from qiaolin.posts.choices import Category
from qiaolin.search.normalizer import is_chinese, split_segments, split_units
from qiaolin.search.vocabulary import load_stop_words, load_synonym_groups
from test.search.matching import is_match

STOP_WORDS = load_stop_words()
FULL_WIDTH_OFFSET = 0xFEE0

known_words = st.sampled_from([word for group in load_synonym_groups() for word in group.words])
fragments = st.one_of(
    known_words,
    st.sampled_from([*STOP_WORDS.words, *STOP_WORDS.characters, *STOP_WORDS.protected_words]),
    st.sampled_from([*" ，。-'%_#\\\n12", "法拉盛", "纽约"]),
    st.text(st.characters(min_codepoint=0x4E00, max_codepoint=0x9FFF), max_size=5),
    st.text(max_size=5),
)
texts = st.lists(fragments, min_size=1, max_size=8).map("".join)
untimed = settings(deadline=None, suppress_health_check=[HealthCheck.too_slow])


@untimed
@given(texts, st.sampled_from(Category.values))
def test_text_finds_itself(text, category):
    assume(split_segments(text))

    assert is_match(text, text, category=category, city_id="us-new-york")


@untimed
@given(known_words, texts, texts)
def test_word_between_punctuation_is_found_in_any_text(word, prefix, suffix):
    assert is_match(word, f"{prefix}，{word}。{suffix}")


@untimed
@given(texts)
def test_segment_has_one_script(text):
    for segment in split_segments(text):
        assert len({(is_chinese(character), character.isdecimal()) for character in segment}) == 1


@untimed
@given(texts)
def test_composed_and_decomposed_text_split_alike(text):
    assert split_units(unicodedata.normalize("NFD", text)) == split_units(text)


@untimed
@given(st.text(string.ascii_lowercase + string.digits))
def test_case_and_width_are_ignored(text):
    full_width = "".join(chr(ord(character) + FULL_WIDTH_OFFSET) for character in text.upper())

    assert split_units(full_width) == split_units(text)


@untimed
@given(st.text(string.punctuation + string.whitespace + "，。！？"))
def test_punctuation_matches_nothing(query):
    assert not is_match(query, query)
