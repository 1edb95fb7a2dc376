from functools import partial

import pytest
from django.db import IntegrityError

from tests.clients import UserClient, run_concurrently
from tests.factories import ObjectFactory, OrderFactory, PlanFactory
from wrenchline.core.locks import try_advisory_lock
from wrenchline.core.models import OrganisationCounter
from wrenchline.generation import services
from wrenchline.orders.models import WorkOrder


def list_numbers():
    return sorted(WorkOrder.objects.values_list("number", flat=True))


def test_second_call_creates_nothing(organisation, technician_client):
    PlanFactory(organisation=organisation)

    bodies = [technician_client.post("/generate").json() for _ in range(2)]

    assert bodies == [{"createdCount": 1}, {"createdCount": 0}]


def test_call_with_nothing_due_writes_nothing(organisation, technician_client):
    PlanFactory(organisation=organisation, start_date="2027-03-02")

    technician_client.post("/generate")

    assert OrganisationCounter.objects.get().version == 0


def test_order_and_advanced_plan_reach_an_existing_replica(organisation, technician_client):
    PlanFactory(organisation=organisation)
    cursor = technician_client.get("/sync/changes").json()["cursor"]

    technician_client.post("/generate")

    records = technician_client.get("/sync/changes", {"cursor": cursor}).json()["records"]
    assert [order["dueDate"] for order in records["orders"]] == ["2027-03-01"]
    assert [plan["nextDue"] for plan in records["plans"]] == ["2027-04-01"]


def test_numbers_continue_across_batches(organisation, technician_client, monkeypatch):
    monkeypatch.setattr(services, "BATCH_SIZE", 2)
    PlanFactory.create_batch(5, organisation=organisation)

    response = technician_client.post("/generate")

    assert (response.json(), list_numbers()) == ({"createdCount": 5}, [1, 2, 3, 4, 5])


def test_database_refuses_a_second_unfinished_order_of_a_plan(organisation):
    plan = PlanFactory(organisation=organisation)
    OrderFactory(organisation=organisation, plan=plan, status="in_progress")

    with pytest.raises(IntegrityError, match="order_one_unfinished_per_plan"):
        OrderFactory(organisation=organisation, plan=plan, status="open")


@pytest.mark.django_db(transaction=True)
def test_16_concurrent_calls_create_one_order(organisation, technician):
    PlanFactory(organisation=organisation)
    calls = [partial(UserClient(technician).post, "/generate") for _ in range(16)]

    responses = run_concurrently(calls)

    assert [response.status_code for response in responses] == [200] * 16
    assert list_numbers() == [1]


@pytest.mark.django_db(transaction=True)
def test_call_that_finds_another_running_answers_200(organisation, technician_client):
    PlanFactory(organisation=organisation)

    with try_advisory_lock(f"generate:{organisation.id}"):
        [response] = run_concurrently([partial(technician_client.post, "/generate")])

    assert (response.status_code, response.json()) == (200, {"createdCount": 0})


@pytest.mark.django_db(transaction=True)
def test_generated_and_manual_orders_share_one_number_sequence(organisation, planner):
    PlanFactory.create_batch(5, organisation=organisation)
    machine = ObjectFactory(organisation=organisation)
    body = {"objectId": machine.id, "title": "Fix leak", "dueDate": "2027-03-01"}
    calls = [partial(UserClient(planner).post, path, body) for path in ["/generate", "/orders"] * 5]

    run_concurrently(calls)

    assert list_numbers() == list(range(1, 11))
