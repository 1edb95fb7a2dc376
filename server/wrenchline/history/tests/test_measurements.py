from functools import partial

import pytest

from tests.factories import EventFactory, OrderFactory, ResourceFactory
from wrenchline.history import measurements
from wrenchline.resources.tests.factories import MeasurementFactory


@pytest.fixture
def order(organisation):
    return OrderFactory(organisation=organisation)


@pytest.fixture
def create_reading(organisation, order):
    return partial(MeasurementFactory, organisation=organisation, work_order=order)


@pytest.fixture
def get_series(technician_client, order):
    path = f"/objects/{order.object_id}/measurements"
    return lambda: technician_client.get(path).json()["results"]


def list_values(series):
    return [reading["measuredValue"] for reading in series["readings"]]


def test_reading_holds_value_time_and_limits(order, create_reading, get_series):
    reading = create_reading(
        measured_value="12", upper_limit="10", out_of_limit=True, recorded_at="2027-03-01T09:00Z"
    )

    assert get_series()[0]["readings"] == [
        {
            "id": str(reading.id),
            "parentType": "work_order",
            "parentId": str(order.id),
            "recordedAt": "2027-03-01T09:00:00Z",
            "measuredValue": "12.000000",
            "lowerLimit": None,
            "upperLimit": "10.000000",
            "outOfLimit": True,
        }
    ]


def test_each_name_and_unit_has_its_own_series(create_reading, get_series):
    create_reading(measurement_name="Outlet pressure", unit="psi")
    create_reading(measurement_name="Outlet pressure", unit="bar")
    create_reading(measurement_name="Inlet pressure", unit="bar")

    assert [(series["measurementName"], series["unit"]) for series in get_series()] == [
        ("Inlet pressure", "bar"),
        ("Outlet pressure", "bar"),
        ("Outlet pressure", "psi"),
    ]


def test_readings_of_orders_and_events_merge_oldest_first(
    organisation, order, create_reading, get_series
):
    event = EventFactory(organisation=organisation, object=order.object)
    create_reading(measured_value="2", recorded_at="2027-03-02T09:00Z")
    create_reading(
        measured_value="1", recorded_at="2027-03-01T09:00Z", work_order=None, event=event
    )

    [series] = get_series()

    assert list_values(series) == ["1.000000", "2.000000"]


def test_reading_of_a_voided_event_is_omitted(organisation, order, create_reading, get_series):
    event = EventFactory(
        organisation=organisation, object=order.object, voided_at="2027-03-02T09:00Z"
    )
    create_reading(work_order=None, event=event)

    assert get_series() == []


def test_other_kinds_and_other_objects_are_omitted(organisation, order, get_series):
    ResourceFactory(organisation=organisation, work_order=order, kind="time")
    MeasurementFactory(organisation=organisation)

    assert get_series() == []


def test_series_past_the_limit_keeps_its_latest_readings(create_reading, get_series, monkeypatch):
    monkeypatch.setattr(measurements, "MAX_READINGS_PER_SERIES", 2)
    for day in (1, 2, 3):
        create_reading(measured_value=day, recorded_at=f"2027-03-0{day}T09:00Z")

    assert list_values(get_series()[0]) == ["2.000000", "3.000000"]


def test_reading_of_a_backdated_event_has_the_time_of_the_event(organisation, technician_client):
    event = EventFactory(organisation=organisation, occurred_at="2020-02-03T09:00Z")
    reading = {"kind": "measurement", "measurementName": "Pressure", "measuredValue": "7"}
    technician_client.post("/resources", {"parentType": "event", "parentId": event.id, **reading})

    [series] = technician_client.get(f"/objects/{event.object_id}/measurements").json()["results"]

    assert series["readings"][0]["recordedAt"] == "2020-02-03T09:00:00Z"
