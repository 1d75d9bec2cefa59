import pytest
from django.db import IntegrityError

from qiaolin.accounts.models import User
from test.factories import UserFactory

pytestmark = pytest.mark.django_db


def test_app_user_has_no_usable_password():
    assert not User.objects.create_user("mei@example.com").has_usable_password()


def test_manager_lowercases_the_address():
    assert User.objects.create_superuser("Mod@Example.com", "password").email == "mod@example.com"


def test_database_refuses_an_address_with_capitals():
    with pytest.raises(IntegrityError, match="user_email_lowercase"):
        UserFactory(email="Mei@example.com")
