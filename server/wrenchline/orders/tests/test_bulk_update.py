import uuid
from datetime import date

import pytest

from tests.factories import OrderFactory, PlanFactory, UserFactory
from wrenchline.orders.models import WorkOrder


def update_orders(client, orders, changes):
    order_ids = [order.id for order in orders]
    return client.post("/orders/bulk-update", {"orderIds": order_ids, **changes})


def get_column(field_name):
    return list(WorkOrder.objects.order_by("number").values_list(field_name, flat=True))


def test_only_the_listed_orders_are_assigned(organisation, planner_client, technician):
    orders = OrderFactory.create_batch(3, organisation=organisation)

    update_orders(planner_client, orders[:2], {"assigneeId": technician.id})

    assert get_column("assignee") == [technician.id, technician.id, None]


def test_response_holds_the_updated_orders(organisation, planner_client):
    orders = OrderFactory.create_batch(2, organisation=organisation)

    records = update_orders(planner_client, orders, {"dueDate": "2027-03-08"}).json()["results"]

    assert [(record["dueDate"], record["version"]) for record in records] == [("2027-03-08", 1)] * 2


def test_null_assignee_unassigns(organisation, planner_client, technician):
    order = OrderFactory(organisation=organisation, assignee=technician)

    update_orders(planner_client, [order], {"assigneeId": None})

    assert get_column("assignee") == [None]


def test_rescheduling_keeps_the_assignee(organisation, planner_client, technician):
    order = OrderFactory(organisation=organisation, assignee=technician)

    update_orders(planner_client, [order], {"dueDate": "2027-03-08"})

    assert (get_column("due_date"), get_column("assignee")) == ([date(2027, 3, 8)], [technician.id])


def test_rescheduling_does_not_shift_the_plan(organisation, planner_client):
    plan = PlanFactory(organisation=organisation, next_due=date(2027, 4, 1))
    order = OrderFactory(organisation=organisation, plan=plan)

    response = update_orders(planner_client, [order], {"dueDate": "2027-04-15"})

    plan.refresh_from_db()
    assert (response.status_code, plan.next_due) == (200, date(2027, 4, 1))


def test_repeated_id_counts_once(organisation, planner_client):
    order = OrderFactory(organisation=organisation)

    response = update_orders(planner_client, [order, order], {"dueDate": "2027-03-08"})

    assert len(response.json()["results"]) == 1


def test_edit_is_recorded_for_conflict_detection(organisation, planner, planner_client):
    order = OrderFactory(organisation=organisation, edit_versions={"other-device": 0})

    update_orders(planner_client, [order], {"dueDate": "2027-03-08"})

    assert get_column("edit_versions") == [{"other-device": 0, str(planner.id): 1}]


@pytest.mark.parametrize(
    ("status", "expected_message"),
    [
        ("done", "Order #2 is already done and cannot be changed."),
        ("cancelled", "Order #2 was cancelled."),
    ],
)
def test_one_closed_order_blocks_all(organisation, planner_client, status, expected_message):
    orders = [
        OrderFactory(organisation=organisation, number=1),
        OrderFactory(organisation=organisation, number=2, status=status),
    ]

    response = update_orders(planner_client, orders, {"dueDate": "2027-03-08"})

    assert (response.status_code, response.json()["message"]) == (422, expected_message)
    assert get_column("due_date") == [date(2027, 3, 1)] * 2


def test_one_order_of_another_organisation_blocks_all(organisation, planner_client):
    orders = [OrderFactory(organisation=organisation), OrderFactory()]

    response = update_orders(planner_client, orders, {"dueDate": "2027-03-08"})

    assert list(response.json()["fields"]) == ["orderIds"]
    assert get_column("due_date") == [date(2027, 3, 1)] * 2


def test_deactivated_user_cannot_be_assigned(organisation, planner_client):
    user = UserFactory(organisation=organisation, display_name="Kim Lee", active=False)
    order = OrderFactory(organisation=organisation)

    response = update_orders(planner_client, [order], {"assigneeId": user.id})

    assert response.json()["fields"] == {"assigneeId": ["Kim Lee is deactivated."]}


def test_request_needs_a_change(organisation, planner_client):
    response = update_orders(planner_client, [OrderFactory(organisation=organisation)], {})

    assert response.json()["message"] == "Choose an assignee or a due date."


@pytest.mark.parametrize(
    ("order_count", "expected_message"),
    [(0, "Select at least one order."), (501, "Select at most 500 orders at once.")],
)
def test_order_count_is_limited(planner_client, order_count, expected_message):
    body = {"orderIds": [uuid.uuid4() for _ in range(order_count)], "assigneeId": None}

    response = planner_client.post("/orders/bulk-update", body)

    assert response.json()["fields"] == {"orderIds": [expected_message]}


@pytest.mark.parametrize("order_count", [1, 30])
def test_query_count_is_independent_of_order_count(
    organisation, planner_client, technician, django_assert_max_num_queries, order_count
):
    orders = OrderFactory.create_batch(order_count, organisation=organisation)

    with django_assert_max_num_queries(8):
        response = update_orders(planner_client, orders, {"assigneeId": technician.id})

    assert response.status_code == 200
