from unittest.mock import patch

import pytest
import time_machine
from django.db import connection
from psycopg_pool import PoolTimeout

from wrenchline.generation.tasks import generate_all_orders

pytestmark = pytest.mark.django_db


def test_new_installation_is_healthy(client):
    response = client.get("/health")

    assert response.status_code == 200
    assert response.json() == {"database": "ok", "redis": "ok", "lastGenerationAt": None}


def test_latest_scheduled_generation_is_reported(client):
    for instant in ["2027-03-01T08:01Z", "2027-03-01T09:01Z"]:
        with time_machine.travel(instant, tick=False):
            generate_all_orders()

    assert client.get("/health").json()["lastGenerationAt"] == "2027-03-01T09:01:00Z"


def test_generation_on_app_open_does_not_hide_a_stopped_scheduler(client, technician_client):
    technician_client.post("/generate")

    assert client.get("/health").json()["lastGenerationAt"] is None


def test_redis_outage_is_reported_with_200(client, redis_outage):
    response = client.get("/health")

    assert (response.status_code, response.json()["redis"]) == (200, "unavailable")


@pytest.mark.django_db(transaction=True)
def test_lost_database_connection_is_reported_with_503(client, request):
    request.addfinalizer(connection.close)
    connection.ensure_connection()
    connection.connection.close()

    response = client.get("/health")

    assert response.status_code == 503
    assert response.json() == {"database": "unavailable", "redis": "ok", "lastGenerationAt": None}


def test_database_is_unavailable_after_a_wait_of_two_seconds(client):
    with patch.object(connection.pool, "getconn", side_effect=PoolTimeout) as get_connection:
        response = client.get("/health")

    assert response.status_code == 503
    get_connection.assert_called_once_with(timeout=2)
