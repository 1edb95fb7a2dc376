"""Requests and revokes invitation and reset codes."""

from datetime import timedelta

from django.db import transaction

from wrenchline.accounts.models import CodePurpose, OneTimeCode, User
from wrenchline.core.throttling import RateLimit

# The subject is the e-mail address. Invitations and reset requests share the count.
CODE_REQUEST_LIMIT = RateLimit("code-request", max_count=5, window=timedelta(hours=1))


@transaction.atomic
def replace_code(user: User, purpose: CodePurpose) -> None:
    """Revoke the code of `user`, and leave a pending one for `send_pending_codes`."""
    revoke_code(user)
    # A conflict is the pending code of a concurrent request, which serves this request too.
    OneTimeCode.objects.bulk_create(
        [OneTimeCode(user=user, purpose=purpose)], ignore_conflicts=True
    )


def revoke_code(user: User) -> None:
    OneTimeCode.objects.filter(user=user).delete()
