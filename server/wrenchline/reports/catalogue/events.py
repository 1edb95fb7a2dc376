from django.db.models import Q

from wrenchline.events.models import Event, EventType
from wrenchline.reports.catalogue.common import (
    CODES,
    OBJECT,
    PERIOD_GROUPINGS,
    build_filter,
    build_flag_column,
    build_grouping,
    build_search_filter,
    build_staff_time_column,
    build_user_relation,
    build_voided_filter,
)
from wrenchline.reports.catalogue.schema import Column, Source, ValueType
from wrenchline.reports.models import ReportSource

IS_VOIDED = Q(voided_at__isnull=False)
OCCURRED_AT = Column("occurredAt", "Date and time", "occurred_at", ValueType.DATETIME)
RECEIVED_AT = Column("receivedAt", "Received", "received_at", ValueType.DATETIME)
TYPE = Column("type", "Type", "type", ValueType.CHOICE, EventType.choices)
CREATED_BY = build_user_relation("createdBy", "Recorded by", "created_by")

EVENTS = Source(
    key=ReportSource.EVENTS,
    model=Event,
    count_label="Events",
    columns=[
        OCCURRED_AT,
        TYPE,
        Column("description", "Description", "description"),
        *OBJECT.columns,
        *CODES.columns,
        *CREATED_BY.columns,
        build_staff_time_column("event"),
        Column("orderNumber", "Order", "work_order__number", ValueType.ORDER_NUMBER),
        Column(
            "followUpOrderNumber",
            "Follow-up order",
            "follow_up_order__number",
            ValueType.ORDER_NUMBER,
        ),
        RECEIVED_AT,
        build_flag_column("isVoided", "Voided", IS_VOIDED),
        Column("voidReason", "Reason for voiding", "void_reason"),
    ],
    default_columns=["occurredAt", "type", "objectCode", "objectName", "description", "createdBy"],
    filters=[
        build_filter(TYPE),
        *OBJECT.filters,
        *CODES.filters,
        *CREATED_BY.filters,
        build_search_filter("description"),
        build_voided_filter(IS_VOIDED),
    ],
    groupings=[
        *PERIOD_GROUPINGS,
        build_grouping(TYPE),
        *OBJECT.groupings,
        *CODES.groupings,
        *CREATED_BY.groupings,
    ],
    date_fields=[OCCURRED_AT, RECEIVED_AT],
    default_sort_column=OCCURRED_AT,
)
