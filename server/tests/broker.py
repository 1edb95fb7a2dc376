"""The Celery queue in Redis, under the key prefix of this test process."""

import pytest

from config import celery_app


@pytest.fixture
def task_queue():
    """The default queue, emptied."""
    with celery_app.connection_for_read() as connection:
        queue = celery_app.amqp.default_queue(connection)
        queue.purge()
        yield queue


@pytest.fixture(scope="session", autouse=True)
def delete_published_tasks():
    """No worker consumes what the tests publish, so it would stay in Redis."""
    yield
    with celery_app.connection_for_read() as connection:
        celery_app.amqp.default_queue(connection).purge()
