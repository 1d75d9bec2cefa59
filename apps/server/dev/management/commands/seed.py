from typing import Any

from django.core.management import BaseCommand
from django.db import transaction

from dev.seed.posts import seed_posts
from dev.seed.users import seed_moderator, seed_users
from qiaolin.posts.indexing import reindex_posts


class Command(BaseCommand):
    help = "Creates the test logins and the sample posts that the database lacks."
    requires_system_checks = ()

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        seed_moderator()
        seed_posts(seed_users())
        # The search vocabulary may have changed since the previous run.
        reindex_posts()
