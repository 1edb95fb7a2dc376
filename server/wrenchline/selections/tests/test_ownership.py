import pytest

from tests.factories import SelectionFactory

TOOLS = {"name": "Tools", "filter": {}}


@pytest.fixture
def colleague_selection(organisation, technician):
    return SelectionFactory(organisation=organisation, user=technician, name="Tools")


def test_owner_is_the_caller_whatever_the_body_says(admin, admin_client, technician):
    response = admin_client.post("/selections", {**TOOLS, "userId": technician.id})

    assert response.json()["userId"] == str(admin.id)


def test_list_holds_own_selections_only(organisation, admin, admin_client, colleague_selection):
    SelectionFactory(organisation=organisation, user=admin, name="Pumps")

    records = admin_client.get("/selections").json()["results"]

    assert [record["name"] for record in records] == ["Pumps"]


def test_replica_holds_own_selections_only(organisation, admin, admin_client, colleague_selection):
    SelectionFactory(organisation=organisation, user=admin, name="Pumps")

    records = admin_client.get("/sync/changes").json()["records"]["selections"]

    assert [record["name"] for record in records] == ["Pumps"]


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_selection_of_a_colleague_is_not_found(admin_client, colleague_selection, method):
    assert admin_client.generic(method, f"/selections/{colleague_selection.id}").status_code == 404


def test_create_cannot_reuse_the_id_of_a_colleague(admin_client, colleague_selection):
    response = admin_client.post("/selections", {**TOOLS, "id": colleague_selection.id})

    assert response.json()["fields"] == {"id": ["This id cannot be used."]}


def test_two_users_can_use_the_same_name(admin_client, colleague_selection):
    assert admin_client.post("/selections", TOOLS).status_code == 201
