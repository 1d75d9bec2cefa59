"""The development stand-in, through the real route."""

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.keyword_assistant.model import KeywordAssistantModel
from dev.keyword_assistant.vocabulary import VOCABULARY
from qiaolin.assistant.evaluation import EvaluationCase, run_case
from test.assistant.messages import build_history, send_message
from test.factories import ItemFactory, RentalFactory

WORDS = [word for term in VOCABULARY["terms"] for word in term["words"].split(", ")[:3]]


@pytest.fixture
def send_messages(settings, user_client):
    """Send each message with the history so far, and return the last response body."""
    settings.ASSISTANT_MODEL_BACKEND = "dev.keyword_assistant.model.KeywordAssistantModel"

    def send_conversation(*messages):
        history = []
        for message in messages:
            history += build_history(message, send_message(user_client, message, history=history))
        return history[-1]

    return send_conversation


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("Find a room under 1,000", {"rentalType": "shared", "maxPrice": 1000}),
        ("Find restaurant work in Flushing", {"jobType": "restaurant", "district": "Flushing"}),
        ("Any strollers under 100?", {"q": "stroller", "maxPrice": 100}),
        ("driver jobs, at least 900 a week", {"minPrice": 900, "priceUnit": "week"}),
        ("apartment between 1500 and 2000", {"minPrice": 1500, "maxPrice": 2000}),
        ("帮我找包吃住的餐馆工", {"jobType": "restaurant", "includesLodging": True}),
        ("帮我找法拉盛的餐馆工", {"jobType": "restaurant", "district": "Flushing"}),
        ("有没有 100 以内的婴儿车", {"q": "婴儿车", "maxPrice": 100}),
        ("8大道一千二以內的單間", {"district": "Sunset Park", "maxPrice": 1200}),
        ("请问有没有吉他", {"q": "吉他"}),
        ("Busco trabajo en almacén", {"jobType": "warehouse"}),
        ("Busco trabajo de restaurante en Flushing", {"jobType": "restaurant"}),
        ("¿Hay cochecitos por menos de 100?", {"itemCategory": "baby", "maxPrice": 100}),
    ],
)
def test_understands_a_search(send_messages, message, expected):
    assert expected.items() <= send_messages(message)["filters"].items()


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("post a room for rent, 900 a month, shared", {"title": "Room for rent", "body": ""}),
        ("Room for rent, 900 a month", {"rentalType": "shared", "rent": 900, "rentUnit": "month"}),
        ("Room for rent, 220 a week, close to the 7 train", {"body": "close to the 7 train"}),
        ("Sell my iPhone 13", {"itemCategory": "electronics", "price": None}),
        ("Hiring a waiter, 18/hour, WhatsApp 917 555 0188", {"contactWhatsapp": "+19175550188"}),
        ("Post that I'm looking for a room, 800", {"listingType": "request", "rent": 800}),
        ("单间出租，900 一个月", {"title": "单间出租", "rent": 900}),
        ("单间出租九百一个月电话2125550142", {"title": "单间出租", "contactPhone": "+12125550142"}),
        ("法拉盛请炒锅，周薪一千二，包吃住", {"payAmount": 1200, "payUnit": "week"}),
        ("出沙发，95新，80刀，微信 lily_88", {"price": 80, "contactWechat": "lily_88"}),
        ("送货司机求职", {"listingType": "request", "jobType": "driver"}),
        ("问问邻居，哪里有中文牙医", {"category": "help", "title": "哪里有中文牙医"}),
        ("Alquilo habitación, 450 al mes", {"title": "Alquilo habitación", "rent": 450}),
        ("Regalo cuna", {"itemCategory": "baby", "price": 0}),
    ],
)
def test_understands_a_listing(send_messages, message, expected):
    draft = send_messages(message)["draft"]

    assert {name: draft[name] for name in expected} == expected


@pytest.mark.parametrize("follow_up", ["only Flushing", "只要法拉盛的", "solo en Flushing"])
def test_a_follow_up_narrows_the_search(send_messages, follow_up):
    filters = send_messages("Find a room under 1,000", follow_up)["filters"]

    assert (filters["maxPrice"], filters["district"]) == (1000, "Flushing")


@pytest.mark.parametrize("follow_up", ["make it 950", "改成九百五", "ponlo a 950"])
def test_a_follow_up_revises_the_draft(send_messages, follow_up):
    draft = send_messages("Room for rent, 900 a month, call 917 555 0188", follow_up)["draft"]

    assert (draft["title"], draft["rent"]) == ("Room for rent", 950)
    assert draft["contactPhone"] == "+19175550188"


def test_a_new_subject_starts_a_new_search(send_messages):
    filters = send_messages("Find a room under 1,000", "warehouse jobs")["filters"]

    assert (filters["category"], filters.get("maxPrice")) == ("job", None)


@pytest.mark.parametrize("message", ["Show my posts", "看看我发布的信息", "Ver mis anuncios"])
def test_lists_own_posts(send_messages, message):
    assert send_messages(message)["intent"] == "listMine"


@pytest.mark.parametrize(
    ("messages", "title"),
    [
        (["The sofa is sold"], "Grey sofa"),
        (["Cierra el anuncio del sofá"], "Grey sofa"),
        (["单间租出去了"], "朝南单间出租"),
        (["Close my post", "the sofa"], "Grey sofa"),
    ],
)
def test_finds_the_post_to_close(user, send_messages, messages, title):
    ItemFactory(owner=user, title="Grey sofa")
    RentalFactory(owner=user, title="朝南单间出租")

    assert send_messages(*messages)["post"]["title"] == title


def test_explains_itself_when_it_understands_nothing(send_messages):
    assert send_messages("qwerty")["text"].startswith("I can search, write a post")


@settings(deadline=None, max_examples=500)
@given(st.lists(st.sampled_from([*WORDS, "0", "900", "九万万", "2125550142", ","]), min_size=1))
def test_any_combination_of_its_words_gives_valid_output(words):
    request = {"message": " ".join(words), "cityId": "us-new-york", "language": "en"}

    assert run_case(EvaluationCase(request, {}), KeywordAssistantModel()).error is None
