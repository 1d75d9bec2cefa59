import pytest
from django.core.management import CommandError, call_command

from qiaolin.accounts.models import User


def test_command_deletes_the_account_of_an_address(user):
    call_command("delete_account", user.email.upper())

    assert User.objects.get().status == "deleted"


def test_command_names_an_unknown_address(db):
    with pytest.raises(CommandError, match=r"nobody@example\.com"):
        call_command("delete_account", "nobody@example.com")
