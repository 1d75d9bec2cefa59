from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from qiaolin.accounts.authentication import get_user
from qiaolin.common.exception_handler import respond_to_api_errors
from qiaolin.common.serializers import validate_input
from qiaolin.photos import services, storage
from qiaolin.photos.serializers import PhotoSerializer, PhotoUploadSerializer

# One day bounds how long a shared cache serves a deleted photo.
PHOTO_CACHE_CONTROL = "public, max-age=86400, immutable"


class PhotoUploadView(APIView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="uploadPhoto", request=PhotoUploadSerializer, responses={201: PhotoSerializer}
    )
    def post(self, request: Request) -> Response:
        upload = validate_input(PhotoUploadSerializer, request.data)
        photo = services.upload_photo(uploader=get_user(request), file=upload["file"])
        return Response(PhotoSerializer(photo.key).data, status=status.HTTP_201_CREATED)


@require_safe
@respond_to_api_errors
def serve_photo(request: HttpRequest, key: str) -> HttpResponse:
    content = storage.read_object(key)
    return HttpResponse(content, "image/jpeg", headers={"Cache-Control": PHOTO_CACHE_CONTROL})
