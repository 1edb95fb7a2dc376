from io import BytesIO

import pytest
from openpyxl import load_workbook

from wrenchline.reports import xlsx_export


def read_rows(response):
    return list(load_workbook(BytesIO(response.content)).active.values)


def test_workbook_has_the_chosen_columns_and_the_rows_in_range(create_order, export_report):
    create_order(number=1, due_date="2027-02-28")
    create_order(number=2, due_date="2027-03-01", status="in_progress")
    columns = ["status", "number", "staffMinutes", "hasFailedStep"]

    response = export_report("xlsx", "orders", columns, dateRange={"relative": "last_30_days"})

    assert read_rows(response) == [
        ("Status", "Order", "Staff time (minutes)", "Failed step"),
        ("In progress", 2, 0, "No"),
    ]


def test_workbook_holds_more_rows_than_one_page(create_object, export_report):
    for _ in range(60):
        create_object()

    assert len(read_rows(export_report("xlsx", "objects", ["code", "locationPath"]))) == 61


def test_grouped_workbook_has_one_row_per_group(create_object, export_report):
    create_object(type="measuring_instrument")

    response = export_report("xlsx", "objects", groupBy="type")

    assert read_rows(response) == [("Type", "Objects"), ("Measuring instrument", 1)]


def test_part_number_stays_text_and_quantity_is_a_number(create_part, export_report):
    create_part(part_no="00042", quantity="79.99")

    response = export_report("xlsx", "resources", ["partNo", "quantity"])

    assert read_rows(response)[1] == ("00042", 79.99)


@pytest.mark.usefixtures("use_auckland_time")
def test_instant_is_a_date_cell_in_local_time(create_event, export_report):
    create_event(occurred_at="2027-01-10T11:30Z")

    response = export_report("xlsx", "events", ["occurredAt"])

    assert read_rows(response)[1][0].isoformat() == "2027-01-11T00:30:00"


def test_file_is_named_after_the_report_and_the_day(export_report):
    response = export_report("xlsx", "orders", ["number"], name='Hall A: "late"\r\norders')

    assert (
        response["Content-Disposition"]
        == 'attachment; filename="hall-a-late-orders-2027-03-30.xlsx"'
    )


def test_rows_beyond_the_limit_are_refused_with_advice(create_object, export_report, monkeypatch):
    monkeypatch.setattr(xlsx_export, "MAX_XLSX_ROW_COUNT", 1)
    create_object()
    create_object()

    response = export_report("xlsx", "objects", ["code"])

    assert response.status_code == 422
    assert response.json()["message"] == (
        "This report has 2 rows, and an Excel export holds 1."
        " Choose a shorter date range, add a filter or group it."
    )


def test_row_count_at_the_limit_is_exported(create_object, export_report, monkeypatch):
    monkeypatch.setattr(xlsx_export, "MAX_XLSX_ROW_COUNT", 1)
    create_object(code="M1")

    assert read_rows(export_report("xlsx", "objects", ["code"])) == [("Code",), ("M1",)]
