import uuid
from functools import partial
from unittest.mock import patch

import pytest
from django.db import OperationalError

from tests.clients import run_concurrently
from tests.factories import EventFactory, OrderFactory, ResourceFactory, UserFactory
from wrenchline.core.models import OrganisationCounter
from wrenchline.resources.models import Resource
from wrenchline.sync.models import OperationResult
from wrenchline.sync.tests.devices import Device, build_operation
from wrenchline.sync.tests.payloads import build_resource_payload


@pytest.fixture
def build_time_entry(order):
    return lambda **changes: build_operation(
        "resource.create", uuid.uuid4(), build_resource_payload(order.id, **changes)
    )


def fail_after_insert(*side_effects):
    return patch("wrenchline.resources.services._refresh_order", side_effect=side_effects)


def list_statuses(results):
    return [result["status"] for result in results]


def test_applied_operation_is_acknowledged_by_its_id(device, build_time_entry):
    operation = build_time_entry()

    assert device.push_batch([operation]) == [
        {"id": str(operation["id"]), "status": "applied", "conflict": False, "error": None}
    ]


def test_rejected_operation_does_not_stop_the_batch(device, build_time_entry):
    results = device.push_batch([build_time_entry(minutes=minutes) for minutes in (10, 0, 30)])

    assert list_statuses(results) == ["applied", "rejected", "applied"]
    assert sorted(Resource.objects.values_list("minutes", flat=True)) == [10, 30]


def test_replay_after_a_lost_response_returns_the_same_results(device, build_time_entry):
    operations = [build_time_entry(), build_time_entry(minutes=0)]
    first_results = device.push_batch(operations)

    assert device.push_batch(operations) == first_results
    assert Resource.objects.count() == 1


def test_replay_does_not_undo_a_later_edit(organisation, device, other_device):
    resource = ResourceFactory(organisation=organisation)
    operation = build_operation("resource.update", resource.id, {"minutes": 45})
    device.push_batch([operation])
    other_device.push_operation("resource.update", resource.id, {"minutes": 60})

    device.push_batch([operation])

    assert Resource.objects.get().minutes == 60


def test_replay_takes_no_new_version(organisation, device, build_time_entry):
    operations = [build_time_entry()]
    device.push_batch(operations)

    device.push_batch(operations)

    assert OrganisationCounter.objects.get(organisation=organisation).version == 1


@pytest.mark.django_db(transaction=True)
def test_overlapping_retries_apply_a_batch_once(technician, order, build_time_entry):
    operations = [build_time_entry(), build_operation("order.complete", order.id)]

    batches = run_concurrently(
        [partial(Device(technician).push_batch, operations) for _ in range(4)]
    )

    assert [list_statuses(results) for results in batches] == [["applied", "applied"]] * 4
    assert Resource.objects.count() == 1


def test_stored_result_is_not_returned_to_another_organisation(device, build_time_entry):
    operation = build_time_entry()
    device.push_batch([operation])

    assert list_statuses(Device(UserFactory()).push_batch([operation])) == ["rejected"]


def test_failed_operation_is_rolled_back_and_ends_the_batch(device, build_time_entry):
    with fail_after_insert(None, RuntimeError):
        results = device.push_batch([build_time_entry() for _ in range(3)])

    assert list_statuses(results) == ["applied", "failed"]
    assert Resource.objects.count() == 1


def test_failed_operation_runs_again_on_retry(device, build_time_entry):
    operations = [build_time_entry()]
    with fail_after_insert(RuntimeError):
        device.push_batch(operations)

    assert list_statuses(device.push_batch(operations)) == ["applied"]


def test_database_outage_answers_503_and_keeps_earlier_operations(device, build_time_entry):
    with fail_after_insert(None, OperationalError):
        response = device.post("/sync", {"operations": [build_time_entry(), build_time_entry()]})

    assert (response.status_code, Resource.objects.count()) == (503, 1)


def test_invalid_device_header_refuses_the_request_without_a_result(device, build_time_entry):
    body = {"operations": [build_time_entry()]}

    response = device.post("/sync", body, headers={"X-Device-Id": "not-a-uuid"})

    assert (response.status_code, OperationResult.objects.count()) == (422, 0)


def test_batch_of_500_operations_is_accepted(device, order):
    operations = [build_operation("order.start", order.id) for _ in range(500)]

    assert list_statuses(device.push_batch(operations)) == ["applied"] * 500


def test_batch_of_501_operations_is_refused_whole(device, build_time_entry):
    response = device.post("/sync", {"operations": [build_time_entry() for _ in range(501)]})

    assert (response.status_code, Resource.objects.count()) == (422, 0)


@pytest.mark.parametrize("operation", ["start", {"type": "order.start"}, {"id": "not-a-uuid"}])
def test_batch_with_an_unidentifiable_operation_is_refused(device, operation):
    response = device.post("/sync", {"operations": [operation]})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["operations.0"])


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("type", "order.explode"),
        ("type", "order\x00start"),
        ("recordId", "not-a-uuid"),
        ("baseVersion", -1),
        ("recordedAt", "yesterday"),
        ("payload", []),
    ],
)
def test_invalid_field_rejects_only_its_operation(device, build_time_entry, field_name, value):
    [result] = device.push_batch([{**build_time_entry(), field_name: value}])

    assert (result["status"], list(result["error"]["fields"])) == ("rejected", [field_name])


@pytest.mark.parametrize(
    ("operation_type", "factory"),
    [
        ("order.start", OrderFactory),
        ("order.step", OrderFactory),
        ("order.codes", OrderFactory),
        ("order.complete", OrderFactory),
        ("order.cancel", OrderFactory),
        ("event.void", EventFactory),
        ("resource.update", ResourceFactory),
    ],
)
def test_record_of_another_organisation_is_not_found(device, operation_type, factory):
    assert device.push_operation(operation_type, factory().id)["error"]["code"] == "not_found"


@pytest.mark.parametrize(
    ("operation_type", "factory"),
    [("event.create", EventFactory), ("resource.create", ResourceFactory)],
)
def test_create_cannot_reuse_an_id_of_another_organisation(device, operation_type, factory):
    result = device.push_operation(operation_type, factory().id)

    assert result["error"]["fields"] == {"id": ["This id cannot be used."]}


def test_delete_keeps_a_resource_of_another_organisation(device):
    device.push_operation("resource.delete", ResourceFactory().id)

    assert Resource.objects.count() == 1
