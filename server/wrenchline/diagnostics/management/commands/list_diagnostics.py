from collections.abc import Mapping
from typing import Any

from django.contrib.postgres.aggregates import ArrayAgg
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db.models import Count, Max

from wrenchline.diagnostics.models import ErrorReport


class Command(BaseCommand):
    help = "Lists the app's error reports, grouped by error class and stack, most frequent first."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--limit", type=int, default=20, help="number of groups; default 20")

    def handle(self, *args: Any, limit: int, **options: Any) -> None:
        if limit < 1:
            raise CommandError(f"--limit must be at least 1, not {limit}.")
        groups = (
            ErrorReport.objects.values("error_class", "frames")
            .annotate(
                report_count=Count("id"),
                last_date=Max("received_date"),
                screen_names=ArrayAgg("screen_name", distinct=True),
                app_versions=ArrayAgg("app_version", distinct=True),
                os_versions=ArrayAgg("os_version", distinct=True),
            )
            .order_by("-report_count", "-last_date", "error_class")
        )
        self.stdout.write("\n\n".join(map(_format_group, groups[:limit])) or "No error reports.")


def _format_group(group: Mapping[str, Any]) -> str:
    lines = [
        f"{group['report_count']} x {group['error_class']}, last on {group['last_date']}",
        f"  screens: {', '.join(name or '?' for name in group['screen_names'])}",
        f"  app versions: {', '.join(group['app_versions'])}",
        f"  OS versions: {', '.join(group['os_versions'])}",
        *map(_format_frame, group["frames"]),
    ]
    return "\n".join(lines)


def _format_frame(frame: Mapping[str, Any]) -> str:
    parts = [frame["fileName"], frame["line"], frame["column"]]
    location = ":".join(str(part) for part in parts if part is not None)
    return f"    at {frame['functionName'] or '?'} ({location})"
