import uuid
from functools import partial

import pytest

from tests.clients import run_concurrently
from tests.factories import ObjectFactory
from wrenchline.sync import pull
from wrenchline.sync.tests.devices import Device
from wrenchline.sync.tests.payloads import build_event_payload

pytestmark = pytest.mark.django_db(transaction=True)

WRITER_COUNT = 4
WRITES_PER_WRITER = 20


def test_readers_miss_no_row_of_concurrent_writers(organisation, technician):
    machine = ObjectFactory(organisation=organisation)
    payload = build_event_payload(machine.id, followUp={"title": "Check", "dueDate": "2027-03-08"})
    finished_writers = []

    def write_events(device):
        try:
            for _ in range(WRITES_PER_WRITER):
                device.push_operation("event.create", uuid.uuid4(), payload)
        finally:
            finished_writers.append(device)

    def count_pulled_rows(device, limit):
        pages = []
        while len(finished_writers) < WRITER_COUNT:
            pages.append(device.pull_page(limit=limit))
        pages += device.pull_pages(limit=limit)
        return {
            table_name: len({row["id"] for page in pages for row in page["records"][table_name]})
            for table_name in ("events", "orders")
        }

    readers = [partial(count_pulled_rows, Device(technician), limit) for limit in (3, 1000)]
    writers = [partial(write_events, Device(technician)) for _ in range(WRITER_COUNT)]

    row_counts = run_concurrently([*readers, *writers])[:2]

    assert row_counts == [{"events": 80, "orders": 80}] * 2


def test_page_is_read_from_one_snapshot(organisation, planner_client, device, monkeypatch):
    machine = ObjectFactory(organisation=organisation, name="Mill")
    find_changed_tables = pull._find_changed_tables

    def rename_and_find_changed_tables(*args):
        run_concurrently([partial(planner_client.patch, f"/objects/{machine.id}", {"name": "Saw"})])
        return find_changed_tables(*args)

    with monkeypatch.context() as patcher:
        patcher.setattr(pull, "_find_changed_tables", rename_and_find_changed_tables)
        first_page = device.pull_page()

    assert [row["name"] for row in first_page["records"]["objects"]] == ["Mill"]
    assert [row["name"] for row in device.pull_page()["records"]["objects"]] == ["Saw"]
