import pytest

from wrenchline.imports.tests.helpers import ImportClient, get_counts


def download_template(client):
    return client.get("/imports/template", {"kind": client.kind}).content


@pytest.mark.parametrize("kind", ["objects", "plans"])
def test_every_template_column_is_recognised(planner, kind):
    client = ImportClient(planner, kind)

    [sheet] = client.upload_file(download_template(client)).json()["sheets"]

    assert (len(sheet["columns"]), len(sheet["suggestedMapping"])) == (8, 8)


def test_example_rows_of_both_templates_are_valid(object_client, plan_client):
    object_result = object_client.commit_file(download_template(object_client))
    plan_result = plan_client.commit_file(download_template(plan_client))

    assert (get_counts(object_result), get_counts(plan_result)) == ({"new": 3}, {"new": 2})
