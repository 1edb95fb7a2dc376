from dataclasses import astuple, dataclass
from typing import Self
from uuid import UUID

from rest_framework.exceptions import ValidationError

MIN_ID = UUID(int=0)
MAX_ID = UUID(int=2**128 - 1)


@dataclass(frozen=True)
class Cursor:
    """A position in an organisation's changes, which are ordered by `(version, record_id)`."""

    epoch: UUID
    role: str
    initial_version: int
    """The version at which the first sync began. Only rows up to it are filtered by age."""
    version: int
    record_id: UUID

    @classmethod
    def parse(cls, text: str) -> Self:
        try:
            epoch, role, initial_version, version, record_id = text.split(".")
            return cls(UUID(epoch), role, int(initial_version), int(version), UUID(record_id))
        except ValueError as error:
            raise ValidationError({"cursor": "Pass a cursor from an earlier response."}) from error

    def __str__(self) -> str:
        return ".".join(map(str, astuple(self)))
