from collections.abc import Sequence
from typing import Any
from zoneinfo import ZoneInfo

from django.db.models import Case, F, Func, IntegerField, Q, Value, When
from django.db.models.functions import Greatest, Least, TruncDate

from wrenchline.core.models import Organisation
from wrenchline.orders.filters import OrderTab, build_tab_condition
from wrenchline.orders.models import UNFINISHED_STATUSES, OrderStatus, StepOutcome, WorkOrder
from wrenchline.plans.models import WorkKind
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
)
from wrenchline.reports.catalogue.schema import Aggregate, Column, Source, ValueType
from wrenchline.reports.models import ReportSource

IS_DONE = Q(status=OrderStatus.DONE)


def _select_completion_date(organisation: Organisation) -> TruncDate:
    # A device time in the future counts as the time of receipt.
    return TruncDate(Least("completed_at", "received_at"), tzinfo=ZoneInfo(organisation.time_zone))


def _select_days_after_due(day: TruncDate | Value) -> Greatest:
    # Django's `-` turns the difference of two dates into an interval. PostgreSQL's is an integer.
    difference = Func(
        day,
        F("due_date"),
        template="(%(expressions)s)",
        arg_joiner=" - ",
        output_field=IntegerField(),
    )
    return Greatest(difference, 0)


def _select_days_late(organisation: Organisation) -> Case:
    today = Value(organisation.get_today())
    return Case(
        When(IS_DONE, _select_days_after_due(_select_completion_date(organisation))),
        When(Q(status__in=UNFINISHED_STATUSES), _select_days_after_due(today)),
    )


def _match_on_time(organisation: Organisation) -> Q:
    return Q(due_date__gte=_select_completion_date(organisation))


def _select_completed_on_time(organisation: Organisation) -> Case:
    return Case(When(IS_DONE, _match_on_time(organisation)))


def _select_timeliness(organisation: Organisation) -> Case:
    return Case(
        When(~IS_DONE, Value("Not completed")),
        When(_match_on_time(organisation), Value("On time")),
        default=Value("Late"),
    )


def _match_overdue(organisation: Organisation) -> Q:
    return build_tab_condition(OrderTab.OVERDUE, organisation.get_today())


def _list_failed_steps(checklists: Sequence[list[dict[str, Any]]]) -> list[str]:
    return [
        "; ".join(
            f"{step['text']}: {step['note']}"
            for step in steps
            if step["outcome"] == StepOutcome.NOT_OK
        )
        for steps in checklists
    ]


NUMBER = Column("number", "Order", "number", ValueType.ORDER_NUMBER)
TITLE = Column("title", "Title", "title")
STATUS = Column("status", "Status", "status", ValueType.CHOICE, OrderStatus.choices)
KIND = Column("kind", "Kind", "kind", ValueType.CHOICE, WorkKind.choices)
FLAGS = [
    build_flag_column("isOverdue", "Overdue", _match_overdue),
    build_flag_column("hasFailedStep", "Failed step", "has_failed_step"),
    build_flag_column("hasOutOfLimit", "Out of limit", "has_out_of_limit"),
    build_flag_column("isPlanned", "From a plan", Q(plan__isnull=False)),
    build_flag_column("isCalibration", "Calibration", "is_calibration"),
]
COMPLETED_ON_TIME = Column(
    "completedOnTime",
    "Completed on time",
    _select_completed_on_time,
    ValueType.BOOLEAN,
    aggregate=Aggregate("Completed on time", ValueType.PERCENT, is_average=True),
)
DATE_FIELDS = [
    Column("dueDate", "Due date", "due_date", ValueType.DATE),
    Column("completedAt", "Completed", "completed_at", ValueType.DATETIME),
    Column("startedAt", "Started", "started_at", ValueType.DATETIME),
    Column("createdAt", "Created", "created_at", ValueType.DATETIME),
]
ASSIGNEE = build_user_relation("assignee", "Assignee", "assignee", "Unassigned")
COMPLETED_BY = build_user_relation("completedBy", "Completed by", "completed_by", "Not completed")

ORDERS = Source(
    key=ReportSource.ORDERS,
    model=WorkOrder,
    count_label="Orders",
    columns=[
        NUMBER,
        TITLE,
        Column("description", "Description", "description"),
        STATUS,
        KIND,
        *OBJECT.columns,
        *ASSIGNEE.columns,
        *COMPLETED_BY.columns,
        *DATE_FIELDS,
        Column(
            "daysLate",
            "Days late",
            _select_days_late,
            ValueType.INTEGER,
            aggregate=Aggregate("Average days late", ValueType.DECIMAL, is_average=True),
        ),
        COMPLETED_ON_TIME,
        build_staff_time_column("work_order"),
        *FLAGS,
        Column(
            "failedSteps", "Failed step notes", "step_results", convert_values=_list_failed_steps
        ),
        *CODES.columns,
        Column(
            "skippedCycleCount",
            "Skipped cycles",
            "skipped_cycle_count",
            ValueType.INTEGER,
            aggregate=Aggregate("Skipped cycles"),
        ),
        Column("cancelNote", "Cancellation note", "cancel_note"),
    ],
    default_columns=[
        "number",
        "title",
        "objectCode",
        "objectName",
        "dueDate",
        "status",
        "assignee",
        "hasFailedStep",
    ],
    filters=[
        *map(build_filter, [STATUS, KIND]),
        *OBJECT.filters,
        *ASSIGNEE.filters,
        *COMPLETED_BY.filters,
        *map(build_filter, [COMPLETED_ON_TIME, *FLAGS]),
        *CODES.filters,
        build_search_filter("title", "description"),
    ],
    groupings=[
        *PERIOD_GROUPINGS,
        *map(build_grouping, [STATUS, KIND, TITLE]),
        *OBJECT.groupings,
        *ASSIGNEE.groupings,
        *COMPLETED_BY.groupings,
        build_grouping(Column("timeliness", "On time or late", _select_timeliness)),
        *map(build_grouping, FLAGS),
        *CODES.groupings,
    ],
    date_fields=DATE_FIELDS,
    default_sort_column=NUMBER,
)
