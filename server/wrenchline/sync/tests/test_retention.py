import uuid

import pytest
import time_machine

from wrenchline.resources.models import Resource
from wrenchline.sync.models import OperationResult
from wrenchline.sync.tasks import delete_expired_results
from wrenchline.sync.tests.devices import build_operation
from wrenchline.sync.tests.payloads import build_resource_payload


@pytest.fixture
def applied_operation(device, order):
    operation = build_operation("resource.create", uuid.uuid4(), build_resource_payload(order.id))
    with time_machine.travel("2027-01-01T12:00Z"):
        device.push_batch([operation])
    return operation


@pytest.mark.usefixtures("applied_operation")
@pytest.mark.parametrize(
    ("now", "expected_count"), [("2027-06-30T11:00Z", 1), ("2027-06-30T13:00Z", 0)]
)
def test_result_is_kept_for_180_days(now, expected_count):
    with time_machine.travel(now):
        delete_expired_results()

    assert OperationResult.objects.count() == expected_count


@time_machine.travel("2028-01-01T12:00Z")
def test_replay_of_an_expired_operation_stores_no_second_row(device, applied_operation):
    delete_expired_results()

    [result] = device.push_batch([applied_operation])

    assert (result["status"], Resource.objects.count()) == ("applied", 1)


def test_deletion_is_scheduled(settings):
    task_names = [entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()]

    assert delete_expired_results.name in task_names
