import tomllib
from datetime import timedelta
from pathlib import Path

from django.utils import timezone

from dev.logins import MODERATOR_EMAIL, MODERATOR_PASSWORD
from qiaolin.accounts.models import User

USERS_PATH = Path(__file__).with_name("users.toml")
ACCOUNT_AGE = timedelta(days=365)


def seed_users() -> dict[str, User]:
    """Create the missing users of users.toml, and return all of them by key."""
    created_at = timezone.now() - ACCOUNT_AGE
    users = {}
    for key, fields in tomllib.loads(USERS_PATH.read_text("utf-8")).items():
        users[key], _ = User.objects.get_or_create(
            email=f"{key}@example.com", defaults={**fields, "created_at": created_at}
        )
    return users


def seed_moderator() -> None:
    if not User.objects.filter(email=MODERATOR_EMAIL).exists():
        User.objects.create_superuser(MODERATOR_EMAIL, MODERATOR_PASSWORD, display_name="Moderator")
