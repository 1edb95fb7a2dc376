from datetime import timedelta
from typing import Any

from wrenchline.core.throttling import RateLimit
from wrenchline.diagnostics.models import ErrorReport

# Bounds the table's size, however many clients send reports.
STORAGE_LIMIT = RateLimit("diagnostics-storage", max_count=2000, window=timedelta(days=1))


def store_report(*, values: dict[str, Any]) -> None:
    STORAGE_LIMIT.count_attempt("all-clients")
    ErrorReport.objects.create(**values)
