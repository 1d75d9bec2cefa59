from django.conf import settings
from django.core.exceptions import ValidationError
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from qiaolin.common.exception_handler import respond_to_api_errors
from qiaolin.posts.models import Post
from qiaolin.public_pages.languages import get_page_language
from qiaolin.public_pages.post_previews import build_post_preview
from qiaolin.public_pages.share_texts import SHARE_PAGE_TEXTS

APP_URL = "qiaolin://"


@require_safe
@never_cache
@respond_to_api_errors
def render_shared_post(request: HttpRequest, post_id: str) -> HttpResponse:
    """Render an active post. Every other `post_id` gets one and the same 404 page."""
    language = get_page_language(request)
    context = {
        "language": language,
        "texts": {name: label.get_text(language) for name, label in SHARE_PAGE_TEXTS.items()},
        "is_wechat_browser": "MicroMessenger" in request.headers.get("User-Agent", ""),
        "app_url": APP_URL,
    }
    try:
        post = Post.objects.filter_listed_for(viewer=None).defer("search_tokens").get(id=post_id)
    except (Post.DoesNotExist, ValidationError):
        return render(request, "public_pages/unavailable_post.html", context, status=404)

    context |= {
        "preview": build_post_preview(post, language),
        "page_url": f"{settings.PUBLIC_URL}{request.path}",
        "app_url": f"{APP_URL}posts/{post.id}",
    }
    return render(request, "public_pages/shared_post.html", context)
