"""A first sync holds 90 days of history."""

import pytest
import time_machine

from tests.factories import (
    AttachmentFactory,
    EventFactory,
    ObjectChangeFactory,
    ObjectFactory,
    OrderFactory,
    ResourceFactory,
)

INSIDE_WINDOW = "2027-01-01T12:00:00Z"
OUTSIDE_WINDOW = "2027-01-01T11:59:59Z"

CHILD_TABLES = [("resources", ResourceFactory), ("attachments", AttachmentFactory)]


@pytest.fixture(autouse=True)
def set_clock():
    with time_machine.travel("2027-04-01T12:00Z", tick=False):
        yield


@pytest.mark.parametrize("status", ["open", "in_progress"])
def test_unfinished_order_is_delivered_whatever_its_age(organisation, device, status):
    order = OrderFactory(organisation=organisation, status=status, created_at=OUTSIDE_WINDOW)

    assert device.pull_ids("orders") == [order.id]


@pytest.mark.parametrize("status", ["done", "cancelled"])
def test_closed_order_is_delivered_for_90_days(organisation, device, status):
    order = OrderFactory(organisation=organisation, status=status, received_at=INSIDE_WINDOW)
    OrderFactory(organisation=organisation, status=status, received_at=OUTSIDE_WINDOW)

    assert device.pull_ids("orders") == [order.id]


def test_event_is_delivered_for_90_days_after_its_receipt(organisation, device):
    event = EventFactory(
        organisation=organisation, occurred_at=OUTSIDE_WINDOW, received_at=INSIDE_WINDOW
    )
    EventFactory(organisation=organisation, occurred_at=INSIDE_WINDOW, received_at=OUTSIDE_WINDOW)

    assert device.pull_ids("events") == [event.id]


def test_logged_change_is_delivered_for_90_days(organisation, device):
    change = ObjectChangeFactory(organisation=organisation, changed_at=INSIDE_WINDOW)
    ObjectChangeFactory(organisation=organisation, changed_at=OUTSIDE_WINDOW)

    assert device.pull_ids("changes") == [change.id]


@pytest.mark.parametrize(("table_name", "factory"), CHILD_TABLES)
@pytest.mark.parametrize(
    ("status", "received_at", "expected_count"),
    [("open", None, 1), ("done", INSIDE_WINDOW, 1), ("done", OUTSIDE_WINDOW, 0)],
)
def test_child_follows_its_order(
    organisation, device, table_name, factory, status, received_at, expected_count
):
    order = OrderFactory(organisation=organisation, status=status, received_at=received_at)
    factory(organisation=organisation, work_order=order)

    assert len(device.pull_ids(table_name)) == expected_count


@pytest.mark.parametrize(("table_name", "factory"), CHILD_TABLES)
@pytest.mark.parametrize(
    ("received_at", "expected_count"), [(INSIDE_WINDOW, 1), (OUTSIDE_WINDOW, 0)]
)
def test_child_follows_its_event(
    organisation, device, table_name, factory, received_at, expected_count
):
    event = EventFactory(organisation=organisation, received_at=received_at)
    factory(organisation=organisation, event=event)

    assert len(device.pull_ids(table_name)) == expected_count


def test_attachment_of_an_object_is_delivered_whatever_its_age(organisation, device):
    machine = ObjectFactory(organisation=organisation, created_at=OUTSIDE_WINDOW)
    photo = AttachmentFactory(organisation=organisation, object=machine, created_at=OUTSIDE_WINDOW)

    assert device.pull_ids("attachments") == [photo.id]


def test_later_change_of_an_old_row_is_delivered(organisation, device):
    event = EventFactory(organisation=organisation, received_at=OUTSIDE_WINDOW)
    device.pull_pages()
    device.push_operation("event.void", event.id, {"reason": "Wrong machine"})

    assert device.pull_ids("events") == [event.id]
