import os
from getpass import getpass
from typing import Any

from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser

from wrenchline.accounts.services.users import create_admin, derive_display_name


class Command(BaseCommand):
    help = (
        "Creates an administrator who sets up an organisation at first sign-in. "
        "The password comes from ADMIN_PASSWORD or a prompt."
    )

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--email", required=True)
        parser.add_argument("--name", help="display name; defaults to the address's local part")

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            admin = create_admin(
                email=options["email"],
                display_name=options["name"] or derive_display_name(options["email"]),
                password=os.environ.get("ADMIN_PASSWORD") or getpass(),
            )
        except ValidationError as error:
            raise CommandError(" ".join(error.messages)) from error
        self.stdout.write(f"Created administrator {admin.email}.")
