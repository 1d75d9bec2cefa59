import email.policy
import socket
from datetime import timedelta

import pytest
from aiosmtpd.controller import Controller
from django.utils import timezone

from qiaolin.sign_in.models import SignInCode
from test.clients import get_error, run_in_parallel
from test.sign_in.code_requests import EMAIL, receive_code, request_code, verify_code

pytestmark = pytest.mark.django_db

SMTP_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
MEMORY_BACKEND = "django.core.mail.backends.locmem.EmailBackend"


class SmtpInbox:
    def __init__(self):
        self.messages = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address != EMAIL:
            return "550 No such mailbox"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@pytest.fixture
def smtp_socket(settings):
    """Point the SMTP backend at a bound socket, which refuses connections until it listens."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        settings.EMAIL_BACKEND = SMTP_BACKEND
        settings.EMAIL_HOST, settings.EMAIL_PORT = bound_socket.getsockname()
        settings.EMAIL_HOST_USER = ""
        settings.EMAIL_USE_TLS = settings.EMAIL_USE_SSL = False
        yield bound_socket


@pytest.fixture
def smtp_inbox(settings, smtp_socket):
    smtp_socket.close()
    controller = Controller(SmtpInbox(), hostname=settings.EMAIL_HOST, port=settings.EMAIL_PORT)
    controller.start()
    yield controller.handler
    controller.stop()


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("zh", "验证码"), ("en", "sign-in code"), ("es", "Tu código")],
)
def test_mail_is_in_the_requested_language(mailoutbox, language, expected_text):
    request_code(language=language)

    assert expected_text in mailoutbox[0].body


def test_subject_carries_the_code(mailoutbox):
    code = receive_code(language="zh")

    assert mailoutbox[0].subject == f"侨邻验证码：{code}"


def test_chinese_mail_arrives_intact_over_smtp(smtp_inbox):
    request_code(language="zh")

    assert "你的侨邻登录验证码是" in smtp_inbox.messages[0].get_content()


def test_console_backend_prints_readable_chinese(settings, capsys):
    settings.EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"

    request_code(language="zh")

    assert "你的侨邻登录验证码是" in capsys.readouterr().out


def test_response_is_the_same_for_known_and_unknown_addresses(user):
    responses = [request_code(user.email), request_code("unknown@example.com")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_database_holds_neither_the_code_nor_the_address():
    code = receive_code()

    assert {code, EMAIL}.isdisjoint(SignInCode.objects.values_list().get())


def test_expired_token_does_not_block_a_request():
    assert request_code(HTTP_AUTHORIZATION="Bearer expired").status_code == 204


@pytest.mark.parametrize(
    "address",
    ["", "mei", "mei@example", "mei@example.com\nBcc: x@example.com", "mei\x00@example.com"],
)
def test_malformed_address_gets_a_field_error_and_no_mail(mailoutbox, address):
    response = request_code(address)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["email"])
    assert mailoutbox == []


@pytest.mark.parametrize("address", ["nobody@example.com", f"mei@{'侨' * 60}.example"])
def test_undeliverable_address_gets_a_field_error(smtp_inbox, address):
    assert request_code(address).json()["fields"] == {"email": ["undeliverable"]}


def test_second_request_in_a_minute_is_refused(mailoutbox):
    request_code()

    response = request_code(EMAIL.upper())

    assert get_error(response) == (429, "rate_limited")
    assert len(mailoutbox) == 1


def test_sixth_request_in_an_hour_must_wait_for_the_first_to_expire(time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    for _ in range(5):
        receive_code()
        time_machine.shift(timedelta(minutes=2))

    response = request_code()

    assert (response.status_code, response["Retry-After"]) == (429, str(50 * 60))


def test_client_address_gets_thirty_codes_an_hour():
    statuses = [request_code(f"user{index}@example.com").status_code for index in range(31)]

    assert statuses == [204] * 30 + [429]


def test_refused_requests_do_not_count_against_the_client_address():
    for _ in range(30):
        request_code()

    assert request_code("other@example.com").status_code == 204


@pytest.mark.django_db(transaction=True)
def test_parallel_requests_send_one_mail(mailoutbox):
    run_in_parallel([request_code] * 10)

    assert len(mailoutbox) == 1


def test_refused_smtp_connection_gives_email_unavailable(smtp_socket):
    assert get_error(request_code()) == (503, "email_unavailable")


def test_unresponsive_smtp_server_gives_email_unavailable(settings, smtp_socket):
    settings.EMAIL_TIMEOUT = 0.1
    smtp_socket.listen()

    assert get_error(request_code()) == (503, "email_unavailable")


def test_smtp_failure_consumes_no_quota(settings, smtp_socket):
    for _ in range(30):
        request_code()
    settings.EMAIL_BACKEND = MEMORY_BACKEND

    assert request_code().status_code == 204


def test_failed_resend_keeps_the_previous_code_valid(settings, smtp_socket, time_machine):
    settings.EMAIL_BACKEND = MEMORY_BACKEND
    code = receive_code()
    time_machine.move_to(timedelta(minutes=2))
    settings.EMAIL_BACKEND = SMTP_BACKEND
    request_code()

    assert verify_code(code).status_code == 200
