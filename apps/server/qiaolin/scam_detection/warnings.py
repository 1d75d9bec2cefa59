import json
import re
from dataclasses import dataclass
from functools import cache
from itertools import chain
from pathlib import Path

from django.db import models

from qiaolin.scam_detection.patterns import (
    CLAUSE_BOUNDARY,
    WORD_START,
    build_keyword_pattern,
    build_phrase_pattern,
    tokenize_text,
)

KEYWORDS_PATH = Path(__file__).with_name("scam_keywords.json")


class ScamWarning(models.TextChoices):
    PAY_BEFORE_VIEWING = "pay_before_viewing"
    JOB_FEE = "job_fee"
    CURRENCY_EXCHANGE = "currency_exchange"
    PAID_TASKS = "paid_tasks"
    GIFT_CARDS = "gift_cards"
    MONEY_MULE = "money_mule"


@dataclass(frozen=True)
class ScamRule:
    warning: ScamWarning
    categories: list[str]
    pattern: re.Pattern[str]


@dataclass(frozen=True)
class ScamRuleSet:
    rules: list[ScamRule]
    # Matches a negated keyword, or an ordinary phrase that contains a keyword.
    harmless_pattern: re.Pattern[str]


def find_scam_warnings(text: str, *, category: str) -> list[ScamWarning]:
    rule_set = load_rule_set()
    tokens = rule_set.harmless_pattern.sub(CLAUSE_BOUNDARY, tokenize_text(text))
    return [
        rule.warning
        for rule in rule_set.rules
        if category in rule.categories and rule.pattern.search(tokens)
    ]


@cache
def load_rule_set() -> ScamRuleSet:
    data = json.loads(KEYWORDS_PATH.read_text(encoding="utf-8"))
    negation = build_phrase_pattern(merge_languages(data["negations"]))
    connector = build_phrase_pattern(merge_languages(data["negationConnectors"]))
    trailing_negation = build_phrase_pattern(merge_languages(data["trailingNegations"]))
    exception = build_phrase_pattern(merge_languages(data["exceptions"]))

    rules = []
    for name, entry in data["warnings"].items():
        keywords = merge_languages(entry["keywords"])
        pattern = WORD_START + build_keyword_pattern(keywords, negation_pattern=negation)
        rules.append(ScamRule(ScamWarning(name), entry["categories"], re.compile(pattern)))

    keyword = f"(?:{'|'.join(rule.pattern.pattern for rule in rules)})"
    negated_keyword = f"{negation}(?:{keyword}|{connector})+|{keyword}{trailing_negation}"
    return ScamRuleSet(rules, re.compile(f"{WORD_START}(?:{exception}|{negated_keyword})"))


def merge_languages(phrases_by_language: dict[str, list[str]]) -> list[str]:
    """Return the phrases of every language, since one post can mix several."""
    return list(chain.from_iterable(phrases_by_language.values()))
