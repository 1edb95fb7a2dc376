"""Loopback ports that stand in for a service that is down."""

import socket
from copy import deepcopy

import pytest


@pytest.fixture(params=["refusing", "unresponsive"])
def unavailable_port(request):
    """A port that refuses connections, then one that accepts them and never answers."""
    with socket.socket() as server_socket:
        server_socket.bind(("127.0.0.1", 0))
        if request.param == "unresponsive":
            server_socket.listen(128)
        yield server_socket.getsockname()[1]


@pytest.fixture
def redis_outage(settings, unavailable_port):
    settings.REDIS_URL = f"redis://127.0.0.1:{unavailable_port}/0"
    settings.CELERY_BROKER_URL = settings.REDIS_URL
    layers = deepcopy(settings.CHANNEL_LAYERS)
    layers["default"]["CONFIG"]["hosts"][0]["address"] = settings.REDIS_URL
    settings.CHANNEL_LAYERS = layers
