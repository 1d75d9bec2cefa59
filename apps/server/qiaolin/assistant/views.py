from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from qiaolin.accounts.authentication import get_user
from qiaolin.assistant.serializers import RESPONSE_SERIALIZER_BY_INTENT, AssistantMessageSerializer
from qiaolin.assistant.services import answer_message
from qiaolin.common.serializers import serialize_output, validate_input


class AssistantView(APIView):
    @extend_schema(
        operation_id="sendAssistantMessage",
        request=AssistantMessageSerializer,
        responses=PolymorphicProxySerializer(
            component_name="AssistantResponse",
            serializers={**RESPONSE_SERIALIZER_BY_INTENT},
            resource_type_field_name="intent",
        ),
    )
    def post(self, request: Request) -> Response:
        """Turn a message into an intent. The call itself never writes a post."""
        answer = answer_message(
            user=get_user(request), request=validate_input(AssistantMessageSerializer, request.data)
        )
        return Response(serialize_output(RESPONSE_SERIALIZER_BY_INTENT[answer["intent"]], answer))
