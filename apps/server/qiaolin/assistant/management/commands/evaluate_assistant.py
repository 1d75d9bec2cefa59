import statistics
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError

from qiaolin.assistant.evaluation import CaseResult, load_cases, run_case
from qiaolin.assistant.interface import create_assistant_model
from qiaolin.common.languages import UiLanguage

COLUMN_NAMES = ["language", "cases", "failed", "intent", "category", "fields", "p50 s", "p95 s"]
COLUMN_WIDTH = 10


class Command(BaseCommand):
    help = "Scores CHAT_MODEL on model-labelled assistant requests in zh, en and es."

    def handle(self, *args: Any, **options: Any) -> None:
        if not settings.CHAT_BASE_URL:
            raise CommandError("Set CHAT_BASE_URL and CHAT_MODEL to the model to evaluate.")
        model = create_assistant_model()
        results = []
        for case in load_cases():
            result = run_case(case, model)
            results.append(result)
            if mismatches := describe_mismatches(result):
                self.stdout.write(f"{case.request['message']}\n    {mismatches}")

        self.stdout.write(f"\nModel: {settings.CHAT_MODEL}")
        self.write_row(COLUMN_NAMES)
        for language in UiLanguage.values:
            subset = [result for result in results if result.case.request["language"] == language]
            self.write_row([language, *summarize_results(subset)])
        self.write_row(["all", *summarize_results(results)])

    def write_row(self, cells: list[str]) -> None:
        self.stdout.write("".join(cell.rjust(COLUMN_WIDTH) for cell in cells))


def describe_mismatches(result: CaseResult) -> str:
    return result.error or "; ".join(
        f"{name}: expected {expected}, got {result.actual.get(name)}"
        for name, expected in result.case.expected.items()
        if not result.is_correct(name)
    )


def summarize_results(results: list[CaseResult]) -> list[str]:
    checks_by_column: dict[str, list[bool]] = {"intent": [], "category": [], "fields": []}
    for result in results:
        for name in result.case.expected:
            checks_by_column.get(name, checks_by_column["fields"]).append(result.is_correct(name))
    latencies = [result.latency_seconds for result in results]
    percentiles = statistics.quantiles(latencies, n=100, method="inclusive")
    return [
        str(len(results)),
        str(sum(result.error is not None for result in results)),
        *(f"{statistics.mean(checks):.0%}" for checks in checks_by_column.values()),
        f"{percentiles[49]:.2f}",
        f"{percentiles[94]:.2f}",
    ]
