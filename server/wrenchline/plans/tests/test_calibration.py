import pytest

from tests.factories import ObjectFactory, OrderFactory
from wrenchline.generation.services import generate_orders
from wrenchline.orders.models import WorkOrder
from wrenchline.orders.tests.workflow import cancel_order, complete_order

CERTIFIED = {"certificateDate": "2026-03-05"}


@pytest.fixture
def gauge(organisation, time_machine):
    time_machine.move_to("2027-03-10T08:00Z")
    return ObjectFactory(organisation=organisation, type="measuring_instrument")


@pytest.fixture
def create_plan(gauge, planner_client):
    body = {
        "objectId": gauge.id,
        "title": "Yearly calibration",
        "kind": "inspection",
        "intervalValue": 1,
        "intervalUnit": "year",
        "startDate": "2027-03-01",
        "isCalibration": True,
    }
    return lambda values: planner_client.post("/plans", {**body, **values}).json()


def generate_order(gauge):
    generate_orders(gauge.organisation)
    return WorkOrder.objects.get()


def record_calibration(gauge, device_time=None, **order_values):
    order = OrderFactory(
        organisation=gauge.organisation, object=gauge, is_calibration=True, **order_values
    )
    gauge.refresh_from_db()
    complete_order(order, device_time)


def get_calibration(gauge):
    gauge.refresh_from_db()
    return gauge.calibration_result, gauge.calibrated_until and gauge.calibrated_until.isoformat()


def test_ordinary_plan_requires_no_calibration(gauge, create_plan):
    create_plan({"isCalibration": False})

    complete_order(generate_order(gauge))

    assert get_calibration(gauge) == ("not_required", None)


def test_instrument_starts_as_never_calibrated(gauge, create_plan):
    create_plan({})

    assert get_calibration(gauge) == ("never", None)


def test_existing_certificate_is_valid_for_one_interval(gauge, create_plan):
    create_plan(CERTIFIED)

    assert get_calibration(gauge) == ("passed", "2027-03-05")


def test_completed_order_is_valid_for_one_interval_from_completion(gauge, create_plan):
    create_plan(CERTIFIED)

    complete_order(generate_order(gauge))

    assert get_calibration(gauge) == ("passed", "2028-03-10")


def test_generating_an_order_does_not_extend_the_calibration(gauge, create_plan):
    create_plan(CERTIFIED)

    generate_order(gauge)

    assert get_calibration(gauge) == ("passed", "2027-03-05")


def test_cancelling_an_order_does_not_extend_the_calibration(gauge, create_plan):
    create_plan(CERTIFIED)

    cancel_order(generate_order(gauge))

    assert get_calibration(gauge) == ("passed", "2027-03-05")


def test_other_work_on_the_instrument_does_not_extend_the_calibration(gauge, create_plan):
    create_plan(CERTIFIED)

    complete_order(OrderFactory(organisation=gauge.organisation, object=gauge))

    assert get_calibration(gauge) == ("passed", "2027-03-05")


@pytest.mark.parametrize("flag_name", ["has_failed_step", "has_out_of_limit"])
def test_flagged_order_fails_the_calibration(gauge, create_plan, flag_name):
    create_plan(CERTIFIED)

    record_calibration(gauge, **{flag_name: True})

    assert get_calibration(gauge) == ("failed", None)


def test_good_calibration_replaces_a_failed_one(gauge, create_plan):
    create_plan({})
    record_calibration(gauge, "2027-03-08T09:00Z", has_failed_step=True)

    record_calibration(gauge, "2027-03-09T09:00Z")

    assert get_calibration(gauge) == ("passed", "2028-03-09")


def test_older_calibration_that_arrives_late_does_not_replace_a_failure(gauge, create_plan):
    create_plan({})
    record_calibration(gauge, "2027-03-09T09:00Z", has_failed_step=True)

    record_calibration(gauge, "2027-03-08T09:00Z")

    assert get_calibration(gauge) == ("failed", None)


def test_clock_set_to_1970_does_not_hide_a_failed_calibration(gauge, create_plan):
    create_plan({})
    record_calibration(gauge, "2027-03-08T09:00Z")

    record_calibration(gauge, "1970-01-01T00:00Z", has_failed_step=True)

    assert get_calibration(gauge) == ("failed", None)


def test_future_device_time_does_not_extend_the_calibration(gauge, create_plan):
    create_plan({})

    record_calibration(gauge, "2031-01-01T00:00Z")

    assert get_calibration(gauge) == ("passed", "2028-03-10")


@pytest.mark.parametrize(
    ("changes", "expected_calibration"),
    [
        ({"intervalValue": 2}, ("passed", "2028-03-05")),
        ({"certificateDate": None}, ("never", None)),
        ({"active": False}, ("passed", "2027-03-05")),
        ({"isCalibration": False}, ("not_required", None)),
    ],
)
def test_calibration_follows_a_plan_edit(
    gauge, create_plan, planner_client, changes, expected_calibration
):
    plan = create_plan(CERTIFIED)

    planner_client.patch(f"/plans/{plan['id']}", changes)

    assert get_calibration(gauge) == expected_calibration


def test_deleting_the_plan_clears_the_calibration(gauge, create_plan, planner_client):
    plan = create_plan(CERTIFIED)

    planner_client.delete(f"/plans/{plan['id']}")

    assert get_calibration(gauge) == ("not_required", None)


def test_marking_a_plan_applies_to_its_unfinished_order(gauge, create_plan, planner_client):
    plan = create_plan({"isCalibration": False})
    generate_order(gauge)

    planner_client.patch(f"/plans/{plan['id']}", {"isCalibration": True})

    assert WorkOrder.objects.get().is_calibration is True


def test_marking_a_plan_does_not_count_its_completed_orders(gauge, create_plan, planner_client):
    plan = create_plan({"isCalibration": False})
    complete_order(generate_order(gauge))

    planner_client.patch(f"/plans/{plan['id']}", {"isCalibration": True})

    assert get_calibration(gauge) == ("never", None)


def test_calibration_reaches_an_existing_replica(gauge, create_plan, technician_client):
    create_plan({})
    cursor = technician_client.get("/sync/changes").json()["cursor"]

    record_calibration(gauge)

    records = technician_client.get("/sync/changes", {"cursor": cursor}).json()["records"]
    assert [record["calibratedUntil"] for record in records["objects"]] == ["2028-03-10"]


def test_machine_cannot_have_a_calibration_plan(organisation, create_plan):
    error = create_plan({"objectId": ObjectFactory(organisation=organisation, type="machine").id})

    assert error["message"] == "Only a tool or measuring instrument can have a calibration plan."


@pytest.mark.parametrize(("object_type", "expected_status"), [("tool", 200), ("machine", 422)])
def test_calibrated_object_must_stay_a_tool_or_instrument(
    gauge, create_plan, planner_client, object_type, expected_status
):
    create_plan({})

    response = planner_client.patch(f"/objects/{gauge.id}", {"type": object_type})

    assert response.status_code == expected_status


def test_instrument_has_one_calibration_plan_at_most(create_plan):
    create_plan({})

    error = create_plan({"title": "Second calibration"})

    assert error["message"] == "“Yearly calibration” is already this object's calibration."


def test_certificate_date_cannot_be_in_the_future(create_plan):
    assert list(create_plan({"certificateDate": "2027-03-11"})["fields"]) == ["certificateDate"]
