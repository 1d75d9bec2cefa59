from django.core.files.uploadedfile import SimpleUploadedFile

from test.translation.clips import encode_clip


def post_text(client, text="你好", source="zh", target="en"):
    return client.post("/translate/text", {"text": text, "from": source, "to": target})


def post_speech(client, clip=None, source="en", target="zh"):
    audio = SimpleUploadedFile("speech.m4a", encode_clip() if clip is None else clip, "audio/mp4")
    body = {"audio": audio, "from": source, "to": target}
    return client.post("/translate/speech", body, format="multipart")
