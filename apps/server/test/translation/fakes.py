class FakeTranslator:
    def translate_text(self, *, text, source, target):
        return f"{source}>{target}: {text}"


class FakeTranscriber:
    def transcribe_speech(self, *, wav, language):
        return f"Speech in {language}"
