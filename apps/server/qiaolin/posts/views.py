from datetime import timedelta
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from qiaolin.accounts.authentication import get_user, get_viewer
from qiaolin.accounts.permissions import IsSignedInOrReadOnly
from qiaolin.common.idempotency import IDEMPOTENCY_KEY_PARAMETER, get_idempotency_key
from qiaolin.common.pagination import PageQuerySerializer, fetch_page
from qiaolin.common.rate_limits import RateLimit, enforce_rate_limit
from qiaolin.common.serializers import CamelCaseSerializer, serialize_output, validate_input
from qiaolin.posts import services
from qiaolin.posts.access import get_own_post, get_readable_post
from qiaolin.posts.choices import PostStatus
from qiaolin.posts.filters import PostFiltersSerializer
from qiaolin.posts.input_serializers import PostCreateSerializer, PostUpdateSerializer
from qiaolin.posts.list_pages import fetch_list_page
from qiaolin.posts.models import Post
from qiaolin.posts.serializers import (
    PostCardPageSerializer,
    PostCardSerializer,
    PostLifecyclePageSerializer,
    PostSerializer,
)

# A post's detail carries contacts, so this limit slows their harvesting.
POST_DETAIL_RATE_LIMIT = RateLimit("post_detail", limit=120, window=timedelta(minutes=1))


class PostListQuerySerializer(PostFiltersSerializer, PageQuerySerializer):
    pass


class OwnPostQuerySerializer(PageQuerySerializer):
    status = serializers.ChoiceField(
        [PostStatus.ACTIVE.value, PostStatus.CLOSED.value], default=PostStatus.ACTIVE.value
    )


class PostCardQuerySerializer(CamelCaseSerializer):
    ids = serializers.ListField(child=serializers.UUIDField(), min_length=1, max_length=100)


def build_post_response(request: Request, post: Post, status_code: int = 200) -> Response:
    return Response(PostSerializer(post, context={"viewer": get_viewer(request)}).data, status_code)


class PostListView(APIView):
    permission_classes = (IsSignedInOrReadOnly,)

    @extend_schema(
        operation_id="listPosts",
        parameters=[PostListQuerySerializer],
        responses=PostCardPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(PostListQuerySerializer, request.query_params)
        page_number = query.pop("page")
        page = fetch_list_page(filters=query, viewer=get_viewer(request), page_number=page_number)
        return Response(serialize_output(PostCardPageSerializer, page))

    @extend_schema(
        operation_id="createPost",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=PostCreateSerializer,
        responses={201: PostSerializer},
    )
    def post(self, request: Request) -> Response:
        post = services.create_post(
            owner=get_user(request),
            fields=validate_input(PostCreateSerializer, request.data),
            idempotency_key=get_idempotency_key(request),
        )
        return build_post_response(request, post, status.HTTP_201_CREATED)


class OwnPostListView(APIView):
    @extend_schema(
        operation_id="listOwnPosts",
        parameters=[OwnPostQuerySerializer],
        responses=PostLifecyclePageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(OwnPostQuerySerializer, request.query_params)
        posts = Post.objects.filter(owner=get_user(request)).select_cards()
        posts = (
            posts.filter_active()
            if query["status"] == PostStatus.ACTIVE
            else posts.exclude_active()
        )
        return Response(PostLifecyclePageSerializer(fetch_page(posts, query["page"])).data)


class PostCardListView(APIView):
    permission_classes = ()

    @extend_schema(
        operation_id="listPostCards",
        parameters=[PostCardQuerySerializer],
        responses=PostCardSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Return the current cards of `ids`. A post that the caller cannot open is absent."""
        query = validate_input(PostCardQuerySerializer, request.query_params)
        posts = Post.objects.filter(id__in=query["ids"]).filter_readable_by(get_viewer(request))
        return Response(PostCardSerializer(posts.select_cards(), many=True).data)


class PostDetailView(APIView):
    permission_classes = (IsSignedInOrReadOnly,)

    @extend_schema(operation_id="getPost", responses=PostSerializer)
    def get(self, request: Request, post_id: UUID) -> Response:
        enforce_rate_limit(POST_DETAIL_RATE_LIMIT, request)
        return build_post_response(request, get_readable_post(request, post_id))

    @extend_schema(
        operation_id="updatePost", request=PostUpdateSerializer, responses=PostSerializer
    )
    def patch(self, request: Request, post_id: UUID) -> Response:
        post = services.update_post(
            post=get_own_post(request, post_id),
            changes=validate_input(PostUpdateSerializer, request.data, partial=True),
        )
        return build_post_response(request, post)

    @extend_schema(operation_id="deletePost", responses={204: None})
    def delete(self, request: Request, post_id: UUID) -> Response:
        services.delete_post(post=get_own_post(request, post_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PostCloseView(APIView):
    @extend_schema(operation_id="closePost", request=None, responses=PostSerializer)
    def post(self, request: Request, post_id: UUID) -> Response:
        post = services.close_post(post=get_own_post(request, post_id))
        return build_post_response(request, post)


class PostRenewView(APIView):
    @extend_schema(operation_id="renewPost", request=None, responses=PostSerializer)
    def post(self, request: Request, post_id: UUID) -> Response:
        post = services.renew_post(post=get_own_post(request, post_id))
        return build_post_response(request, post)
