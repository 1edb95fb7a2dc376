import uuid
from functools import partial

import pytest

from tests.clients import run_concurrently
from tests.factories import CodeFactory
from wrenchline.core.transactions import begin_write
from wrenchline.sync.tests.devices import Device, build_operation
from wrenchline.sync.tests.payloads import build_resource_payload

CANCELLATION = {"note": "Machine is sold"}


def build_step_operations(order, indexes, outcome="ok"):
    payloads = [
        {"stepId": order.step_results[index]["id"], "outcome": outcome} for index in indexes
    ]
    return [build_operation("order.step", order.id, payload, baseVersion=0) for payload in payloads]


def list_conflicts(results):
    return [result["conflict"] for result in results]


def test_two_devices_that_mark_different_steps_keep_all_six(device, other_device, checklist_order):
    device.push_batch(build_step_operations(checklist_order, [0, 1, 2]))

    other_device.push_batch(build_step_operations(checklist_order, [3, 4, 5]))

    checklist_order.refresh_from_db()
    assert [step["outcome"] for step in checklist_order.step_results] == ["ok"] * 6


def test_later_arrival_wins_a_step_despite_its_earlier_device_time(
    device, other_device, checklist_order
):
    other_device.push_batch(build_step_operations(checklist_order, [0], "ok"))
    [operation] = build_step_operations(checklist_order, [0], "not_applicable")

    [result] = device.push_batch([{**operation, "recordedAt": "2020-01-01T00:00Z"}])

    checklist_order.refresh_from_db()
    assert checklist_order.step_results[0]["outcome"] == "not_applicable"
    assert result["conflict"] is True


def test_two_devices_that_set_different_codes_keep_both(organisation, device, other_device, order):
    cause_code = CodeFactory(organisation=organisation, list="cause")
    fault_code = CodeFactory(organisation=organisation, list="fault")
    other_device.push_operation("order.codes", order.id, {"causeCodeId": cause_code.id})

    device.push_operation("order.codes", order.id, {"faultCodeId": fault_code.id})

    order.refresh_from_db()
    assert (order.cause_code, order.fault_code) == (cause_code, fault_code)


def test_device_does_not_conflict_with_its_own_queue(device, checklist_order):
    results = device.push_batch(build_step_operations(checklist_order, [0, 1, 2]))

    assert list_conflicts(results) == [False, False, False]


def test_second_device_of_the_same_user_conflicts(technician, device, checklist_order):
    Device(technician).push_batch(build_step_operations(checklist_order, [0]))

    assert list_conflicts(device.push_batch(build_step_operations(checklist_order, [1]))) == [True]


def test_edit_of_a_planner_over_rest_conflicts(planner_client, device, order):
    planner_client.patch(f"/orders/{order.id}", {"dueDate": "2027-04-01"})

    assert device.push_operation("order.complete", order.id, baseVersion=0)["conflict"] is True


def test_edit_that_the_device_had_pulled_does_not_conflict(planner_client, device, order):
    version = planner_client.patch(f"/orders/{order.id}", {"dueDate": "2027-04-01"}).json()[
        "version"
    ]

    result = device.push_operation("order.complete", order.id, baseVersion=version)

    assert result["conflict"] is False


def test_change_by_a_scheduled_job_does_not_conflict(organisation, device, order):
    with begin_write(organisation, user_id=None) as write:
        write.update_record(order, email_status="sent")

    assert device.push_operation("order.complete", order.id, baseVersion=0)["conflict"] is False


def test_resource_of_another_device_does_not_conflict(device, other_device, order):
    other_device.push_operation("resource.create", uuid.uuid4(), build_resource_payload(order.id))

    assert device.push_operation("order.complete", order.id, baseVersion=0)["conflict"] is False


@pytest.mark.parametrize(
    ("operation_type", "payload"),
    [
        ("order.start", {}),
        ("order.step", {"stepId": uuid.UUID(int=1), "outcome": "ok"}),
        ("order.codes", {"feedbackCodeId": None}),
        ("order.complete", {}),
        ("order.cancel", CANCELLATION),
    ],
)
def test_operation_after_completion_is_rejected_and_flagged(
    device, other_device, order, operation_type, payload
):
    other_device.push_operation("order.complete", order.id)

    result = device.push_operation(operation_type, order.id, payload, baseVersion=0)

    assert (result["status"], result["conflict"]) == ("rejected", True)
    assert result["error"]["code"] == "order_done"


def test_completion_after_a_cancellation_wins_with_its_steps_and_codes(
    organisation, device, other_device, checklist_order
):
    order, code = checklist_order, CodeFactory(organisation=organisation)
    other_device.push_operation("order.cancel", order.id, CANCELLATION)

    device.push_batch(
        [
            build_operation("order.start", order.id),
            *build_step_operations(order, range(6)),
            build_operation("order.codes", order.id, {"feedbackCodeId": code.id}),
            build_operation("order.complete", order.id),
        ]
    )

    order.refresh_from_db()
    assert (order.status, order.feedback_code) == ("done", code)
    assert [step["outcome"] for step in order.step_results] == ["ok"] * 6


# A phone holds no version of a follow-up order that it has created and not yet pulled.
@pytest.mark.parametrize("base_version", [0, None])
def test_completion_after_a_cancellation_is_flagged(device, other_device, order, base_version):
    other_device.push_operation("order.cancel", order.id, CANCELLATION)

    result = device.push_operation("order.complete", order.id, baseVersion=base_version)

    assert (result["status"], result["conflict"]) == ("applied", True)


def test_queued_start_does_not_reopen_a_cancelled_order(device, other_device, checklist_order):
    other_device.push_operation("order.cancel", checklist_order.id, CANCELLATION)

    device.push_operation("order.start", checklist_order.id, baseVersion=0)

    checklist_order.refresh_from_db()
    assert checklist_order.status == "cancelled"


@pytest.mark.django_db(transaction=True)
def test_completion_that_races_a_cancellation_wins(device, other_device, order):
    run_concurrently(
        [
            partial(device.push_operation, "order.complete", order.id),
            partial(other_device.push_operation, "order.cancel", order.id, CANCELLATION),
        ]
    )

    order.refresh_from_db()
    assert order.status == "done"
