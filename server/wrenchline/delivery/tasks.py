from uuid import UUID

from celery import shared_task

from wrenchline.core.locks import try_advisory_lock
from wrenchline.delivery.emails import select_orders_to_send, send_pending_email


@shared_task
def send_order_emails(order_ids: list[UUID]) -> None:
    for order_id in order_ids:
        send_pending_email(order_id)


@shared_task
def send_all_pending_emails() -> None:
    """Send the e-mails whose task was lost, such as in a broker outage, and those to retry."""
    # Without the lock, a long backlog would occupy one more worker process every minute.
    with try_advisory_lock("send-all-pending-emails") as is_acquired:
        if is_acquired:
            orders = select_orders_to_send()
            send_order_emails(list(orders.order_by("created_at").values_list("id", flat=True)))
