from collections import Counter
from collections.abc import Iterator
from typing import Any

from django.contrib import admin
from django.contrib.admin.views.main import ChangeList
from django.db.models import QuerySet
from django.http import HttpRequest
from django.template.loader import render_to_string
from django.urls import URLPattern, path
from django.utils.text import Truncator
from django.utils.timesince import timesince

from qiaolin.moderation.admin import decision_views
from qiaolin.moderation.admin.base import ReadOnlyAdmin
from qiaolin.moderation.admin.page_contexts import build_case_context
from qiaolin.moderation.models import Case, CaseStatus

MAX_EXCERPT_LENGTH = 60


class CaseStatusFilter(admin.SimpleListFilter):
    """Selects open cases by default."""

    title = "status"
    parameter_name = "status"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [(status.value, str(status.label)) for status in CaseStatus]

    def value(self) -> str:
        return super().value() or CaseStatus.OPEN

    def choices(self, changelist: ChangeList) -> Iterator[Any]:
        _all_statuses, *choices = super().choices(changelist)
        return iter(choices)

    def queryset(self, request: HttpRequest, queryset: QuerySet[Case]) -> QuerySet[Case]:
        return queryset.filter(status=self.value())


class CaseAdmin(ReadOnlyAdmin[Case]):
    list_title = "Moderation queue"
    list_display = (
        "format_excerpt",
        "kind",
        "render_visibility",
        "format_reasons",
        "author",
        "format_age",
    )
    list_filter = (CaseStatusFilter, "kind")
    list_select_related = ("post", "answer", "author")
    search_fields = (
        "reports__snapshot__title",
        "reports__snapshot__body",
        "reports__snapshot__contacts",
    )
    sortable_by = ()
    change_form_template = "moderation/case.html"

    def get_queryset(self, request: HttpRequest) -> QuerySet[Case]:
        return Case.objects.order_by_priority().prefetch_related("reports")

    def get_urls(self) -> list[URLPattern]:
        require_staff = self.admin_site.admin_view
        return [
            path(
                "<int:case_id>/dismiss/",
                require_staff(decision_views.dismiss_case),
                name="dismiss_case",
            ),
            path(
                "<int:case_id>/uphold/",
                require_staff(decision_views.uphold_case),
                name="uphold_case",
            ),
            *super().get_urls(),
        ]

    def build_page_context(self, row: Case) -> dict[str, Any]:
        return build_case_context(row)

    @admin.display(description="content")
    def format_excerpt(self, case: Case) -> str:
        snapshot = case.reports.all()[0].snapshot
        return Truncator(snapshot.get("title", snapshot["body"])).chars(MAX_EXCERPT_LENGTH)

    @admin.display(description="visibility")
    def render_visibility(self, case: Case) -> str:
        return render_to_string("moderation/visibility_badge.html", {"case": case})

    @admin.display(description="reports")
    def format_reasons(self, case: Case) -> str:
        counts = Counter(report.get_reason_display() for report in case.reports.all())
        return ", ".join(f"{reason} × {count}" for reason, count in counts.most_common())

    @admin.display(description="opened")
    def format_age(self, case: Case) -> str:
        return f"{timesince(case.opened_at, depth=1)} ago"
