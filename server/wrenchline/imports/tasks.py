from celery import shared_task

from wrenchline.imports import uploads


@shared_task
def delete_expired_uploads() -> None:
    uploads.delete_expired_uploads()
