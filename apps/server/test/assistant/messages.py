ROOM_MESSAGE = "post a room for rent, 900 a month, shared"
ROOM_OUTPUT = {
    "intent": "draftPost",
    "category": "rental",
    "title": "Room for rent",
    "rentalType": "shared",
    "rent": 900,
    "rentUnit": "month",
}


def send_message(client, message="Hello", **fields):
    body = {"message": message, "cityId": "us-new-york", "language": "en", **fields}
    return client.post("/assistant", body)


def build_history(message, response):
    """Return the history that the app sends after `message` got `response`."""
    return [{"role": "user", "text": message}, {"role": "assistant", **response.json()}]


def get_post_titles(response):
    return [card["title"] for card in response.json()["posts"]]
