import uuid

import pytest

from tests.clients import UserClient
from tests.factories import OrganisationFactory, UserFactory
from wrenchline.core.models import Organisation

SETUP = {"name": "South Works", "timeZone": "Pacific/Auckland"}


@pytest.fixture
def new_admin_client(db):
    return UserClient(UserFactory(organisation=None, role="admin"))


def test_admin_must_set_up_an_organisation_first(new_admin_client):
    response = new_admin_client.get("/organisation")

    assert (response.status_code, response.json()["code"]) == (403, "organisation_required")


def test_setup_makes_the_admin_a_member(new_admin_client):
    new_admin_client.post("/organisation", SETUP)

    assert new_admin_client.get("/organisation").json()["name"] == "South Works"


def test_repeated_setup_stores_one_organisation(new_admin_client):
    body = {**SETUP, "id": uuid.uuid4()}

    statuses = [new_admin_client.post("/organisation", body).status_code for _ in range(2)]

    assert (statuses, Organisation.objects.count()) == ([201, 201], 1)


def test_member_cannot_set_up_a_second_organisation(admin_client):
    assert admin_client.post("/organisation", SETUP).json()["code"] == "organisation_exists"


def test_setup_cannot_reuse_the_id_of_another_organisation(new_admin_client):
    response = new_admin_client.post("/organisation", {**SETUP, "id": OrganisationFactory().id})

    assert response.json()["fields"] == {"id": ["This id cannot be used."]}


def test_changed_settings_reach_other_phones(admin_client, technician_client):
    cursor = technician_client.get("/sync/changes").json()["cursor"]

    admin_client.patch("/organisation", SETUP)

    record = technician_client.get("/sync/changes", {"cursor": cursor}).json()["organisation"]
    assert (record["name"], record["timeZone"]) == ("South Works", "Pacific/Auckland")


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "Europe", "localtime", "Factory", ""])
def test_unknown_time_zone_is_refused(admin_client, time_zone):
    response = admin_client.patch("/organisation", {"timeZone": time_zone})

    assert list(response.json()["fields"]) == ["timeZone"]
