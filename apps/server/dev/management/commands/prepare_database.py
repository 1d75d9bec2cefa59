from argparse import ArgumentParser
from typing import Any

from django.core.management import BaseCommand, call_command

from dev.database import DatabaseSetupError, create_database


class Command(BaseCommand):
    help = "Creates the database if it is absent, and applies the migrations."
    requires_system_checks = ()

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            create_database(drop_existing=options["reset"])
        except DatabaseSetupError as error:
            raise SystemExit(str(error)) from error
        call_command("migrate", verbosity=0)
