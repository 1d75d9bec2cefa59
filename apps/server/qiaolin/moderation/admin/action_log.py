from django.contrib import admin
from django.urls import reverse
from django.utils.html import format_html

from qiaolin.moderation.admin.base import ReadOnlyAdmin
from qiaolin.moderation.models import Action


class ActionAdmin(ReadOnlyAdmin[Action]):
    list_title = "Action log"
    list_display = ("created_at", "moderator__email", "type", "reason", "link_member", "link_case")
    list_display_links = None
    list_filter = ("type",)
    list_select_related = ("moderator", "member")

    @admin.display(description="member")
    def link_member(self, action: Action) -> str | None:
        if action.member is None:
            return None
        url = reverse("admin:moderation_member_change", args=[action.member_id])
        return format_html('<a href="{}">{}</a>', url, action.member)

    @admin.display(description="case")
    def link_case(self, action: Action) -> str | None:
        if action.case_id is None:
            return None
        url = reverse("admin:moderation_case_change", args=[action.case_id])
        return format_html('<a href="{}">Case {}</a>', url, action.case_id)
