"""An SMTP handler that keeps messages in memory and refuses the addresses set to fail."""

import email.policy
import uuid
from dataclasses import dataclass
from datetime import datetime
from email.message import EmailMessage
from functools import cached_property
from io import BytesIO
from typing import cast

from aiosmtpd.smtp import SMTP, Envelope, Session
from pypdf import PdfReader

ALL_ADDRESSES = "*"


@dataclass(frozen=True)
class Attachment:
    file_name: str
    content_type: str
    content: bytes

    @cached_property
    def text(self) -> str:
        """The text of a PDF, or the empty string for any other content type."""
        if self.content_type != "application/pdf":
            return ""
        return "\n".join(page.extract_text() for page in PdfReader(BytesIO(self.content)).pages)


@dataclass(frozen=True)
class Message:
    id: str
    received_at: datetime
    sender: str
    recipients: list[str]
    subject: str
    text: str
    attachments: list[Attachment]


class Inbox:
    """Addresses are stored and compared in lower case."""

    def __init__(self) -> None:
        self.messages: list[Message] = []
        self.failing_addresses: set[str] = set()

    def find_messages(self, recipient: str) -> list[Message]:
        """Return the messages to `recipient`, oldest first, or all if `recipient` is empty."""
        return [
            message
            for message in self.messages
            if not recipient or recipient.lower() in message.recipients
        ]

    # aiosmtpd finds these hooks by the upper-case name of their SMTP command.
    async def handle_RCPT(  # noqa: N802
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if self.failing_addresses & {ALL_ADDRESSES, address.lower()}:
            return "550 Mailbox unavailable"
        envelope.rcpt_tos.append(address.lower())
        return "250 OK"

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        self.messages.append(_parse_message(envelope))
        return "250 OK"


def _parse_message(envelope: Envelope) -> Message:
    source = email.message_from_bytes(envelope.original_content or b"", policy=email.policy.default)
    body = source.get_body(preferencelist=["plain"])
    return Message(
        id=str(uuid.uuid4()),
        received_at=datetime.now().astimezone(),
        sender=source.get("From", ""),
        recipients=envelope.rcpt_tos,
        subject=source.get("Subject", ""),
        text=body.get_content().replace("\r\n", "\n") if body else "",
        attachments=[_parse_attachment(part) for part in source.iter_attachments()],
    )


def _parse_attachment(part: EmailMessage) -> Attachment:
    return Attachment(
        file_name=part.get_filename("attachment"),
        content_type=part.get_content_type(),
        content=cast("bytes", part.get_payload(decode=True)),
    )
