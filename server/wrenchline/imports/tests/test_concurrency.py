import time
import uuid
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial
from io import BytesIO

import pytest
from django.db import connection

from tests.clients import UserClient, run_concurrently
from wrenchline.core.transactions import begin_write
from wrenchline.events.models import Event
from wrenchline.imports import services
from wrenchline.imports.options import ImportOptions
from wrenchline.objects.models import MaintenanceObject

pytestmark = pytest.mark.django_db(transaction=True)

BLOCKED_WRITER_TIMEOUT_SECONDS = 8


@contextmanager
def hold_import_open(user):
    """Rename M1 and create M2, and keep that transaction open for the block."""
    file = BytesIO(b"code,name\nM1,Renamed\nM2,Mill")
    [sheet] = services.read_import_file(kind="objects", file=file, file_name="register.csv")
    options = ImportOptions({"code": 0, "name": 1})
    parsed_import = services.parse_import(kind="objects", sheet=sheet, options=options)
    with begin_write(user.organisation, user.id) as write:
        services.commit_import(write, parsed_import)
        yield


def wait_for_blocked_writer():
    deadline = time.monotonic() + BLOCKED_WRITER_TIMEOUT_SECONDS
    query = "SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    with connection.cursor() as cursor:
        while not cursor.execute(query).fetchone():
            assert time.monotonic() < deadline, "No transaction waited for the write lock"
            time.sleep(0.01)


def push_operation(client, operation, lock_timeout="10s"):
    with connection.cursor() as cursor:
        cursor.execute("SELECT set_config('lock_timeout', %s, false)", [lock_timeout])
        response = client.post("/sync", {"operations": [operation]})
        cursor.execute("RESET lock_timeout")
    connection.close()
    return response


@pytest.fixture
def fault_operation(machine):
    payload = {
        "objectId": machine.id,
        "type": "fault",
        "occurredAt": "2020-03-01T09:00Z",
        "description": "Leaks",
    }
    return {
        "id": uuid.uuid4(),
        "type": "event.create",
        "recordId": uuid.uuid4(),
        "payload": payload,
    }


def test_field_entry_sent_during_an_import_is_applied_after_it(
    planner, technician_client, machine, fault_operation
):
    with ThreadPoolExecutor(1) as executor, hold_import_open(planner):
        future = executor.submit(push_operation, technician_client, fault_operation)
        wait_for_blocked_writer()

    machine.refresh_from_db()
    assert future.result().json()["results"][0]["status"] == "applied"
    assert (machine.name, machine.last_event_at.year) == ("Renamed", 2020)
    assert Event.objects.get().description == "Leaks"


def test_field_entry_that_times_out_during_an_import_succeeds_on_retry(
    planner, technician_client, fault_operation
):
    with ThreadPoolExecutor(1) as executor, hold_import_open(planner):
        future = executor.submit(push_operation, technician_client, fault_operation, "50ms")
        first_response = future.result()

    retry_response = push_operation(technician_client, fault_operation)

    assert (first_response.status_code, retry_response.status_code) == (503, 200)
    assert Event.objects.get().description == "Leaks"


def test_concurrent_commits_of_one_upload_import_it_once(planner, object_client):
    upload_id = object_client.upload_file("name\nVice\nVice").json()["id"]
    path = f"/imports/{upload_id}/commit"

    responses = run_concurrently([partial(UserClient(planner).post, path, {}) for _ in range(4)])

    assert [response.json()["newCount"] for response in responses] == [2, 2, 2, 2]
    assert MaintenanceObject.objects.count() == 2
