from typing import Any

from django.db.models import Case, Count, F, Min, OuterRef, QuerySet, Subquery, Value, When
from django.db.models.functions import Coalesce, Least

from wrenchline.core.models import Organisation
from wrenchline.events.models import Event, EventType
from wrenchline.objects.models import CalibrationResult, MaintenanceObject, ObjectStatus, ObjectType
from wrenchline.orders.models import UNFINISHED_STATUSES, WorkOrder
from wrenchline.plans.models import MaintenancePlan
from wrenchline.reports.catalogue.common import (
    PERIOD_GROUPINGS,
    build_filter,
    build_grouping,
    build_location_filter,
    build_location_path_column,
    build_search_filter,
)
from wrenchline.reports.catalogue.schema import Aggregate, Column, Grouping, Source, ValueType
from wrenchline.reports.models import ReportSource
from wrenchline.resources.models import CalibrationState

UNFINISHED_ORDERS = WorkOrder.objects.filter(status__in=UNFINISHED_STATUSES)
ACTIVE_PLANS = MaintenancePlan.objects.filter(active=True).exclude(
    object__status=ObjectStatus.RETIRED
)
FAULTS = Event.objects.filter(type=EventType.FAULT, voided_at__isnull=True)


def _aggregate_per_object(records: QuerySet[Any], aggregate: Count | Min) -> Subquery:
    own_records = records.filter(object=OuterRef("id")).values("object")
    return Subquery(own_records.annotate(result=aggregate).values("result"))


def _build_count_column(key: str, label: str, records: QuerySet[Any]) -> Column:
    count = Coalesce(_aggregate_per_object(records, Count("*")), 0)
    return Column(key, label, count, ValueType.INTEGER, aggregate=Aggregate(label))


def _select_calibration_state(organisation: Organisation) -> Case:
    return Case(
        When(calibrated_until__lt=organisation.get_today(), then=Value(CalibrationState.OVERDUE)),
        When(calibration_result=CalibrationResult.PASSED, then=Value(CalibrationState.VALID)),
        default=F("calibration_result"),
    )


CODE = Column("code", "Code", "code")
TYPE = Column("type", "Type", "type", ValueType.CHOICE, ObjectType.choices)
STATUS = Column("status", "Status", "status", ValueType.CHOICE, ObjectStatus.choices)
MANUFACTURER = Column("manufacturer", "Manufacturer", "manufacturer")
PARENT_COLUMNS = [
    Column("parentCode", "Parent code", "parent__code"),
    Column("parentName", "Parent name", "parent__name"),
]
CALIBRATION_STATE = Column(
    "calibrationState",
    "Calibration",
    _select_calibration_state,
    ValueType.CHOICE,
    CalibrationState.choices,
)
NEXT_DUE = Least(
    _aggregate_per_object(UNFINISHED_ORDERS, Min("due_date")),
    _aggregate_per_object(ACTIVE_PLANS, Min("next_due")),
)
DATE_FIELDS = [
    Column("createdAt", "Created", "created_at", ValueType.DATETIME),
    Column("updatedAt", "Last changed", "updated_at", ValueType.DATETIME),
    Column("nextDue", "Next due", NEXT_DUE, ValueType.DATE),
    Column("lastEventAt", "Last event", "last_event_at", ValueType.DATETIME),
    Column("calibratedUntil", "Calibrated until", "calibrated_until", ValueType.DATE),
]

OBJECTS = Source(
    key=ReportSource.OBJECTS,
    model=MaintenanceObject,
    count_label="Objects",
    columns=[
        CODE,
        Column("name", "Name", "name"),
        TYPE,
        STATUS,
        *PARENT_COLUMNS,
        build_location_path_column("id"),
        MANUFACTURER,
        Column("serialNo", "Serial number", "serial_no"),
        Column("notes", "Notes", "notes"),
        _build_count_column("openOrderCount", "Open orders", UNFINISHED_ORDERS),
        _build_count_column("faultCount", "Faults", FAULTS),
        *DATE_FIELDS,
        CALIBRATION_STATE,
    ],
    # The columns that the importer reads, so that the default export imports again.
    default_columns=[
        "code",
        "name",
        "type",
        "status",
        "parentCode",
        "manufacturer",
        "serialNo",
        "notes",
    ],
    filters=[
        *map(build_filter, [TYPE, STATUS, CALIBRATION_STATE]),
        build_location_filter("id"),
        build_search_filter("code", "name", "manufacturer", "serial_no", "notes"),
    ],
    groupings=[
        *map(build_grouping, [TYPE, STATUS, MANUFACTURER, CALIBRATION_STATE]),
        Grouping("parent", "Parent", PARENT_COLUMNS, empty_label="Top level"),
        *PERIOD_GROUPINGS,
    ],
    date_fields=DATE_FIELDS,
    default_sort_column=CODE,
)
