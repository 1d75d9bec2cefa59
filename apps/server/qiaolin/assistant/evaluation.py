"""Scores a model on the model-labelled requests in evaluation_cases.jsonl."""

import json
import time
from dataclasses import dataclass
from pathlib import Path
from typing import Any
from uuid import UUID

from qiaolin.assistant import actions
from qiaolin.assistant.choices import Intent
from qiaolin.assistant.interface import AssistantModel
from qiaolin.assistant.model_input import build_model_input
from qiaolin.assistant.serializers import (
    AssistantDraftSerializer,
    AssistantFiltersSerializer,
    AssistantMessageSerializer,
)
from qiaolin.common.serializers import serialize_output, validate_input
from qiaolin.inference.errors import InferenceError
from qiaolin.search.normalizer import normalize_text

CASES_PATH = Path(__file__).with_name("evaluation_cases.jsonl")

# The active posts of the user in every case.
OWN_TITLES_BY_ID = {
    UUID("3f6c1d52-8a47-4b09-9c3e-71d5e0a2b684"): "朝南单间出租",
    UUID("b91e07a4-25cd-4f63-8d1a-c40f9e6537b2"): "Grey sofa, like new",
    UUID("6d28f9c0-e13b-4a75-b6f4-08a7c2d91e53"): "Bicicleta de paseo",
}


@dataclass(frozen=True)
class EvaluationCase:
    # A body for POST /assistant.
    request: dict[str, Any]
    # The intent, and the category and fields that apply. Null expects a field to be absent.
    expected: dict[str, Any]


@dataclass(frozen=True)
class CaseResult:
    case: EvaluationCase
    # Empty if the model failed.
    actual: dict[str, Any]
    error: str | None
    latency_seconds: float

    def is_correct(self, name: str) -> bool:
        expected, actual = self.case.expected[name], self.actual.get(name)
        if name == "q" and expected and actual:
            return normalize_text(expected) in normalize_text(actual)
        return self.error is None and actual == expected


def load_cases() -> list[EvaluationCase]:
    lines = CASES_PATH.read_text(encoding="utf-8").splitlines()
    return [EvaluationCase(**json.loads(line)) for line in lines]


def run_case(case: EvaluationCase, model: AssistantModel) -> CaseResult:
    model_input = build_model_input(
        request=validate_input(AssistantMessageSerializer, case.request),
        own_titles_by_id=OWN_TITLES_BY_ID,
    )
    start_time = time.perf_counter()
    try:
        action = actions.infer_action(model=model, model_input=model_input)
    except InferenceError as error:
        return CaseResult(case, {}, str(error), time.perf_counter() - start_time)
    return CaseResult(case, flatten_action(action), None, time.perf_counter() - start_time)


def flatten_action(action: actions.Action) -> dict[str, Any]:
    match action:
        case actions.SearchAction(filters):
            return {"intent": Intent.SEARCH} | serialize_output(AssistantFiltersSerializer, filters)
        case actions.DraftPostAction(draft):
            return {"intent": Intent.DRAFT_POST} | serialize_output(AssistantDraftSerializer, draft)
        case actions.ListMineAction():
            return {"intent": Intent.LIST_MINE}
        case actions.ClosePostAction(post_id):
            return {"intent": Intent.CLOSE_POST, "title": post_id and OWN_TITLES_BY_ID[post_id]}
        case actions.ReplyAction():
            return {"intent": Intent.REPLY}
