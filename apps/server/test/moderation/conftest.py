import pytest
from django.contrib.auth.models import Group

from test.factories import UserFactory
from test.moderation.helpers import create_admin_client


@pytest.fixture
def moderator(db):
    user = UserFactory(is_staff=True)
    user.groups.add(Group.objects.get(name="Moderators"))
    return user


@pytest.fixture
def moderator_client(moderator):
    return create_admin_client(moderator)
