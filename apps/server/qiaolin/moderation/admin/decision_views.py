"""The targets of the buttons on the case page and the member page."""

from typing import cast
from uuid import UUID

from django.contrib import messages
from django.contrib.auth.decorators import permission_required
from django.core.exceptions import BadRequest, PermissionDenied
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.shortcuts import get_object_or_404, redirect
from django.utils.http import url_has_allowed_host_and_scheme
from django.views.decorators.http import require_POST

from qiaolin.accounts.models import User
from qiaolin.moderation import decisions
from qiaolin.moderation.models import Case
from qiaolin.posts.choices import ReportReason


@require_POST
@permission_required("moderation.decide_case", raise_exception=True)
def dismiss_case(request: HttpRequest, case_id: int) -> HttpResponse:
    case = get_object_or_404(Case, id=case_id)
    decisions.dismiss_case(case=case, moderator=get_moderator(request))
    return redirect_back(request, "The reports are dismissed.")


@require_POST
@permission_required("moderation.decide_case", raise_exception=True)
def uphold_case(request: HttpRequest, case_id: int) -> HttpResponse:
    case = get_object_or_404(Case, id=case_id)
    reason = request.POST.get("reason", "")
    if reason not in ReportReason.values:
        raise BadRequest(f"reason must be one of {ReportReason.values}.")
    decisions.uphold_case(case=case, reason=reason, moderator=get_moderator(request))
    return redirect_back(request, "The reports are upheld.")


@require_POST
@permission_required("moderation.suspend_member", raise_exception=True)
def suspend_member(request: HttpRequest, member_id: UUID) -> HttpResponse:
    member = get_object_or_404(User, id=member_id)
    if member.is_staff:
        raise PermissionDenied("A moderator cannot be suspended before remove_moderator is run.")
    decisions.suspend_member(member=member, moderator=get_moderator(request))
    return redirect_back(request, f"{member} is suspended.")


@require_POST
@permission_required("moderation.suspend_member", raise_exception=True)
def reinstate_member(request: HttpRequest, member_id: UUID) -> HttpResponse:
    member = get_object_or_404(User, id=member_id)
    decisions.reinstate_member(member=member, moderator=get_moderator(request))
    return redirect_back(request, f"{member} is reinstated.")


def get_moderator(request: HttpRequest) -> User:
    return cast("User", request.user)


def redirect_back(request: HttpRequest, success_message: str) -> HttpResponse:
    messages.success(request, success_message)
    referrer = request.headers.get("Referer", "")
    if url_has_allowed_host_and_scheme(referrer, allowed_hosts={request.get_host()}):
        return HttpResponseRedirect(referrer)
    return redirect("admin:moderation_case_changelist")
