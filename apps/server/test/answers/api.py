def send_answer(client, post, body="去社区诊所问问。", idempotency_key=""):
    return client.post(
        f"/posts/{post.id}/answers", {"body": body}, headers={"Idempotency-Key": idempotency_key}
    )


def list_answers(client, post, **parameters):
    return client.get(f"/posts/{post.id}/answers", parameters)


def get_bodies(response):
    return [answer["body"] for answer in response.json()["results"]]


def get_answer_count(post):
    post.refresh_from_db()
    return post.answer_count
