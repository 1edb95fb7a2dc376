import pytest

from tests.factories import ObjectFactory


def test_page_has_50_rows_by_default(organisation, planner_client):
    ObjectFactory.create_batch(51, organisation=organisation)

    page = planner_client.get("/objects").json()

    assert (len(page["results"]), page["count"]) == (50, 51)


def test_limit_and_offset_select_the_rows(organisation, planner_client):
    for code in ["A", "B", "C", "D"]:
        ObjectFactory(organisation=organisation, code=code)

    page = planner_client.get("/objects", {"limit": 2, "offset": 1}).json()

    assert [record["code"] for record in page["results"]] == ["B", "C"]


def test_largest_limit_and_offset_are_accepted(planner_client):
    response = planner_client.get("/objects", {"limit": 500, "offset": 100_000_000})

    assert response.json()["results"] == []


@pytest.mark.parametrize(
    ("name", "value"),
    [("limit", 0), ("limit", 501), ("limit", "all"), ("offset", -1), ("offset", 10**20)],
)
def test_invalid_parameter_is_refused_by_name(planner_client, name, value):
    response = planner_client.get("/objects", {name: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [name])
