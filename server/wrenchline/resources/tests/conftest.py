import pytest

from tests.factories import OrderFactory


@pytest.fixture
def order(organisation):
    return OrderFactory(organisation=organisation, status="in_progress")


@pytest.fixture
def post_resource(technician_client, order):
    """Return a function that creates a resource on `order` and returns the response body."""

    def send_request(body, **changes):
        parent = {"parentType": "work_order", "parentId": order.id}
        return technician_client.post("/resources", {**parent, **body, **changes}).json()

    return send_request
