from test.factories import JobFactory


def test_photo_url_uses_the_host_that_the_phone_called(guest_client, settings):
    settings.MIDDLEWARE = [*settings.MIDDLEWARE, "dev.middleware.RequestOriginMiddleware"]
    post = JobFactory(photos=["cover.jpg"])

    response = guest_client.get(f"/posts/{post.id}", HTTP_HOST="laptop.test:8000")

    assert response.json()["photos"][0]["url"] == "http://laptop.test:8000/media/cover.jpg"
