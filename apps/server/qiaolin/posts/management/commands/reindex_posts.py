from argparse import ArgumentParser
from typing import Any

from django.core.management import BaseCommand, CommandError

from qiaolin.posts.indexing import REINDEX_BATCH_SIZE, reindex_posts


class Command(BaseCommand):
    help = "Rebuilds the search columns after a change to the search vocabulary or the districts."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument(
            "--batch-size",
            type=int,
            default=REINDEX_BATCH_SIZE,
            help="Posts locked per transaction.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        if options["batch_size"] < 1:
            raise CommandError("--batch-size must be at least 1.")
        changed_count = reindex_posts(batch_size=options["batch_size"])
        self.stdout.write(f"Updated posts: {changed_count}")
