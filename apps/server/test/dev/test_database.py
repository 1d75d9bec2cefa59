import pytest

from dev.database import DatabaseSetupError, create_database, describe_fix
from dev.processes import LOOPBACK, find_free_port


@pytest.mark.parametrize(
    ("error_message", "expected_fix"),
    [
        ('FATAL: role "mei" does not exist', "createuser --createdb mei"),
        ('FATAL: password authentication failed for user "mei"', "password in DATABASE_URL"),
        ("fe_sendauth: no password supplied", "password in DATABASE_URL"),
        ("permission denied to create database", 'ALTER ROLE "mei" CREATEDB'),
    ],
)
def test_connection_error_names_its_fix(error_message, expected_fix):
    assert expected_fix in describe_fix(error_message, "mei")


def test_stopped_server_names_its_fix(settings, monkeypatch):
    monkeypatch.setitem(settings.DATABASES["default"], "HOST", LOOPBACK)
    monkeypatch.setitem(settings.DATABASES["default"], "PORT", find_free_port())

    with pytest.raises(DatabaseSetupError, match="Start it"):
        create_database()
