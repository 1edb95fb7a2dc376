from collections.abc import Mapping
from uuid import UUID

from django.db.models import QuerySet
from rest_framework.exceptions import ValidationError

from wrenchline.core.models import RecordT, Tombstone

UNUSABLE_ID_MESSAGE = "This id cannot be used."


def find_replayed_record(queryset: QuerySet[RecordT], body: object) -> RecordT | None:
    """Return the row of `queryset` that an earlier create stored under the `id` in `body`.

    Raises `ValidationError` if that id belongs to a row outside `queryset` or to a deleted row.
    """
    record_id = _parse_record_id(body)
    if record_id is None:
        return None
    stored_ids = queryset.model._default_manager.filter(id=record_id).order_by().values("id")
    deleted_ids = Tombstone.objects.filter(record_id=record_id).values("id")
    if not stored_ids.union(deleted_ids, all=True):
        return None
    record = queryset.filter(id=record_id).first()
    if record is None:
        raise ValidationError({"id": UNUSABLE_ID_MESSAGE})
    return record


def _parse_record_id(body: object) -> UUID | None:
    """Return None for a missing or malformed id, which the serializer then handles."""
    if not isinstance(body, Mapping):
        return None
    try:
        return UUID(str(body.get("id")))
    except ValueError:
        return None
