"""Answers one message. It writes no post: the app publishes and closes through the post routes."""

import logging
from typing import Any

from qiaolin.accounts.models import User
from qiaolin.assistant import actions, texts
from qiaolin.assistant.choices import Intent
from qiaolin.assistant.drafts import apply_default_contacts, find_missing_fields
from qiaolin.assistant.interface import create_assistant_model
from qiaolin.assistant.model_input import build_model_input
from qiaolin.common.database import release_connection
from qiaolin.common.errors import ApiError, ErrorCode
from qiaolin.common.quotas import Quota, consume_quota
from qiaolin.inference.errors import InferenceError
from qiaolin.posts.filters import search_posts
from qiaolin.posts.models import Post

logger = logging.getLogger(__name__)

MAX_RESULT_COUNT = 3
DAILY_MESSAGE_QUOTA = Quota("assistant", limit=100, error_code=ErrorCode.ASSISTANT_DAILY_LIMIT)


def answer_message(*, user: User, request: dict[str, Any]) -> dict[str, Any]:
    """Return the response fields for `request`, the data of AssistantMessageSerializer."""
    own_posts = list(Post.objects.filter(owner=user).filter_active().select_cards())
    model_input = build_model_input(
        request=request, own_titles_by_id={post.id: post.title for post in own_posts}
    )
    quota_usage = consume_quota(DAILY_MESSAGE_QUOTA, subject=user.id)
    release_connection()
    try:
        action = actions.infer_action(model=create_assistant_model(), model_input=model_input)
    except InferenceError as error:
        quota_usage.delete()
        logger.warning("Assistant model failed: %s", error)
        raise ApiError(ErrorCode.ASSISTANT_UNAVAILABLE, "The model gave no valid reply.") from error

    language = request["language"]
    match action:
        case actions.SearchAction(filters):
            return answer_search(filters, user, language)
        case actions.DraftPostAction(draft, is_revision):
            return answer_draft(draft, user, language) | {"is_revision": is_revision}
        case actions.ListMineAction():
            return answer_own_posts(own_posts, texts.OWN_POSTS, language)
        case actions.ClosePostAction(post_id):
            post = next((post for post in own_posts if post.id == post_id), None)
            if post is None:
                return answer_own_posts(own_posts, texts.SELECT_POST_TO_CLOSE, language)
            text = texts.CONFIRM_CLOSE[language]
            return {"intent": Intent.CLOSE_POST, "text": text, "post": post}
        case actions.ReplyAction(text):
            return {"intent": Intent.REPLY, "text": text}


def answer_search(filters: dict[str, Any], user: User, language: str) -> dict[str, Any]:
    posts = list(search_posts(filters=filters, viewer=user)[:MAX_RESULT_COUNT])
    text = (texts.SEARCH_RESULTS if posts else texts.NO_SEARCH_RESULTS)[language]
    return {"intent": Intent.SEARCH, "text": text, "filters": filters, "posts": posts}


def answer_draft(draft: Post, user: User, language: str) -> dict[str, Any]:
    apply_default_contacts(draft, user)
    missing_fields = find_missing_fields(draft)
    return {
        "intent": Intent.DRAFT_POST,
        "text": (texts.INCOMPLETE_DRAFT if missing_fields else texts.COMPLETE_DRAFT)[language],
        "draft": draft,
        "missing_fields": missing_fields,
    }


def answer_own_posts(
    own_posts: list[Post], text_by_language: dict[str, str], language: str
) -> dict[str, Any]:
    text = (text_by_language if own_posts else texts.NO_OWN_POSTS)[language]
    return {"intent": Intent.LIST_MINE, "text": text, "posts": own_posts}
