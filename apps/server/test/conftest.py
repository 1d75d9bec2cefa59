import pytest
from django.core.cache import cache
from rest_framework.test import APIClient

from test.clients import create_client
from test.factories import UserFactory
from test.inference.model_stub import serve_model_stub


@pytest.fixture(autouse=True)
def clear_cache():
    cache.clear()


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def guest_client(db):
    return APIClient()


@pytest.fixture
def user_client(user):
    return create_client(user)


@pytest.fixture
def model_stub(db, settings):
    with serve_model_stub(settings) as stub:
        yield stub
