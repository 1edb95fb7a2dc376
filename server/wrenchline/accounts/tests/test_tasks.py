import re

import pytest
import time_machine

from tests.clients import run_concurrently
from tests.factories import UserFactory
from wrenchline.accounts.models import OneTimeCode
from wrenchline.accounts.tasks import send_pending_codes
from wrenchline.accounts.tests.codes import (
    confirm_code,
    extract_code,
    request_reset,
    request_reset_code,
)

pytestmark = pytest.mark.django_db


def request_resets(*emails):
    for email in emails:
        request_reset(UserFactory(email=email).email)


def test_code_has_eight_unambiguous_characters(technician):
    assert re.fullmatch("[2-9A-HJKMNP-Z]{8}", request_reset_code(technician))


def test_code_is_not_stored_in_clear(technician):
    code = request_reset_code(technician)

    assert code not in str(OneTimeCode.objects.values().get())


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("path", ["/users/invite", "/auth/reset-request"])
def test_request_publishes_the_task_without_arguments(admin_client, task_queue, path):
    admin_client.post(path, {"email": "jo@example.com", "role": "planner"})

    message = task_queue.get(no_ack=True)
    assert message.headers["task"] == "wrenchline.accounts.tasks.send_pending_codes"
    assert message.payload[:2] == [[], {}]


def test_sent_code_is_not_sent_again(technician, mailoutbox):
    request_reset_code(technician)

    send_pending_codes()

    assert len(mailoutbox) == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_each_code_once(smtp_server):
    request_resets("a@example.com", "b@example.com", "c@example.com")

    run_concurrently([send_pending_codes] * 4)

    assert sorted(smtp_server.recipients) == ["a@example.com", "b@example.com", "c@example.com"]


@pytest.mark.django_db(transaction=True)
def test_invitation_is_sent_after_a_broker_outage(admin_client, redis_outage, mailoutbox):
    admin_client.post("/users/invite", {"email": "jo@example.com", "role": "planner"})

    send_pending_codes()

    assert [message.to for message in mailoutbox] == [["jo@example.com"]]


def test_code_works_after_an_smtp_outage_longer_than_its_lifetime(
    settings, smtp_server, unavailable_port
):
    working_port = settings.EMAIL_PORT
    settings.EMAIL_PORT, settings.EMAIL_TIMEOUT = unavailable_port, 0.1
    with time_machine.travel("2027-03-01T08:00Z"):
        request_resets("a@example.com")
        send_pending_codes()
    settings.EMAIL_PORT, settings.EMAIL_TIMEOUT = working_port, 20

    with time_machine.travel("2027-03-01T12:00Z"):
        send_pending_codes()

        code = extract_code(smtp_server.messages[0].get_body(["plain"]).get_content())
        assert confirm_code("a@example.com", code).status_code == 200


def test_request_older_than_seven_days_is_not_sent(mailoutbox):
    with time_machine.travel("2027-03-01T08:00Z"):
        request_resets("a@example.com")

    with time_machine.travel("2027-03-08T08:01Z"):
        send_pending_codes()

    assert mailoutbox == []


def test_refused_recipient_does_not_block_later_mails(smtp_server):
    smtp_server.refused_addresses = ["a@example.com"]
    request_resets("a@example.com", "b@example.com")

    send_pending_codes()

    assert smtp_server.recipients == ["b@example.com"]


def test_address_that_cannot_be_encoded_does_not_block_later_mails(smtp_server):
    request_resets(f"a@{'ü' * 63}.example", "b@example.com")

    send_pending_codes()

    assert smtp_server.recipients == ["b@example.com"]


@pytest.mark.parametrize(
    ("first_reply", "expected_recipients"),
    [("450 Try later", ["a@example.com"]), ("550 No such user", [])],
)
def test_only_a_temporary_refusal_is_retried(smtp_server, first_reply, expected_recipients):
    smtp_server.refused_addresses = ["a@example.com"]
    smtp_server.address_refusal_reply = first_reply
    request_resets("a@example.com")
    send_pending_codes()
    smtp_server.refused_addresses = []

    send_pending_codes()

    assert smtp_server.recipients == expected_recipients


def test_code_quoted_in_a_refusal_is_not_logged(smtp_server, caplog, monkeypatch):
    monkeypatch.setattr("wrenchline.accounts.tasks.generate_code", lambda: "ABCD2345")
    smtp_server.refuses_messages = True
    smtp_server.message_refusal_reply = "554 Rejected text: ABCD2345"
    request_resets("a@example.com")

    send_pending_codes()

    assert "status 554" in caplog.text
    assert "ABCD2345" not in caplog.text
