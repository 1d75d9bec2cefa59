import re

from test.factories import create_jpeg

CITY_QUERY = {"cityId": "us-new-york"}
POST_BODY = {
    **CITY_QUERY,
    "category": "help",
    "title": "哪里可以修自行车",
    "contactPhone": "+12125550177",
}
TRANSLATION_BODY = {"text": "我对青霉素过敏。", "from": "zh", "to": "en"}
TRANSLATION = "I am allergic to penicillin."


def upload_photo(server, authorization):
    return server.post("/media", files={"file": create_jpeg()}, headers=authorization)


def create_post_with_photo(server, authorization):
    key = upload_photo(server, authorization).json()["key"]
    return server.post("/posts", json={**POST_BODY, "photos": [key]}, headers=authorization).json()


def request_code(server, inbox, email):
    """Return the code that the SMTP server received for `email`."""
    server.post("/auth/code", json={"email": email, "language": "en"}).raise_for_status()
    (message,) = [message for message in inbox if message["To"] == email]
    return re.search(r"\d{6}", message.get_body("plain").get_content())[0]


def list_object_keys(bucket, photo_key):
    return [item.key for item in bucket.objects.filter(Prefix=photo_key.removesuffix(".jpg"))]


def stub_translation(httpserver):
    choice = {"finish_reason": "stop", "message": {"content": TRANSLATION}}
    httpserver.expect_request("/v1/chat/completions").respond_with_json({"choices": [choice]})
