import json
from pathlib import Path
from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.urls import path
from django.views.decorators.http import require_safe
from django.views.decorators.vary import vary_on_headers

from qiaolin.public_pages.languages import get_page_language

# The app bundles the same file.
POLICIES_PATH = Path(__file__).with_name("policies.json")
POLICIES: dict[str, Any] = json.loads(POLICIES_PATH.read_text(encoding="utf-8"))


@require_safe
@vary_on_headers("Accept-Language")
def render_policy_page(request: HttpRequest, name: str) -> HttpResponse:
    language = get_page_language(request)
    document = POLICIES["documents"][name]
    sections = [
        {
            "heading": section["heading"][language],
            "points": [point[language] for point in section["points"]],
        }
        for section in document["sections"].values()
    ]
    context = {
        "language": language,
        "title": document["title"][language],
        "summary": document["summary"][language],
        "sections": sections,
        "support_prompt": POLICIES["supportPrompt"][language],
        "support_email": settings.SUPPORT_EMAIL,
        "other_titles": {
            other_name: other_document["title"][language]
            for other_name, other_document in POLICIES["documents"].items()
            if other_name != name
        },
    }
    return render(request, "public_pages/policy.html", context)


urlpatterns = [path(name, render_policy_page, {"name": name}) for name in POLICIES["documents"]]
