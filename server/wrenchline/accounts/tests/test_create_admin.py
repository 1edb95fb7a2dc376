import pytest
from django.core.management import CommandError, call_command

from tests.factories import PASSWORD, UserFactory
from wrenchline.accounts.tests.sessions import sign_in

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def set_admin_password(monkeypatch):
    monkeypatch.setenv("ADMIN_PASSWORD", PASSWORD)


def test_created_admin_signs_in_without_an_organisation():
    call_command("create_admin", email="Taylor@Example.com")

    user = sign_in("taylor@example.com").json()["user"]
    assert (user["displayName"], user["role"], user["orgId"]) == ("Taylor", "admin", None)


def test_weak_password_is_refused(monkeypatch):
    monkeypatch.setenv("ADMIN_PASSWORD", "password")

    with pytest.raises(CommandError, match="too common"):
        call_command("create_admin", email="taylor@example.com")


def test_invalid_address_is_refused():
    with pytest.raises(CommandError, match="valid email address"):
        call_command("create_admin", email="taylor")


def test_existing_address_is_refused_regardless_of_case():
    UserFactory(email="taylor@example.com")

    with pytest.raises(CommandError, match="already exists"):
        call_command("create_admin", email="TAYLOR@example.com")
