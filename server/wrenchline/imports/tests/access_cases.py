from io import BytesIO

from tests.access import ADMIN_AND_PLANNER, AccessCase
from wrenchline.imports.services import read_import_file
from wrenchline.imports.uploads import create_upload


def create_object_upload(organisation):
    file = BytesIO(b"code,name\nM1,Lathe")
    sheets = read_import_file(kind="objects", file=file, file_name="register.csv")
    return create_upload(organisation, kind="objects", sheets=sheets)


ACCESS_CASES = [
    AccessCase("POST", "/imports", ADMIN_AND_PLANNER, body_format="multipart"),
    AccessCase("GET", "/imports/template", ADMIN_AND_PLANNER),
    AccessCase("POST", "/imports/{id}/preview", ADMIN_AND_PLANNER, create_object_upload),
    AccessCase("POST", "/imports/{id}/commit", ADMIN_AND_PLANNER, create_object_upload),
]
