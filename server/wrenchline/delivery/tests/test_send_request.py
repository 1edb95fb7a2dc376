from datetime import UTC, datetime

from tests.factories import RecipientGroupFactory

SENT_AT = datetime(2027, 3, 1, 6, 0, tzinfo=UTC)


def request_send(client, order, **body):
    return client.post(f"/orders/{order.id}/send", body)


def test_retry_makes_a_failed_order_pending_and_clears_its_error(create_order, technician_client):
    order = create_order(email_status="failed", email_error="The mail server refused it.")

    record = request_send(technician_client, order).json()

    assert (record["emailStatus"], record["emailError"]) == ("pending", "")


def test_request_needs_no_body(create_order, technician_client):
    order = create_order(email_status="none")

    assert technician_client.post(f"/orders/{order.id}/send").json()["emailStatus"] == "pending"


def test_done_order_can_be_sent(create_order, technician_client):
    order = create_order(status="done", email_status="none")

    assert request_send(technician_client, order).json()["emailStatus"] == "pending"


def test_order_without_a_group_asks_for_one(create_order, technician_client):
    order = create_order(recipient_group=None, email_status="none")

    response = request_send(technician_client, order)

    assert response.json()["fields"] == {"recipientGroupId": ["Choose who receives the e-mail."]}


def test_chosen_group_is_stored_on_the_order(organisation, create_order, technician_client):
    other_group = RecipientGroupFactory(organisation=organisation)

    response = request_send(technician_client, create_order(), recipientGroupId=other_group.id)

    assert response.json()["recipientGroupId"] == str(other_group.id)


def test_resend_is_refused_without_confirmation(create_order, technician_client):
    order = create_order(email_status="sent", pdf_sent_at=SENT_AT)

    response = request_send(technician_client, order)

    assert (response.status_code, response.json()["code"]) == (422, "resend_needs_confirmation")


def test_confirmed_resend_is_pending_and_keeps_the_last_send_time(create_order, technician_client):
    order = create_order(email_status="sent", pdf_sent_at=SENT_AT)

    record = request_send(technician_client, order, confirmResend=True).json()

    assert (record["emailStatus"], record["pdfSentAt"]) == ("pending", "2027-03-01T06:00:00Z")
