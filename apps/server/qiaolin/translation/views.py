from datetime import timedelta

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from qiaolin.common.errors import ErrorCode
from qiaolin.common.rate_limits import RateLimit, enforce_rate_limit
from qiaolin.common.serializers import validate_input
from qiaolin.translation import services
from qiaolin.translation.languages import get_offered_languages
from qiaolin.translation.serializers import (
    LanguageListSerializer,
    SpeechInputSerializer,
    SpeechTranslationSerializer,
    TextInputSerializer,
    TextTranslationSerializer,
)

# Guests can reach the models, so an uncounted request is refused.
RATE_LIMITS = (
    RateLimit("translation_minute", 30, timedelta(minutes=1), ErrorCode.TRANSLATION_UNAVAILABLE),
    RateLimit("translation_day", 600, timedelta(days=1), ErrorCode.TRANSLATION_UNAVAILABLE),
)


def enforce_translation_limits(request: Request) -> None:
    for rate_limit in RATE_LIMITS:
        enforce_rate_limit(rate_limit, request)


class TextTranslationView(APIView):
    permission_classes = ()

    @extend_schema(
        operation_id="translateText",
        request=TextInputSerializer,
        responses=TextTranslationSerializer,
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(TextInputSerializer, request.data)
        enforce_translation_limits(request)
        translation = services.translate_text(**fields)
        return Response(TextTranslationSerializer({"text": translation}).data)


class SpeechTranslationView(APIView):
    parser_classes = (MultiPartParser,)
    permission_classes = ()

    @extend_schema(
        operation_id="translateSpeech",
        request=SpeechInputSerializer,
        responses=SpeechTranslationSerializer,
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(SpeechInputSerializer, request.data)
        enforce_translation_limits(request)
        translation = services.translate_speech(
            clip=fields["audio"].read(), source=fields["source"], target=fields["target"]
        )
        return Response(SpeechTranslationSerializer(translation).data)


class LanguageListView(APIView):
    authentication_classes = ()
    permission_classes = ()

    @extend_schema(operation_id="listTranslationLanguages", responses=LanguageListSerializer)
    def get(self, request: Request) -> Response:
        return Response(LanguageListSerializer({"languages": get_offered_languages()}).data)
