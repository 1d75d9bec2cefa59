"""Regular plural and gender forms, so that synonym_groups.toml lists each word once."""

import re

GENDER_PATTERN = re.compile(r"o?/a\b")
SPANISH_PREPOSITION_PATTERN = re.compile(r"(?= (?:a|al|de|del|en|para|por) )")


def expand_spanish_genders(phrase: str) -> list[str]:
    """Expand `mozo/a de almacén` to `mozo de almacén` and `moza de almacén`."""
    if not GENDER_PATTERN.search(phrase):
        return [phrase]
    return [phrase.replace("/a", ""), GENDER_PATTERN.sub("a", phrase)]


def pluralize_english(phrase: str) -> str:
    if re.search(r"[^aeiou]y$", phrase):
        return f"{phrase[:-1]}ies"
    return f"{phrase}es" if phrase.endswith(("s", "x", "ch", "sh")) else f"{phrase}s"


def pluralize_spanish(phrase: str) -> str:
    """Pluralize the noun and its adjectives, which precede the first preposition."""
    head, *complements = SPANISH_PREPOSITION_PATTERN.split(phrase)
    return " ".join(map(pluralize_spanish_word, head.split())) + "".join(complements)


def pluralize_spanish_word(word: str) -> str:
    if word.endswith("s"):
        return word
    if word.endswith("z"):
        return f"{word[:-1]}ces"
    return f"{word}s" if word[-1] in "aeiouáéó" else f"{word}es"
