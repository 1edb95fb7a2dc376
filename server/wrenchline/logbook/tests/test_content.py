import re
from datetime import UTC, date, datetime

import pytest

from tests.factories import (
    EventFactory,
    ObjectChangeFactory,
    ObjectFactory,
    OrderFactory,
    PlanFactory,
    ResourceFactory,
)
from wrenchline.documents.tests.factories import (
    CancelledOrderFactory,
    DoneOrderFactory,
    OutOfLimitReadingFactory,
    StepFactory,
)

MARCH_1 = datetime(2027, 3, 1, 10, 0, tzinfo=UTC)
MARCH_4 = datetime(2027, 3, 4, 10, 0, tzinfo=UTC)


def test_master_data_has_serial_number_location_and_manufacturer(organisation, read_logbook):
    hall = ObjectFactory(organisation=organisation, name="Hall A")
    pump = ObjectFactory(
        organisation=organisation, parent=hall, serial_no="BV-5804", manufacturer="Brandt"
    )

    assert "Serial number BV-5804 Location Hall A Manufacturer Brandt" in read_logbook(pump)


@pytest.mark.parametrize(
    ("result", "calibrated_until", "expected"),
    [
        ("never", None, "Never calibrated"),
        ("failed", None, "Failed calibration"),
        ("passed", date(2027, 6, 1), "Calibrated until 1 Jun 2027"),
        ("passed", date(2027, 5, 31), "Calibration overdue, last valid on 31 May 2027"),
    ],
)
def test_instrument_shows_its_calibration(
    organisation, read_logbook, result, calibrated_until, expected
):
    gauge = ObjectFactory(
        organisation=organisation, calibration_result=result, calibrated_until=calibrated_until
    )

    assert expected in read_logbook(gauge)


def test_object_without_history_says_so(vessel, read_logbook):
    assert "Plans No plans. History No orders, events or changes." in read_logbook(vessel)


def test_plan_is_listed_by_title_with_its_schedule(vessel, create_record, read_logbook):
    create_record(PlanFactory, title="Valve test", active=False)

    assert "Valve test Inspection Every month from 1 Mar 2027, inactive" in read_logbook(vessel)


def test_entries_of_all_types_are_in_date_order(vessel, create_record, read_logbook):
    create_record(OrderFactory, number=1, due_date=date(2027, 5, 1))
    create_record(DoneOrderFactory, number=2, completed_at=MARCH_1)
    create_record(EventFactory, occurred_at=MARCH_4)
    create_record(ObjectChangeFactory, changed_at=datetime(2022, 1, 1, tzinfo=UTC))

    headings = re.findall(r"Order #\d|Event:|Change:", read_logbook(vessel))

    assert headings == ["Change:", "Order #2", "Event:", "Order #1"]


def test_late_order_shows_delay_due_date_and_completion(vessel, create_record, read_logbook):
    create_record(DoneOrderFactory, completed_at=MARCH_4)

    text = read_logbook(vessel)

    assert "Done 3 days late Due 1 Mar 2027 · Completed 4 Mar 2027, 10:00 by Alex Reed" in text


def test_order_synced_on_a_later_day_shows_its_receipt(vessel, create_record, read_logbook):
    create_record(DoneOrderFactory, completed_at=MARCH_1, received_at=MARCH_4)

    assert "by Alex Reed · Received 4 Mar 2027" in read_logbook(vessel)


def test_cancelled_order_shows_author_and_reason(vessel, create_record, read_logbook):
    create_record(CancelledOrderFactory)

    text = read_logbook(vessel)

    assert "Cancelled 2 Mar 2027, 10:00 by Alex Reed Reason for cancelling: Line shut down" in text


def test_skipped_cycles_are_named_on_their_order(vessel, create_record, read_logbook):
    create_record(DoneOrderFactory, skipped_cycle_count=3)

    assert "Done 3 cycles skipped" in read_logbook(vessel)


def test_step_marked_by_a_colleague_shows_outcome_and_author(
    vessel, planner, create_record, read_logbook
):
    step = StepFactory(outcome="not_ok", note="Empty", marked_by=str(planner.id))
    create_record(DoneOrderFactory, step_results=[step])

    assert "1. Check oil level Note: Empty Not OK by Sam Okafor" in read_logbook(vessel)


def test_reading_shows_limits_and_instrument(organisation, vessel, create_record, read_logbook):
    OutOfLimitReadingFactory(
        organisation=organisation,
        work_order=create_record(DoneOrderFactory),
        tool_object=ObjectFactory(organisation=organisation, code="G1", name="Gauge"),
        tool_calibration_state="valid",
    )

    text = read_logbook(vessel)

    assert "12 bar (allowed: 5 to 10) Out of limit Measured with Gauge (G1) Calibrated" in text


def test_tool_used_in_an_event_is_listed(organisation, vessel, create_record, read_logbook):
    wrench = ObjectFactory(organisation=organisation, code="T1", name="Torque wrench")
    event = create_record(EventFactory)
    ResourceFactory(organisation=organisation, event=event, kind="tool", tool_object=wrench)

    assert "Outlet pressure too high Tool · Torque wrench (T1)" in read_logbook(vessel)


def test_late_entry_is_marked(organisation, vessel, create_record, read_logbook):
    order = create_record(DoneOrderFactory)
    ResourceFactory(organisation=organisation, work_order=order, is_late_entry=True)

    assert "30 min Late entry" in read_logbook(vessel)


def test_voided_event_stays_with_its_reason(vessel, planner, create_record, read_logbook):
    create_record(EventFactory, voided_at=MARCH_4, voided_by=planner, void_reason="Wrong object")

    assert (
        "Outlet pressure too high Voided 4 Mar 2027, 10:00 by Sam Okafor. Reason: Wrong object"
    ) in read_logbook(vessel)


def test_change_shows_author_and_both_values(vessel, planner, create_record, read_logbook):
    create_record(ObjectChangeFactory, changed_at=MARCH_4, changed_by=planner)

    text = read_logbook(vessel)

    assert "Changed 4 Mar 2027, 10:00 by Sam Okafor Before: Active After: Out of service" in text


def test_order_longer_than_a_page_is_printed_whole(vessel, create_record, read_logbook):
    create_record(DoneOrderFactory, step_results=StepFactory.build_batch(100))

    assert read_logbook(vessel).count("Check oil level") == 100


def test_share_on_time_counts_late_overdue_and_cancelled_orders(
    vessel, create_record, read_logbook
):
    create_record(DoneOrderFactory, completed_at=MARCH_1)
    create_record(DoneOrderFactory, completed_at=MARCH_4)
    create_record(OrderFactory, due_date=date(2027, 5, 31))
    create_record(CancelledOrderFactory)

    assert "25% done on time: 1 of 4 1 done late 1 overdue 1 cancelled" in read_logbook(vessel)


def test_share_on_time_ignores_an_order_due_today(vessel, create_record, read_logbook):
    create_record(DoneOrderFactory)
    create_record(OrderFactory, due_date=date(2027, 6, 1))

    assert "100% done on time: 1 of 1" in read_logbook(vessel)


@pytest.mark.parametrize(("completed_at", "received_at"), [(MARCH_1, MARCH_4), (MARCH_4, MARCH_1)])
def test_earlier_of_device_time_and_receipt_decides_whether_on_time(
    vessel, create_record, read_logbook, completed_at, received_at
):
    create_record(DoneOrderFactory, completed_at=completed_at, received_at=received_at)

    assert "100% done on time" in read_logbook(vessel)
