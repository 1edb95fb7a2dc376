import pytest

from wrenchline.imports.tests.helpers import get_stored_values


def get_suggested_mapping(client, content):
    return client.upload_file(content).json()["sheets"][0]["suggestedMapping"]


@pytest.mark.parametrize(
    ("header", "expected_mapping"),
    [
        ("code,name,type,parent", {"code": 0, "name": 1, "type": 2, "parent": 3}),
        ("Asset #,Description,Parent ID", {"code": 0, "name": 1, "parent": 2}),
        ("Inventar-Nr.,Bezeichnung,Hersteller", {"code": 0, "name": 1, "manufacturer": 2}),
        ("Make,Model,Serial,Number", {"manufacturer": 0, "name": 1, "serialNo": 2, "code": 3}),
        ("Description,Name", {"notes": 0, "name": 1}),
        ("Equipment,Description", {"code": 0, "name": 1}),
        ("Equipment,Make", {"name": 0, "manufacturer": 1}),
        ("ID,Code,Location,Parent code", {"code": 1, "parent": 3}),
        ("Code (unique),Name *", {"code": 0, "name": 1}),
    ],
)
def test_object_headers_are_recognised(object_client, header, expected_mapping):
    assert get_suggested_mapping(object_client, f"{header}\nx,y") == expected_mapping


def test_plan_header_synonyms_are_recognised(plan_client):
    mapping = get_suggested_mapping(plan_client, "Asset,Task,Frequency,Next due\nM1,Oil")

    assert mapping == {"object": 0, "title": 1, "interval": 2, "startDate": 3}


def test_headers_that_differ_only_in_a_remark_are_left_to_the_user(object_client):
    content = "Code,Make,Name (site),Name (lift)\nL1,Acme,North,Lift"

    assert get_suggested_mapping(object_client, content) == {"code": 0, "manufacturer": 1}


@pytest.mark.parametrize(("category", "is_suggested"), [("Machine", True), ("Pumps", False)])
def test_category_is_the_type_only_if_it_holds_types(object_client, category, is_suggested):
    mapping = get_suggested_mapping(object_client, f"Code,Name,Category\nM1,Lathe,{category}")

    assert ("type" in mapping) == is_suggested


def test_given_mapping_replaces_the_suggestion(object_client):
    content = "code,name,label,notes\nM1,Lathe,Mill,Leaks"

    object_client.commit_file(content, mapping={"code": 0, "name": 2, "notes": None})

    assert (get_stored_values("name"), get_stored_values("notes")) == ({"M1": "Mill"}, {"M1": ""})


@pytest.mark.parametrize(
    ("mapping", "expected_fields"),
    [
        ({"code": 0}, {"mapping.name": ["Choose the column that holds the name."]}),
        ({"name": 2}, {"mapping.name": ["This sheet has no such column."]}),
        ({"colour": 1}, {"mapping.colour": ["This field cannot be imported."]}),
    ],
)
def test_invalid_mapping_is_refused_for_its_field(object_client, mapping, expected_fields):
    response = object_client.request_action("preview", "code,name\nM1,Lathe", mapping=mapping)

    assert response.json()["fields"] == expected_fields


def test_update_needs_no_name_column(object_client, machine):
    object_client.commit_file("code,serial\nM1,0042")

    assert get_stored_values("serial_no") == {"M1": "0042"}
