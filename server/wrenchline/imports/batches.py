"""Lets the ordinary services write many records with few statements."""

from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from wrenchline.core.models import VersionedModel
from wrenchline.core.transactions import WriteTransaction

BATCH_SIZE = 2000


@dataclass(frozen=True)
class BatchedWrite(WriteTransaction):
    """Defers inserts and updates, so a query may not see them until `batch_writes` exits."""

    pending_records: dict[type[VersionedModel], dict[UUID, VersionedModel]] = field(
        default_factory=lambda: defaultdict(dict)
    )
    updated_field_names: dict[type[VersionedModel], set[str]] = field(
        default_factory=lambda: defaultdict(set)
    )

    def insert_record(self, record: VersionedModel) -> None:
        record.organisation_id = self.organisation.id
        self._enqueue_record(record)

    def update_record(self, record: Any, **changes: Any) -> None:
        for field_name, value in changes.items():
            setattr(record, field_name, value)
        self.updated_field_names[type(record)].update(changes, ["version"])
        self._enqueue_record(record)

    def flush_records(self, model: type[VersionedModel]) -> None:
        # An upsert stores per-row values about three times faster than `bulk_update`.
        field_names = self.updated_field_names.pop(model, set())
        model._default_manager.bulk_create(
            self.pending_records.pop(model).values(),
            update_conflicts=bool(field_names),
            unique_fields=["id"],
            update_fields=sorted(field_names),
        )

    def _enqueue_record(self, record: VersionedModel) -> None:
        record.version = self.version
        records = self.pending_records[type(record)]
        records[record.id] = record
        if len(records) == BATCH_SIZE:
            self.flush_records(type(record))


@contextmanager
def batch_writes(write: WriteTransaction) -> Iterator[WriteTransaction]:
    batched_write = BatchedWrite(**vars(write))
    yield batched_write
    for model in list(batched_write.pending_records):
        batched_write.flush_records(model)
