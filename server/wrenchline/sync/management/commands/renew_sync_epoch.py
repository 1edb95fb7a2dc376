from typing import Any

from django.contrib.postgres.functions import RandomUUID
from django.core.management.base import BaseCommand
from django.template.defaultfilters import pluralize

from wrenchline.core.models import OrganisationCounter


class Command(BaseCommand):
    help = (
        "Makes every phone rebuild its replica and keep its queue. "
        "Run it after restoring a backup and before starting the API."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        row_count = OrganisationCounter.objects.update(epoch=RandomUUID())
        self.stdout.write(
            f"Renewed the sync epoch of {row_count} organisation{pluralize(row_count)}."
        )
