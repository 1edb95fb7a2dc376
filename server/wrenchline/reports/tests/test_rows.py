import pytest

from tests.factories import ObjectFactory
from wrenchline.reports.catalogue.sources import SOURCES


def test_rows_are_keyed_by_column(create_object, run_report):
    create_object(code="M1", serial_no="00042")

    result = run_report("objects", ["code", "serialNo"])

    assert result["rows"] == [{"code": "M1", "serialNo": "00042"}]


def test_records_of_another_organisation_are_left_out(list_rows):
    ObjectFactory()

    assert list_rows("objects", ["code"]) == []


def test_page_holds_the_row_count_and_totals_of_all_pages(create_resource, run_report):
    for minutes in (10, 20, 30):
        create_resource(minutes=minutes)

    result = run_report("resources", ["minutes"], "?limit=1&offset=1", sort={"column": "minutes"})

    assert result["rows"] == [{"minutes": 20}]
    assert (result["rowCount"], result["totals"]) == (3, {"count": 3, "minutes": 60})


def test_text_is_sorted_naturally(create_object, list_rows):
    for code in ("M10", "m3", "M2", "Ä1"):
        create_object(code=code)

    assert list_rows("objects", ["code"]) == [("Ä1",), ("M2",), ("m3",), ("M10",)]


@pytest.mark.parametrize(("direction", "expected"), [("asc", "A,B,"), ("desc", "B,A,")])
def test_empty_values_are_sorted_last(create_object, list_rows, direction, expected):
    for serial_no in ("", "A", "B"):
        create_object(serial_no=serial_no)

    rows = list_rows("objects", ["serialNo"], sort={"column": "serialNo", "direction": direction})

    assert ",".join(serial_no for (serial_no,) in rows) == expected


def test_statuses_are_sorted_in_workflow_order(create_order, list_rows):
    for status in ("done", "open", "in_progress"):
        create_order(status=status)

    rows = list_rows("orders", ["status"], sort={"column": "status"})

    assert rows == [("open",), ("in_progress",), ("done",)]


def test_query_count_is_independent_of_row_count(
    create_order, run_report, django_assert_max_num_queries
):
    for _ in range(20):
        create_order()

    with django_assert_max_num_queries(7):
        run_report("orders", [column.key for column in SOURCES["orders"].columns])
