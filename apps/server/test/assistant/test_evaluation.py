from collections import Counter

import pytest
from django.core.management import CommandError, call_command

from qiaolin.assistant.evaluation import OWN_TITLES_BY_ID, load_cases, run_case
from test.assistant.fakes import FakeAssistantModel


def run_evaluation(capsys):
    """Return the cells of the "all" row by column name."""
    call_command("evaluate_assistant")
    *_, header, _, _, _, total = capsys.readouterr().out.splitlines()
    return dict(zip(header.split(), total.split(), strict=False))


def test_each_language_has_at_least_20_cases():
    counts = Counter(case.request["language"] for case in load_cases())

    assert min(counts["zh"], counts["en"], counts["es"]) >= 20


@pytest.mark.parametrize("case", load_cases())
def test_a_model_that_returns_the_labels_passes_the_case(case):
    ids_by_title = {title: post_id for post_id, title in OWN_TITLES_BY_ID.items()}
    model = FakeAssistantModel()
    model.output |= case.expected | {"postId": ids_by_title.get(case.expected.get("title"))}

    result = run_case(case, model)

    assert [name for name in case.expected if not result.is_correct(name)] == []


def test_a_constant_model_scores_the_share_of_its_intent(model_stub, capsys):
    model_stub.respond_with_reply('{"intent": "listMine"}')
    intents = [case.expected["intent"] for case in load_cases()]

    row = run_evaluation(capsys)

    assert row["intent"] == f"{intents.count('listMine') / len(intents):.0%}"
    assert (row["failed"], row["category"]) == ("0", "0%")


def test_a_failing_model_scores_nothing(model_stub, capsys):
    model_stub.respond_with_status(503)

    row = run_evaluation(capsys)

    assert (row["failed"], row["intent"], row["fields"]) == (row["cases"], "0%", "0%")


def test_the_command_refuses_to_run_without_a_real_model():
    with pytest.raises(CommandError, match="CHAT_BASE_URL"):
        call_command("evaluate_assistant")
