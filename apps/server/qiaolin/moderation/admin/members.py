from typing import Any

from django.urls import URLPattern, path

from qiaolin.moderation.admin import decision_views
from qiaolin.moderation.admin.base import ReadOnlyAdmin
from qiaolin.moderation.admin.page_contexts import build_member_record
from qiaolin.moderation.models import Member


class MemberAdmin(ReadOnlyAdmin[Member]):
    list_title = "Members"
    list_display = ("__str__", "email", "status", "created_at")
    list_filter = ("status",)
    ordering = ("-created_at",)
    search_fields = ("email", "display_name")
    change_form_template = "moderation/member.html"

    def get_urls(self) -> list[URLPattern]:
        require_staff = self.admin_site.admin_view
        return [
            path(
                "<uuid:member_id>/suspend/",
                require_staff(decision_views.suspend_member),
                name="suspend_member",
            ),
            path(
                "<uuid:member_id>/reinstate/",
                require_staff(decision_views.reinstate_member),
                name="reinstate_member",
            ),
            *super().get_urls(),
        ]

    def build_page_context(self, row: Member) -> dict[str, Any]:
        return {"title": "Member", "record": build_member_record(row)}
