from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Self
from uuid import UUID

from rest_framework.exceptions import ValidationError

INSTANT_FORMAT = "%Y%m%dT%H%M%S.%fZ"


@dataclass(frozen=True)
class HistoryCursor:
    """The last entry of a page. Entries are ordered by `(at, entry_id)`, descending."""

    at: datetime
    entry_id: UUID

    @classmethod
    def parse(cls, text: str) -> Self:
        try:
            at, entry_id = text.split("_")
            return cls(datetime.strptime(at, INSTANT_FORMAT).replace(tzinfo=UTC), UUID(entry_id))
        except ValueError as error:
            raise ValidationError("Pass a cursor from an earlier response.") from error

    def __str__(self) -> str:
        return f"{self.at.astimezone(UTC):{INSTANT_FORMAT}}_{self.entry_id}"
