import pytest
import time_machine

from tests.factories import EventFactory, ObjectFactory
from wrenchline.resources.tests.bodies import MEASUREMENT
from wrenchline.resources.tests.factories import CalibrationOrderFactory, CalibrationPlanFactory


@pytest.fixture(autouse=True)
def set_clock():
    with time_machine.travel("2027-06-01T12:00Z"):
        yield


@pytest.fixture
def plan(organisation):
    return CalibrationPlanFactory(organisation=organisation)


@pytest.fixture
def post_use(post_resource, plan):
    return lambda recorded_at: post_resource(
        MEASUREMENT, toolObjectId=plan.object_id, recordedAt=recorded_at
    )


def test_tool_without_a_calibration_plan_needs_no_calibration(organisation, post_resource):
    tool = ObjectFactory(organisation=organisation, type="tool")

    resource = post_resource({"kind": "tool", "toolObjectId": tool.id})

    assert resource["toolCalibrationState"] == "not_required"


@pytest.mark.parametrize(
    ("recorded_at", "expected"),
    [
        ("2026-03-10T08:59Z", "never"),
        ("2026-03-10T09:01Z", "valid"),
        ("2027-03-10T23:59Z", "valid"),
        ("2027-03-11T00:00Z", "overdue"),
    ],
)
def test_passed_calibration_is_valid_for_one_interval(plan, post_use, recorded_at, expected):
    CalibrationOrderFactory(plan=plan, completed_at="2026-03-10T09:00Z")

    assert post_use(recorded_at)["toolCalibrationState"] == expected


@pytest.mark.parametrize(
    ("recorded_at", "expected"),
    [
        ("2026-03-09T12:00Z", "never"),
        ("2026-03-10T12:00Z", "valid"),
        ("2027-03-11T12:00Z", "overdue"),
    ],
)
def test_certificate_is_valid_for_one_interval(plan, post_use, recorded_at, expected):
    plan.certificate_date = "2026-03-10"
    plan.save()

    assert post_use(recorded_at)["toolCalibrationState"] == expected


def test_day_of_use_is_in_the_organisation_time_zone(organisation, plan, post_use):
    organisation.time_zone = "Pacific/Auckland"
    organisation.save()
    CalibrationOrderFactory(plan=plan, completed_at="2026-03-10T00:00Z")

    assert post_use("2027-03-10T11:00Z")["toolCalibrationState"] == "overdue"


@pytest.mark.parametrize("flag", ["has_failed_step", "has_out_of_limit"])
def test_use_after_a_failed_calibration_is_marked_failed(plan, post_use, flag):
    CalibrationOrderFactory(plan=plan, completed_at="2027-01-10T09:00Z")
    CalibrationOrderFactory(plan=plan, completed_at="2027-03-10T09:00Z", **{flag: True})

    assert post_use("2027-03-11T09:00Z")["toolCalibrationState"] == "failed"


def test_entry_that_arrives_after_a_later_calibration_keeps_the_earlier_state(plan, post_use):
    CalibrationOrderFactory(plan=plan, completed_at="2026-03-10T09:00Z")
    CalibrationOrderFactory(plan=plan, completed_at="2027-04-01T09:00Z")

    assert post_use("2027-03-20T09:00Z")["toolCalibrationState"] == "overdue"


def test_use_in_a_backdated_event_takes_the_state_of_that_day(organisation, plan, post_resource):
    CalibrationOrderFactory(plan=plan, completed_at="2026-03-10T09:00Z")
    CalibrationOrderFactory(plan=plan, completed_at="2027-04-01T09:00Z")
    event = EventFactory(organisation=organisation, occurred_at="2027-03-20T09:00Z")

    resource = post_resource(
        MEASUREMENT, parentType="event", parentId=event.id, toolObjectId=plan.object_id
    )

    assert resource["toolCalibrationState"] == "overdue"


def test_device_time_in_the_future_counts_as_the_time_of_receipt(plan, post_use):
    CalibrationOrderFactory(plan=plan, completed_at="2027-03-10T09:00Z")

    assert post_use("2035-01-01T09:00Z")["toolCalibrationState"] == "valid"


def test_correcting_the_value_keeps_the_stored_state(technician_client, plan, post_use):
    resource = post_use("2027-03-11T09:00Z")
    CalibrationOrderFactory(plan=plan, completed_at="2027-03-10T09:00Z")

    response = technician_client.patch(f"/resources/{resource['id']}", {"measuredValue": "9"})

    assert response.json()["toolCalibrationState"] == "never"


def test_correcting_the_instrument_recomputes_the_state(technician_client, plan, post_resource):
    path = f"/resources/{post_resource(MEASUREMENT)['id']}"

    response = technician_client.patch(path, {"toolObjectId": plan.object_id})

    assert response.json()["toolCalibrationState"] == "never"
