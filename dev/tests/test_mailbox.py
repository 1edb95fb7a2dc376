import smtplib
import socket
from email.message import EmailMessage

import pytest
from aiosmtpd.controller import Controller
from weasyprint import HTML

from dev.server.mailbox import views
from dev.server.mailbox.inbox import Inbox

pytestmark = pytest.mark.urls("dev.server.mailbox.views")


@pytest.fixture
def smtp_client(monkeypatch):
    monkeypatch.setattr(views, "inbox", Inbox())
    with socket.create_server(("127.0.0.1", 0)) as port_probe:
        port = port_probe.getsockname()[1]
    server = Controller(views.inbox, hostname="127.0.0.1", port=port, server_hostname="localhost")
    server.start()
    with smtplib.SMTP("127.0.0.1", port, local_hostname="localhost") as connection:
        yield connection
    server.stop()


def build_message(recipients, subject="Order #42"):
    message = EmailMessage()
    message["From"] = "wrenchline@example.com"
    message["To"] = recipients
    message["Subject"] = subject
    message.set_content("See the attachment.")
    return message


def test_messages_are_filtered_by_recipient_in_any_letter_case(client, smtp_client):
    smtp_client.send_message(build_message("Alex@example.com", subject="For Alex"))
    smtp_client.send_message(build_message("jo@example.com", subject="For Jo"))

    messages = client.get("/messages?to=ALEX@example.com").json()

    assert [message["subject"] for message in messages] == ["For Alex"]


def test_pdf_attachment_is_listed_with_its_text(client, smtp_client):
    message = build_message("alex@example.com")
    pdf = HTML(string="Order 42").write_pdf()
    message.add_attachment(pdf, "application", "pdf", filename="order-42.pdf")
    smtp_client.send_message(message)

    [received_message] = client.get("/messages").json()

    assert received_message["attachments"] == [{"fileName": "order-42.pdf", "text": "Order 42"}]


def test_only_the_failing_address_is_refused(client, smtp_client):
    client.put("/failing/jo@example.com")

    refusals = smtp_client.send_message(build_message("alex@example.com, jo@example.com"))

    assert refusals == {"jo@example.com": (550, b"Mailbox unavailable")}


def test_wildcard_refuses_every_address(client, smtp_client):
    client.put("/failing/*")

    with pytest.raises(smtplib.SMTPRecipientsRefused):
        smtp_client.send_message(build_message("alex@example.com, jo@example.com"))


def test_address_is_accepted_after_its_failure_is_deleted(client, smtp_client):
    client.put("/failing/jo@example.com")
    client.delete("/failing/jo@example.com")

    refusals = smtp_client.send_message(build_message("jo@example.com"))

    assert refusals == {}
