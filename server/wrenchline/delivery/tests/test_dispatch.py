"""The path from a request, through Redis and the tasks, to the mail server."""

from functools import partial

import pytest
import time_machine
from django.test import override_settings
from rest_framework.test import APIClient

from config import celery_app
from tests.clients import run_concurrently
from tests.factories import PASSWORD, PlanFactory
from wrenchline.delivery.tasks import send_all_pending_emails, send_order_emails

BOTH_ADDRESSES = ["first@example.com", "second@example.com"]

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(autouse=True)
def travel_to_due_date():
    with time_machine.travel("2027-03-01T06:00Z"):
        yield


@pytest.fixture
def create_plan(organisation, recipient_group):
    return partial(PlanFactory, organisation=organisation, recipient_group=recipient_group)


def run_queued_tasks(task_queue):
    while message := task_queue.get(no_ack=True):
        args, _, _ = message.payload
        celery_app.tasks[message.headers["task"]](*args)


@pytest.mark.parametrize(
    ("output", "expected"),
    [("email", BOTH_ADDRESSES), ("both", BOTH_ADDRESSES), ("print", []), ("none", [])],
)
def test_generation_sends_if_the_output_includes_email(
    create_plan, technician_client, task_queue, smtp_server, output, expected
):
    create_plan(output=output)

    technician_client.post("/generate")

    run_queued_tasks(task_queue)
    assert smtp_server.recipients == expected


def test_repeated_request_for_a_pending_order_sends_once(
    create_order, technician_client, task_queue, smtp_server
):
    order = create_order(email_status="failed")

    for _ in range(2):
        technician_client.post(f"/orders/{order.id}/send")

    run_queued_tasks(task_queue)
    assert smtp_server.recipients == BOTH_ADDRESSES


def test_concurrent_workers_send_an_order_once(create_order, smtp_server):
    send_order = partial(send_order_emails, [create_order().id])

    run_concurrently([send_order, send_order, send_all_pending_emails, send_all_pending_emails])

    assert smtp_server.recipients == BOTH_ADDRESSES


def test_scheduler_picks_up_pending_emails_every_minute(settings):
    entry = settings.CELERY_BEAT_SCHEDULE["send-pending-order-emails"]

    assert (entry["task"], len(entry["schedule"].minute)) == (send_all_pending_emails.name, 60)


def test_sign_in_and_generation_succeed_with_redis_and_smtp_unreachable(
    create_plan, technician, smtp_server, redis_outage, unavailable_port, settings
):
    create_plan(output="email")
    settings.EMAIL_PORT = unavailable_port
    client = APIClient()

    tokens = client.post("/auth/login", {"email": technician.email, "password": PASSWORD}).json()
    response = client.post("/generate", headers={"Authorization": f"Bearer {tokens['access']}"})

    assert response.json() == {"createdCount": 1}


def test_order_generated_in_an_outage_is_sent_by_the_next_scheduled_task(
    create_plan, technician_client, smtp_server, redis_outage, unavailable_port
):
    create_plan(output="email")
    with override_settings(EMAIL_PORT=unavailable_port):
        technician_client.post("/generate")

    send_all_pending_emails()

    assert smtp_server.recipients == BOTH_ADDRESSES
