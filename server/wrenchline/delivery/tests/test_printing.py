import re
import uuid

from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.factories import AttachmentFactory, EventFactory, OrderFactory, ResourceFactory
from tests.pdfs import extract_page_texts
from wrenchline.documents.tests.factories import StepFactory
from wrenchline.orders.models import WorkOrder


def build_body(orders):
    return {"orderIds": [order.id for order in orders]}


def test_print_job_has_a_page_for_each_order_in_the_requested_sequence(
    organisation, technician_client
):
    orders = [OrderFactory(organisation=organisation, number=number) for number in (7, 8, 9)]

    response = technician_client.post("/orders/print", build_body([orders[2], orders[0]]))

    page_texts = extract_page_texts(response.content)
    assert [re.search(r"#(\d+)", text)[1] for text in page_texts] == ["9", "7"]


def test_print_job_leaves_the_order_waiting(organisation, technician_client):
    order = OrderFactory(organisation=organisation, to_print=True)

    technician_client.post("/orders/print", build_body([order]))

    assert WorkOrder.objects.get().to_print is True


def test_query_count_is_independent_of_order_count(
    organisation, technician_client, django_assert_num_queries
):
    orders = OrderFactory.create_batch(3, organisation=organisation)
    for order in orders:
        for child_factory in (ResourceFactory, EventFactory, AttachmentFactory):
            child_factory(organisation=organisation, work_order=order)
    with CaptureQueriesContext(connection) as single_order_queries:
        technician_client.post("/orders/print", build_body(orders[:1]))
    expected_count = len(single_order_queries)

    with django_assert_num_queries(expected_count):
        technician_client.post("/orders/print", build_body(orders))


def test_more_than_100_orders_are_refused(technician_client):
    response = technician_client.post("/orders/print", {"orderIds": [uuid.uuid4()] * 101})

    assert response.json()["fields"] == {
        "orderIds": ["You can print up to 100 orders at once. Choose fewer orders."]
    }


def test_orders_with_more_than_3000_lines_are_refused(organisation, technician_client):
    steps = StepFactory.build_batch(200)
    orders = OrderFactory.create_batch(15, organisation=organisation, step_results=steps)

    response = technician_client.post("/orders/print", build_body(orders))

    assert (response.status_code, response.json()["code"]) == (422, "print_job_too_large")


def test_mark_printed_clears_only_the_listed_orders(organisation, technician_client):
    printed_order, waiting_order = OrderFactory.create_batch(
        2, organisation=organisation, to_print=True
    )

    response = technician_client.post("/orders/mark-printed", build_body([printed_order]))

    assert response.status_code == 204
    assert list(WorkOrder.objects.filter(to_print=True)) == [waiting_order]


def test_mark_printed_reaches_another_device(organisation, technician_client, planner_client):
    order = OrderFactory(organisation=organisation, to_print=True)
    cursor = planner_client.get("/sync/changes").json()["cursor"]

    technician_client.post("/orders/mark-printed", build_body([order]))

    page = planner_client.get("/sync/changes", {"cursor": cursor}).json()
    assert [order["toPrint"] for order in page["records"]["orders"]] == [False]
