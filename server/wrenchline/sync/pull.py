"""Reads one page of an organisation's changes."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace
from typing import Any
from uuid import UUID

from django.db import connection, transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from wrenchline.accounts.models import User
from wrenchline.accounts.serializers import OrganisationSerializer
from wrenchline.core.models import OrganisationCounter, Tombstone
from wrenchline.sync.cursor import MAX_ID, MIN_ID, Cursor
from wrenchline.sync.rows import Row, read_rows
from wrenchline.sync.tables import HISTORY_WINDOW, TABLES, ReplicatedTable


def pull_changes(user: User, cursor: Cursor | None, page_size: int) -> dict[str, Any]:
    """Return the page after `cursor`, in the form that `ChangePageSerializer` describes."""
    with _read_snapshot():
        counters = OrganisationCounter.objects.select_related("organisation")
        counter = counters.get(organisation=user.organisation)
        start = _choose_start(user, cursor, counter)
        last_position = replace(start, version=counter.version, record_id=MAX_ID)
        page = {
            "cursor": str(last_position),
            "hasMore": False,
            "reset": start != cursor,
            "totalCount": None,
            "organisation": None,
            "records": {table.model.table_name: [] for table in TABLES},
            "tombstones": [],
        }
        if start != last_position:
            page["organisation"] = OrganisationSerializer(counter.organisation).data
            page |= _read_page(user, start, page_size, count_rows=start != cursor)
    return page


@contextmanager
def _read_snapshot() -> Iterator[None]:
    """Let all queries see one state. Otherwise the cursor could pass a row that commits between."""
    is_outermost = not connection.in_atomic_block
    with transaction.atomic():
        if is_outermost:
            with connection.cursor() as cursor:
                cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY")
        yield


def _choose_start(user: User, cursor: Cursor | None, counter: OrganisationCounter) -> Cursor:
    """Start over after a restored backup or a change of role."""
    if (
        cursor is not None
        and (cursor.epoch, cursor.role) == (counter.epoch, user.role)
        and cursor.version <= counter.version
    ):
        return cursor
    return Cursor(counter.epoch, user.role, counter.version, version=0, record_id=MIN_ID)


def _read_page(user: User, start: Cursor, page_size: int, *, count_rows: bool) -> dict[str, Any]:
    is_after_start = Q(organisation=user.organisation, version__gte=start.version) & ~Q(
        version=start.version, id__lte=start.record_id
    )
    tombstones = Tombstone.objects.filter(is_after_start, version__gt=start.initial_version)
    querysets = [_select_rows(table, user, start).filter(is_after_start) for table in TABLES]

    page: dict[str, Any] = {}
    is_on_page = Q()
    if end := _find_page_end([tombstones, *querysets], page_size):
        end_version, end_id = end
        is_on_page = Q(version__lte=end_version) & ~Q(version=end_version, id__gt=end_id)
        page["cursor"] = str(replace(start, version=end_version, record_id=end_id))
        page["hasMore"] = True
    if count_rows:
        page["totalCount"] = sum(queryset.count() for queryset in querysets)
    page["tombstones"] = list(tombstones.filter(is_on_page).values("table", "id"))
    page["records"] = {
        table.model.table_name: _read_rows(table, queryset.filter(is_on_page), user)
        for table, queryset in zip(TABLES, querysets, strict=True)
    }
    return page


def _select_rows(table: ReplicatedTable, user: User, start: Cursor) -> QuerySet[Any]:
    queryset = table.model._default_manager.all()
    if user.role not in table.roles:
        return queryset.none()
    if table.owner_field:
        queryset = queryset.filter(**{table.owner_field: user})
    if table.build_recency_condition and start.version <= start.initial_version:
        # A later change is delivered whatever its age, because the phone may hold the row.
        is_recent = table.build_recency_condition(timezone.now() - HISTORY_WINDOW)
        queryset = queryset.filter(is_recent | Q(version__gt=start.initial_version))
    return queryset


def _find_page_end(querysets: list[QuerySet[Any]], page_size: int) -> tuple[int, UUID] | None:
    """Return the `(version, id)` of the page's last row, or None if no row follows the page."""
    first_keys, *other_keys = (
        queryset.order_by("version", "id").values_list("version", "id")[: page_size + 1]
        for queryset in querysets
    )
    keys = first_keys.union(*other_keys, all=True).order_by("version", "id")
    boundary_keys = list(keys[page_size - 1 : page_size + 1])
    return boundary_keys[0] if len(boundary_keys) == 2 else None


def _read_rows(table: ReplicatedTable, queryset: QuerySet[Any], user: User) -> list[Row]:
    rows = read_rows(table.serializer_class, queryset)
    return [table.redact_row(row, user) for row in rows] if table.redact_row else rows
