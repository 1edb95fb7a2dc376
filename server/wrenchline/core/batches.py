"""Lets the ordinary services write many records with few statements."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

import orjson
from django.db import connection

from wrenchline.core.models import VersionedModel
from wrenchline.core.transactions import WriteTransaction

BATCH_SIZE = 2000

# `bulk_create` compiles every value in Python, which holds the write lock about twice as long.
INSERT_SQL = "INSERT INTO {table} SELECT * FROM json_populate_recordset(NULL::{table}, %s)"
# `json_populate_record` takes the columns that a document omits from the stored row.
UPDATE_SQL = """
    UPDATE {table} AS stored
    SET ({columns}) = (SELECT {columns} FROM json_populate_record(stored, document))
    FROM json_array_elements(%s) AS document
    WHERE stored.id = (document ->> 'id')::uuid
"""

ColumnValues = dict[str, Any]


@dataclass(frozen=True)
class BatchedWrite(WriteTransaction):
    """Defers inserts and updates, so a query may not see them until `batch_writes` exits."""

    inserts_by_table: dict[str, list[ColumnValues]] = field(
        default_factory=lambda: defaultdict(list)
    )
    updates_by_table: dict[str, dict[UUID, ColumnValues]] = field(
        default_factory=lambda: defaultdict(dict)
    )

    def insert_record(self, record: VersionedModel) -> None:
        record.organisation_id = self.organisation.id
        record.version = self.version
        inserts = self.inserts_by_table[record._meta.db_table]
        inserts.append({name: value for name, value in vars(record).items() if name != "_state"})
        if len(inserts) == BATCH_SIZE:
            self.flush_writes()

    def update_record(self, record: Any, **changes: Any) -> None:
        """`changes` is keyed by column name: `parent_id`, not `parent`."""
        vars(record).update(changes, version=self.version)
        updates = self.updates_by_table[record._meta.db_table]
        updates.setdefault(record.id, {"id": record.id, "version": self.version}).update(changes)
        if len(updates) == BATCH_SIZE:
            self.flush_writes()

    def flush_writes(self) -> None:
        with connection.cursor() as cursor:
            for table, inserts in self.inserts_by_table.items():
                cursor.execute(INSERT_SQL.format(table=table), [_encode_rows(inserts)])
            for table, updates in self.updates_by_table.items():
                names = {name for values in updates.values() for name in values} - {"id"}
                columns = ", ".join(map(connection.ops.quote_name, names))
                sql = UPDATE_SQL.format(table=table, columns=columns)
                cursor.execute(sql, [_encode_rows(updates.values())])
        self.inserts_by_table.clear()
        self.updates_by_table.clear()


@contextmanager
def batch_writes(write: WriteTransaction) -> Iterator[WriteTransaction]:
    batched_write = BatchedWrite(**vars(write))
    yield batched_write
    batched_write.flush_writes()


def _encode_rows(rows: Iterable[ColumnValues]) -> str:
    return orjson.dumps(list(rows)).decode()
