import uuid
from queue import Queue
from threading import Event

import pytest
from django.db import transaction

from tests.factories import OrderFactory
from wrenchline.core import broadcast
from wrenchline.core.transactions import begin_write

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 30


@pytest.fixture
def published_ids(monkeypatch):
    organisation_ids = []
    monkeypatch.setattr(broadcast.broadcaster, "publish_change", organisation_ids.append)
    return organisation_ids


def test_change_is_published_only_after_commit(organisation, published_ids):
    with transaction.atomic():
        with begin_write(organisation, user_id=None):
            pass
        assert published_ids == []

    assert published_ids == [organisation.id]


def test_refused_write_is_not_published(planner_client, published_ids):
    planner_client.post("/objects", {})

    assert published_ids == []


def test_changes_during_a_blocked_send_merge_into_one_batch(monkeypatch):
    batches, is_unblocked = Queue(), Event()

    async def record_batch(organisation_ids):
        batches.put(organisation_ids)
        is_unblocked.wait(TIMEOUT_SECONDS)

    broadcaster = broadcast.ChangeBroadcaster()
    monkeypatch.setattr(broadcaster, "_send_to_groups", record_batch)
    broadcaster.publish_change("north")
    assert batches.get(timeout=TIMEOUT_SECONDS) == {"north"}

    for organisation_id in ["north", "south"] * 250:
        broadcaster.publish_change(organisation_id)
    is_unblocked.set()

    assert batches.get(timeout=TIMEOUT_SECONDS) == {"north", "south"}


def test_send_is_retried_after_a_timeout(monkeypatch):
    batches, errors = Queue(), [TimeoutError]

    async def record_batch(organisation_ids):
        if errors:
            raise errors.pop()
        batches.put(organisation_ids)

    broadcaster = broadcast.ChangeBroadcaster()
    monkeypatch.setattr(broadcaster, "_send_to_groups", record_batch)

    broadcaster.publish_change("north")

    assert batches.get(timeout=TIMEOUT_SECONDS) == {"north"}


def test_500_operations_sync_without_redis(organisation, technician_client, redis_outage):
    order = OrderFactory(organisation=organisation)
    operations = [
        {"id": uuid.uuid4(), "type": "order.start", "recordId": order.id, "payload": {}}
        for _ in range(500)
    ]

    results = technician_client.post("/sync", {"operations": operations}).json()["results"]

    assert [result["status"] for result in results] == ["applied"] * 500
