"""Generates and verifies invitation and reset codes."""

import re
from datetime import timedelta

from django.utils import timezone
from django.utils.crypto import get_random_string, salted_hmac

from wrenchline.accounts.models import CodePurpose, OneTimeCode, User

# Without 0, O, 1, I and L, which look alike.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8
CODE_LIFETIMES: dict[str, timedelta] = {
    CodePurpose.INVITATION: timedelta(days=7),
    CodePurpose.RESET: timedelta(hours=1),
}


def generate_code() -> str:
    return get_random_string(CODE_LENGTH, CODE_ALPHABET)


def hash_code(code: str) -> str:
    """Hash with the secret key, since an unkeyed hash of so short a code could be reversed."""
    normalized_code = re.sub(r"[\s-]", "", code).upper()
    return salted_hmac("one-time-code", normalized_code, algorithm="sha256").hexdigest()


def find_code_owner(*, email: str, code: str) -> User | None:
    """Return the active user with `email` if `code` is their unexpired code."""
    matches = OneTimeCode.objects.select_related("user").filter(
        user__email=email,
        user__active=True,
        code_hash=hash_code(code),
        expires_at__gt=timezone.now(),
    )
    stored_code = matches.first()
    return stored_code.user if stored_code else None
