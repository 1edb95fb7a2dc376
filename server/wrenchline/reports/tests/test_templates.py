import uuid

import pytest

from tests.clients import UserClient
from tests.factories import TemplateFactory, UserFactory

MINIMAL = {"name": "Orders", "source": "orders", "columns": ["number"]}
COMPLETE = {
    "name": "Hours by month",
    "source": "orders",
    "columns": ["staffMinutes"],
    "filter": {"status": ["open"]},
    "groupBy": "month",
    "sort": {"column": "month", "direction": "desc"},
    "dateRange": {
        "field": "dueDate",
        "relative": "last_30_days",
        "startDate": None,
        "endDate": None,
    },
    "chart": "bar",
    "chartColumn": "staffMinutes",
}


def test_template_stores_the_definition_with_its_relative_range(planner_client):
    template_id = planner_client.post("/templates", COMPLETE).json()["id"]

    template = planner_client.get(f"/templates/{template_id}").json()

    assert {key: template[key] for key in COMPLETE} == COMPLETE


def test_optional_settings_take_their_defaults(planner_client):
    template = planner_client.post("/templates", MINIMAL).json()

    assert (template["filter"], template["groupBy"], template["chart"]) == ({}, None, "none")


def test_filter_is_stored_without_empty_values(planner_client):
    body = {**MINIMAL, "filter": {"status": [], "locationId": None, "search": " belt "}}

    assert planner_client.post("/templates", body).json()["filter"] == {"search": "belt"}


def test_stored_template_can_be_run_unchanged(planner_client, create_order, list_rows):
    create_order(due_date="2027-03-10")
    template = planner_client.post("/templates", COMPLETE).json()

    assert list_rows(**template) == [("2027-03-01", 1, 0)]


def test_change_is_validated_with_the_stored_settings(organisation, planner_client):
    template = TemplateFactory(organisation=organisation, source="orders", columns=["number"])

    response = planner_client.patch(f"/templates/{template.id}", {"source": "objects"})

    assert response.json()["fields"] == {"columns": ['"number" is not a column of this report.']}


def test_change_keeps_the_other_settings(planner_client):
    template_id = planner_client.post("/templates", COMPLETE).json()["id"]

    template = planner_client.patch(f"/templates/{template_id}", {"dateRange": None}).json()

    assert {key: template[key] for key in COMPLETE} == {**COMPLETE, "dateRange": None}


def test_template_can_be_renamed_after_its_location_was_deleted(organisation, planner_client):
    template = TemplateFactory(organisation=organisation, filter={"locationId": str(uuid.uuid4())})

    response = planner_client.patch(f"/templates/{template.id}", {"name": "Old hall"})

    assert response.json()["name"] == "Old hall"


def test_pull_returns_the_same_record_as_rest(planner_client):
    template = planner_client.post("/templates", COMPLETE).json()

    assert planner_client.get("/sync/changes").json()["records"]["templates"] == [template]


@pytest.mark.parametrize(("role", "expected"), [("admin", 1), ("planner", 1), ("technician", 0)])
def test_only_planning_roles_replicate_templates(organisation, planner_client, role, expected):
    planner_client.post("/templates", MINIMAL)
    client = UserClient(UserFactory(organisation=organisation, role=role))

    assert len(client.get("/sync/changes").json()["records"]["templates"]) == expected
