"""The scheduled job retries a temporary failure for 24 hours."""

from smtplib import SMTPDataError
from unittest.mock import patch

import pytest
import time_machine
from django.test import override_settings

from wrenchline.delivery.tasks import send_all_pending_emails
from wrenchline.orders.models import WorkOrder

BOTH_ADDRESSES = ["first@example.com", "second@example.com"]

pytestmark = pytest.mark.usefixtures("smtp_server", "order")


@pytest.fixture
def order(create_order):
    return create_order()


@pytest.fixture
def run_job_in_outage(unavailable_port):
    def run_job_in_outage(instant="2027-03-01T06:00Z"):
        with (
            time_machine.travel(instant),
            override_settings(EMAIL_PORT=unavailable_port, EMAIL_TIMEOUT=0.1),
        ):
            send_all_pending_emails()
        return WorkOrder.objects.get()

    return run_job_in_outage


def test_order_is_sent_once_after_the_mail_server_returns(run_job_in_outage, smtp_server):
    run_job_in_outage("2027-03-01T06:00Z")
    run_job_in_outage("2027-03-02T05:59Z")

    send_all_pending_emails()
    send_all_pending_emails()

    assert smtp_server.recipients == BOTH_ADDRESSES
    assert WorkOrder.objects.get().email_status == "sent"


def test_retries_end_after_24_hours(run_job_in_outage, smtp_server):
    run_job_in_outage("2027-03-01T06:00Z")
    run_job_in_outage("2027-03-02T06:01Z")

    send_all_pending_emails()

    assert smtp_server.recipients == []
    assert WorkOrder.objects.get().email_error == "The mail server could not be reached."


def test_manual_retry_opens_a_new_period(run_job_in_outage, order, technician_client, smtp_server):
    run_job_in_outage("2027-03-01T06:00Z")
    technician_client.post(f"/orders/{order.id}/send")
    run_job_in_outage("2027-03-02T06:01Z")

    send_all_pending_emails()

    assert smtp_server.recipients == BOTH_ADDRESSES


def test_repeated_failure_keeps_the_order_version(run_job_in_outage):
    expected_version = run_job_in_outage().version

    assert run_job_in_outage().version == expected_version


def test_refused_recipient_is_not_retried(smtp_server):
    with patch.object(smtp_server, "refused_addresses", BOTH_ADDRESSES):
        send_all_pending_emails()

    send_all_pending_emails()

    assert smtp_server.recipients == []


@pytest.mark.parametrize(
    ("reply", "expected"), [("451 Try again later", BOTH_ADDRESSES), ("554 Refused", [])]
)
def test_refused_message_is_retried_only_for_a_temporary_status(smtp_server, reply, expected):
    with patch.multiple(smtp_server, refuses_messages=True, message_refusal_reply=reply):
        send_all_pending_emails()

    send_all_pending_emails()

    assert smtp_server.recipients == expected


def test_partly_sent_order_is_not_retried(smtp_server):
    with patch("smtplib.SMTP.sendmail", side_effect=[{}, SMTPDataError(451, b"Try again later")]):
        send_all_pending_emails()

    send_all_pending_emails()

    assert smtp_server.recipients == []


def test_message_without_a_reply_is_not_retried(smtp_server):
    with patch("smtplib.SMTP.sendmail", side_effect=TimeoutError):
        send_all_pending_emails()

    send_all_pending_emails()

    assert smtp_server.recipients == []
