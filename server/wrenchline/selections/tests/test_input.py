import pytest

from tests.factories import ObjectFactory, SelectionFactory
from wrenchline.selections.models import SavedSelection

TOOLS = {"name": "Tools", "filter": {"types": ["tool"]}}


def test_omitted_filter_fields_match_all_objects(technician_client):
    record = technician_client.post("/selections", {"name": "All", "filter": {}}).json()

    assert record["filter"] == {
        "types": [],
        "statuses": [],
        "locationId": None,
        "dueWindow": "any",
        "calibrationStates": [],
        "text": "",
    }


def test_filter_and_sort_are_stored_as_sent(organisation, technician_client):
    selection_filter = {
        "types": ["tool", "measuring_instrument"],
        "statuses": ["active"],
        "locationId": str(ObjectFactory(organisation=organisation).id),
        "dueWindow": "30_days",
        "calibrationStates": ["overdue", "failed"],
        "text": "torque",
    }

    technician_client.post("/selections", {**TOOLS, "filter": selection_filter, "sort": "-nextDue"})

    selection = SavedSelection.objects.get()
    assert (selection.filter, selection.sort) == (selection_filter, "-nextDue")


def test_renaming_keeps_the_filter(organisation, technician, technician_client):
    selection = SelectionFactory(organisation=organisation, user=technician)

    record = technician_client.patch(f"/selections/{selection.id}", {"name": "Kit"}).json()

    assert (record["name"], record["filter"]["types"]) == ("Kit", ["tool"])


def test_patch_replaces_the_whole_filter(organisation, technician, technician_client):
    selection = SelectionFactory(organisation=organisation, user=technician)

    response = technician_client.patch(f"/selections/{selection.id}", {"filter": {"text": "pump"}})

    selection_filter = response.json()["filter"]
    assert (selection_filter["types"], selection_filter["text"]) == ([], "pump")


def test_name_is_unique_regardless_of_case(organisation, technician, technician_client):
    SelectionFactory(organisation=organisation, user=technician, name="TOOLS")

    response = technician_client.post("/selections", TOOLS)

    assert response.json()["fields"] == {"name": ["You already have a selection with this name."]}


def test_renaming_to_an_existing_name_is_rejected(organisation, technician, technician_client):
    SelectionFactory(organisation=organisation, user=technician, name="Tools")
    selection = SelectionFactory(organisation=organisation, user=technician)

    response = technician_client.patch(f"/selections/{selection.id}", {"name": "Tools"})

    assert list(response.json()["fields"]) == ["name"]


def test_location_of_another_organisation_is_unknown(technician_client):
    body = {**TOOLS, "filter": {"locationId": ObjectFactory().id}}

    response = technician_client.post("/selections", body)

    assert response.json()["fields"] == {
        "filter.locationId": ["This record does not exist or was deleted."]
    }


@pytest.mark.parametrize(
    ("changes", "field_path"),
    [
        ({"name": ""}, "name"),
        ({"sort": "--name"}, "sort"),
        ({"filter": None}, "filter"),
        ({"filter": []}, "filter"),
        ({"filter": {"types": "tool"}}, "filter.types"),
        ({"filter": {"types": [["tool"]]}}, "filter.types"),
        ({"filter": {"statuses": ["broken"]}}, "filter.statuses"),
        ({"filter": {"dueWindow": "14_days"}}, "filter.dueWindow"),
        ({"filter": {"calibrationStates": ["not_required"]}}, "filter.calibrationStates"),
        ({"filter": {"text": "a\x00b"}}, "filter.text"),
    ],
)
def test_invalid_value_is_rejected(technician_client, changes, field_path):
    response = technician_client.post("/selections", {**TOOLS, **changes})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_path])
    assert SavedSelection.objects.count() == 0
