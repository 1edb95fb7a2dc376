"""Sends the pending invitation and reset mails."""

import logging
from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from wrenchline.accounts.code_generation import CODE_LIFETIMES, generate_code, hash_code
from wrenchline.accounts.mail import send_code_mail
from wrenchline.accounts.models import OneTimeCode
from wrenchline.core.locks import try_advisory_lock

logger = logging.getLogger(__name__)

MAX_PENDING_AGE = timedelta(days=7)
MIN_PERMANENT_SMTP_STATUS = 500


@shared_task
def send_pending_codes() -> None:
    """Runs after each request for a code, and on a schedule to retry after an outage."""
    pending_codes = OneTimeCode.objects.filter(
        sent_at=None, requested_at__gt=timezone.now() - MAX_PENDING_AGE
    )
    try:
        for code_id in pending_codes.order_by("requested_at").values_list("id", flat=True):
            with try_advisory_lock(f"one-time-code:{code_id}") as is_acquired:
                if is_acquired:
                    _send_code(code_id)
    except OSError as error:
        logger.warning("SMTP server unavailable, so codes stay pending: %r", error)


def _send_code(code_id: UUID) -> None:
    # This matches no row once another worker has sent the code or a resend has replaced it.
    pending_row = OneTimeCode.objects.filter(id=code_id, sent_at=None)
    stored_code = pending_row.select_related("user__organisation").first()
    if stored_code is None:
        return
    code = generate_code()
    # The hash commits before the mail leaves, so the code is valid when it arrives.
    expires_at = timezone.now() + CODE_LIFETIMES[stored_code.purpose]
    pending_row.update(code_hash=hash_code(code), expires_at=expires_at)
    try:
        send_code_mail(user=stored_code.user, purpose=stored_code.purpose, code=code)
    except SMTPRecipientsRefused as error:
        [(smtp_status, _)] = error.recipients.values()
        _handle_refusal(stored_code, smtp_status)
    except SMTPDataError as error:
        _handle_refusal(stored_code, error.smtp_code)
    except ValueError as error:
        # `EmailValidator` admits some addresses that cannot be encoded for SMTP.
        logger.warning("Cannot encode the mail with the %s: %s", stored_code, error)
        stored_code.delete()
    else:
        pending_row.update(sent_at=timezone.now())


def _handle_refusal(stored_code: OneTimeCode, smtp_status: int) -> None:
    # The server's reply text is not logged, because it can quote the message.
    logger.warning("SMTP server refused the %s with status %s", stored_code, smtp_status)
    if smtp_status >= MIN_PERMANENT_SMTP_STATUS:
        stored_code.delete()
