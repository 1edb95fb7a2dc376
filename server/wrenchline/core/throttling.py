"""Rate limits. They count in PostgreSQL, so they hold across processes and without Redis."""

import math
from dataclasses import dataclass
from datetime import timedelta

from django.db import connection
from django.template.defaultfilters import pluralize
from django.utils.crypto import salted_hmac
from rest_framework import status
from rest_framework.exceptions import APIException

from wrenchline.core.models import RateCounter

# One statement, so that concurrent attempts all count. The database clock is the one that all
# API hosts share.
_INCREMENT_SQL = """
    INSERT INTO core_ratecounter AS stored (key, attempt_count, expires_at)
    VALUES (%s, 1, now() + make_interval(secs => %s))
    ON CONFLICT (key) DO UPDATE SET
        attempt_count =
            CASE WHEN stored.expires_at > now() THEN stored.attempt_count + 1 ELSE 1 END,
        expires_at =
            CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE excluded.expires_at END
    RETURNING attempt_count, expires_at - now()
"""


class RateLimitError(APIException):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    default_code = "throttled"

    def __init__(self, remaining_time: timedelta) -> None:
        # `handle_exception` sends `wait` as the Retry-After header.
        self.wait = math.ceil(remaining_time.total_seconds())
        minutes = math.ceil(self.wait / 60)
        super().__init__(f"Too many attempts. Try again in {minutes} minute{pluralize(minutes)}.")


@dataclass(frozen=True)
class RateLimit:
    """Allows each subject `max_count` attempts in the `window` that its first attempt opens."""

    name: str
    max_count: int
    window: timedelta

    def count_attempt(self, subject: str) -> None:
        """Raise `RateLimitError` past the limit. A rollback of the caller undoes the count."""
        with connection.cursor() as cursor:
            cursor.execute(_INCREMENT_SQL, [self._build_key(subject), self.window.total_seconds()])
            attempt_count, remaining_time = cursor.fetchone()
        if attempt_count > self.max_count:
            raise RateLimitError(remaining_time)

    def clear_attempts(self, subject: str) -> None:
        RateCounter.objects.filter(key=self._build_key(subject)).delete()

    def _build_key(self, subject: str) -> str:
        """Hash `subject` with the secret key, because it is an e-mail address or an IP address."""
        return salted_hmac(f"rate-limit:{self.name}", subject, algorithm="sha256").hexdigest()
