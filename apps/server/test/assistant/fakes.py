class FakeAssistantModel:
    """Returns `output`, or raises it if it is an exception, and records each input."""

    def __init__(self):
        self.output = {"intent": "reply", "text": "Hello"}
        self.inputs = []

    def interpret_message(self, model_input):
        self.inputs.append(model_input)
        if isinstance(self.output, Exception):
            raise self.output
        return self.output
