"""Looks up the post that a request names, or refuses the request."""

from uuid import UUID

from rest_framework.exceptions import PermissionDenied
from rest_framework.request import Request

from qiaolin.accounts.authentication import get_user, get_viewer
from qiaolin.posts.models import Post


def get_readable_post(request: Request, post_id: UUID) -> Post:
    posts = Post.objects.filter_readable_by(get_viewer(request))
    return posts.select_related("owner").defer("search_tokens").get(id=post_id)


def get_own_post(request: Request, post_id: UUID) -> Post:
    post = get_readable_post(request, post_id)
    if post.owner != get_user(request):
        raise PermissionDenied("Only the owner can change a post.")
    return post
