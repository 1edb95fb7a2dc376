import uuid

import pytest

from tests.factories import CodeFactory, PlanFactory
from wrenchline.reports.catalogue.common import build_location_path_column


def test_location_path_names_the_ancestors(create_object, create_order, list_rows):
    hall = create_object(name="Hall A", parent=create_object(name="North Works"))
    create_order(object=create_object(parent=hall))

    assert list_rows("orders", ["locationPath"]) == [("North Works › Hall A",)]


def test_object_deleted_during_an_export_has_no_location_path(db):
    column = build_location_path_column("id")

    assert column.convert_values([uuid.uuid4()]) == [""]


def test_assignee_is_shown_by_name(technician, create_order, list_rows):
    create_order(assignee=technician)

    assert list_rows("orders", ["assignee"]) == [("Alex Reed",)]


def test_code_is_shown_with_its_text(organisation, create_event, list_rows):
    create_event(
        cause_code=CodeFactory(organisation=organisation, list="cause", code="C1", text="Wear")
    )

    assert list_rows("events", ["causeCode", "causeText"]) == [("C1", "Wear")]


@pytest.mark.parametrize(
    ("status", "due_date", "expected"),
    [
        ("open", "2027-03-20", 10),
        ("in_progress", "2027-03-29", 1),
        ("open", "2027-04-20", 0),
        ("cancelled", "2027-03-20", None),
    ],
)
def test_order_that_is_not_done_is_late_until_today(
    create_order, list_rows, status, due_date, expected
):
    create_order(status=status, due_date=due_date)

    assert list_rows("orders", ["daysLate", "completedOnTime"]) == [(expected, None)]


@pytest.mark.usefixtures("use_auckland_time")
@pytest.mark.parametrize(
    ("completed_at", "expected"),
    [
        ("2027-03-01T00:00Z", (0, True)),
        ("2027-03-10T10:59Z", (0, True)),
        ("2027-03-10T11:00Z", (1, False)),
    ],
)
def test_completion_is_on_time_until_local_midnight(
    create_done_order, list_rows, completed_at, expected
):
    create_done_order(due_date="2027-03-10", completed_at=completed_at)

    assert list_rows("orders", ["daysLate", "completedOnTime"]) == [expected]


def test_device_time_in_the_future_does_not_make_an_order_late(create_done_order, list_rows):
    create_done_order(due_date="2027-03-30", completed_at="2031-01-01T00:00Z")

    assert list_rows("orders", ["daysLate", "completedOnTime"]) == [(0, True)]


def test_staff_time_adds_the_entries_of_an_order(create_order, create_resource, list_rows):
    order = create_order(number=1)
    create_resource(work_order=order, minutes=30)
    create_resource(work_order=order, minutes=45)
    create_order(number=2)

    assert list_rows("orders", ["number", "staffMinutes"]) == [(1, 75), (2, 0)]


def test_order_names_its_failed_steps(create_order, list_rows):
    steps = [
        {"text": "Check belt", "outcome": "not_ok", "note": "Cracked"},
        {"text": "Drain tank", "outcome": "ok", "note": ""},
        {"text": "Test valve", "outcome": "not_ok", "note": "Stuck"},
    ]
    create_order(step_results=steps, has_failed_step=True)

    rows = list_rows("orders", ["hasFailedStep", "failedSteps"])

    assert rows == [(True, "Check belt: Cracked; Test valve: Stuck")]


def test_total_of_a_flag_counts_the_flagged_records(create_order, run_report):
    for has_out_of_limit in (True, True, False):
        create_order(has_out_of_limit=has_out_of_limit)

    assert run_report("orders", ["hasOutOfLimit"])["totals"] == {"count": 3, "hasOutOfLimit": 2}


def test_resource_takes_the_object_of_its_parent(
    create_object, create_order, create_event, create_resource, list_rows
):
    create_resource(event=create_event(object=create_object(code="M1")))
    create_resource(work_order=create_order(object=create_object(code="M2")))

    assert list_rows("resources", ["objectCode", "parentType"]) == [
        ("M1", "event"),
        ("M2", "work_order"),
    ]


def test_resource_of_an_event_takes_the_time_of_the_event(create_event, create_resource, list_rows):
    create_resource(event=create_event(occurred_at="2027-02-27T09:00Z"))

    assert list_rows("resources", ["occurredAt"]) == [("2027-02-27T09:00:00Z",)]


def test_retired_object_is_not_due_by_its_plans(organisation, create_object, list_rows):
    PlanFactory(organisation=organisation, object=create_object(status="retired"))

    assert list_rows("objects", ["nextDue"]) == [(None,)]


def test_next_due_ignores_closed_orders_and_inactive_plans(
    organisation, create_object, create_order, list_rows
):
    machine = create_object()
    create_order(object=machine, due_date="2027-01-01", status="done")
    create_order(object=machine, due_date="2027-05-01")
    PlanFactory(organisation=organisation, object=machine, next_due="2027-02-01", active=False)
    PlanFactory(organisation=organisation, object=machine, next_due="2027-04-01")

    assert list_rows("objects", ["nextDue"]) == [("2027-04-01",)]


@pytest.mark.parametrize(
    ("result", "calibrated_until", "expected"),
    [
        ("passed", "2027-03-30", "valid"),
        ("passed", "2027-03-29", "overdue"),
        ("failed", None, "failed"),
        ("never", None, "never"),
    ],
)
def test_calibration_state_is_that_of_today(
    create_object, list_rows, result, calibrated_until, expected
):
    create_object(calibration_result=result, calibrated_until=calibrated_until)

    assert list_rows("objects", ["calibrationState"]) == [(expected,)]
