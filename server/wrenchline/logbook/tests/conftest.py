import pytest
import time_machine

from tests.factories import ObjectFactory
from tests.pdfs import extract_text


@pytest.fixture(autouse=True)
def travel_to_june():
    with time_machine.travel("2027-06-01T12:00Z"):
        yield


@pytest.fixture
def vessel(organisation):
    return ObjectFactory(organisation=organisation, code="PV-01", name="Pressure vessel")


@pytest.fixture
def create_record(vessel):
    """Call `factory` for a record that belongs to `vessel`."""

    def create_record(factory, **values):
        return factory(organisation=vessel.organisation, object=vessel, **values)

    return create_record


@pytest.fixture
def read_logbook(technician_client):
    """Return the text of the logbook of `root`, for the query parameters in `query`."""

    def read_logbook(root, query=None):
        return extract_text(technician_client.get(f"/objects/{root.id}/logbook", query).content)

    return read_logbook
