import uuid

import pytest

from tests.factories import CodeFactory, EventFactory, OrderFactory, ResourceFactory
from wrenchline.resources.models import Resource
from wrenchline.resources.tests.bodies import MEASUREMENT
from wrenchline.resources.tests.factories import CalibrationPlanFactory
from wrenchline.sync.tests.payloads import build_resource_payload

EDITS = [("resource.update", {"minutes": 45}), ("resource.delete", {})]


@pytest.fixture
def resource(organisation, order):
    return ResourceFactory(organisation=organisation, work_order=order)


def push_time_entry(device, order, base_version):
    payload = build_resource_payload(order.id)
    return device.push_operation("resource.create", uuid.uuid4(), payload, baseVersion=base_version)


def pull_order_version(device):
    [order] = device.pull_page()["records"]["orders"]
    return order["version"]


def test_entry_made_before_the_completion_is_kept_as_a_late_entry(device, other_device, order):
    other_device.push_operation("order.complete", order.id)

    result = push_time_entry(device, order, base_version=0)

    assert (result["status"], result["conflict"]) == ("applied", True)
    assert Resource.objects.get().is_late_entry is True


def test_entry_made_after_pulling_the_completion_is_rejected(device, other_device, order):
    other_device.push_operation("order.complete", order.id)

    result = push_time_entry(device, order, base_version=pull_order_version(device))

    assert result["error"]["code"] == "order_done"


def test_entry_without_a_base_version_is_rejected_after_completion(device, other_device, order):
    other_device.push_operation("order.complete", order.id)

    assert push_time_entry(device, order, base_version=None)["error"]["code"] == "order_done"


def test_late_out_of_limit_reading_fails_the_calibration(organisation, device, other_device):
    instrument = CalibrationPlanFactory(organisation=organisation).object
    order = OrderFactory(
        organisation=organisation, object=instrument, is_calibration=True, status="in_progress"
    )
    codes = {"feedbackCodeId": CodeFactory(organisation=organisation).id}
    other_device.push_operation("order.complete", order.id, codes)
    payload = build_resource_payload(order.id, MEASUREMENT, measuredValue="12")

    device.push_operation("resource.create", uuid.uuid4(), payload, baseVersion=0)

    instrument.refresh_from_db()
    assert (instrument.calibration_result, instrument.calibrated_until) == ("failed", None)


def test_entry_on_an_order_edited_meanwhile_does_not_conflict(device, other_device, order):
    other_device.push_operation("order.start", order.id)

    result = push_time_entry(device, order, base_version=0)

    assert (result["conflict"], Resource.objects.get().is_late_entry) == (False, False)


@pytest.mark.parametrize(("operation_type", "payload"), EDITS)
def test_edit_after_completion_is_rejected(device, other_device, resource, operation_type, payload):
    other_device.push_operation("order.complete", resource.work_order_id)

    result = device.push_operation(operation_type, resource.id, payload, baseVersion=0)

    assert (result["error"]["code"], Resource.objects.get().minutes) == ("order_done", 30)


@pytest.mark.parametrize(("operation_type", "payload"), EDITS)
def test_edit_that_overwrites_another_device_is_flagged(
    device, other_device, resource, operation_type, payload
):
    other_device.push_operation("resource.update", resource.id, {"minutes": 60})

    result = device.push_operation(operation_type, resource.id, payload, baseVersion=0)

    assert (result["status"], result["conflict"]) == ("applied", True)


def test_overwritten_resource_of_an_event_is_flagged(organisation, device, other_device):
    event = EventFactory(organisation=organisation)
    resource = ResourceFactory(organisation=organisation, event=event)
    other_device.push_operation("resource.update", resource.id, {"minutes": 60})

    result = device.push_operation("resource.update", resource.id, {"minutes": 45}, baseVersion=0)

    assert (result["conflict"], Resource.objects.get().minutes) == (True, 45)


def test_order_version_covers_the_resource_edits_pulled_with_it(device, other_device, resource):
    other_device.push_operation("resource.update", resource.id, {"minutes": 60})

    result = device.push_operation(
        "resource.update", resource.id, {"minutes": 45}, baseVersion=pull_order_version(device)
    )

    assert result["conflict"] is False


def test_second_edit_of_one_device_does_not_conflict(device, resource):
    device.push_operation("resource.update", resource.id, {"minutes": 60}, baseVersion=0)

    result = device.push_operation("resource.update", resource.id, {"minutes": 45}, baseVersion=0)

    assert result["conflict"] is False


def test_edit_does_not_conflict_with_an_edit_of_the_order(device, other_device, resource):
    other_device.push_operation("order.start", resource.work_order_id)

    result = device.push_operation("resource.update", resource.id, {"minutes": 45}, baseVersion=0)

    assert result["conflict"] is False
