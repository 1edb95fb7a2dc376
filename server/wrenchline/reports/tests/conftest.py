from functools import partial

import pytest
import time_machine

from tests.factories import EventFactory, ObjectFactory, OrderFactory, ResourceFactory


@pytest.fixture(autouse=True)
def freeze_clock():
    with time_machine.travel("2027-03-30T12:00Z", tick=False):
        yield


@pytest.fixture
def run_report(planner_client):
    def post_definition(source, columns=(), query="", **settings):
        definition = {"source": source, "columns": columns, **settings}
        response = planner_client.post(f"/reports/run{query}", definition)
        assert response.status_code == 200, response.json()
        return response.json()

    return post_definition


@pytest.fixture
def list_rows(run_report):
    """Like `run_report`, but returns only the rows, as tuples."""
    return lambda *args, **kwargs: [
        tuple(row.values()) for row in run_report(*args, **kwargs)["rows"]
    ]


@pytest.fixture
def export_report(planner_client):
    def post_definition(file_format, source, columns=(), **settings):
        definition = {"source": source, "columns": columns, **settings}
        return planner_client.post(f"/reports/export?format={file_format}", definition)

    return post_definition


@pytest.fixture
def use_auckland_time(organisation):
    """Auckland is 13 hours ahead of UTC until April."""
    organisation.time_zone = "Pacific/Auckland"
    organisation.save()


@pytest.fixture
def create_object(organisation):
    return partial(ObjectFactory, organisation=organisation)


@pytest.fixture
def create_order(organisation):
    return partial(OrderFactory, organisation=organisation)


@pytest.fixture
def create_done_order(create_order):
    return partial(create_order, status="done", received_at="2027-03-30T12:00Z")


@pytest.fixture
def create_event(organisation):
    return partial(EventFactory, organisation=organisation)


@pytest.fixture
def create_resource(organisation):
    return partial(ResourceFactory, organisation=organisation)


@pytest.fixture
def create_part(create_resource):
    return partial(create_resource, kind="part", part_name="Oil", quantity=1, unit="l")
