"""Report templates, in the form of a `POST /templates` body."""

REPORT_TEMPLATES = [
    {
        "name": "Orders by month",
        "source": "orders",
        "columns": ["number", "title", "objectName", "completedAt", "staffMinutes"],
        "filter": {"status": ["done"]},
        "groupBy": "month",
        "dateRange": {"field": "completedAt", "relative": "last_6_months"},
        "chart": "bar",
    },
    {
        "name": "Staff time by week",
        "source": "resources",
        "columns": ["occurredAt", "person", "objectName", "minutes"],
        "filter": {"kind": ["time"]},
        "groupBy": "week",
        "dateRange": {"field": "occurredAt", "relative": "last_90_days"},
        "chart": "line",
        "chartColumn": "minutes",
    },
    {
        "name": "Calibration register",
        "source": "objects",
        "columns": ["code", "name", "serialNo", "calibrationState", "calibratedUntil"],
        "filter": {"calibrationState": ["never", "valid", "overdue", "failed"]},
        "sort": {"column": "calibratedUntil", "direction": "asc"},
    },
    {
        "name": "Faults for the monthly meeting",
        "source": "events",
        "columns": ["occurredAt", "objectName", "description", "causeText", "staffMinutes"],
        "filter": {"type": ["fault"]},
        "sort": {"column": "occurredAt", "direction": "desc"},
        "dateRange": {"field": "occurredAt", "relative": "last_30_days"},
    },
]
