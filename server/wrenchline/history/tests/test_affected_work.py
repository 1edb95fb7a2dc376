from datetime import datetime
from functools import partial
from io import BytesIO

import pytest
import time_machine
from openpyxl import load_workbook

from tests.factories import EventFactory, ObjectFactory, OrderFactory, ResourceFactory
from wrenchline.resources.tests.factories import (
    CalibrationOrderFactory,
    CalibrationPlanFactory,
    MeasurementFactory,
)


@pytest.fixture(autouse=True)
def set_clock():
    """Orders are created before every calibration, unless a test says otherwise."""
    with time_machine.travel("2026-01-01T12:00Z"):
        yield


@pytest.fixture
def plan(organisation):
    return CalibrationPlanFactory(organisation=organisation)


@pytest.fixture
def create_use(organisation, plan):
    return partial(ResourceFactory, organisation=organisation, kind="tool", tool_object=plan.object)


@pytest.fixture
def get_page(planner_client, plan):
    path = f"/objects/{plan.object_id}/affected-work"
    return lambda **query: planner_client.get(path, query).json()


@pytest.fixture
def export_rows(planner_client, plan):
    def read_workbook():
        response = planner_client.get(f"/objects/{plan.object_id}/affected-work/export")
        headers, *rows = load_workbook(BytesIO(response.content)).active.values
        return [dict(zip(headers, row, strict=True)) for row in rows]

    return read_workbook


def list_ids(page):
    return [entry["id"] for entry in page["results"]]


def test_work_since_the_last_good_calibration_is_listed(plan, create_use, get_page):
    CalibrationOrderFactory(plan=plan, completed_at="2026-01-10T09:00Z")
    create_use(recorded_at="2027-01-10T08:59Z")
    CalibrationOrderFactory(plan=plan, completed_at="2027-01-10T09:00Z")
    affected_use = create_use(recorded_at="2027-01-10T09:01Z")
    CalibrationOrderFactory(plan=plan, completed_at="2027-03-01T09:00Z", has_failed_step=True)

    page = get_page()

    assert page["since"] == "2027-01-10T09:00:00Z"
    assert list_ids(page) == [str(affected_use.work_order_id)]


def test_device_time_in_the_past_does_not_hide_a_later_order(
    organisation, plan, create_use, get_page
):
    CalibrationOrderFactory(plan=plan, completed_at="2027-01-10T09:00Z")
    order = OrderFactory(organisation=organisation, created_at="2027-02-01T09:00Z")
    create_use(work_order=order, recorded_at="1970-01-01T00:00Z")

    assert list_ids(get_page()) == [str(order.id)]


def test_certificate_counts_from_the_start_of_its_local_day(organisation, plan, get_page):
    organisation.time_zone = "Europe/Berlin"
    organisation.save()
    plan.certificate_date = "2027-01-10"
    plan.save()

    assert get_page()["since"] == "2027-01-09T23:00:00Z"


def test_every_use_is_listed_without_a_good_calibration(create_use, get_page):
    create_use(recorded_at="2020-01-01T09:00Z")

    page = get_page()

    assert (page["since"], page["count"]) == (None, 1)


def test_event_with_a_reading_from_the_instrument_is_listed(organisation, plan, get_page):
    event = EventFactory(organisation=organisation)
    MeasurementFactory(organisation=organisation, event=event, tool_object=plan.object)

    assert list_ids(get_page()) == [str(event.id)]


def test_order_with_two_uses_is_listed_once(create_use, get_page):
    order = create_use().work_order
    create_use(work_order=order)

    assert list_ids(get_page()) == [str(order.id)]


def test_work_with_another_instrument_is_omitted(organisation, create_use, get_page):
    create_use(tool_object=ObjectFactory(organisation=organisation, type="tool"))

    assert list_ids(get_page()) == []


def test_count_covers_all_pages(create_use, get_page):
    for _ in range(3):
        create_use()

    page = get_page(cursor=get_page(limit=2)["nextCursor"])

    assert (len(page["results"]), page["count"]) == (1, 3)


def test_export_has_one_row_with_all_readings_of_an_order(organisation, plan, export_rows):
    order = OrderFactory(organisation=organisation, number=7, status="done", object__code="00042")
    create_reading = partial(
        MeasurementFactory,
        organisation=organisation,
        work_order=order,
        tool_object=plan.object,
        tool_calibration_state="valid",
    )
    create_reading(measured_value="100", recorded_at="2027-03-01T09:00Z")
    create_reading(measured_value="7.25", recorded_at="2027-03-01T09:30Z")

    assert export_rows() == [
        {
            "Last used": datetime.fromisoformat("2027-03-01T09:30"),
            "Activity": "Work order",
            "Order number": 7,
            "Description": "Replace intake filter",
            "Status": "Done",
            "Object code": "00042",
            "Object": "Screw compressor",
            "Recorded by": "Alex Reed",
            "Calibration at use": "Calibrated",
            "Readings": "Outlet pressure: 100 bar; Outlet pressure: 7.25 bar",
        }
    ]


def test_export_marks_a_voided_event(organisation, create_use, export_rows):
    create_use(event=EventFactory(organisation=organisation, voided_at="2027-03-02T09:00Z"))

    [row] = export_rows()

    assert (row["Activity"], row["Status"]) == ("Fault", "Voided")


def test_export_omits_work_before_the_last_good_calibration(plan, create_use, export_rows):
    create_use(recorded_at="2027-01-09T09:00Z")
    CalibrationOrderFactory(plan=plan, completed_at="2027-01-10T09:00Z")

    assert export_rows() == []
