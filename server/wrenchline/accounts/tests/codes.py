"""Reads a code from the mail and confirms it, as its recipient does."""

import re

from django.core import mail
from rest_framework.test import APIClient

from wrenchline.accounts.tasks import send_pending_codes

NEW_PASSWORD = "brand-new-spanner"


def extract_code(mail_text):
    return re.search(r"code: (\w+)", mail_text)[1]


def receive_code():
    """Run the mail task and return the code in the latest mail."""
    send_pending_codes()
    return extract_code(mail.outbox[-1].body)


def request_reset(email):
    return APIClient().post("/auth/reset-request", {"email": email})


def request_reset_code(user):
    request_reset(user.email)
    return receive_code()


def confirm_code(email, code, **fields):
    body = {"email": email, "code": code, "password": NEW_PASSWORD, **fields}
    return APIClient().post("/auth/reset-confirm", body)
