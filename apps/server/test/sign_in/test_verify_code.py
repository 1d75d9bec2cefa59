from datetime import timedelta
from functools import partial

import pytest

from qiaolin.accounts.models import Session
from qiaolin.sign_in.models import SignInCode
from qiaolin.sign_in.tasks import delete_expired_codes
from test.clients import get_error, run_in_parallel
from test.factories import UserFactory
from test.sign_in.code_requests import EMAIL, get_wrong_code, receive_code, verify_code

pytestmark = pytest.mark.django_db


def test_returned_token_authenticates_requests(guest_client):
    token = verify_code(receive_code()).json()["token"]

    response = guest_client.get("/account", HTTP_AUTHORIZATION=f"Bearer {token}")

    assert response.json()["email"] == EMAIL


def test_unknown_address_gets_a_new_user_in_the_language_of_the_mail():
    body = verify_code(receive_code(language="es")).json()

    assert (body["isNewUser"], body["user"]["uiLanguage"]) == (True, "es")


def test_address_becomes_neither_a_name_nor_a_contact():
    user = verify_code(receive_code()).json()["user"]

    assert (user["displayName"], user["defaultEmail"]) == ("", None)


def test_known_address_signs_in_to_its_user():
    user = UserFactory(email=EMAIL)

    body = verify_code(receive_code()).json()

    assert (body["isNewUser"], body["user"]["id"]) == (False, str(user.id))


def test_case_and_surrounding_spaces_of_the_address_are_ignored():
    code = receive_code(" Mei@Example.com")

    assert verify_code(code, "MEI@example.COM ").json()["user"]["email"] == EMAIL


def test_suspended_user_can_sign_in():
    UserFactory(email=EMAIL, status="suspended")

    assert verify_code(receive_code()).json()["user"]["status"] == "suspended"


def test_wrong_code_starts_no_session():
    response = verify_code(get_wrong_code(receive_code()))

    assert get_error(response) == (400, "code_invalid")
    assert not Session.objects.exists()


def test_code_does_not_work_for_another_address():
    assert get_error(verify_code(receive_code(), "other@example.com")) == (400, "code_expired")


def test_code_works_once():
    code = receive_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (400, "code_expired")


def test_code_expires_after_ten_minutes(time_machine):
    code = receive_code()
    time_machine.move_to(timedelta(minutes=10))

    assert get_error(verify_code(code)) == (400, "code_expired")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(failure_count, expected_status):
    code = receive_code()
    for _ in range(failure_count):
        verify_code(get_wrong_code(code))

    assert verify_code(code).status_code == expected_status


def test_resent_code_replaces_the_previous_one(time_machine, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 1)
    previous_code = receive_code()
    time_machine.move_to(timedelta(minutes=2))
    monkeypatch.setattr("secrets.randbelow", lambda _: 2)
    receive_code()

    assert get_error(verify_code(previous_code)) == (400, "code_invalid")


def test_resent_code_has_its_own_attempts(time_machine):
    wrong_code = get_wrong_code(receive_code())
    for _ in range(5):
        verify_code(wrong_code)
    time_machine.move_to(timedelta(minutes=2))

    assert verify_code(receive_code()).status_code == 200


@pytest.mark.parametrize("code", ["", "12345", "1234567", "12345a"])
def test_malformed_code_gets_a_field_error(code):
    assert list(verify_code(code).json()["fields"]) == ["code"]


@pytest.mark.django_db(transaction=True)
def test_parallel_verifications_start_one_session():
    run_in_parallel([partial(verify_code, receive_code())] * 10)

    assert Session.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_parallel_wrong_codes_get_five_attempts():
    responses = run_in_parallel([partial(verify_code, get_wrong_code(receive_code()))] * 20)

    assert [response.json()["code"] for response in responses].count("code_invalid") == 5


def test_task_deletes_only_expired_codes(time_machine):
    receive_code("earlier@example.com", language="en")
    time_machine.move_to(timedelta(minutes=10))
    receive_code("later@example.com", language="es")

    delete_expired_codes()

    assert SignInCode.objects.get().language == "es"
