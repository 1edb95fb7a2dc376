import pytest

from wrenchline.imports.tests.helpers import (
    build_workbook,
    convert_to_shared_strings,
    replace_in_archive,
)

WORKBOOK = build_workbook({"Assets": [["Code", "Name"], ["M1", "Lathe"]]})
COMPOUND_FILE = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(504)

REFUSED_FILES = {
    "empty.csv": (b"", "file_empty"),
    "header-only.csv": (b"code,name\n", "file_empty"),
    "legacy.xls": (COMPOUND_FILE, "file_type_unsupported"),
    "web-export.XLS": (b"<html><table></table></html>", "file_type_unsupported"),
    "register.pdf": (b"%PDF-1.7\n1 0 obj\n", "file_type_unsupported"),
    "encrypted.xlsx": (COMPOUND_FILE + "EncryptedPackage".encode("utf-16-le"), "file_encrypted"),
    "truncated.xlsx": (WORKBOOK[:1000], "file_unreadable"),
    "invalid-xml.xlsx": (replace_in_archive(WORKBOOK, b"</sheetData>", b""), "file_unreadable"),
    "binary.csv": (bytes(range(256)) * 8, "file_unreadable"),
}


@pytest.mark.parametrize("file_name", REFUSED_FILES)
def test_unusable_file_is_refused_with_its_cause(object_client, file_name):
    content, expected_code = REFUSED_FILES[file_name]

    response = object_client.upload_file(content, file_name)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


def test_file_over_20_mb_is_refused(object_client):
    response = object_client.upload_file(b"x" * (20 * 1024 * 1024 + 1))

    assert response.json()["message"].startswith("This file is larger than 20 MB.")


def test_50000_rows_are_accepted(object_client):
    [sheet] = object_client.upload_file("name\n" + "Lathe\n" * 50_000).json()["sheets"]

    assert sheet["rowCount"] == 50_000


def test_50001_rows_are_refused(object_client):
    response = object_client.upload_file("name\n" + "Lathe\n" * 50_001, "all.csv")

    assert response.json()["message"] == (
        "“all.csv” has more than 50,000 rows. Split it into smaller files."
    )


def test_workbook_that_unpacks_to_over_128_mb_is_refused(object_client):
    content = replace_in_archive(WORKBOOK, b"Lathe", b"x" * 128 * 1024 * 1024)

    response = object_client.upload_file(content)

    assert response.json()["message"].startswith("This workbook holds more than 128 MB of data.")


def test_shared_string_that_repeats_to_over_128_mb_is_refused(object_client):
    workbook = convert_to_shared_strings(build_workbook({"A": [["Name"]] + [["Lathe"]] * 5000}))

    response = object_client.upload_file(replace_in_archive(workbook, b"Lathe", b"x" * 30_000))

    assert response.json()["code"] == "file_too_large"
