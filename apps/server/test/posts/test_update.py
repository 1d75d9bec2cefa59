import pytest
from django.core.files.storage import default_storage

from test.clients import get_error, get_titles
from test.factories import JobFactory, RentalFactory, UserFactory, create_photo


@pytest.fixture
def post(user):
    return RentalFactory(owner=user, district="Flushing", rent=900.5, bedrooms=2)


def update_post(client, post, **changes):
    return client.patch(f"/posts/{post.id}", changes, format="json")


def get_post(client, post):
    return client.get(f"/posts/{post.id}").json()


def get_changed_names(before, after):
    return {name for name in before if before[name] != after[name]}


def test_update_changes_only_the_given_fields(user_client, post):
    before = get_post(user_client, post)

    update_post(user_client, post, title="主卧带卫生间")

    assert get_changed_names(before, get_post(user_client, post)) == {"title", "updatedAt"}


def test_update_cannot_change_status_category_owner_or_dates(user_client, post):
    before = get_post(user_client, post)

    update_post(
        user_client,
        post,
        status="closed",
        category="job",
        ownerId=str(UserFactory().id),
        createdAt="2040-01-01T00:00:00Z",
        expiresAt="2040-01-01T00:00:00Z",
    )

    assert get_changed_names(before, get_post(user_client, post)) == {"updatedAt"}


def test_null_clears_an_optional_field(user_client, post):
    assert update_post(user_client, post, bedrooms=None).json()["bedrooms"] is None


@pytest.mark.parametrize(
    ("name", "value", "expected_code"),
    [
        ("title", "单间", "min_length"),
        ("title", None, "null"),
        ("body", "\0", "null_characters_not_allowed"),
        ("rent", None, "required"),
        ("rent", 1_000_001, "max_value"),
        ("jobType", "restaurant", "not_applicable"),
        ("cityId", "us-atlantis", "unknown_city"),
        ("district", "Usera", "unknown_district"),
        ("photos", ["missing.jpg"], "unknown_photo"),
    ],
)
def test_invalid_change_is_refused_by_field(user_client, post, name, value, expected_code):
    before = get_post(user_client, post)

    response = update_post(user_client, post, **{name: value})

    assert response.json()["fields"] == {name: [expected_code]}
    assert get_post(user_client, post) == before


def test_last_contact_cannot_be_removed(user_client, post):
    response = update_post(user_client, post, contactPhone=None)

    assert get_error(response) == (400, "contact_required")


def test_move_to_another_city_resets_currency_and_district(user_client, post):
    moved = update_post(user_client, post, cityId="es-madrid").json()

    assert (moved["currency"], moved["district"]) == ("EUR", None)


def test_edited_text_is_searchable(user_client, post):
    update_post(user_client, post, body="With a balcony")

    response = user_client.get("/posts", {"cityId": post.city_id, "q": "balcony"})

    assert get_titles(response) == [post.title]


def test_edited_closed_post_stays_closed(user, user_client):
    post = JobFactory(owner=user, status="closed")

    assert update_post(user_client, post, title="已经请到人了").json()["status"] == "closed"


def test_removed_post_cannot_be_edited(user, user_client):
    post = JobFactory(owner=user, status="removed")

    assert get_error(update_post(user_client, post, title="换一个标题")) == (409, "post_removed")


def test_another_user_cannot_edit(user_client):
    post = JobFactory()

    response = update_post(user_client, post, title="换一个标题")

    assert get_error(response) == (403, "permission_denied")
    assert get_post(user_client, post)["title"] == post.title


def test_guest_cannot_edit(guest_client, post):
    assert get_error(update_post(guest_client, post, rent=1)) == (401, "not_authenticated")


def test_reordering_photos_changes_the_cover(user, user_client, post):
    first_key, second_key = create_photo(user).key, create_photo(user).key
    photos = update_post(user_client, post, photos=[first_key, second_key]).json()["photos"]

    response = update_post(user_client, post, photos=[second_key, first_key])

    assert response.json()["thumbnailUrl"] == photos[1]["thumbnailUrl"]


def test_only_the_removed_photo_is_deleted(
    user, user_client, post, django_capture_on_commit_callbacks
):
    retained_key, removed_key = create_photo(user).key, create_photo(user).key
    update_post(user_client, post, photos=[retained_key, removed_key])

    with django_capture_on_commit_callbacks(execute=True):
        update_post(user_client, post, photos=[retained_key])

    assert default_storage.exists(retained_key)
    assert not default_storage.exists(removed_key)


def test_refused_edit_deletes_no_photo(user, user_client, post, django_capture_on_commit_callbacks):
    key = create_photo(user).key
    update_post(user_client, post, photos=[key])

    with django_capture_on_commit_callbacks(execute=True):
        update_post(user_client, post, photos=[create_photo(UserFactory()).key])

    assert default_storage.exists(key)
