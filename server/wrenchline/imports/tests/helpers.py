import re
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from django.core.files.uploadedfile import SimpleUploadedFile
from openpyxl import Workbook
from openpyxl.xml.constants import SHARED_STRINGS, SHEET_MAIN_NS

from tests.clients import UserClient
from wrenchline.objects.models import MaintenanceObject


class ImportClient(UserClient):
    """Runs the import flow for `content`, which is CSV text or the bytes of a file."""

    def __init__(self, user, kind):
        super().__init__(user)
        self.kind = kind

    def upload_file(self, content, file_name="register"):
        content = content.encode() if isinstance(content, str) else content
        body = {"kind": self.kind, "file": SimpleUploadedFile(file_name, content)}
        return self.post("/imports", body, format="multipart")

    def request_action(self, action, content, **options):
        upload_id = self.upload_file(content).json()["id"]
        return self.post(f"/imports/{upload_id}/{action}", options)

    def preview_file(self, content, **options):
        return self.request_action("preview", content, **options).json()["result"]

    def commit_file(self, content, **options):
        response = self.request_action("commit", content, **options)
        assert response.status_code == 200, response.json()
        return response.json()

    def list_errors(self, content, **options):
        row_errors = self.preview_file(content, **options)["rowErrors"]
        return [(error["rowNumber"], error["message"]) for error in row_errors]


def get_counts(result):
    """Return the row counts of `result` that are not zero."""
    names = ("new", "changed", "unchanged", "invalid")
    return {name: result[f"{name}Count"] for name in names if result[f"{name}Count"]}


def get_stored_values(field_name):
    """Map the code of every stored object to its value of `field_name`."""
    return dict(MaintenanceObject.objects.values_list("code", field_name))


def build_workbook(rows_by_sheet, *, number_formats=None, hidden_sheet=None):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(name)
        sheet.sheet_state = "hidden" if name == hidden_sheet else "visible"
        for row in rows:
            sheet.append(row)
        for coordinate, number_format in (number_formats or {}).items():
            sheet[coordinate].number_format = number_format
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def replace_in_archive(content, old_bytes, new_bytes):
    entries = read_archive(content)
    assert any(old_bytes in entry for entry in entries.values())
    return write_archive(
        {name: entry.replace(old_bytes, new_bytes) for name, entry in entries.items()}
    )


def convert_to_shared_strings(content):
    """Store the first sheet's text as Excel does. openpyxl writes it inline."""
    indexes_by_text = {}

    def build_reference(match):
        return b't="s"><v>%d</v>' % indexes_by_text.setdefault(match[1], len(indexes_by_text))

    entries = read_archive(content)
    sheet_path = "xl/worksheets/sheet1.xml"
    entries[sheet_path] = re.sub(
        b't="inlineStr"><is>(.*?)</is>', build_reference, entries[sheet_path]
    )
    items = "".join(f"<si>{text.decode()}</si>" for text in indexes_by_text)
    entries["xl/sharedStrings.xml"] = f'<sst xmlns="{SHEET_MAIN_NS}">{items}</sst>'
    override = f'<Override PartName="/xl/sharedStrings.xml" ContentType="{SHARED_STRINGS}"/>'
    return replace_in_archive(write_archive(entries), b"</Types>", f"{override}</Types>".encode())


def read_archive(content):
    with ZipFile(BytesIO(content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def write_archive(entries):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for name, entry in entries.items():
            archive.writestr(name, entry)
    return output.getvalue()
