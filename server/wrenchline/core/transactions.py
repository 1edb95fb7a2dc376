"""The write lock and version counter that every change of replicated data goes through."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import connection, transaction
from django.db.models import QuerySet
from django.utils import timezone

from wrenchline.core.broadcast import broadcaster
from wrenchline.core.models import Organisation, Tombstone, VersionedModel


@dataclass(frozen=True)
class WriteTransaction:
    """An open transaction that holds the organisation's lock and stamps rows with `version`."""

    organisation: Organisation
    user_id: UUID | None
    device_id: UUID | None
    version: int
    now: datetime

    @property
    def editor_id(self) -> UUID | None:
        """A client that sends no device id counts as one device per user."""
        return self.device_id or self.user_id

    def insert_record(self, record: VersionedModel) -> None:
        record.organisation = self.organisation
        record.version = self.version
        record.save(force_insert=True)

    def update_record(self, record: VersionedModel | Organisation, **changes: Any) -> None:
        """Assign `changes` to `record` and store those columns only."""
        for field_name, value in changes.items():
            setattr(record, field_name, value)
        record.version = self.version
        record.save(update_fields=[*changes, "version"])

    def update_records(self, queryset: QuerySet[Any], **changes: Any) -> int:
        return queryset.filter(organisation=self.organisation).update(
            version=self.version, **changes
        )

    def delete_record(self, record: VersionedModel) -> None:
        self.insert_record(Tombstone(table=record.table_name, record_id=record.id))
        record.delete()


@contextmanager
def begin_write(
    organisation: Organisation, user_id: UUID | None, device_id: UUID | None = None
) -> Iterator[WriteTransaction]:
    """Lock `organisation` until commit, so that its versions commit in ascending order.

    Read and validate inside the block. Keep PDF rendering, mail and password hashing outside it.
    `user_id` is None for a scheduled job.
    """
    with transaction.atomic():
        version = _increment_version(organisation.id)
        yield WriteTransaction(organisation, user_id, device_id, version, timezone.now())
        transaction.on_commit(lambda: broadcaster.publish_change(organisation.id), robust=True)


def _increment_version(organisation_id: UUID) -> int:
    # The ORM has no UPDATE ... RETURNING, and two statements would hold the lock for longer.
    with connection.cursor() as cursor:
        cursor.execute(
            "UPDATE core_organisationcounter SET version = version + 1"
            " WHERE organisation_id = %s RETURNING version",
            [organisation_id],
        )
        version: int = cursor.fetchone()[0]
    return version
