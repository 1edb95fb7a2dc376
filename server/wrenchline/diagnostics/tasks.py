from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from wrenchline.diagnostics.models import ErrorReport

RETENTION_PERIOD = timedelta(days=90)


@shared_task
def delete_expired_reports() -> None:
    ErrorReport.objects.filter(received_date__lt=timezone.localdate() - RETENTION_PERIOD).delete()
