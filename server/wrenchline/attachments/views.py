from typing import Any

from django.db.models.fields.files import FieldFile
from django.http import HttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.exceptions import NotFound
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from wrenchline.attachments import services
from wrenchline.attachments.models import Attachment, AttachmentKind
from wrenchline.attachments.serializers import AttachmentSerializer
from wrenchline.core.downloads import PDF_MEDIA_TYPE
from wrenchline.core.idempotency import find_replayed_record
from wrenchline.core.permissions import get_organisation, get_user
from wrenchline.core.roles import ALL_ROLES
from wrenchline.core.serializers import validate_input
from wrenchline.core.transactions import WriteTransaction
from wrenchline.core.views import RecordViewSet, begin_request_write
from wrenchline.orders.operations import FIELD_WORK_ROLES
from wrenchline.resources.parents import ParentFilterSet

JPEG_MEDIA_TYPE = "image/jpeg"
# The content under an attachment's id never changes.
CACHE_CONTROL = "private, max-age=31536000, immutable"


class AttachmentViewSet(RecordViewSet[Attachment]):
    queryset = Attachment.objects.order_by("created_at", "id")
    serializer_class = AttachmentSerializer
    filterset_class = ParentFilterSet
    parser_classes = [MultiPartParser]
    allowed_roles = {
        "list": ALL_ROLES,
        "create": FIELD_WORK_ROLES,
        "destroy": FIELD_WORK_ROLES,
        "download_file": ALL_ROLES,
        "download_thumbnail": ALL_ROLES,
    }

    @extend_schema(responses={200: AttachmentSerializer, 201: AttachmentSerializer})
    def create(self, request: Request, **path: Any) -> Response:
        """Stores a photo or document. A repeated `id` returns the stored attachment with 200."""
        if attachment := find_replayed_record(self.get_queryset(), request.data):
            return Response(self.get_serializer(attachment).data)
        values = validate_input(AttachmentSerializer, request.data, request)
        new_attachment = services.store_upload(
            organisation=get_organisation(request), user=get_user(request), values=values
        )
        try:
            attachment = self._insert_once(new_attachment)
        finally:
            if attachment is not new_attachment:
                new_attachment.delete_files()
        is_created = attachment is new_attachment
        return Response(
            self.get_serializer(attachment).data,
            status=status.HTTP_201_CREATED if is_created else status.HTTP_200_OK,
        )

    def delete_record(self, write: WriteTransaction, record: Attachment) -> None:
        services.delete_attachment(write, attachment=record, user=get_user(self.request))

    @extend_schema(
        responses={
            (200, JPEG_MEDIA_TYPE): OpenApiTypes.BINARY,
            (200, PDF_MEDIA_TYPE): OpenApiTypes.BINARY,
        }
    )
    @action(detail=True, url_path="file")
    def download_file(self, request: Request, **path: Any) -> HttpResponse:
        attachment = self.get_object()
        return build_file_response(attachment, attachment.file)

    @extend_schema(responses={(200, JPEG_MEDIA_TYPE): OpenApiTypes.BINARY})
    @action(detail=True, url_path="thumbnail")
    def download_thumbnail(self, request: Request, **path: Any) -> HttpResponse:
        """Returns a small version of a photo. A document has none."""
        attachment = self.get_object()
        return build_file_response(attachment, attachment.thumbnail)

    def _insert_once(self, attachment: Attachment) -> Attachment:
        """Insert `attachment`, or return the row that a concurrent request stored under its id."""
        with begin_request_write(self.request) as write:
            if stored_attachment := find_replayed_record(self.get_queryset(), self.request.data):
                return stored_attachment
            # The parent may have been deleted while the photo was converted.
            validate_input(AttachmentSerializer, self.request.data, self.request)
            write.insert_record(attachment)
        return attachment


def build_file_response(attachment: Attachment, file: FieldFile) -> HttpResponse:
    if not file.name or not file.storage.exists(file.name):
        raise NotFound("This file is not available.")
    with file.open("rb"):
        content = file.read()
    is_document = attachment.kind == AttachmentKind.DOCUMENT
    disposition = content_disposition_header(is_document, attachment.file_name)
    return HttpResponse(
        content,
        content_type=PDF_MEDIA_TYPE if is_document else JPEG_MEDIA_TYPE,
        headers={"Content-Disposition": disposition, "Cache-Control": CACHE_CONTROL},
    )
