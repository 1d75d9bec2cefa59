"""Looks up the thread or the answer that a request names, or refuses the request."""

from uuid import UUID

from rest_framework.exceptions import PermissionDenied

from qiaolin.accounts.models import User
from qiaolin.answers.models import Answer
from qiaolin.posts.choices import Category
from qiaolin.posts.models import Post


def get_help_post(viewer: User | None, post_id: UUID) -> Post:
    posts = Post.objects.filter_readable_by(viewer).defer("search_tokens")
    return posts.get(id=post_id, category=Category.HELP)


def get_own_answer(user: User, answer_id: UUID) -> Answer:
    answer = Answer.objects.select_related("post").get(id=answer_id)
    if answer.author_id != user.id:
        raise PermissionDenied("Only the author can delete an answer.")
    return answer
