import pytest

from wrenchline.imports.tests.helpers import get_counts, get_stored_values
from wrenchline.objects.models import MaintenanceObject

GROUPED_ROWS = (
    "Parent code;Parent name;Code;Name\n"
    "00031;Nordmühle;1001;Lift 1\n"
    ";;1002;Lift 2\n"
    "00450;Südtor;1003;Lift 1\n"
)


def get_parent_codes():
    return get_stored_values("parent__code")


@pytest.mark.parametrize("reference", ["B1", "b1", "Hall 1", "HALL 1"])
def test_parent_may_follow_its_child(object_client, reference):
    object_client.commit_file(f"code,name,parent\nM1,Lathe,{reference}\nB1,Hall 1,")

    assert get_parent_codes() == {"M1": "B1", "B1": None}


@pytest.mark.parametrize(("header", "reference"), [("parent", "M1"), ("parent name", "Lathe")])
def test_parent_may_be_a_stored_object(object_client, machine, header, reference):
    object_client.commit_file(f"code,name,{header}\nA1,Spindle,{reference}")

    assert get_parent_codes() == {"A1": "M1", "M1": None}


def test_code_takes_precedence_over_a_name(object_client):
    object_client.commit_file("code,name,parent\nB1,North,\nNORTH,Hall,\nM1,Lathe,North")

    assert get_parent_codes()["M1"] == "NORTH"


def test_parent_code_written_as_a_float_finds_the_whole_number(object_client):
    object_client.commit_file("code,name,parent\n1000,Hall,\n1001,Lathe,1000.0")

    assert get_parent_codes()["1001"] == "1000"


def test_code_that_ends_in_point_zero_stays_distinct(object_client):
    object_client.commit_file("code,name,parent\n1,Works,\n1.0,Hall,1\n1.0.1,Lathe,1.0")

    assert get_parent_codes() == {"1": None, "1.0": "1", "1.0.1": "1.0"}


def test_child_may_have_the_name_of_its_parent(object_client):
    object_client.commit_file("code,name,parent\nP1,Press,\nP2,Press,Press")

    assert get_parent_codes() == {"P1": None, "P2": "P1"}


def test_ambiguous_parent_name_is_an_error(object_client):
    errors = object_client.list_errors("code,name,parent\nB1,Hall,\nB2,Hall,\nM1,Lathe,Hall")

    assert errors == [
        (4, "Several objects are named “Hall”, such as B1 and B2. Give the parent's code instead.")
    ]


def test_ambiguous_name_of_the_current_parent_is_no_change(object_client, create_object):
    create_object(name="Hall")
    create_object(code="M1", parent=create_object(name="Hall"))

    assert get_counts(object_client.preview_file("code,parent\nM1,Hall")) == {"unchanged": 1}


def test_missing_parent_makes_its_rows_invalid(object_client):
    result = object_client.preview_file("code,name,parent\nM1,Lathe,B9\nM2,Mill,B9")

    assert (result["invalidCount"], result["missingParentCount"]) == (2, 1)


def test_missing_parents_are_created_from_code_and_name(object_client):
    object_client.commit_file(GROUPED_ROWS, createMissingParents=True, parentType="building")

    buildings = MaintenanceObject.objects.filter(type="building").values_list("code", "name")
    assert dict(buildings) == {"00031": "Nordmühle", "00450": "Südtor"}


def test_created_parent_takes_its_name_from_any_row(object_client):
    content = "code,name,parent,parent name\nM1,Lathe,B1,\nM2,Mill,B1,Hall"

    object_client.commit_file(content, createMissingParents=True)

    assert get_stored_values("name")["B1"] == "Hall"


def test_created_parent_with_only_a_long_name_gets_a_generated_code(object_client):
    content = "code,name,location\nM1,Lathe,Boiler house of the north wing"

    object_client.commit_file(content, createMissingParents=True)

    assert get_stored_values("parent__name")["M1"] == "Boiler house of the north wing"
    assert get_parent_codes()["M1"].startswith("AUTO-")


def test_created_parent_cannot_have_too_long_a_code(object_client):
    content = f"code,name,parent,parent name\nM1,Lathe,{'x' * 21},Hall"

    assert object_client.list_errors(content, createMissingParents=True) == [
        (2, "A parent's code can have at most 20 characters.")
    ]


def test_parent_of_only_skipped_rows_is_not_created(object_client):
    content = "code,name,parent\nM1,,B1\nM2,Mill,"

    object_client.commit_file(content, createMissingParents=True, skipInvalidRows=True)

    assert get_parent_codes() == {"M2": None}


@pytest.mark.parametrize(("repeats", "expected_parent"), [(True, "00031"), (False, None)])
def test_blank_parent_repeats_only_on_request(object_client, repeats, expected_parent):
    object_client.commit_file(GROUPED_ROWS, createMissingParents=True, blankParentRepeats=repeats)

    assert get_parent_codes()["1002"] == expected_parent


def test_invalid_parent_cell_invalidates_the_rows_that_repeat_it(object_client):
    content = "code,name,parent\nM1,Lathe,#REF!\nM2,Mill,"

    result = object_client.preview_file(content, createMissingParents=True, blankParentRepeats=True)

    assert get_counts(result) == {"invalid": 2}


@pytest.mark.parametrize("method", ["import", "patch"])
def test_move_is_logged_and_resets_the_tile_as_an_edit_does(object_client, create_object, method):
    record = create_object(code="M1", parent=create_object(name="Old hall"), nav_x=5, nav_y=5)
    new_parent = create_object(code="B2", name="New hall")

    if method == "import":
        object_client.commit_file("code,parent\nM1,B2")
    else:
        object_client.patch(f"/objects/{record.id}", {"parentId": new_parent.id})

    record.refresh_from_db()
    assert (record.parent, record.nav_x, record.nav_y) == (new_parent, None, None)
    assert list(record.changes.values_list("kind", "old_value", "new_value")) == [
        ("move", "Old hall", "New hall")
    ]


def test_preview_shows_new_objects_below_their_stored_ancestors(object_client, create_object):
    create_object(code="B1", parent=create_object(code="S1"))

    tree = object_client.preview_file("code,name,parent\nA1,Spindle,M1\nM1,Lathe,B1")["tree"]

    assert [(entry["depth"], entry["code"], entry["outcome"]) for entry in tree] == [
        (0, "S1", "unchanged"),
        (1, "B1", "unchanged"),
        (2, "M1", "new"),
        (3, "A1", "new"),
    ]


def test_preview_lists_five_children_and_counts_all(object_client, machine):
    tree = object_client.preview_file("name,parent\n" + "Chuck,M1\n" * 8)["tree"]

    assert [entry["childCount"] for entry in tree] == [8, 0, 0, 0, 0, 0]
