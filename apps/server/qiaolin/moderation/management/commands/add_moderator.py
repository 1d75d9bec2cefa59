from typing import Any

from django.contrib.auth.models import Group
from django.core.management import BaseCommand, CommandParser, call_command
from django.db import transaction

from qiaolin.accounts.models import User
from qiaolin.moderation.apps import MODERATOR_GROUP_NAME


class Command(BaseCommand):
    help = "Makes a new or existing user a moderator, and prompts for their admin password."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email", type=str.lower)

    @transaction.atomic
    def handle(self, *args: Any, email: str, **options: Any) -> None:
        user = User.objects.filter(email=email).first() or User.objects.create_user(email)
        user.is_staff = True
        user.save(update_fields=["is_staff"])
        user.groups.add(Group.objects.get(name=MODERATOR_GROUP_NAME))
        call_command("changepassword", email, stdout=self.stdout)
