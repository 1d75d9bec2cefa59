from uuid import UUID

from django.db.models import Count
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from qiaolin.accounts.authentication import get_user, get_viewer
from qiaolin.accounts.permissions import IsSignedInOrReadOnly
from qiaolin.answers import services
from qiaolin.answers.access import get_help_post, get_own_answer
from qiaolin.answers.models import Answer
from qiaolin.answers.serializers import (
    AnswerCreateSerializer,
    AnswerPageSerializer,
    AnswerSerializer,
    UnreadAnswerCountSerializer,
)
from qiaolin.common.idempotency import IDEMPOTENCY_KEY_PARAMETER, get_idempotency_key
from qiaolin.common.pagination import PageQuerySerializer, fetch_page
from qiaolin.common.serializers import validate_input
from qiaolin.posts.access import get_own_post


class AnswerListView(APIView):
    permission_classes = (IsSignedInOrReadOnly,)

    @extend_schema(
        operation_id="listAnswers", parameters=[PageQuerySerializer], responses=AnswerPageSerializer
    )
    def get(self, request: Request, post_id: UUID) -> Response:
        """Return the answers of a help post, oldest first."""
        query = validate_input(PageQuerySerializer, request.query_params)
        viewer = get_viewer(request)
        answers = (
            Answer.objects.filter(post=get_help_post(viewer, post_id))
            .filter_visible_to(viewer)
            .select_related("author")
            .order_by("created_at", "id")
        )
        return Response(AnswerPageSerializer(fetch_page(answers, query["page"])).data)

    @extend_schema(
        operation_id="createAnswer",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=AnswerCreateSerializer,
        responses={201: AnswerSerializer},
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        author = get_user(request)
        answer = services.create_answer(
            post=get_help_post(author, post_id),
            author=author,
            body=validate_input(AnswerCreateSerializer, request.data)["body"],
            idempotency_key=get_idempotency_key(request),
        )
        return Response(AnswerSerializer(answer).data, status.HTTP_201_CREATED)


class AnswerDetailView(APIView):
    @extend_schema(operation_id="deleteAnswer", responses={204: None})
    def delete(self, request: Request, answer_id: UUID) -> Response:
        services.delete_answer(answer=get_own_answer(get_user(request), answer_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class UnreadAnswerCountListView(APIView):
    @extend_schema(
        operation_id="listUnreadAnswerCounts", responses=UnreadAnswerCountSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        """Return a count for each of the caller's posts that has unread answers."""
        answers = Answer.objects.filter_unread_by(get_user(request))
        counts = answers.values("post_id").annotate(count=Count("*"))
        return Response(UnreadAnswerCountSerializer(counts, many=True).data)


class ThreadReadView(APIView):
    # A suspended user can still read, so they can still clear their badge.
    permission_classes = (IsAuthenticated,)

    @extend_schema(operation_id="markThreadRead", request=None, responses={204: None})
    def post(self, request: Request, post_id: UUID) -> Response:
        services.mark_thread_read(post=get_own_post(request, post_id))
        return Response(status=status.HTTP_204_NO_CONTENT)
