import pytest

from wrenchline.imports.reading.xlsx_row_counts import estimate_row_counts
from wrenchline.imports.tests.helpers import (
    build_workbook,
    convert_to_shared_strings,
    replace_in_archive,
)

HEADER = ["Code", "Name"]
LATHE = ["M1", "Lathe"]
PRESS = ["M2", "Press"]


@pytest.mark.parametrize(
    "rows",
    [
        pytest.param([HEADER, LATHE, PRESS], id="clean"),
        pytest.param([["Register"], HEADER, LATHE, PRESS], id="title"),
        pytest.param([HEADER, LATHE, ["", ""], PRESS], id="empty row"),
        pytest.param([HEADER, LATHE, HEADER, PRESS], id="repeated header"),
        pytest.param([HEADER, LATHE, PRESS, ["=C4"]], id="formula without a value"),
    ],
)
def test_only_data_rows_are_counted(rows):
    assert estimate_row_counts(build_workbook({"Assets": rows})) == {"Assets": 2}


def test_rows_of_shared_strings_are_counted():
    content = convert_to_shared_strings(build_workbook({"Assets": [HEADER, LATHE, PRESS]}))

    assert estimate_row_counts(content) == {"Assets": 2}


def test_hidden_sheet_is_not_counted():
    content = build_workbook({"Empty": [], "Archive": [HEADER, LATHE]}, hidden_sheet="Archive")

    assert estimate_row_counts(content) == {"Empty": 0}


def test_50001_rows_are_refused_without_loading_the_workbook(object_client, monkeypatch):
    monkeypatch.delattr("wrenchline.imports.reading.xlsx_reader.load_workbook")
    rows = b"".join(b"<row><c><v>%d</v></c></row>" % index for index in range(50_001))
    workbook = build_workbook({"Assets": [HEADER]})

    response = object_client.upload_file(
        replace_in_archive(workbook, b"</sheetData>", rows + b"</sheetData>")
    )

    assert response.json()["code"] == "too_many_rows"
