"""A loopback SMTP server that Django's mail backend sends to."""

import email.policy
import socket

import pytest
from aiosmtpd.controller import Controller


class SmtpRecorder:
    """Keeps each accepted message, and refuses what a test tells it to."""

    def __init__(self):
        self.refused_addresses = []
        self.refuses_messages = False
        self.address_refusal_reply = "550 Mailbox unavailable"
        self.message_refusal_reply = "554 Transaction failed"
        self.recipients = []
        self.messages = []

    # aiosmtpd finds these hooks by the upper-case name of their SMTP command.
    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address in self.refused_addresses:
            return self.address_refusal_reply
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.refuses_messages:
            return self.message_refusal_reply
        self.recipients += envelope.rcpt_tos
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.messages.append(message)
        return "250 OK"


@pytest.fixture
def smtp_server(settings):
    with socket.create_server(("127.0.0.1", 0)) as probe_socket:
        settings.EMAIL_HOST, settings.EMAIL_PORT = probe_socket.getsockname()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    controller = Controller(SmtpRecorder(), settings.EMAIL_HOST, settings.EMAIL_PORT)
    controller.start()
    yield controller.handler
    controller.stop()
