from typing import Any
from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import ValidationError
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from wrenchline.core.downloads import XLSX_MEDIA_TYPE, build_download_response
from wrenchline.core.permissions import get_organisation
from wrenchline.core.roles import PLANNING_ROLES
from wrenchline.core.serializers import validate_input
from wrenchline.core.views import begin_request_write
from wrenchline.imports import services
from wrenchline.imports.fields import ImportField
from wrenchline.imports.mapping import ColumnMapping, suggest_mapping, suggest_sheet
from wrenchline.imports.models import ImportKind, ImportUpload
from wrenchline.imports.options import ImportOptions
from wrenchline.imports.plans.dates import AmbiguousDateError
from wrenchline.imports.reading.sheets import Sheet
from wrenchline.imports.result_serializers import ImportPreviewSerializer, ImportResultSerializer
from wrenchline.imports.serializers import (
    ImportFileSerializer,
    ImportKindSerializer,
    ImportOptionsSerializer,
    ImportUploadSerializer,
)
from wrenchline.imports.template_files import build_template
from wrenchline.imports.uploads import UploadExpiredError, create_upload, load_sheets


class ImportUploadView(APIView):
    allowed_roles = {"post": PLANNING_ROLES}
    parser_classes = [MultiPartParser]

    @extend_schema(request=ImportFileSerializer, responses={201: ImportUploadSerializer})
    def post(self, request: Request) -> Response:
        """Reads a file and keeps its sheets for 24 hours. Imports nothing."""
        values = validate_input(ImportFileSerializer, request.data, request)
        kind, file = values["kind"], values["file"]
        sheets = services.read_import_file(kind=kind, file=file, file_name=file.name)
        upload = create_upload(get_organisation(request), kind=kind, sheets=sheets)
        return Response(_describe_upload(upload, sheets), status=status.HTTP_201_CREATED)


class ImportPreviewView(APIView):
    allowed_roles = {"post": PLANNING_ROLES}

    @extend_schema(request=ImportOptionsSerializer, responses=ImportPreviewSerializer)
    def post(self, request: Request, **path: UUID) -> Response:
        """Returns what a commit with the same body would do, or a question to answer first."""
        upload = _get_upload(request, path["id"])
        values = validate_input(ImportOptionsSerializer, request.data, request)
        try:
            parsed_import = _parse_upload(upload, **values)
        except AmbiguousDateError as error:
            return Response(ImportPreviewSerializer({"date_question": error.question}).data)
        result = services.preview_import(get_organisation(request), parsed_import)
        return Response(ImportPreviewSerializer({"result": result}).data)


class ImportCommitView(APIView):
    allowed_roles = {"post": PLANNING_ROLES}

    @extend_schema(request=ImportOptionsSerializer, responses=ImportResultSerializer)
    def post(self, request: Request, **path: UUID) -> Response:
        """Imports the rows in one transaction. A retry returns the first result."""
        upload = _get_upload(request, path["id"])
        values = validate_input(ImportOptionsSerializer, request.data, request)
        parsed_import = _parse_upload(upload, **values)
        with begin_request_write(request) as write:
            # A concurrent request may have committed while this one waited for the lock.
            upload = _get_upload(request, upload.id)
            if upload.committed_options != values:
                result = services.commit_import(write, parsed_import)
                upload.committed_options = values
                upload.committed_result = ImportResultSerializer(result).data
                upload.save()
        return Response(upload.committed_result)


class ImportTemplateView(APIView):
    allowed_roles = {"get": PLANNING_ROLES}

    @extend_schema(
        parameters=[ImportKindSerializer], responses={(200, XLSX_MEDIA_TYPE): OpenApiTypes.BINARY}
    )
    def get(self, request: Request) -> HttpResponse:
        """Returns a workbook with the column names and example rows."""
        query = validate_input(ImportKindSerializer, request.query_params, request)
        content = build_template(get_organisation(request), ImportKind(query["kind"]))
        return build_download_response(
            content, title=f"Wrenchline {query['kind']} template", extension="xlsx"
        )


def _get_upload(request: Request, upload_id: UUID) -> ImportUpload:
    try:
        return ImportUpload.objects.get(organisation=get_organisation(request), id=upload_id)
    except ImportUpload.DoesNotExist as error:
        raise UploadExpiredError from error


def _describe_upload(upload: ImportUpload, sheets: list[Sheet]) -> dict[str, Any]:
    fields = services.get_import_fields(upload.kind)
    description = {
        "id": upload.id,
        "kind": upload.kind,
        "target_fields": fields,
        "suggested_sheet": suggest_sheet(fields, sheets).name,
        "sheets": [_describe_sheet(sheet, fields) for sheet in sheets],
    }
    return ImportUploadSerializer(description).data


def _describe_sheet(sheet: Sheet, fields: list[ImportField]) -> dict[str, Any]:
    mapping = suggest_mapping(fields, sheet.columns)
    return {
        "name": sheet.name,
        "row_count": sheet.row_count,
        "columns": sheet.filled_columns,
        "suggested_mapping": {
            field.api_name: mapping[field.name] for field in fields if field.name in mapping
        },
    }


def _parse_upload(
    upload: ImportUpload,
    *,
    sheet: str | None,
    mapping: dict[str, int | None] | None,
    **options: Any,
) -> services.ParsedImport:
    selected_sheet = services.select_sheet(kind=upload.kind, sheets=load_sheets(upload), name=sheet)
    column_mapping = _build_mapping(upload.kind, selected_sheet, mapping)
    return services.parse_import(
        kind=upload.kind, sheet=selected_sheet, options=ImportOptions(column_mapping, **options)
    )


def _build_mapping(
    kind: str, sheet: Sheet, indexes_by_key: dict[str, int | None] | None
) -> ColumnMapping:
    fields = services.get_import_fields(kind)
    if indexes_by_key is None:
        return suggest_mapping(fields, sheet.columns)
    names_by_key = {field.api_name: field.name for field in fields}
    for key, index in indexes_by_key.items():
        if key not in names_by_key:
            raise ValidationError({"mapping": {key: "This field cannot be imported."}})
        if index is not None and index >= len(sheet.columns):
            raise ValidationError({"mapping": {key: "This sheet has no such column."}})
    return {names_by_key[key]: index for key, index in indexes_by_key.items() if index is not None}
