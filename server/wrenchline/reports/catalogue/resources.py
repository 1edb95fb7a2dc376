from django.db.models import Q
from django.db.models.functions import Coalesce

from wrenchline.reports.catalogue.common import (
    PERIOD_GROUPINGS,
    build_filter,
    build_flag_column,
    build_grouping,
    build_object_relation,
    build_search_filter,
    build_user_relation,
    build_voided_filter,
)
from wrenchline.reports.catalogue.schema import (
    Aggregate,
    Column,
    Filter,
    FilterInput,
    Grouping,
    Source,
    ValueType,
)
from wrenchline.reports.models import ReportSource
from wrenchline.resources.models import CalibrationState, Resource, ResourceKind, ResourceParentType


def _select_object_field(field_path: str) -> Coalesce:
    return Coalesce(f"event__object__{field_path}", f"work_order__object__{field_path}")


IS_VOIDED = Q(event__voided_at__isnull=False)
# An event can be recorded days after it occurred, and its resources belong to the earlier day.
OCCURRED_AT = Column(
    "occurredAt", "Date and time", Coalesce("event__occurred_at", "recorded_at"), ValueType.DATETIME
)
RECORDED_AT = Column("recordedAt", "Recorded", "recorded_at", ValueType.DATETIME)
KIND = Column("kind", "Kind", "kind", ValueType.CHOICE, ResourceKind.choices)
PARENT_TYPE = Column(
    "parentType", "Recorded on", "parent_type", ValueType.CHOICE, ResourceParentType.choices
)
PART_COLUMNS = [Column("partName", "Part", "part_name"), Column("partNo", "Part number", "part_no")]
UNIT = Column("unit", "Unit", "unit")
MEASUREMENT_NAME = Column("measurementName", "Quantity measured", "measurement_name")
OUT_OF_LIMIT = build_flag_column("outOfLimit", "Out of limit", "out_of_limit")
IS_LATE_ENTRY = build_flag_column("isLateEntry", "Late entry", "is_late_entry")
TOOL_COLUMNS = [
    Column("toolCode", "Tool code", "tool_object__code"),
    Column("toolName", "Tool", "tool_object__name"),
]
TOOL_CALIBRATION_STATE = Column(
    "toolCalibrationState",
    "Calibration when used",
    "tool_calibration_state",
    ValueType.CHOICE,
    CalibrationState.choices,
)
CATEGORIES = [OUT_OF_LIMIT, TOOL_CALIBRATION_STATE, PARENT_TYPE, IS_LATE_ENTRY]
PARENT_OBJECT = build_object_relation(_select_object_field)
PERSON = build_user_relation("person", "Person", "person")
CREATED_BY = build_user_relation("createdBy", "Recorded by", "created_by")

RESOURCES = Source(
    key=ReportSource.RESOURCES,
    model=Resource,
    count_label="Entries",
    columns=[
        OCCURRED_AT,
        KIND,
        *PERSON.columns,
        Column(
            "minutes",
            "Staff time",
            "minutes",
            ValueType.MINUTES,
            aggregate=Aggregate("Staff time", ValueType.MINUTES),
        ),
        *PART_COLUMNS,
        Column(
            "quantity",
            "Quantity",
            "quantity",
            ValueType.DECIMAL,
            aggregate=Aggregate("Quantity", ValueType.DECIMAL, unit_column=UNIT),
        ),
        UNIT,
        MEASUREMENT_NAME,
        Column("measuredValue", "Value", "measured_value", ValueType.DECIMAL),
        Column("lowerLimit", "Lower limit", "lower_limit", ValueType.DECIMAL),
        Column("upperLimit", "Upper limit", "upper_limit", ValueType.DECIMAL),
        OUT_OF_LIMIT,
        *TOOL_COLUMNS,
        TOOL_CALIBRATION_STATE,
        *PARENT_OBJECT.columns,
        PARENT_TYPE,
        Column("orderNumber", "Order", "work_order__number", ValueType.ORDER_NUMBER),
        Column("orderTitle", "Order title", "work_order__title"),
        Column("eventDescription", "Event", "event__description"),
        *CREATED_BY.columns,
        RECORDED_AT,
        IS_LATE_ENTRY,
        build_flag_column("isVoided", "Voided", IS_VOIDED),
    ],
    default_columns=[
        "occurredAt",
        "kind",
        "objectCode",
        "person",
        "minutes",
        "partName",
        "quantity",
        "measurementName",
        "measuredValue",
        "unit",
        "toolName",
    ],
    filters=[
        build_filter(KIND),
        *PARENT_OBJECT.filters,
        *PERSON.filters,
        Filter("toolObjectIds", "Tool", "tool_object", FilterInput.OBJECTS),
        *map(build_filter, CATEGORIES),
        *CREATED_BY.filters,
        build_search_filter("part_name", "part_no", "measurement_name"),
        build_voided_filter(IS_VOIDED),
    ],
    groupings=[
        *PERIOD_GROUPINGS,
        build_grouping(KIND),
        *PERSON.groupings,
        Grouping("part", "Part", PART_COLUMNS, empty_label="No part"),
        *map(build_grouping, [MEASUREMENT_NAME, UNIT]),
        Grouping("tool", "Tool", TOOL_COLUMNS, empty_label="No tool"),
        *PARENT_OBJECT.groupings,
        *map(build_grouping, CATEGORIES),
        *CREATED_BY.groupings,
    ],
    date_fields=[OCCURRED_AT, RECORDED_AT],
    default_sort_column=OCCURRED_AT,
)
