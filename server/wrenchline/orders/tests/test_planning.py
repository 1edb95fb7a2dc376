"""A planner creates, assigns and reschedules single orders."""

import uuid
from datetime import date
from functools import partial

import pytest

from tests.clients import UserClient, run_concurrently
from tests.factories import CodeFactory, ObjectFactory, OrderFactory, PlanFactory, UserFactory
from wrenchline.orders.models import WorkOrder


@pytest.fixture
def body(organisation):
    machine = ObjectFactory(organisation=organisation)
    return {"objectId": machine.id, "title": "Fix leak", "dueDate": "2027-11-01"}


@pytest.fixture
def order(organisation):
    return OrderFactory(organisation=organisation)


def test_new_order_is_open_and_has_no_plan(planner_client, body):
    record = planner_client.post("/orders", body).json()

    assert (record["status"], record["planId"], record["stepResults"]) == ("open", None, [])


def test_due_date_is_independent_of_the_time_zone(organisation, planner_client, body):
    organisation.time_zone = "America/Los_Angeles"
    organisation.save()

    assert planner_client.post("/orders", body).json()["dueDate"] == "2027-11-01"


def test_new_order_takes_a_checklist(planner_client, body):
    record = planner_client.post("/orders", {**body, "steps": [{"text": "Drain"}]}).json()

    assert [(step["text"], step["done"]) for step in record["stepResults"]] == [("Drain", False)]


def test_numbers_start_at_1_in_each_organisation(planner_client, body):
    OrderFactory(number=7)

    assert planner_client.post("/orders", body).json()["number"] == 1


def test_repeated_create_uses_one_number(planner_client, body):
    body["id"] = uuid.uuid4()

    assert [planner_client.post("/orders", body).json()["number"] for _ in range(2)] == [1, 1]


@pytest.mark.django_db(transaction=True)
def test_20_concurrent_creations_are_numbered_1_to_20(planner, body):
    calls = [partial(UserClient(planner).post, "/orders", body) for _ in range(20)]

    responses = run_concurrently(calls)

    assert sorted(response.json()["number"] for response in responses) == list(range(1, 21))


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("objectId", None),
        ("title", ""),
        ("kind", "repair"),
        ("dueDate", None),
        ("dueDate", "2027-13-01"),
        ("dueDate", "3000-01-01"),
        ("assigneeId", True),
        ("steps", [{"text": "Check"}] * 201),
    ],
)
def test_invalid_value_is_rejected(planner_client, body, field_name, value):
    response = planner_client.post("/orders", {**body, field_name: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])
    assert WorkOrder.objects.count() == 0


def test_order_is_assigned(order, planner_client, technician):
    planner_client.patch(f"/orders/{order.id}", {"assigneeId": technician.id})

    assert WorkOrder.objects.get().assignee == technician


def test_deactivated_user_cannot_be_assigned(organisation, order, planner_client):
    user = UserFactory(organisation=organisation, active=False)

    response = planner_client.patch(f"/orders/{order.id}", {"assigneeId": user.id})

    assert list(response.json()["fields"]) == ["assigneeId"]


def test_rescheduling_does_not_shift_the_plan(organisation, planner_client):
    plan = PlanFactory(organisation=organisation, next_due=date(2027, 4, 1))
    order = OrderFactory(organisation=organisation, plan=plan)

    planner_client.patch(f"/orders/{order.id}", {"dueDate": "2027-04-15"})

    order = WorkOrder.objects.get()
    assert (order.due_date, order.plan.next_due) == (date(2027, 4, 15), date(2027, 4, 1))


def test_patch_cannot_bypass_the_transitions(order, planner_client):
    changes = {"status": "done", "completedAt": "2027-03-01T08:00Z", "stepResults": [{}]}

    record = planner_client.patch(f"/orders/{order.id}", changes).json()

    assert (record["status"], record["completedAt"], record["stepResults"]) == ("open", None, [])


def test_patch_rejects_a_code_of_another_list(organisation, order, planner_client):
    cause_code = CodeFactory(organisation=organisation, list="cause")

    response = planner_client.patch(f"/orders/{order.id}", {"feedbackCodeId": cause_code.id})

    assert list(response.json()["fields"]) == ["feedbackCodeId"]


def test_checklist_cannot_be_replaced(order, planner_client):
    response = planner_client.patch(f"/orders/{order.id}", {"steps": [{"text": "Drain"}]})

    assert response.json()["message"] == "The checklist of an existing order cannot be changed."


def test_order_cannot_move_to_another_object(order, planner_client, body):
    response = planner_client.patch(f"/orders/{order.id}", body)

    assert response.json()["message"] == "An order cannot be moved to another object."


@pytest.mark.parametrize(
    ("status", "expected_code"), [("done", "order_done"), ("cancelled", "order_cancelled")]
)
def test_closed_order_cannot_be_edited(organisation, planner_client, status, expected_code):
    order = OrderFactory(organisation=organisation, status=status)

    response = planner_client.patch(f"/orders/{order.id}", {"dueDate": "2027-04-15"})

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


def test_order_cannot_be_deleted(order, admin_client):
    assert admin_client.delete(f"/orders/{order.id}").status_code == 405
