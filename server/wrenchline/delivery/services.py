from collections.abc import Sequence
from uuid import UUID

from rest_framework.exceptions import ValidationError

from wrenchline.core.broker import publish_task
from wrenchline.core.errors import RuleViolationError
from wrenchline.core.models import Organisation
from wrenchline.core.transactions import WriteTransaction
from wrenchline.delivery.order_pdfs import render_orders
from wrenchline.delivery.tasks import send_order_emails
from wrenchline.documents.field_work import MAX_ROW_COUNT, count_order_rows
from wrenchline.orders.models import EmailStatus, WorkOrder
from wrenchline.presets.models import RecipientGroup


def request_email(
    write: WriteTransaction,
    *,
    order: WorkOrder,
    recipient_group: RecipientGroup | None = None,
    confirm_resend: bool = False,
) -> None:
    """Make `order` pending for `recipient_group`, which defaults to the order's own group."""
    recipient_group = recipient_group or order.recipient_group
    if recipient_group is None:
        raise ValidationError({"recipientGroupId": "Choose who receives the e-mail."})
    if order.pdf_sent_at and not confirm_resend:
        raise RuleViolationError(
            f"Order #{order.number} was already sent. Send it again?", "resend_needs_confirmation"
        )
    write.update_record(
        order,
        recipient_group=recipient_group,
        email_status=EmailStatus.PENDING,
        email_error="",
        email_retry_until=None,
    )
    publish_task(send_order_emails, [order.id])


def dispatch_pending_emails(organisation: Organisation) -> None:
    orders = WorkOrder.objects.filter(organisation=organisation, email_status=EmailStatus.PENDING)
    if order_ids := list(orders.order_by("number").values_list("id", flat=True)):
        publish_task(send_order_emails, order_ids)


def render_print_job(organisation: Organisation, *, order_ids: Sequence[UUID]) -> bytes:
    if count_order_rows(WorkOrder.objects.filter(id__in=order_ids)) > MAX_ROW_COUNT:
        raise RuleViolationError(
            f"Together these orders have more than {MAX_ROW_COUNT:,} lines."
            " Print fewer orders at once.",
            "print_job_too_large",
        )
    return render_orders(organisation, order_ids)


def mark_printed(write: WriteTransaction, *, order_ids: Sequence[UUID]) -> None:
    write.update_records(WorkOrder.objects.filter(id__in=order_ids, to_print=True), to_print=False)
