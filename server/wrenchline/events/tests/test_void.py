from datetime import UTC, datetime

import pytest
import time_machine

from tests.factories import EventFactory

FEBRUARY = datetime(2027, 2, 1, tzinfo=UTC)
MARCH = datetime(2027, 3, 1, tzinfo=UTC)


@pytest.fixture
def event(organisation):
    return EventFactory(organisation=organisation, occurred_at=MARCH, object__last_event_at=MARCH)


def void_event(client, event, reason="Wrong machine"):
    return client.post(f"/events/{event.id}/void", {"reason": reason}).json()


@time_machine.travel("2027-03-02T10:00Z", tick=False)
def test_void_stores_user_time_and_reason(technician, technician_client, event):
    record = void_event(technician_client, event)

    assert record["voidedBy"] == str(technician.id)
    assert (record["voidedAt"], record["voidReason"]) == ("2027-03-02T10:00:00Z", "Wrong machine")


def test_void_needs_a_reason(technician_client, event):
    assert list(void_event(technician_client, event, reason=" ")["fields"]) == ["reason"]


def test_second_void_keeps_the_first_reason(technician_client, event):
    void_event(technician_client, event, reason="Wrong machine")

    record = void_event(technician_client, event, reason="Duplicate")

    assert record["voidReason"] == "Wrong machine"


def test_void_resets_last_event_at_to_the_previous_event(organisation, technician_client, event):
    EventFactory(organisation=organisation, object=event.object, occurred_at=FEBRUARY)

    void_event(technician_client, event)

    event.object.refresh_from_db()
    assert event.object.last_event_at == FEBRUARY


def test_void_of_the_only_event_clears_last_event_at(technician_client, event):
    void_event(technician_client, event)

    event.object.refresh_from_db()
    assert event.object.last_event_at is None
