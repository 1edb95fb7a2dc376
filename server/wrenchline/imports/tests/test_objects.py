import pytest

from tests.factories import ObjectFactory
from wrenchline.imports.tests.helpers import get_counts, get_stored_values
from wrenchline.objects.models import MaintenanceObject, ObjectChange

MIXED_ROWS = "code,name\nM1,Lathe\nM2,New name\nM3,Saw\nM4,"


def test_every_field_is_stored(object_client):
    object_client.commit_file(
        "Code,Name,Type,Status,Manufacturer,Serial number,Notes\n"
        "G1,Gauge,Measuring instrument,Out of service,Acme,0042,Dropped"
    )

    columns = ("code", "name", "type", "status", "manufacturer", "serial_no", "notes")
    assert list(MaintenanceObject.objects.values_list(*columns)) == [
        ("G1", "Gauge", "measuring_instrument", "out_of_service", "Acme", "0042", "Dropped")
    ]


def test_preview_counts_each_outcome(object_client, machine, create_object):
    create_object(code="M2", name="Mill")

    result = object_client.preview_file(MIXED_ROWS)

    assert get_counts(result) == {"new": 1, "changed": 1, "unchanged": 1, "invalid": 1}


def test_preview_stores_nothing(object_client, machine):
    object_client.preview_file("code,name\nM1,Renamed\nM2,Mill")

    assert get_stored_values("name") == {"M1": "Lathe"}


def test_one_invalid_row_prevents_the_whole_import(object_client):
    response = object_client.request_action("commit", MIXED_ROWS)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_rows")
    assert get_stored_values("name") == {}


def test_invalid_rows_can_be_skipped(object_client):
    object_client.commit_file(MIXED_ROWS, skipInvalidRows=True)

    assert set(get_stored_values("name")) == {"M1", "M2", "M3"}


def test_second_import_changes_no_version(object_client):
    content = "code,name,parent\nM1,Lathe,Hall\n,Vice,M1\n,Vice,M1"
    object_client.commit_file(content, createMissingParents=True)

    result = object_client.commit_file(content, createMissingParents=True)

    assert get_counts(result) == {"unchanged": 3}
    assert list(get_stored_values("version").values()) == [1, 1, 1, 1]


@pytest.mark.parametrize(("stored_code", "file_code"), [("M1", " m1 "), ("İ1", "i1"), ("ΑΣ", "ασ")])
def test_code_matches_as_the_database_compares_it(
    object_client, create_object, stored_code, file_code
):
    create_object(code=stored_code)

    object_client.commit_file(f"code,name\n{file_code},Renamed")

    assert get_stored_values("name") == {stored_code: "Renamed"}


def test_object_of_another_organisation_is_not_matched(object_client):
    ObjectFactory(code="M1")

    assert get_counts(object_client.commit_file("code,name\nM1,Lathe")) == {"new": 1}


def test_empty_cells_erase_nothing(object_client, create_object):
    create_object(code="M1", parent=create_object(), status="retired", notes="Leaks")

    result = object_client.commit_file("code,name,type,parent,status,notes\nM1,,,,,")

    assert get_counts(result) == {"unchanged": 1}


def test_rows_that_change_different_fields_keep_their_other_values(object_client, create_object):
    create_object(code="M1", name="Lathe", notes="Leaks")
    create_object(code="M2", name="Mill", notes="Loud")

    object_client.commit_file("code,name,notes\nM1,Renamed,\nM2,,Quiet")

    assert get_stored_values("name") == {"M1": "Renamed", "M2": "Mill"}
    assert get_stored_values("notes") == {"M1": "Leaks", "M2": "Quiet"}


def test_default_type_applies_only_to_new_objects_without_a_type(object_client, machine):
    content = "code,name,type\nM1,Renamed,\nT1,Wrench,\nS1,Works,SITE"

    object_client.commit_file(content, defaultType="tool")

    assert get_stored_values("type") == {"M1": "machine", "T1": "tool", "S1": "site"}


def test_identical_rows_without_a_code_are_not_merged(object_client):
    result = object_client.commit_file("code,name\n,Vice\n,Vice\n,Vice")

    assert (result["generatedCodeCount"], MaintenanceObject.objects.count()) == (3, 3)


def test_generated_code_is_stable_across_releases(object_client):
    object_client.commit_file("name,serial\nVice,0042")

    assert list(get_stored_values("name")) == ["AUTO-M65USOIXGQ"]


def test_generated_code_ignores_row_order_and_unmapped_columns(object_client):
    object_client.commit_file("name,serial\nVice,1\nVice,2")

    result = object_client.commit_file("serial,colour,name\n2,red,Vice\n1,blue,Vice")

    assert get_counts(result) == {"unchanged": 2}


def test_repeated_code_is_an_error_that_names_both_rows(object_client):
    assert object_client.list_errors("code,name\nM1,Lathe\nM2,Mill\nm1,Saw") == [
        (2, "Rows 2 and 4 have the same code."),
        (4, "Rows 2 and 4 have the same code."),
    ]


@pytest.mark.parametrize(
    ("header", "value", "expected_message"),
    [
        ("code", "x" * 21, "This has 21 characters. Shorten it to 20."),
        ("serial", "x" * 121, "This has 121 characters. Shorten it to 120."),
        ("notes", "x" * 4001, "This has 4,001 characters. Shorten it to 4,000."),
        ("status", "lost", "Use one of these: Active, Out of service, Retired."),
    ],
    ids=["code", "serial", "notes", "status"],
)
def test_invalid_value_is_reported_with_its_cause(object_client, header, value, expected_message):
    assert object_client.list_errors(f"name,{header}\nLathe,{value}") == [(2, expected_message)]


@pytest.mark.parametrize("serial_no", ["8.93901E+18", "8,93901E+18"])
def test_number_that_lost_its_digits_is_invalid(object_client, serial_no):
    [(_, message)] = object_client.list_errors(f"name;serial\nModem;{serial_no}")

    assert message.startswith("This number was shortened when the file was saved.")


@pytest.mark.parametrize("cells", ["Total,,80", ",Total:,80"])
def test_totals_row_does_not_become_an_object(object_client, cells):
    assert object_client.list_errors(f"code,name,price\nM1,Lathe,80\n{cells}") == [
        (3, "This looks like a totals row. Remove it, or skip invalid rows.")
    ]


def test_error_list_is_limited_but_counted_in_full(object_client):
    result = object_client.preview_file("name,type\n" + "Van,vehicle\n" * 1001)

    assert (len(result["rowErrors"]), result["rowErrorCount"]) == (1000, 1001)


def test_object_with_a_calibration_plan_cannot_become_a_machine(
    object_client, create_object, create_plan
):
    create_plan(object=create_object(code="T1", type="tool"), is_calibration=True)

    assert object_client.list_errors("code,type\nT1,machine") == [
        (2, "Its calibration plan needs a tool or measuring instrument.")
    ]


def test_type_of_a_stored_object_can_change(object_client, machine):
    object_client.commit_file("code,type\nM1,tool")

    assert get_stored_values("type") == {"M1": "tool"}


def test_status_change_is_logged(object_client, planner, machine):
    object_client.commit_file("code,status\nM1,retired")

    columns = ("kind", "old_value", "new_value", "changed_by")
    assert list(ObjectChange.objects.values_list(*columns)) == [
        ("status", "Active", "Retired", planner.id)
    ]


def test_new_and_changed_objects_reach_a_synced_phone(
    object_client, technician_client, machine, create_object
):
    create_object(code="M2", name="Mill")
    cursor = technician_client.get("/sync/changes").json()["cursor"]

    object_client.commit_file(MIXED_ROWS, skipInvalidRows=True)

    records = technician_client.get("/sync/changes", {"cursor": cursor}).json()["records"]
    assert {record["code"] for record in records["objects"]} == {"M2", "M3"}


def test_child_can_be_stored_in_an_earlier_batch_than_its_parent(object_client, machine):
    new_rows = "".join(f"T{index},Tool,S1\n" for index in range(2500))

    object_client.commit_file(f"code,name,parent\nM1,Lathe,S1\n{new_rows}S1,Works,")

    assert MaintenanceObject.objects.filter(parent__code="S1").count() == 2501


def test_query_count_is_independent_of_the_number_of_changed_rows(
    object_client, create_object, django_assert_max_num_queries
):
    codes = [create_object().code for _ in range(50)]
    content = "code,parent,status,type\n" + "".join(f"{code},S1,retired,tool\n" for code in codes)

    with django_assert_max_num_queries(20):
        object_client.commit_file(content, createMissingParents=True)
