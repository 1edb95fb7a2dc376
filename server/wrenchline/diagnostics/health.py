from datetime import datetime

from django.conf import settings
from django.db import connection
from django.db.models import TextChoices
from django.utils import timezone
from redis import Redis, RedisError

from wrenchline.diagnostics.models import JobRun

GENERATION_JOB_NAME = "generation"
DATABASE_TIMEOUT_SECONDS = 2
REDIS_TIMEOUT_SECONDS = 0.5


class ServiceStatus(TextChoices):
    OK = "ok"
    UNAVAILABLE = "unavailable"


def record_generation_run() -> None:
    JobRun.objects.update_or_create(
        job_name=GENERATION_JOB_NAME, defaults={"finished_at": timezone.now()}
    )


def get_last_generation_time() -> datetime | None:
    runs = JobRun.objects.filter(job_name=GENERATION_JOB_NAME)
    return runs.values_list("finished_at", flat=True).first()


def check_database_connection() -> None:
    """Raise `OperationalError` if the pool has no connection within `DATABASE_TIMEOUT_SECONDS`."""
    # django-stubs types `connection` as the base wrapper, which has no `pool`.
    pool = connection.pool  # type: ignore[attr-defined]
    pool.open()
    with connection.wrap_database_errors:
        pool.putconn(pool.getconn(timeout=DATABASE_TIMEOUT_SECONDS))


def get_redis_status() -> ServiceStatus:
    try:
        with Redis.from_url(
            settings.REDIS_URL,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        ) as client:
            client.ping()
    except RedisError:
        return ServiceStatus.UNAVAILABLE
    return ServiceStatus.OK
