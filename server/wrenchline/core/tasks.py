from celery import shared_task
from django.db.models.functions import Now

from wrenchline.core.models import RateCounter


@shared_task
def delete_expired_rate_counters() -> None:
    RateCounter.objects.filter(expires_at__lte=Now()).delete()
