from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from qiaolin.accounts.models import User
from qiaolin.profiles.services import delete_account


class Command(BaseCommand):
    help = "Delete an account and its data, for a user who asks support instead of using the app."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email", help="The account's sign-in address.")

    def handle(self, *, email: str, **options: Any) -> None:
        user = User.objects.filter(email=email.strip().lower()).first()
        if user is None:
            raise CommandError(f"No account has the sign-in address {email}.")
        delete_account(user=user)
        self.stdout.write(f"Deleted account {user.id}.")
