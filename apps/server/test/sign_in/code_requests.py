import re

from django.core import mail
from rest_framework.test import APIClient

EMAIL = "mei@example.com"


def request_code(email=EMAIL, language="en", **extra):
    return APIClient().post("/auth/code", {"email": email, "language": language}, **extra)


def receive_code(email=EMAIL, language="en"):
    """Request a code, and return it as the mail states it."""
    assert request_code(email, language).status_code == 204
    return re.search(r"\d{6}", mail.outbox[-1].body)[0]


def verify_code(code, email=EMAIL):
    return APIClient().post("/auth/code/verify", {"email": email, "code": code})


def get_wrong_code(code):
    return "111111" if code == "000000" else "000000"
