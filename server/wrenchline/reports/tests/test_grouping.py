import pytest

from tests.factories import UserFactory

FIRST_QUARTER = {"startDate": "2027-01-01", "endDate": "2027-03-31"}


def test_categories_are_ordered_by_count(create_order, run_report):
    for status in ("open", "done", "done"):
        create_order(status=status)

    result = run_report("orders", groupBy="status")

    assert result["rows"] == [{"status": "done", "count": 2}, {"status": "open", "count": 1}]


def test_grouped_report_has_the_columns_that_can_be_aggregated(run_report):
    result = run_report("orders", ["title", "daysLate", "staffMinutes"], groupBy="month")

    assert [(column["label"], column["type"]) for column in result["columns"]] == [
        ("Month", "month"),
        ("Orders", "integer"),
        ("Average days late", "decimal"),
        ("Staff time", "minutes"),
    ]


def test_unnamed_report_is_titled_by_source_and_grouping(run_report):
    assert run_report("orders", groupBy="month")["title"] == "Orders by month"


def test_records_without_a_category_form_a_named_group(create_order, list_rows):
    create_order()

    assert list_rows("orders", groupBy="assignee") == [("Unassigned", 1)]


def test_people_with_one_name_stay_separate(organisation, create_order, list_rows):
    for _ in range(2):
        create_order(assignee=UserFactory(organisation=organisation, display_name="Alex Reed"))

    assert list_rows("orders", groupBy="assignee") == [("Alex Reed", 1), ("Alex Reed", 1)]


def test_groups_can_be_sorted_by_name(create_order, list_rows):
    for title in ("Belt 2", "Belt 2", "Belt 10"):
        create_order(title=title)

    rows = list_rows("orders", groupBy="title", sort={"column": "title", "direction": "desc"})

    assert rows == [("Belt 10", 1), ("Belt 2", 2)]


def test_periods_can_be_paged_newest_first(list_rows):
    sort = {"column": "month", "direction": "desc"}

    rows = list_rows(
        "orders", query="?offset=1", groupBy="month", dateRange=FIRST_QUARTER, sort=sort
    )

    assert rows == [("2027-02-01", 0), ("2027-01-01", 0)]


@pytest.mark.usefixtures("use_auckland_time")
@pytest.mark.parametrize(
    ("period", "previous_start"),
    [("day", "2027-02-28"), ("week", "2027-02-22"), ("month", "2027-02-01")],
)
def test_period_starts_at_local_midnight(create_event, list_rows, period, previous_start):
    create_event(occurred_at="2027-02-28T10:59Z")
    create_event(occurred_at="2027-02-28T11:00Z")

    assert list_rows("events", groupBy=period) == [(previous_start, 1), ("2027-03-01", 1)]


def test_due_date_is_not_shifted_by_the_time_zone(organisation, create_order, list_rows):
    organisation.time_zone = "America/Los_Angeles"
    organisation.save()
    create_order(due_date="2027-11-01")

    assert list_rows("orders", groupBy="month") == [("2027-11-01", 1)]


def test_empty_periods_of_the_range_appear_as_zero(create_order, create_resource, list_rows):
    create_resource(work_order=create_order(due_date="2027-02-10"), minutes=30)

    rows = list_rows("orders", ["staffMinutes"], groupBy="month", dateRange=FIRST_QUARTER)

    assert rows == [("2027-01-01", 0, 0), ("2027-02-01", 1, 30), ("2027-03-01", 0, 0)]


def test_empty_periods_between_records_appear_without_a_range(create_order, list_rows):
    create_order(due_date="2026-12-27")
    create_order(due_date="2027-01-04")

    rows = list_rows("orders", groupBy="week")

    assert rows == [("2026-12-21", 1), ("2026-12-28", 0), ("2027-01-04", 1)]


def test_record_without_the_date_belongs_to_no_period(create_order, run_report):
    create_order()

    result = run_report("orders", groupBy="month", dateRange={"field": "completedAt"})

    assert (result["rows"], result["totals"]) == ([], {"count": 0})


def test_date_field_of_the_periods_is_named_without_a_range(run_report):
    assert run_report("orders", groupBy="month")["dateRangeLabel"] == "Due date: All dates"


def test_too_many_periods_are_refused_with_advice(planner_client):
    date_range = {"startDate": "1900-01-01", "endDate": "2999-12-31"}
    definition = {"source": "orders", "columns": [], "groupBy": "day", "dateRange": date_range}

    response = planner_client.post("/reports/run", definition)

    assert response.json()["message"] == (
        "This report covers more than 2,000 days. Choose a shorter date range."
    )


def test_total_average_weighs_records_and_not_groups(create_order, run_report):
    create_order(status="open", due_date="2027-03-29")
    create_order(status="open", due_date="2027-03-29")
    create_order(status="in_progress", due_date="2027-03-19")

    assert run_report("orders", ["daysLate"], groupBy="status")["totals"]["daysLate"] == "4.3"


def test_resources_do_not_multiply_the_sums_of_an_order(create_order, create_resource, list_rows):
    order = create_order(skipped_cycle_count=3)
    create_resource(work_order=order, minutes=30)
    create_resource(work_order=order, minutes=30)

    rows = list_rows("orders", ["skippedCycleCount", "staffMinutes"], groupBy="status")

    assert rows == [("open", 1, 3, 60)]


def test_orders_and_faults_of_an_object_do_not_multiply(
    create_object, create_order, create_event, list_rows
):
    machine = create_object()
    for _ in range(3):
        create_order(object=machine)
        create_event(object=machine)

    rows = list_rows("objects", ["openOrderCount", "faultCount"], groupBy="type")

    assert rows == [("machine", 1, 3, 3)]


def test_group_has_one_row_per_unit(create_part, list_rows):
    create_part(quantity="0.1", unit="l")
    create_part(quantity="0.2", unit="l")
    create_part(quantity="4", unit="pcs")

    rows = list_rows("resources", ["quantity"], groupBy="month")

    assert rows == [("2027-03-01", 2, "0.300000", "l"), ("2027-03-01", 1, "4.000000", "pcs")]


@pytest.mark.parametrize("group_by", [None, "part", "unit"])
@pytest.mark.parametrize(("unit", "expected"), [("l", "5.000000"), ("pcs", None), ("", None)])
def test_quantities_have_a_total_only_in_one_unit(
    create_part, create_resource, run_report, group_by, unit, expected
):
    create_part(quantity=2, unit="l")
    create_part(quantity=3, unit=unit)
    create_resource(kind="measurement", measured_value=7, unit="bar")

    result = run_report("resources", ["quantity"], groupBy=group_by)

    assert result["totals"]["quantity"] == expected
