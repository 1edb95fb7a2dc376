from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from wrenchline.sync.models import OperationResult

RESULT_RETENTION = timedelta(days=180)


@shared_task
def delete_expired_results() -> None:
    """A later replay still creates no second row, because record ids are idempotent."""
    OperationResult.objects.filter(created_at__lt=timezone.now() - RESULT_RETENTION).delete()
