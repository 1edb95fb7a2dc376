import pytest
from rest_framework.test import APIClient

from dev.demo.loader import load_demo_once
from dev.demo.logins import EMAILS_BY_ROLE, PASSWORD
from wrenchline.accounts.models import User
from wrenchline.core.models import Organisation
from wrenchline.objects.models import MaintenanceObject

pytestmark = [
    pytest.mark.django_db,
    pytest.mark.urls("dev.server.urls"),
    pytest.mark.usefixtures("media_directory"),
]


def sign_in(email, password):
    return APIClient().post("/auth/login", {"email": email, "password": password}).json()["user"]


def test_every_listed_login_signs_in_with_its_role():
    load_demo_once()

    roles = [sign_in(email, PASSWORD)["role"] for email in EMAILS_BY_ROLE.values()]

    assert roles == ["admin", "planner", "technician", "admin"]


def test_second_load_adds_no_organisation():
    load_demo_once()

    load_demo_once()

    assert Organisation.objects.count() == 1


def test_admins_route_creates_an_admin_without_an_organisation():
    login = APIClient().post("/dev/admins").json()

    admin = User.objects.get(id=sign_in(**login)["id"])
    assert (admin.role, admin.organisation) == ("admin", None)


@pytest.mark.parametrize("demo", [False, True])
def test_organisations_route_returns_working_logins(demo):
    body = APIClient().post("/dev/organisations", {"demo": demo}).json()

    roles = {key: sign_in(email, body["password"])["role"] for key, email in body["emails"].items()}
    assert roles == {
        "admin": "admin",
        "planner": "planner",
        "technician": "technician",
        "secondTechnician": "technician",
    }


@pytest.mark.parametrize(("demo", "expected_count"), [(False, 0), (True, 60)])
def test_only_a_demo_organisation_has_objects(demo, expected_count):
    APIClient().post("/dev/organisations", {"demo": demo})

    assert MaintenanceObject.objects.count() == expected_count
