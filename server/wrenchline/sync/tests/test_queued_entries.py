"""Events and resources that were recorded offline."""

import uuid
from datetime import UTC, datetime

import pytest
import time_machine

from tests.factories import CodeFactory, EventFactory, ObjectFactory, ResourceFactory
from wrenchline.events.models import Event
from wrenchline.orders.models import WorkOrder
from wrenchline.resources.models import Resource
from wrenchline.sync.tests.devices import build_operation
from wrenchline.sync.tests.payloads import build_event_payload, build_resource_payload

FOLLOW_UP = {"id": uuid.UUID(int=7), "title": "Check the seal", "dueDate": "2027-03-08"}


@pytest.fixture
def machine(organisation):
    return ObjectFactory(organisation=organisation)


def test_repair_with_staff_time_reaches_another_device(device, other_device, machine):
    event_id = str(uuid.uuid4())
    time_payload = build_resource_payload(event_id, parentType="event", minutes=30)
    other_device.pull_pages()

    device.push_batch(
        [
            build_operation("event.create", event_id, build_event_payload(machine.id)),
            build_operation("resource.create", uuid.uuid4(), time_payload),
        ]
    )

    records = other_device.pull_page()["records"]
    assert [(row["id"], row["type"]) for row in records["events"]] == [(event_id, "repair")]
    assert [(row["parentId"], row["minutes"]) for row in records["resources"]] == [(event_id, 30)]
    assert [row["lastEventAt"] for row in records["objects"]] == ["2027-03-01T09:00:00Z"]


def test_follow_up_can_be_started_in_the_batch_that_creates_it(device, machine):
    payload = build_event_payload(machine.id, followUp=FOLLOW_UP)

    device.push_batch(
        [
            build_operation("event.create", uuid.uuid4(), payload),
            build_operation("order.start", FOLLOW_UP["id"]),
        ]
    )

    assert WorkOrder.objects.get().status == "in_progress"


def test_event_sent_again_under_a_new_operation_id_is_stored_once(device, machine):
    event_id, payload = uuid.uuid4(), build_event_payload(machine.id, followUp=FOLLOW_UP)
    device.push_operation("event.create", event_id, payload)

    result = device.push_operation("event.create", event_id, payload)

    assert (result["status"], Event.objects.count(), WorkOrder.objects.count()) == ("applied", 1, 1)


def test_resource_sent_again_under_a_new_operation_id_is_stored_once(device, order):
    resource_id, payload = uuid.uuid4(), build_resource_payload(order.id)
    device.push_operation("resource.create", resource_id, payload)

    result = device.push_operation("resource.create", resource_id, payload)

    assert (result["status"], Resource.objects.count()) == ("applied", 1)


def test_resource_sent_again_is_not_restored_after_its_deletion(device, order):
    resource_id, payload = uuid.uuid4(), build_resource_payload(order.id)
    device.push_operation("resource.create", resource_id, payload)
    device.push_operation("resource.delete", resource_id)

    device.push_operation("resource.create", resource_id, payload)

    assert not Resource.objects.exists()


def test_rejected_entry_can_be_corrected_under_the_same_record_id(device, machine):
    event_id = uuid.uuid4()
    device.push_operation("event.create", event_id, build_event_payload(machine.id, description=""))

    device.push_operation("event.create", event_id, build_event_payload(machine.id))

    assert Event.objects.get().id == event_id


def test_deleting_a_deleted_resource_succeeds(organisation, device, other_device):
    resource = ResourceFactory(organisation=organisation)
    other_device.push_operation("resource.delete", resource.id)

    result = device.push_operation("resource.delete", resource.id, baseVersion=0)

    assert (result["status"], result["conflict"]) == ("applied", False)


def test_queued_void_stores_its_reason(organisation, device):
    event = EventFactory(organisation=organisation)

    device.push_operation("event.void", event.id, {"reason": "Wrong machine"})

    assert Event.objects.get().void_reason == "Wrong machine"


def test_resource_of_an_event_voided_meanwhile_is_kept(organisation, device):
    event = EventFactory(organisation=organisation, voided_at="2027-03-02T09:00Z")
    payload = build_resource_payload(event.id, parentType="event")

    assert device.push_operation("resource.create", uuid.uuid4(), payload)["status"] == "applied"


def test_event_on_an_object_retired_meanwhile_is_kept(organisation, device):
    payload = build_event_payload(ObjectFactory(organisation=organisation, status="retired").id)

    assert device.push_operation("event.create", uuid.uuid4(), payload)["status"] == "applied"


def test_event_with_a_code_deactivated_meanwhile_is_kept(organisation, device, machine):
    code = CodeFactory(organisation=organisation, list="fault", active=False)
    payload = build_event_payload(machine.id, faultCodeId=code.id)

    assert device.push_operation("event.create", uuid.uuid4(), payload)["status"] == "applied"


def test_completion_with_a_code_deactivated_meanwhile_is_kept(organisation, device, order):
    payload = {"feedbackCodeId": CodeFactory(organisation=organisation, active=False).id}

    assert device.push_operation("order.complete", order.id, payload)["status"] == "applied"


@pytest.mark.parametrize("year", [1970, 2099])
@time_machine.travel("2027-03-02T10:00Z", tick=False)
def test_wrong_device_time_is_stored_beside_the_time_of_receipt(device, order, year):
    device_time = datetime(year, 1, 1, tzinfo=UTC)
    payload = build_resource_payload(order.id)

    device.push_operation("resource.create", uuid.uuid4(), payload, recordedAt=device_time)

    resource = Resource.objects.get()
    assert resource.recorded_at == device_time
    assert resource.received_at == datetime(2027, 3, 2, 10, 0, tzinfo=UTC)
