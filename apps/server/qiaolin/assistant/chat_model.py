import json

from qiaolin.assistant.interface import ModelInput, ModelOutput
from qiaolin.assistant.output_schema import build_output_schema
from qiaolin.assistant.prompt import build_messages
from qiaolin.inference.chat import complete_chat
from qiaolin.inference.errors import InferenceError

MAX_OUTPUT_TOKENS = 800


class ChatAssistantModel:
    """The model at CHAT_BASE_URL."""

    def interpret_message(self, model_input: ModelInput) -> ModelOutput:
        reply = complete_chat(
            messages=build_messages(model_input),
            max_tokens=MAX_OUTPUT_TOKENS,
            json_schema=build_output_schema(model_input.city),
        )
        try:
            output = json.loads(reply)
        except ValueError as error:
            raise InferenceError("The reply is not JSON.") from error
        if not isinstance(output, dict):
            raise InferenceError("The reply is not a JSON object.")
        return output
