from datetime import UTC, datetime
from unittest.mock import patch

import pytest
import time_machine

from tests.factories import RecipientGroupFactory
from tests.pdfs import extract_text
from wrenchline.delivery.emails import send_pending_email
from wrenchline.delivery.tasks import send_order_emails
from wrenchline.orders.models import WorkOrder

NOW = datetime(2027, 3, 1, 6, 0, tzinfo=UTC)
RENDER_FUNCTION_PATH = "wrenchline.delivery.emails.render_orders"

pytestmark = pytest.mark.usefixtures("smtp_server")


def send_and_reload(order):
    send_pending_email(order.id)
    return WorkOrder.objects.get(id=order.id)


def test_each_address_of_the_group_receives_one_message(create_order, smtp_server):
    send_and_reload(create_order())

    assert smtp_server.recipients == ["first@example.com", "second@example.com"]


def test_message_carries_the_pdf_of_the_order(create_order, smtp_server):
    send_and_reload(create_order(number=1042))

    [attachment] = smtp_server.messages[1].iter_attachments()
    assert attachment.get_filename() == "work-order-1042.pdf"
    assert "Work order #1042" in extract_text(attachment.get_content())


@pytest.mark.parametrize(
    ("subtype", "expected"), [("plain", "Насос <b>x</b>"), ("html", "Насос &lt;b&gt;x&lt;/b&gt;")]
)
def test_title_stays_text_in_the_body(create_order, smtp_server, subtype, expected):
    send_and_reload(create_order(title="Насос <b>x</b>"))

    assert expected in smtp_server.messages[0].get_body([subtype]).get_content()


@pytest.mark.parametrize("line_break", ["\n", "\r\n", "\x1c", "\u2028"])
def test_line_break_in_the_title_adds_no_header(create_order, smtp_server, line_break):
    title = f"Check{line_break}Bcc: other@example.com"

    send_and_reload(create_order(number=7, title=title, object__code="M1"))

    message = smtp_server.messages[0]
    assert message["Subject"] == "Work order #7: Check Bcc: other@example.com (M1)"
    assert message["Bcc"] is None


@time_machine.travel(NOW, tick=False)
def test_success_sets_the_status_and_send_time(create_order):
    order = send_and_reload(create_order())

    assert (order.email_status, order.pdf_sent_at, order.email_error) == ("sent", NOW, "")


def test_outcome_reaches_phones_with_the_next_pull(create_order, technician_client):
    order = create_order()
    cursor = technician_client.get("/sync/changes").json()["cursor"]

    send_pending_email(order.id)

    page = technician_client.get("/sync/changes", {"cursor": cursor}).json()
    assert [order["emailStatus"] for order in page["records"]["orders"]] == ["sent"]


@pytest.mark.parametrize("email_status", ["none", "sent", "failed"])
def test_order_that_is_not_pending_is_not_sent(create_order, smtp_server, email_status):
    send_and_reload(create_order(email_status=email_status))

    assert smtp_server.recipients == []


def test_refused_recipient_is_named(create_order, smtp_server):
    smtp_server.refused_addresses = ["first@example.com"]

    order = send_and_reload(create_order())

    assert (order.email_status, order.email_error) == (
        "failed",
        "The mail server refused first@example.com. The PDF was sent to 1 of 2 recipients.",
    )


def test_refused_recipient_does_not_stop_the_others(create_order, smtp_server):
    smtp_server.refused_addresses = ["first@example.com"]

    send_and_reload(create_order())

    assert smtp_server.recipients == ["second@example.com"]


@time_machine.travel(NOW, tick=False)
def test_send_time_is_set_if_one_recipient_was_accepted(create_order, smtp_server):
    smtp_server.refused_addresses = ["first@example.com"]

    assert send_and_reload(create_order()).pdf_sent_at == NOW


def test_send_time_stays_empty_if_all_recipients_are_refused(create_order, smtp_server):
    smtp_server.refused_addresses = ["first@example.com", "second@example.com"]

    order = send_and_reload(create_order())

    assert (order.pdf_sent_at, order.email_error) == (
        None,
        "The mail server refused first@example.com, second@example.com.",
    )


def test_refused_message_fails_the_order(create_order, smtp_server):
    smtp_server.refuses_messages = True

    order = send_and_reload(create_order())

    assert order.email_status == "failed"
    assert order.email_error == "The mail server did not accept the e-mail."


def test_unavailable_mail_server_fails_the_order(create_order, settings, unavailable_port):
    settings.EMAIL_PORT = unavailable_port
    settings.EMAIL_TIMEOUT = 0.1

    order = send_and_reload(create_order())

    assert order.email_status == "failed"
    assert order.email_error == (
        "The mail server could not be reached. Wrenchline keeps trying for 24 hours."
    )


def test_deleted_group_fails_the_order(create_order, recipient_group, admin_client):
    pending_order = create_order()
    admin_client.delete(f"/recipients/{recipient_group.id}")

    order = send_and_reload(pending_order)

    assert order.email_status == "failed"
    assert order.email_error == "The recipient group was deleted. Choose another one."


def test_rendering_error_fails_only_its_own_order(create_order):
    orders = [create_order(number=1), create_order(number=2)]

    with patch(RENDER_FUNCTION_PATH, side_effect=[RuntimeError, b"%PDF-"]):
        send_order_emails([order.id for order in orders])

    statuses = WorkOrder.objects.order_by("number").values_list("email_status", flat=True)
    assert list(statuses) == ["failed", "sent"]


def test_order_stays_pending_for_a_group_chosen_during_the_send(
    organisation, create_order, technician_client
):
    order = create_order()
    other_group = RecipientGroupFactory(organisation=organisation)

    def choose_other_group(*args):
        technician_client.post(f"/orders/{order.id}/send", {"recipientGroupId": other_group.id})
        return b"%PDF-"

    with patch(RENDER_FUNCTION_PATH, choose_other_group):
        assert send_and_reload(order).email_status == "pending"
