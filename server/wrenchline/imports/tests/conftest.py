from functools import partial

import pytest

from tests.factories import ObjectFactory, PlanFactory
from wrenchline.imports.tests.helpers import ImportClient


@pytest.fixture(autouse=True)
def media_directory(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture
def object_client(planner):
    return ImportClient(planner, "objects")


@pytest.fixture
def plan_client(planner, machine, time_machine):
    """Imports plans on 10 March 2027, into an organisation that has the object M1."""
    time_machine.move_to("2027-03-10T08:00Z")
    return ImportClient(planner, "plans")


@pytest.fixture
def create_object(organisation):
    return partial(ObjectFactory, organisation=organisation)


@pytest.fixture
def machine(create_object):
    return create_object(code="M1", name="Lathe")


@pytest.fixture
def create_plan(organisation, machine):
    return partial(PlanFactory, organisation=organisation, object=machine, title="Service")
