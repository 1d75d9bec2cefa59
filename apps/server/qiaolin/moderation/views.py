from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from qiaolin.accounts.authentication import get_user
from qiaolin.answers.models import Answer
from qiaolin.common.pagination import PageQuerySerializer, fetch_page
from qiaolin.common.serializers import validate_input
from qiaolin.moderation import reports, services
from qiaolin.moderation.serializers import (
    AssistantReplyReportSerializer,
    BlockedUserPageSerializer,
    ReportSerializer,
)
from qiaolin.posts.access import get_readable_post
from qiaolin.posts.models import Post


class PostReportView(APIView):
    @extend_schema(operation_id="reportPost", request=ReportSerializer, responses={204: None})
    def post(self, request: Request, post_id: UUID) -> Response:
        reports.report_post(
            post=get_readable_post(request, post_id),
            reporter=get_user(request),
            **validate_input(ReportSerializer, request.data),
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class AnswerReportView(APIView):
    @extend_schema(operation_id="reportAnswer", request=ReportSerializer, responses={204: None})
    def post(self, request: Request, answer_id: UUID) -> Response:
        user = get_user(request)
        answers = Answer.objects.filter(post__in=Post.objects.filter_readable_by(user))
        reports.report_answer(
            answer=answers.filter_visible_to(user).get(id=answer_id),
            reporter=user,
            **validate_input(ReportSerializer, request.data),
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class AssistantReplyReportView(APIView):
    @extend_schema(
        operation_id="reportAssistantReply",
        request=AssistantReplyReportSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        reports.report_assistant_reply(
            reporter=get_user(request),
            **validate_input(AssistantReplyReportSerializer, request.data),
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class BlockListView(APIView):
    @extend_schema(
        operation_id="listBlockedUsers",
        parameters=[PageQuerySerializer],
        responses=BlockedUserPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        blocks = get_user(request).blocks.select_related("blocked").order_by("-id")
        return Response(BlockedUserPageSerializer(fetch_page(blocks, query["page"])).data)


class BlockView(APIView):
    @extend_schema(operation_id="blockUser", request=None, responses={204: None})
    def put(self, request: Request, user_id: UUID) -> Response:
        services.block_user(blocker=get_user(request), blocked_id=user_id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(operation_id="unblockUser", responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        services.unblock_user(blocker=get_user(request), blocked_id=user_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
