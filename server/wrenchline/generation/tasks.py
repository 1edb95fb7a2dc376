import logging

from celery import shared_task

from wrenchline.core.models import Organisation
from wrenchline.diagnostics.health import record_generation_run
from wrenchline.generation.services import generate_orders

logger = logging.getLogger(__name__)


@shared_task
def generate_all_orders() -> None:
    for organisation in Organisation.objects.all():
        try:
            generate_orders(organisation)
        except Exception:
            # One organisation's failure must not delay the orders of the others.
            logger.exception("Order generation failed for organisation_id=%s", organisation.id)
    record_generation_run()
