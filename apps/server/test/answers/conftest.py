import pytest

from test.factories import HelpFactory


@pytest.fixture
def post(db):
    return HelpFactory()
