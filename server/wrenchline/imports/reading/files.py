"""Turns a CSV or XLSX file into sheets, or refuses it with a message that says what to do."""

from collections.abc import Iterator
from pathlib import PurePath
from typing import IO

from wrenchline.core.errors import RuleViolationError
from wrenchline.imports.limits import MAX_FILE_SIZE, MEGABYTE
from wrenchline.imports.reading.csv_reader import read_csv_rows
from wrenchline.imports.reading.headers import Cells, HeaderCounter
from wrenchline.imports.reading.sheets import Sheet, build_sheet
from wrenchline.imports.reading.xlsx_reader import read_worksheets

ZIP_SIGNATURE = b"PK\x03\x04"
# The container of both an .xls file and an encrypted .xlsx file.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
PDF_SIGNATURE = b"%PDF-"


def read_sheets(file: IO[bytes], file_name: str, count_known_headers: HeaderCounter) -> list[Sheet]:
    """Return the sheets that have data rows. A CSV file is one sheet, named `file_name`."""
    content = file.read(MAX_FILE_SIZE + 1)
    extension = PurePath(file_name).suffix.lower()
    _check_file(content, extension)
    is_workbook = extension == ".xlsx" or content.startswith(ZIP_SIGNATURE)
    rows_by_name: dict[str, Iterator[Cells]] = (
        read_worksheets(content)
        if is_workbook
        else {file_name: read_csv_rows(content, count_known_headers)}
    )
    sheets = [
        sheet
        for name, rows in rows_by_name.items()
        if (sheet := build_sheet(name, rows, count_known_headers, is_delimited=not is_workbook))
    ]
    if not sheets:
        raise RuleViolationError(
            "This file has nothing to import. It needs a row of column names with rows below it.",
            "file_empty",
        )
    return sheets


def _check_file(content: bytes, extension: str) -> None:
    if len(content) > MAX_FILE_SIZE:
        raise RuleViolationError(
            f"This file is larger than {MAX_FILE_SIZE // MEGABYTE} MB. "
            "Remove the columns that you do not need, or split it into smaller files.",
            "file_too_large",
        )
    if content.startswith(COMPOUND_FILE_SIGNATURE) and ENCRYPTED_STREAM_NAME in content:
        raise RuleViolationError(
            "This workbook is protected with a password. Save a copy without the password.",
            "file_encrypted",
        )
    if extension == ".xls" or content.startswith(COMPOUND_FILE_SIGNATURE):
        raise RuleViolationError(
            "This file is in the old Excel format (.xls). Open it and save it as XLSX or CSV.",
            "file_type_unsupported",
        )
    if content.startswith(PDF_SIGNATURE):
        raise RuleViolationError(
            "A PDF cannot be imported. Choose an XLSX or CSV file.", "file_type_unsupported"
        )
