from functools import partial

import pytest
from django.core.files.storage import default_storage

from qiaolin.accounts.models import Block, User
from qiaolin.answers.models import Answer
from qiaolin.common.errors import ApiError
from qiaolin.moderation.models import Report
from qiaolin.photos.keys import get_thumbnail_key
from qiaolin.posts.models import Post
from qiaolin.profiles.services import update_account
from test.clients import create_client, get_error, run_in_parallel
from test.factories import HelpFactory, JobFactory, UserFactory, create_photo
from test.sign_in.code_requests import receive_code, verify_code

PERSONAL_FIELDS = {
    "email": "mei@example.com",
    "display_name": "林姐",
    "city_id": "us-new-york",
    "default_phone": "+12125550142",
    "default_whatsapp": "+12125550143",
    "default_wechat": "linjie_88",
    "default_email": "contact@example.com",
}


def post_answer(client, post):
    assert client.post(f"/posts/{post.id}/answers", {"body": "法拉盛有一家"}).status_code == 201


def post_question(client, **fields):
    body = {"category": "help", "title": "哪里可以换驾照", "cityId": "us-new-york"}
    return client.post("/posts", {**body, "contactPhone": "+12125550142", **fields})


@pytest.mark.parametrize("status", ["active", "suspended"])
def test_deletion_marks_the_user_deleted(db, status):
    user = UserFactory(status=status)

    assert create_client(user).delete("/account").status_code == 204
    assert User.objects.get().status == "deleted"


def test_deletion_erases_personal_fields(db):
    create_client(UserFactory(**PERSONAL_FIELDS)).delete("/account")

    assert set(User.objects.values_list(*PERSONAL_FIELDS).get()) == {None, ""}


def test_deletion_ends_a_moderators_access(db):
    create_client(User.objects.create_superuser("mod@example.com", "password")).delete("/account")

    user = User.objects.get()
    assert (user.is_staff, user.is_superuser, user.has_usable_password()) == (False, False, False)


def test_deletion_signs_out_every_device(user, user_client):
    create_client(user).delete("/account")

    assert get_error(user_client.get("/account")) == (401, "not_authenticated")


@pytest.mark.parametrize("status", ["active", "closed", "removed"])
def test_deletion_removes_only_the_users_posts(user, user_client, status):
    JobFactory(owner=user, status=status)
    other_post = JobFactory()

    user_client.delete("/account")

    assert list(Post.objects.all()) == [other_post]


def test_deletion_removes_the_threads_of_the_users_posts(user, user_client):
    post_answer(create_client(UserFactory()), HelpFactory(owner=user))

    user_client.delete("/account")

    assert not Answer.objects.exists()


def test_deletion_removes_the_users_answers_from_other_threads(user_client):
    post = HelpFactory()
    post_answer(user_client, post)
    post_answer(create_client(UserFactory()), post)

    user_client.delete("/account")

    post.refresh_from_db()
    assert (post.answers.count(), post.answer_count) == (1, 1)


@pytest.mark.django_db(transaction=True)
def test_deletion_removes_attached_and_unattached_photos(user, user_client):
    keys = [create_photo(user).key, create_photo(user).key]
    assert post_question(user_client, photos=keys[:1]).status_code == 201

    user_client.delete("/account")

    assert not any(map(default_storage.exists, [*keys, *map(get_thumbnail_key, keys)]))


def test_deletion_removes_blocks_in_both_directions(user, user_client):
    Block.objects.create(blocker=user, blocked=UserFactory())
    Block.objects.create(blocker=UserFactory(), blocked=user)

    user_client.delete("/account")

    assert not Block.objects.exists()


def test_deletion_removes_reported_assistant_text(user_client):
    report = {"reason": "other", "message": "我想找工作", "reply": "这里有三份工作"}
    assert user_client.post("/assistant/report", report).status_code == 204

    user_client.delete("/account")

    assert not Report.objects.exists()


def test_deletion_removes_the_copy_of_a_reported_post(user, user_client):
    report_url = f"/posts/{JobFactory(owner=user).id}/report"
    assert create_client(UserFactory()).post(report_url, {"reason": "spam"}).status_code == 204

    user_client.delete("/account")

    assert not Report.objects.exists()


def test_address_of_a_deleted_account_gets_a_new_user(user, user_client):
    user_client.delete("/account")

    assert verify_code(receive_code(user.email), user.email).json()["isNewUser"] is True


def test_update_in_flight_during_deletion_is_refused(user, user_client):
    user_client.delete("/account")

    with pytest.raises(ApiError, match="deleted"):
        update_account(user=user, changes={"display_name": "林姐"})


@pytest.mark.django_db(transaction=True)
def test_post_created_during_deletion_does_not_remain(user):
    creations = [partial(post_question, create_client(user)) for _ in range(6)]

    run_in_parallel([*creations, partial(create_client(user).delete, "/account")])

    assert not Post.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_users_who_answered_each_other_can_delete_in_parallel():
    posts = HelpFactory.create_batch(2)
    clients = [create_client(post.owner) for post in posts]
    post_answer(clients[0], posts[1])
    post_answer(clients[1], posts[0])

    responses = run_in_parallel([partial(client.delete, "/account") for client in clients])

    assert [response.status_code for response in responses] == [204, 204]
