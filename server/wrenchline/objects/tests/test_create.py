import uuid

import pytest

from tests.factories import ObjectFactory
from wrenchline.objects.models import MaintenanceObject

MACHINE = {"code": "M1", "name": "Lathe", "type": "machine"}


def test_optional_fields_take_their_defaults(planner_client):
    record = planner_client.post("/objects", MACHINE).json()

    assert (record["status"], record["parentId"], record["navX"]) == ("active", None, None)


def test_null_in_optional_text_is_stored_as_empty_text(planner_client):
    record = planner_client.post("/objects", {**MACHINE, "serialNo": None}).json()

    assert record["serialNo"] == ""


def test_repeated_create_stores_one_row(planner_client):
    body = {**MACHINE, "id": uuid.uuid4()}

    statuses = [planner_client.post("/objects", body).status_code for _ in range(2)]

    assert statuses == [201, 200]
    assert MaintenanceObject.objects.count() == 1


def test_repeated_create_does_not_restore_a_deleted_object(planner_client):
    body = {**MACHINE, "id": uuid.uuid4()}
    planner_client.post("/objects", body)
    planner_client.delete(f"/objects/{body['id']}")

    assert planner_client.post("/objects", body).status_code == 422


def test_code_is_unique_regardless_of_case_and_padding(organisation, planner_client):
    ObjectFactory(organisation=organisation, code="M1", name="Mill")

    response = planner_client.post("/objects", {**MACHINE, "code": " m1 "})

    assert response.json()["fields"] == {"code": ["Mill already has this code."]}


def test_code_of_another_organisation_can_be_used(planner_client):
    ObjectFactory(code="M1")

    assert planner_client.post("/objects", MACHINE).status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("code", ""),
        ("code", "x" * 21),
        ("name", "x" * 121),
        ("name", "a\x00b"),
        ("type", "vehicle"),
        ("parentId", "not-a-uuid"),
        ("id", 7),
        ("navX", "NaN"),
    ],
)
def test_invalid_value_is_reported_for_its_field(planner_client, field_name, value):
    response = planner_client.post("/objects", {**MACHINE, field_name: value})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field_name]
