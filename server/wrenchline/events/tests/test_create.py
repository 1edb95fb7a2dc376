import uuid
from datetime import UTC, datetime

import pytest
import time_machine

from tests.factories import CodeFactory, EventFactory, ObjectFactory, OrderFactory
from wrenchline.events.models import Event, EventType
from wrenchline.orders.models import WorkOrder

FOLLOW_UP = {"title": "Replace the relief valve", "dueDate": "2027-03-08"}


@pytest.fixture
def machine(organisation):
    return ObjectFactory(organisation=organisation)


@pytest.fixture
def body(machine):
    return {
        "id": uuid.uuid4(),
        "objectId": machine.id,
        "type": "fault",
        "occurredAt": "2027-03-01T09:00:00Z",
        "description": "Relief valve leaks",
    }


@pytest.mark.parametrize("event_type", EventType.values)
def test_every_event_type_is_accepted(technician_client, body, event_type):
    assert technician_client.post("/events", {**body, "type": event_type}).status_code == 201


@time_machine.travel("2027-03-02T10:00Z", tick=False)
def test_event_stores_its_author_and_both_times(technician, technician_client, body):
    event = technician_client.post("/events", body).json()

    assert event["createdBy"] == str(technician.id)
    assert event["occurredAt"] == "2027-03-01T09:00:00Z"
    assert event["receivedAt"] == "2027-03-02T10:00:00Z"


def test_event_sets_last_event_at_of_its_object(technician_client, machine, body):
    technician_client.post("/events", body)

    machine.refresh_from_db()
    assert machine.last_event_at == datetime(2027, 3, 1, 9, 0, tzinfo=UTC)


def test_backdated_event_keeps_the_later_last_event_at(technician_client, machine, body):
    technician_client.post("/events", body)

    technician_client.post(
        "/events", {**body, "id": uuid.uuid4(), "occurredAt": "2027-02-01T09:00:00Z"}
    )

    machine.refresh_from_db()
    assert machine.last_event_at == datetime(2027, 3, 1, 9, 0, tzinfo=UTC)


def test_technician_creates_a_follow_up_order_without_a_plan(technician_client, machine, body):
    order_id = str(uuid.uuid4())

    response = technician_client.post(
        "/events", {**body, "followUp": {**FOLLOW_UP, "id": order_id}}
    )

    order = WorkOrder.objects.get(id=order_id)
    assert response.json()["followUpOrderId"] == order_id
    assert (order.number, order.status, order.plan, order.object) == (1, "open", None, machine)
    assert (order.title, order.description) == ("Replace the relief valve", "Relief valve leaks")


def test_null_follow_up_creates_no_order(technician_client, body):
    event = technician_client.post("/events", {**body, "followUp": None}).json()

    assert event["followUpOrderId"] is None


def test_repeated_create_stores_one_event_and_one_follow_up(technician_client, body):
    body["followUp"] = FOLLOW_UP

    statuses = [technician_client.post("/events", body).status_code for _ in range(2)]

    assert statuses == [201, 200]
    assert (Event.objects.count(), WorkOrder.objects.count()) == (1, 1)


def test_follow_up_cannot_reuse_the_id_of_an_order(technician_client, body):
    body["followUp"] = {**FOLLOW_UP, "id": OrderFactory().id}

    response = technician_client.post("/events", body)

    assert response.json()["fields"] == {"followUp.id": ["This id cannot be used."]}
    assert not Event.objects.exists()


def test_code_of_another_list_is_refused(organisation, technician_client, body):
    body["faultCodeId"] = CodeFactory(organisation=organisation, list="cause").id

    assert list(technician_client.post("/events", body).json()["fields"]) == ["faultCodeId"]


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"type": "explosion"}, "type"),
        ({"description": " "}, "description"),
        ({"description": "x" * 4001}, "description"),
        ({"occurredAt": "9999-12-31T00:00:00Z"}, "occurredAt"),
        ({"followUp": "soon"}, "followUp"),
        ({"followUp": {**FOLLOW_UP, "title": ""}}, "followUp.title"),
    ],
)
def test_invalid_value_is_reported_for_its_field(technician_client, body, changes, expected_field):
    response = technician_client.post("/events", {**body, **changes})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [expected_field]


def test_list_is_filtered_by_object(organisation, technician_client, machine):
    event = EventFactory(organisation=organisation, object=machine)
    EventFactory(organisation=organisation)

    results = technician_client.get("/events", {"objectId": machine.id}).json()["results"]

    assert [row["id"] for row in results] == [str(event.id)]
