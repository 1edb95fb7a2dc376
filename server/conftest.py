import pytest

from tests.clients import UserClient
from tests.factories import OrganisationFactory, UserFactory

pytest_plugins = ["tests.broker", "tests.outages", "tests.smtp"]


@pytest.fixture
def organisation(db):
    return OrganisationFactory()


@pytest.fixture
def admin(organisation):
    return UserFactory(organisation=organisation, role="admin", display_name="Morgan Diaz")


@pytest.fixture
def planner(organisation):
    return UserFactory(organisation=organisation, role="planner", display_name="Sam Okafor")


@pytest.fixture
def technician(organisation):
    return UserFactory(organisation=organisation, role="technician", display_name="Alex Reed")


@pytest.fixture
def admin_client(admin):
    return UserClient(admin)


@pytest.fixture
def planner_client(planner):
    return UserClient(planner)


@pytest.fixture
def technician_client(technician):
    return UserClient(technician)
