import pytest
from celery import shared_task
from django.db import transaction

from config import celery_app
from wrenchline.core.broker import publish_task

pytestmark = pytest.mark.django_db(transaction=True)


@shared_task
def echo_value(value):
    return value


def test_task_reaches_the_broker_with_its_arguments(task_queue):
    publish_task(echo_value, "M1")

    args, _, _ = task_queue.get(no_ack=True).payload
    assert args == ["M1"]


def test_task_is_published_only_after_commit(task_queue):
    with transaction.atomic():
        publish_task(echo_value, "M1")
        assert task_queue.get(no_ack=True) is None

    assert task_queue.get(no_ack=True) is not None


def test_task_is_not_published_after_rollback(task_queue):
    with transaction.atomic():
        publish_task(echo_value, "M1")
        transaction.set_rollback(True)

    assert task_queue.get(no_ack=True) is None


def test_redis_outage_is_logged_and_not_raised(redis_outage, caplog):
    publish_task(echo_value, "M1")

    assert "Could not publish task" in caplog.text


def test_worker_connection_has_no_socket_timeout(task_queue):
    publish_task(echo_value, "M1")

    assert "socket_timeout" not in celery_app.connection_for_read().transport_options
