import uuid

import pytest

from tests.factories import EventFactory, OrderFactory
from wrenchline.orders.steps import build_step_results
from wrenchline.resources.tests.bodies import MEASUREMENT

MEASUREMENT_STEP = {
    "id": "00000000-0000-4000-8000-000000000001",
    "text": "Oil temperature",
    "measurement": {"unit": "°C", "lowerLimit": None, "upperLimit": "90.000000"},
}
TEXT_STEP = {"id": "00000000-0000-4000-8000-000000000002", "text": "Clean", "measurement": None}
STEP_READING = {"kind": "measurement", "stepId": MEASUREMENT_STEP["id"], "measuredValue": "95"}


@pytest.fixture
def order(organisation):
    step_results = build_step_results([MEASUREMENT_STEP, TEXT_STEP], previous_readings={})
    return OrderFactory(organisation=organisation, step_results=step_results)


@pytest.mark.parametrize(
    ("value", "lower_limit", "upper_limit", "expected"),
    [
        ("12", "5", "10", True),
        ("10", "5", "10", False),
        ("10.000001", "5", "10", True),
        ("5", "5", "10", False),
        ("4.999999", "5", "10", True),
        ("12", "5", None, False),
        ("-18", None, "10", False),
        ("0", None, None, False),
        ("0", "5", None, True),
        ("1", None, "0", True),
    ],
)
def test_out_of_limit_compares_exactly(post_resource, value, lower_limit, upper_limit, expected):
    resource = post_resource(
        MEASUREMENT, measuredValue=value, lowerLimit=lower_limit, upperLimit=upper_limit
    )

    assert resource["outOfLimit"] is expected


def test_out_of_limit_from_the_client_is_ignored(post_resource):
    assert post_resource(MEASUREMENT, measuredValue="12", outOfLimit=False)["outOfLimit"] is True


def test_decimal_keeps_all_eighteen_digits(post_resource):
    resource = post_resource(MEASUREMENT, measuredValue="123456789012.000001")

    assert resource["measuredValue"] == "123456789012.000001"


def test_out_of_limit_reading_flags_its_order(post_resource, order):
    post_resource(MEASUREMENT, measuredValue="12")

    order.refresh_from_db()
    assert order.has_out_of_limit is True


def test_correction_clears_the_flags(technician_client, post_resource, order):
    resource = post_resource(MEASUREMENT, measuredValue="12")

    response = technician_client.patch(f"/resources/{resource['id']}", {"measuredValue": "9"})

    order.refresh_from_db()
    assert (response.json()["outOfLimit"], order.has_out_of_limit) == (False, False)


@pytest.mark.parametrize(("remaining_value", "expected"), [("8", False), ("13", True)])
def test_order_flag_follows_the_reading_that_remains_after_a_deletion(
    technician_client, post_resource, order, remaining_value, expected
):
    post_resource(MEASUREMENT, measuredValue=remaining_value)
    resource = post_resource(MEASUREMENT, measuredValue="12")

    technician_client.delete(f"/resources/{resource['id']}")

    order.refresh_from_db()
    assert order.has_out_of_limit is expected


def test_step_supplies_name_unit_and_limits(post_resource):
    resource = post_resource(STEP_READING)

    assert (resource["measurementName"], resource["unit"]) == ("Oil temperature", "°C")
    assert (resource["lowerLimit"], resource["upperLimit"]) == (None, "90.000000")
    assert resource["outOfLimit"] is True


@pytest.mark.parametrize("step_id", [TEXT_STEP["id"], str(uuid.UUID(int=3))])
def test_step_must_be_a_measurement_step_of_the_order(post_resource, step_id):
    assert list(post_resource(MEASUREMENT, stepId=step_id)["fields"]) == ["stepId"]


def test_reading_on_an_event_cannot_name_a_step(organisation, post_resource, order):
    event = EventFactory(organisation=organisation, work_order=order)

    error = post_resource(
        MEASUREMENT, parentType="event", parentId=event.id, stepId=MEASUREMENT_STEP["id"]
    )

    assert list(error["fields"]) == ["stepId"]
