from datetime import UTC, date, datetime
from decimal import Decimal
from io import BytesIO
from zipfile import ZipFile

import pytest
from openpyxl import load_workbook

from wrenchline.documents.workbooks import CellType, WorkbookColumn, write_workbook

CODE = WorkbookColumn("Code")
NAME = WorkbookColumn("Name")


def write_content(columns, rows):
    return write_workbook(
        sheet_name="Objects", columns=columns, rows=rows, time_zone="Pacific/Auckland"
    )


def write_sheet(columns, rows):
    return load_workbook(BytesIO(write_content(columns, rows)))["Objects"]


def write_cell(value, cell_type=CellType.TEXT):
    return write_sheet([WorkbookColumn("Value", cell_type)], [[value]])["A2"]


def test_rows_follow_the_headers():
    sheet = write_sheet([CODE, NAME], iter([("001", "Lathe"), ("002", "Mill")]))

    assert list(sheet.values) == [("Code", "Name"), ("001", "Lathe"), ("002", "Mill")]


def test_workbook_without_rows_has_its_headers():
    assert list(write_sheet([CODE, NAME], []).values) == [("Code", "Name")]


def test_header_row_is_frozen():
    assert write_sheet([CODE], [["M1"]]).freeze_panes == "A2"


def test_filter_covers_the_rows_after_the_width_sample():
    sheet = write_sheet([CODE, NAME], (["M1", "Lathe"] for _ in range(1500)))

    assert (sheet.auto_filter.ref, sheet.max_row) == ("A1:B1501", 1501)


@pytest.mark.parametrize(("length", "expected_width"), [(2, 12), (30, 32), (4000, 60)])
def test_width_fits_the_longest_value_within_bounds(length, expected_width):
    sheet = write_sheet([NAME], [["x"], ["x" * length]])

    assert sheet.column_dimensions["A"].width == expected_width


@pytest.mark.parametrize(
    "text",
    ["=A1+B2", "00042", "8939010102358478435", "#N/A", "+49 30", "@SUM(A1)", "a\nb", "M8_x1000_A"],
)
def test_text_stays_text(text):
    cell = write_cell(text)

    assert (cell.value, cell.data_type) == (text, "s")


def test_text_is_not_stored_as_an_escape_sequence():
    archive = ZipFile(BytesIO(write_content([CODE], [["M8_x1000_A"]])))

    assert b"_x1000_" not in archive.read("xl/worksheets/sheet1.xml")


def test_text_column_formats_new_cells_as_text():
    assert write_sheet([CODE], []).column_dimensions["A"].number_format == "@"


def test_characters_that_xml_forbids_are_removed():
    assert write_cell("a\x07b\ud800c\uffff").value == "abc"


def test_label_replaces_an_enum_value():
    column = WorkbookColumn("Status", labels={"in_progress": "In progress"})

    assert write_sheet([column], [["in_progress"]])["A2"].value == "In progress"


@pytest.mark.parametrize(("value", "expected"), [(Decimal("79.990000"), 79.99), (0, 0), (-18, -18)])
def test_number_is_a_numeric_cell(value, expected):
    cell = write_cell(value, CellType.NUMBER)

    assert (cell.value, cell.data_type) == (expected, "n")


def test_fraction_is_formatted_as_a_percentage():
    cell = write_cell(0.25, CellType.PERCENT)

    assert (cell.value, cell.number_format) == (0.25, "0.0%")


@pytest.mark.parametrize(("value", "expected"), [(True, "Yes"), (False, "No")])
def test_boolean_is_a_word(value, expected):
    assert write_cell(value, CellType.BOOLEAN).value == expected


def test_date_is_a_date_cell():
    cell = write_cell(date(2027, 11, 1), CellType.DATE)

    assert (cell.value.isoformat(), cell.number_format) == ("2027-11-01T00:00:00", "yyyy-mm-dd")


def test_datetime_is_written_in_local_time():
    cell = write_cell(datetime(2027, 1, 10, 11, 30, tzinfo=UTC), CellType.DATETIME)

    assert cell.value.isoformat() == "2027-01-11T00:30:00"


@pytest.mark.parametrize("cell_type", CellType)
def test_none_is_an_empty_cell(cell_type):
    assert write_cell(None, cell_type).value is None
