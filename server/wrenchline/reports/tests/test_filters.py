from datetime import date

import pytest

from wrenchline.reports.periods import RelativeRange, resolve_relative_range

VOIDED = {"voided_at": "2027-03-02T00:00Z"}


def test_location_covers_the_whole_subtree(create_object, list_rows):
    hall = create_object(code="B1", parent=create_object(code="S1"))
    create_object(code="M2", parent=create_object(code="M1", parent=hall))

    rows = list_rows("objects", ["code"], filter={"locationId": hall.id})

    assert rows == [("B1",), ("M1",), ("M2",)]


def test_location_covers_resources_of_orders_and_events(
    create_object, create_order, create_event, create_resource, list_rows
):
    hall = create_object()
    machine = create_object(parent=hall)
    create_resource(event=create_event(object=machine), minutes=10)
    create_resource(work_order=create_order(object=machine), minutes=20)
    create_resource(minutes=40)

    assert list_rows("resources", ["minutes"], filter={"locationId": hall.id}) == [(10,), (20,)]


def test_record_must_match_every_filter(technician, create_order, list_rows):
    create_order(number=1, status="open", assignee=technician)
    create_order(number=2, status="done", assignee=technician)
    create_order(number=3, status="cancelled", assignee=technician)
    create_order(number=4, status="open")
    values = {"status": ["open", "done"], "assigneeIds": [technician.id]}

    assert list_rows("orders", ["number"], filter=values) == [(1,), (2,)]


@pytest.mark.parametrize(("value", "expected"), [(True, [(1,)]), (False, [(2,)])])
def test_boolean_filter_matches_its_value(create_order, list_rows, value, expected):
    create_order(number=1, due_date="2027-03-29")
    create_order(number=2, due_date="2027-03-30")

    assert list_rows("orders", ["number"], filter={"isOverdue": value}) == expected


def test_empty_filter_values_match_everything(create_order, list_rows):
    create_order(number=1)
    values = {"status": [], "search": " ", "locationId": None}

    assert list_rows("orders", ["number"], filter=values) == [(1,)]


@pytest.mark.parametrize(("text", "expected"), [("KUHL", [("Kühler",)]), ("%", [("Mix 50%",)])])
def test_search_ignores_case_and_accents_and_has_no_wildcard(
    create_object, list_rows, text, expected
):
    create_object(name="Kühler")
    create_object(name="Mix 50%")

    assert list_rows("objects", ["name"], filter={"search": text}) == expected


@pytest.mark.parametrize(
    ("values", "expected"),
    [({}, []), ({"includeVoided": False}, []), ({"includeVoided": True}, [(True,)])],
)
def test_voided_event_is_listed_only_on_request(create_event, list_rows, values, expected):
    create_event(**VOIDED)

    assert list_rows("events", ["isVoided"], filter=values) == expected


def test_resources_of_a_voided_event_are_left_out(create_event, create_resource, list_rows):
    create_resource(event=create_event(**VOIDED), minutes=10)
    create_resource(event=create_event(), minutes=20)
    create_resource(minutes=40)

    assert list_rows("resources", ["minutes"]) == [(20,), (40,)]


def test_voided_fault_is_not_counted_for_its_object(create_event, list_rows):
    create_event(**VOIDED)

    assert list_rows("objects", ["faultCount"]) == [(0,)]


def test_filters_are_described_with_labels_and_names(technician, run_report):
    values = {"status": ["in_progress", "open"], "assigneeIds": [technician.id]}

    assert run_report("orders", ["number"], filter=values)["filterLabels"] == {
        "status": "Status: Open, In progress",
        "assigneeIds": "Assignee: Alex Reed",
    }


def test_last_30_days_on_march_30_is_march_1_to_30(create_order, list_rows):
    for due_date in ("2027-02-28", "2027-03-01", "2027-03-30", "2027-03-31"):
        create_order(due_date=due_date)

    rows = list_rows("orders", ["dueDate"], dateRange={"relative": "last_30_days"})

    assert rows == [("2027-03-01",), ("2027-03-30",)]


@pytest.mark.usefixtures("use_auckland_time")
def test_fixed_range_covers_whole_local_days(create_event, list_rows):
    for instant in ("02-28T10:59", "02-28T11:00", "03-01T10:59", "03-01T11:00"):
        create_event(occurred_at=f"2027-{instant}Z")
    date_range = {"startDate": "2027-03-01", "endDate": "2027-03-01"}

    rows = list_rows("events", ["occurredAt"], dateRange=date_range)

    assert rows == [("2027-02-28T11:00:00Z",), ("2027-03-01T10:59:00Z",)]


@pytest.mark.usefixtures("use_auckland_time")
@pytest.mark.parametrize(
    ("date_range", "expected"),
    [
        (None, "All dates"),
        ({"startDate": "2027-03-01"}, "Due date: from 1 Mar 2027"),
        ({"field": "completedAt", "endDate": "2027-03-01"}, "Completed: until 1 Mar 2027"),
        ({"relative": "last_7_days"}, "Due date: Last 7 days (25 Mar 2027 – 31 Mar 2027)"),
    ],
)
def test_date_range_is_described_in_local_dates(run_report, date_range, expected):
    assert run_report("orders", ["number"], dateRange=date_range)["dateRangeLabel"] == expected


@pytest.mark.parametrize("relative_range", RelativeRange)
def test_relative_range_resolves_to_its_first_and_last_day(relative_range):
    expected_dates = {
        "last_7_days": ("2027-03-24", "2027-03-30"),
        "last_30_days": ("2027-03-01", "2027-03-30"),
        "last_90_days": ("2026-12-31", "2027-03-30"),
        "last_6_months": ("2026-10-01", "2027-03-30"),
        "last_12_months": ("2026-04-01", "2027-03-30"),
        "this_week": ("2027-03-29", "2027-04-04"),
        "last_week": ("2027-03-22", "2027-03-28"),
        "this_month": ("2027-03-01", "2027-03-31"),
        "last_month": ("2027-02-01", "2027-02-28"),
        "this_year": ("2027-01-01", "2027-12-31"),
        "last_year": ("2026-01-01", "2026-12-31"),
        "next_7_days": ("2027-03-30", "2027-04-05"),
        "next_30_days": ("2027-03-30", "2027-04-28"),
    }

    dates = resolve_relative_range(relative_range, date(2027, 3, 30))

    assert tuple(map(str, dates)) == expected_dates[relative_range]
