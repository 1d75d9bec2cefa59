from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from qiaolin.accounts.models import User


class Command(BaseCommand):
    help = "Ends a moderator's access to the admin site. Their app account remains."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email", type=str.lower)

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        if not User.objects.filter(email=email, is_staff=True).update(is_staff=False):
            raise CommandError(f"No moderator has the e-mail address {email}.")
