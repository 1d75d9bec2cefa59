from django.test import Client

from qiaolin.moderation.models import Case
from qiaolin.posts.models import Post
from test.clients import create_client
from test.factories import UserFactory

QUEUE_URL = "/admin/moderation/case/"
MEMBERS_URL = "/admin/moderation/member/"
PASSWORD = "correct horse battery"


def send_report(client, content, reason="scam"):
    collection = "posts" if isinstance(content, Post) else "answers"
    return client.post(f"/{collection}/{content.id}/report", {"reason": reason})


def send_reply_report(client, **fields):
    body = {"reason": "offensive", "message": "找工作", "reply": "A rude reply", **fields}
    return client.post("/assistant/report", body)


def open_case(content, report_count=3):
    """Have `report_count` new users report a post or an answer, and return its case."""
    for reporter in UserFactory.create_batch(report_count):
        assert send_report(create_client(reporter), content).status_code == 204
    content.refresh_from_db()
    return Case.objects.get(**{"post" if isinstance(content, Post) else "answer": content})


def create_admin_client(user):
    """Return a client that signed in to the admin site as `user`."""
    if not user.password:
        user.set_password(PASSWORD)
        user.save()
    client = Client()
    client.post("/admin/login/", {"username": user.email, "password": PASSWORD})
    return client


def dismiss_case(admin_client, case):
    return admin_client.post(f"{QUEUE_URL}{case.id}/dismiss/")


def uphold_case(admin_client, case, reason="scam"):
    return admin_client.post(f"{QUEUE_URL}{case.id}/uphold/", {"reason": reason})


def suspend_member(admin_client, member):
    return admin_client.post(f"{MEMBERS_URL}{member.id}/suspend/")


def reinstate_member(admin_client, member):
    return admin_client.post(f"{MEMBERS_URL}{member.id}/reinstate/")


def get_case_page(admin_client, case):
    response = admin_client.get(f"{QUEUE_URL}{case.id}/change/")
    assert response.status_code == 200
    return response.text


def is_post_listed(client, post):
    cards = client.get("/posts", {"cityId": post.city_id}).json()["results"]
    return str(post.id) in [card["id"] for card in cards]


def is_answer_listed(client, answer):
    answers = client.get(f"/posts/{answer.post_id}/answers").json()["results"]
    return str(answer.id) in [item["id"] for item in answers]


def get_review_state(post):
    """Return the status, review outcome and removal reason that the post's owner sees."""
    body = create_client(post.owner).get(f"/posts/{post.id}").json()
    return body["status"], body["reviewOutcome"], body["removalReason"]
