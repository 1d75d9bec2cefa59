import pytest

from test.assistant.messages import get_post_titles, send_message
from test.factories import ItemFactory, RentalFactory


def test_list_mine_returns_only_the_active_posts_of_the_caller(user, user_client, model):
    RentalFactory(owner=user, title="My room")
    ItemFactory(owner=user, status="closed")
    ItemFactory()
    model.output = {"intent": "listMine"}

    assert get_post_titles(send_message(user_client)) == ["My room"]


@pytest.mark.parametrize("intent", ["listMine", "closePost"])
def test_a_user_without_posts_is_told_so_in_their_language(user_client, model, intent):
    model.output = {"intent": intent}

    body = send_message(user_client, language="es").json()

    assert body["text"].startswith("No tienes anuncios activos.")


def test_close_post_names_the_post_and_leaves_it_active(user, user_client, model):
    post = RentalFactory(owner=user)
    model.output = {"intent": "closePost", "postId": str(post.id)}

    body = send_message(user_client).json()

    post.refresh_from_db()
    assert (body["intent"], body["post"]["id"]) == ("closePost", str(post.id))
    assert post.is_active


def test_close_post_without_an_id_asks_which_post(user, user_client, model):
    RentalFactory.create_batch(2, owner=user)
    model.output = {"intent": "closePost"}

    body = send_message(user_client).json()

    assert body["text"].startswith("Which post should I close?")
    assert len(body["posts"]) == 2
