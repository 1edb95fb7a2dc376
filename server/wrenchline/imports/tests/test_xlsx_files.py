from datetime import date

import pytest

from wrenchline.imports.tests.helpers import (
    build_workbook,
    convert_to_shared_strings,
    get_stored_values,
    replace_in_archive,
)
from wrenchline.plans.models import MaintenancePlan

HEADER = ["Code", "Name"]
LATHE_ROWS = [HEADER, ["M1", "Lathe"]]
MILL_ROWS = [HEADER, ["M2", "Mill"]]


@pytest.mark.parametrize(
    ("value", "number_format", "expected_code"),
    [
        (1001, "General", "1001"),
        (1001, "0.00", "1001"),
        (10.5, "General", "10.5"),
        (123456789012345, "General", "123456789012345"),
        ("00042", "General", "00042"),
        (42, "00000", "00042"),
        (42, '"EQ-"0000', "EQ-0042"),
    ],
)
def test_code_cell_is_read_as_text(object_client, value, number_format, expected_code):
    rows = [HEADER, [value, "Lathe"]]

    object_client.commit_file(build_workbook({"A": rows}, number_formats={"A2": number_format}))

    assert get_stored_values("name") == {expected_code: "Lathe"}


def test_whole_number_stored_as_a_float_has_no_fraction(object_client):
    content = build_workbook({"A": [HEADER, [1001, "Lathe"]]})

    object_client.commit_file(replace_in_archive(content, b"<v>1001</v>", b"<v>1001.0</v>"))

    assert get_stored_values("name") == {"1001": "Lathe"}


def test_shared_strings_are_read(object_client):
    object_client.commit_file(convert_to_shared_strings(build_workbook({"A": LATHE_ROWS})))

    assert get_stored_values("name") == {"M1": "Lathe"}


def test_wrong_stored_dimensions_are_ignored(object_client):
    content = replace_in_archive(build_workbook({"A": LATHE_ROWS}), b'"A1:B2"', b'"A1:A1"')

    assert object_client.commit_file(content)["newCount"] == 1


def test_escaped_carriage_return_is_a_line_break(object_client):
    rows = [[*HEADER, "Notes"], ["M1", "Lathe", "First_x000D_\nSecond"]]

    object_client.commit_file(build_workbook({"A": rows}))

    assert get_stored_values("notes") == {"M1": "First\nSecond"}


def test_error_names_the_row_and_column_of_an_indented_table(object_client):
    rows = [["Register"], [], [None, *HEADER], [None, "M1", "#REF!"]]

    [error] = object_client.preview_file(build_workbook({"A": rows}))["rowErrors"]

    assert error == {
        "rowNumber": 4,
        "columnLetter": "C",
        "columnName": "Name",
        "value": "#REF!",
        "message": "This cell holds a formula error. Correct it or empty it.",
    }


def test_date_cell_needs_no_date_order(plan_client):
    header = ["Object", "Title", "Interval", "Start"]

    plan_client.commit_file(
        build_workbook({"A": [header, ["M1", "Oil", "daily", date(2027, 4, 3)]]})
    )

    assert MaintenancePlan.objects.get().start_date == date(2027, 4, 3)


def test_sheet_with_the_register_is_suggested(object_client):
    content = build_workbook({"Cover": [["Works"], ["2027"]], "Empty": [], "Assets": LATHE_ROWS})

    upload = object_client.upload_file(content).json()

    assert [sheet["name"] for sheet in upload["sheets"]] == ["Cover", "Assets"]
    assert upload["suggestedSheet"] == "Assets"


def test_hidden_sheet_is_not_read(object_client):
    object_client.commit_file(build_workbook({"A": LATHE_ROWS, "B": MILL_ROWS}, hidden_sheet="A"))

    assert get_stored_values("name") == {"M2": "Mill"}


def test_chosen_sheet_is_imported(object_client):
    object_client.commit_file(build_workbook({"A": LATHE_ROWS, "B ": MILL_ROWS}), sheet="B ")

    assert get_stored_values("name") == {"M2": "Mill"}


def test_unknown_sheet_is_refused_with_the_available_ones(object_client):
    content = build_workbook({"A": LATHE_ROWS, "B": MILL_ROWS})

    response = object_client.request_action("preview", content, sheet="C")

    assert response.json()["fields"] == {"sheet": ["Choose one of these sheets: A, B."]}


def test_one_upload_can_commit_each_of_its_sheets(object_client):
    upload = object_client.upload_file(build_workbook({"A": LATHE_ROWS, "B": MILL_ROWS})).json()

    for sheet_name in ("A", "B"):
        object_client.post(f"/imports/{upload['id']}/commit", {"sheet": sheet_name})

    assert get_stored_values("name") == {"M1": "Lathe", "M2": "Mill"}
