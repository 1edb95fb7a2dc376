"""Sends the PDF of an order whose e-mail is pending or being retried, and stores the outcome."""

import logging
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from smtplib import SMTPAuthenticationError, SMTPRecipientsRefused, SMTPResponseException
from typing import Any
from uuid import UUID

from django.core.mail import EmailMultiAlternatives, get_connection
from django.db.models import Q, QuerySet
from django.template.loader import render_to_string
from django.utils import timezone

from wrenchline.accounts.tasks import MIN_PERMANENT_SMTP_STATUS
from wrenchline.core.downloads import PDF_MEDIA_TYPE
from wrenchline.core.locks import try_advisory_lock
from wrenchline.core.transactions import begin_write
from wrenchline.delivery.order_pdfs import render_orders
from wrenchline.objects.tree import get_location_paths
from wrenchline.orders.models import EmailStatus, WorkOrder

logger = logging.getLogger(__name__)

RETRY_HOURS = 24


@dataclass
class SendResult:
    recipient_count: int = 0
    accepted_count: int = 0
    refused_addresses: list[str] = field(default_factory=list)
    abort_reason: str = ""
    retry_until: datetime | None = None

    def describe_failure(self) -> str:
        """Return sentences for the app's users, or "" if every recipient was accepted."""
        sentences = []
        if self.refused_addresses:
            sentences.append(f"The mail server refused {', '.join(self.refused_addresses)}.")
        if self.abort_reason:
            sentences.append(self.abort_reason)
        if self.retry_until:
            sentences.append(f"Wrenchline keeps trying for {RETRY_HOURS} hours.")
        if 0 < self.accepted_count < self.recipient_count:
            sentences.append(
                f"The PDF was sent to {self.accepted_count} of {self.recipient_count} recipients."
            )
        return " ".join(sentences)


def select_orders_to_send() -> QuerySet[WorkOrder]:
    return WorkOrder.objects.filter(
        Q(email_status=EmailStatus.PENDING) | Q(email_retry_until__isnull=False)
    )


def send_pending_email(order_id: UUID) -> None:
    """Do nothing if the order has no e-mail to send, or if another worker is sending it."""
    with try_advisory_lock(f"send-order:{order_id}") as is_acquired:
        if not is_acquired:
            return
        orders = select_orders_to_send().filter(id=order_id)
        if order := orders.select_related("organisation", "recipient_group").first():
            _store_result(order, _send_messages(order))


def _send_messages(order: WorkOrder) -> SendResult:
    if order.recipient_group is None:
        return SendResult(abort_reason="The recipient group was deleted. Choose another one.")
    addresses = order.recipient_group.emails
    result = SendResult(recipient_count=len(addresses))
    is_connected = False
    try:
        with get_connection() as connection:
            is_connected = True
            # Rendering follows connecting, so that a retry during an outage renders no PDF.
            message = _build_message(order)
            # Django reports a refused recipient only if the message has no other recipient.
            for address in addresses:
                message.to = [address]
                try:
                    connection.send_messages([message])
                    result.accepted_count += 1
                except SMTPRecipientsRefused:
                    result.refused_addresses.append(address)
    except Exception as error:
        # Any failure must end the pending state, or the order would be retried without end.
        logger.exception("Sending failed for order_id=%s", order.id)
        if result.accepted_count < result.recipient_count:
            result.abort_reason = _describe_error(error)
        # A retry goes to the whole group, so after a partial send it would repeat a message.
        if result.accepted_count == 0 and _is_retryable(error, is_connected=is_connected):
            result.retry_until = _get_retry_deadline(order)
    return result


def _is_retryable(error: Exception, *, is_connected: bool) -> bool:
    if isinstance(error, SMTPResponseException):
        return error.smtp_code < MIN_PERMANENT_SMTP_STATUS
    # If an open connection breaks, the mail server may have taken the message.
    return isinstance(error, OSError) and not is_connected


def _get_retry_deadline(order: WorkOrder) -> datetime | None:
    """Return the end of the retry period that the first failure opens, or None after it."""
    now = timezone.now()
    deadline = order.email_retry_until or now + timedelta(hours=RETRY_HOURS)
    return deadline if now < deadline else None


def _build_message(order: WorkOrder) -> EmailMultiAlternatives:
    context = {"order": order, "location": get_location_paths([order.object_id])[order.object_id]}
    subject = f"Work order #{order.number}: {order.title} ({order.object.code})"
    message = EmailMultiAlternatives(
        subject=" ".join(subject.split()),
        body=render_to_string("delivery/email.txt", context),
        headers={"Auto-Submitted": "auto-generated"},
    )
    message.attach_alternative(render_to_string("delivery/email.html", context), "text/html")
    content = render_orders(order.organisation, [order.id])
    message.attach(f"work-order-{order.number}.pdf", content, PDF_MEDIA_TYPE)
    return message


def _describe_error(error: Exception) -> str:
    if isinstance(error, SMTPAuthenticationError):
        return "The mail server did not accept Wrenchline's sign-in. Tell your administrator."
    if isinstance(error, SMTPResponseException):
        return "The mail server did not accept the e-mail."
    if isinstance(error, OSError):
        return "The mail server could not be reached."
    return "The e-mail could not be created. Tell your administrator."


def _store_result(order: WorkOrder, result: SendResult) -> None:
    email_error = result.describe_failure()
    changes: dict[str, Any] = {
        "email_status": EmailStatus.FAILED if email_error else EmailStatus.SENT,
        "email_error": email_error,
        "email_retry_until": result.retry_until,
    }
    # A retry that fails in the same way must not make every phone pull the order again.
    if all(getattr(order, name) == value for name, value in changes.items()):
        return
    with begin_write(order.organisation, user_id=None) as write:
        if result.accepted_count:
            changes["pdf_sent_at"] = write.now
        # If a user chose another group meanwhile, the order stays pending for that group.
        orders = WorkOrder.objects.filter(id=order.id, recipient_group=order.recipient_group)
        write.update_records(orders, **changes)
