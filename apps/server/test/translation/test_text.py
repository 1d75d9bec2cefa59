import pytest

from test.translation.requests import post_text

pytestmark = pytest.mark.usefixtures("fake_providers")


def test_guest_translates_text(guest_client):
    response = post_text(guest_client, "你好", "zh", "es")

    assert response.json() == {"text": "zh>es: 你好"}


def test_translation_makes_no_database_query(guest_client, django_assert_num_queries):
    with django_assert_num_queries(0):
        post_text(guest_client)


def test_chinese_scripts_convert_without_the_translator(guest_client):
    response = post_text(guest_client, "我在这里吃药", "zh", "zh-Hant")

    assert response.json() == {"text": "我在這裡吃藥"}


def test_length_limit_counts_code_points(guest_client):
    assert post_text(guest_client, "🏠" * 2500).status_code == 200


@pytest.mark.parametrize(("text", "code"), [(" \n", "blank"), ("字" * 2501, "max_length")])
def test_invalid_text_is_refused_with_its_cause(guest_client, text, code):
    response = post_text(guest_client, text)

    assert response.json()["fields"] == {"text": [code]}
