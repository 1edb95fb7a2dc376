"""No fixture here is autouse: outside the pytest rootdir it would apply to the server's tests."""

import pytest

from dev.demo.loader import create_demo_organisation
from tests.clients import UserClient
from wrenchline.accounts.models import User


@pytest.fixture
def media_directory(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path


@pytest.fixture
def load_instant():
    return "2027-03-10T09:00:00+01:00"


@pytest.fixture
def demo_organisation(db, media_directory, time_machine, load_instant):
    time_machine.move_to(load_instant, tick=False)
    return create_demo_organisation("example.com")


@pytest.fixture
def demo_client(demo_organisation):
    return UserClient(User.objects.get(email="planner@example.com"))
