"""The data of the case page and the member page."""

from typing import Any

from qiaolin.accounts.models import User
from qiaolin.moderation.models import Action, Case, CaseStatus
from qiaolin.moderation.snapshots import Snapshot, take_snapshot
from qiaolin.photos.serializers import PhotoSerializer
from qiaolin.posts.choices import ReportReason
from qiaolin.scam_detection.warnings import find_scam_warnings

MAX_HISTORY_LENGTH = 10


def build_case_context(case: Case) -> dict[str, Any]:
    reports = list(case.reports.select_related("reporter"))
    other_open_cases = Case.objects.filter(status=CaseStatus.OPEN).exclude(id=case.id)
    return {
        "title": f"{case}: reported {case.get_kind_display().lower()}",
        "case": case,
        "reports": reports,
        "versions": build_versions(case, [report.snapshot for report in reports]),
        "scam_warnings": case.post
        and find_scam_warnings(f"{case.post.title}\n{case.post.body}", category=case.post.category),
        "reasons": ReportReason.choices,
        "last_decision": case.actions.select_related("moderator").first(),
        "record": case.author and build_member_record(case.author),
        "next_case": other_open_cases.order_by_priority().first(),
    }


def build_versions(case: Case, reported_snapshots: list[Snapshot]) -> list[dict[str, Any]]:
    """List each distinct reported version, and the current one if the author edited it since."""
    snapshots = (
        [*reported_snapshots, take_snapshot(case.content)] if case.content else reported_snapshots
    )
    stored_photo_keys = case.post.photos if case.post else []
    versions = []
    for index, snapshot in enumerate(snapshots):
        if snapshot in snapshots[:index]:
            continue
        photo_keys = snapshot.get("photos", [])
        remaining_keys = [key for key in photo_keys if key in stored_photo_keys]
        versions.append(
            {
                **snapshot,
                "was_reported": snapshot in reported_snapshots,
                "photos": PhotoSerializer(remaining_keys, many=True).data,
                "deleted_photo_count": len(photo_keys) - len(remaining_keys),
            }
        )
    return versions


def build_member_record(member: User) -> dict[str, Any]:
    actions = Action.objects.filter(member=member).select_related("moderator")
    return {
        "member": member,
        "counts": {
            "Posts": member.posts.count(),
            "Answers": member.answers.count(),
            "Cases": member.cases.count(),
            "Upheld": member.cases.filter(status=CaseStatus.UPHELD).count(),
        },
        "cases": member.cases.order_by("-opened_at")[:MAX_HISTORY_LENGTH],
        "actions": actions[:MAX_HISTORY_LENGTH],
    }
