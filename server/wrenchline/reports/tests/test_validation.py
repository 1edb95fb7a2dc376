import pytest

from tests.factories import CodeFactory, ObjectFactory, UserFactory

ORDERS = {"source": "orders", "columns": ["number"]}
UNKNOWN_RECORD = ["This record does not exist or was deleted."]


@pytest.mark.parametrize("path", ["/reports/run", "/reports/export?format=xlsx", "/templates"])
@pytest.mark.parametrize(
    ("settings", "field_path"),
    [
        ({"source": "assignee__email"}, "source"),
        ({"columns": ["assignee__email"]}, "columns"),
        ({"filter": {"assignee__email": "a"}}, "filter"),
        ({"filter": {"status": ["assignee__email"]}}, "filter.status.0"),
        ({"groupBy": "assignee__email"}, "groupBy"),
        ({"sort": {"column": "assignee__email"}}, "sort.column"),
        ({"dateRange": {"field": "assignee__email"}}, "dateRange.field"),
        ({"dateRange": {"relative": "assignee__email"}}, "dateRange.relative"),
        ({"dateRange": {"assignee__email": "a"}}, "dateRange.assignee__email"),
        ({"chartColumn": "assignee__email"}, "chartColumn"),
        ({"assignee__email": "a"}, "assignee__email"),
    ],
)
def test_unknown_key_is_refused_by_name(planner_client, path, settings, field_path):
    response = planner_client.post(path, {**ORDERS, "name": "Orders", **settings})

    assert response.status_code == 422
    assert '"assignee__email"' in response.json()["fields"][field_path][0]


@pytest.mark.parametrize(
    ("settings", "field_path"),
    [
        ({"columns": []}, "columns"),
        ({"columns": "number"}, "columns"),
        ({"columns": ["number", "number"]}, "columns"),
        ({"filter": []}, "filter"),
        ({"filter": {"status": "done"}}, "filter.status"),
        ({"filter": {"isOverdue": ["yes"]}}, "filter.isOverdue"),
        ({"filter": {"search": "a\x00b"}}, "filter.search"),
        ({"filter": {"locationId": 7}}, "filter.locationId"),
        ({"filter": {"assigneeIds": [None]}}, "filter.assigneeIds.0"),
        ({"sort": "number"}, "sort"),
        ({"sort": {"column": "locationPath"}}, "sort.column"),
        ({"sort": {"column": "number"}, "groupBy": "month"}, "sort.column"),
        ({"dateRange": {"endDate": "9999-12-31"}}, "dateRange.endDate"),
        ({"dateRange": {"startDate": "2027-03-02", "endDate": "2027-03-01"}}, "dateRange.endDate"),
        ({"dateRange": {"startDate": "2027-03-02", "relative": "this_year"}}, "dateRange"),
    ],
)
def test_invalid_value_is_reported_for_its_field(planner_client, settings, field_path):
    response = planner_client.post("/reports/run", {**ORDERS, **settings})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field_path]


@pytest.mark.parametrize("query", ["", "?format=csv"])
def test_export_needs_a_known_format(planner_client, query):
    response = planner_client.post(f"/reports/export{query}", ORDERS)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["format"])


@pytest.mark.parametrize(
    ("key", "factory"),
    [("objectIds", ObjectFactory), ("assigneeIds", UserFactory), ("feedbackCodeIds", CodeFactory)],
)
def test_filter_id_of_another_organisation_is_unknown(planner_client, key, factory):
    response = planner_client.post("/reports/run", {**ORDERS, "filter": {key: [factory().id]}})

    assert response.json()["fields"] == {f"filter.{key}": UNKNOWN_RECORD}


def test_location_of_another_organisation_is_unknown(planner_client):
    definition = {**ORDERS, "filter": {"locationId": ObjectFactory().id}}

    response = planner_client.post("/reports/run", definition)

    assert response.json()["fields"] == {"filter.locationId": UNKNOWN_RECORD}
