"""The reports that every organisation has without building them."""

from dataclasses import dataclass

from wrenchline.reports.models import ReportTemplate


@dataclass(frozen=True)
class Starter:
    key: str
    description: str
    definition: ReportTemplate


def _build_date_range(date_field: str, relative_range: str) -> dict[str, str | None]:
    return {"field": date_field, "relative": relative_range, "startDate": None, "endDate": None}


STARTERS = [
    Starter(
        "overdue_orders",
        "Unfinished orders past their due date, oldest first",
        ReportTemplate(
            name="Overdue orders",
            source="orders",
            columns=[
                "number",
                "title",
                "objectCode",
                "objectName",
                "locationPath",
                "assignee",
                "dueDate",
                "daysLate",
            ],
            filter={"isOverdue": True},
            sort={"column": "dueDate", "direction": "asc"},
        ),
    ),
    Starter(
        "on_time_completion_by_month",
        "The share of completed orders that met their due date",
        ReportTemplate(
            name="On-time completion by month",
            source="orders",
            columns=["number", "title", "dueDate", "completedAt", "completedOnTime", "daysLate"],
            filter={"status": ["done"]},
            group_by="month",
            date_range=_build_date_range("completedAt", "last_12_months"),
            chart="line",
            chart_column="completedOnTime",
        ),
    ),
    Starter(
        "faults_by_object",
        "Which machines fail most",
        ReportTemplate(
            name="Faults by object",
            source="events",
            columns=["occurredAt", "objectCode", "objectName", "description", "staffMinutes"],
            filter={"type": ["fault"]},
            group_by="object",
            date_range=_build_date_range("occurredAt", "last_12_months"),
            chart="bar",
        ),
    ),
    Starter(
        "faults_by_cause",
        "Why things fail",
        ReportTemplate(
            name="Faults by cause",
            source="events",
            columns=["occurredAt", "objectCode", "description", "causeText", "staffMinutes"],
            filter={"type": ["fault"]},
            group_by="causeCode",
            date_range=_build_date_range("occurredAt", "last_12_months"),
            chart="bar",
        ),
    ),
    Starter(
        "staff_time_by_person",
        "Where the hours went",
        ReportTemplate(
            name="Staff time by person",
            source="resources",
            columns=["occurredAt", "person", "objectCode", "objectName", "minutes"],
            filter={"kind": ["time"]},
            group_by="person",
            date_range=_build_date_range("occurredAt", "last_30_days"),
            chart="bar",
            chart_column="minutes",
        ),
    ),
    Starter(
        "spare_parts_used",
        "How often each part was used, and how much of it",
        ReportTemplate(
            name="Spare parts used",
            source="resources",
            columns=["occurredAt", "objectCode", "partName", "partNo", "quantity", "unit"],
            filter={"kind": ["part"]},
            group_by="part",
            date_range=_build_date_range("occurredAt", "last_12_months"),
            chart="bar",
        ),
    ),
    Starter(
        "measurements_out_of_limit",
        "Readings outside their limits, newest first",
        ReportTemplate(
            name="Measurements out of limit",
            source="resources",
            columns=[
                "occurredAt",
                "objectCode",
                "objectName",
                "measurementName",
                "measuredValue",
                "unit",
                "lowerLimit",
                "upperLimit",
            ],
            filter={"outOfLimit": True},
            sort={"column": "occurredAt", "direction": "desc"},
            date_range=_build_date_range("occurredAt", "last_90_days"),
        ),
    ),
]
