from dataclasses import astuple, dataclass, replace
from typing import Self
from uuid import UUID

from django.db.models import Q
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

    @property
    def is_in_first_sync(self) -> bool:
        return (self.version, self.record_id) < (self.initial_version, MAX_ID)

    def advance_to(self, version: int, record_id: UUID = MAX_ID) -> Self:
        return replace(self, version=version, record_id=record_id)

    def match_rows_after(self) -> Q:
        return Q(version__gte=self.version) & ~Q(version=self.version, id__lte=self.record_id)

    def match_rows_up_to(self) -> Q:
        return Q(version__lte=self.version) & ~Q(version=self.version, id__gt=self.record_id)
