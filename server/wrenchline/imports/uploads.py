"""Keeps the sheets of an uploaded file in Django's storage, where any process finds them."""

from datetime import timedelta

import orjson
from django.core.files.base import ContentFile
from django.utils import timezone

from wrenchline.core.errors import RecordNotFoundError
from wrenchline.core.models import Organisation
from wrenchline.imports.models import ImportUpload
from wrenchline.imports.reading.sheets import Column, Sheet

UPLOAD_LIFETIME = timedelta(hours=24)


class UploadExpiredError(RecordNotFoundError):
    default_code = "upload_expired"
    default_detail = "This file is no longer on the server. Choose it again."


def create_upload(organisation: Organisation, *, kind: str, sheets: list[Sheet]) -> ImportUpload:
    upload = ImportUpload(organisation=organisation, kind=kind)
    upload.sheets_file.save(f"{upload.id}.json", ContentFile(orjson.dumps(sheets)))
    return upload


def load_sheets(upload: ImportUpload) -> list[Sheet]:
    try:
        with upload.sheets_file.open("rb") as file:
            documents = orjson.loads(file.read())
    except FileNotFoundError as error:
        raise UploadExpiredError from error
    return [
        Sheet(**{**document, "columns": [Column(**column) for column in document["columns"]]})
        for document in documents
    ]


def delete_expired_uploads() -> None:
    for upload in ImportUpload.objects.filter(created_at__lt=timezone.now() - UPLOAD_LIFETIME):
        upload.sheets_file.delete(save=False)
        upload.delete()
