from pathlib import PurePath
from typing import Any

from django.core.files.base import ContentFile
from rest_framework.exceptions import PermissionDenied, ValidationError

from wrenchline.accounts.models import User
from wrenchline.attachments.models import MAX_FILE_NAME_LENGTH, Attachment, AttachmentKind
from wrenchline.attachments.photos import convert_photo
from wrenchline.core.models import Organisation
from wrenchline.core.roles import PLANNING_ROLES
from wrenchline.core.transactions import WriteTransaction
from wrenchline.resources.parents import check_parent_is_editable, replace_parent_with_foreign_key

PDF_SIGNATURE = b"%PDF-"


def store_upload(*, organisation: Organisation, user: User, values: dict[str, Any]) -> Attachment:
    """Write the files of an upload to storage, and return its attachment, not yet inserted.

    The content decides the kind; the file's name and declared media type do not. Conversion is
    slow, so call this outside the write lock.
    """
    values = replace_parent_with_foreign_key(values)
    upload = values.pop("file")
    attachment = Attachment(**values, organisation=organisation, created_by=user)
    content = upload.read()
    if content.lstrip().startswith(PDF_SIGNATURE):
        _check_accepts_document(attachment, user)
        attachment.kind = AttachmentKind.DOCUMENT
        _store_file(attachment, content, upload_name=upload.name, suffix=".pdf")
    else:
        photo = convert_photo(content)
        attachment.kind = AttachmentKind.PHOTO
        attachment.width, attachment.height = photo.width, photo.height
        _store_file(attachment, photo.content, upload_name=upload.name, suffix=".jpg")
        attachment.thumbnail.save(
            f"{attachment.id}-thumbnail.jpg", ContentFile(photo.thumbnail_content), save=False
        )
    return attachment


def delete_attachment(write: WriteTransaction, *, attachment: Attachment, user: User) -> None:
    if attachment.created_by_id != user.id and user.role not in PLANNING_ROLES:
        raise PermissionDenied("Only a planner can remove what a colleague has added.")
    check_parent_is_editable(attachment.work_order, attachment.event)
    write.delete_record(attachment)


def _check_accepts_document(attachment: Attachment, user: User) -> None:
    if attachment.object_id is None:
        raise ValidationError({"file": "A PDF can only be added to an object."})
    if user.role not in PLANNING_ROLES:
        raise PermissionDenied("Only a planner can add documents.")


def _store_file(attachment: Attachment, content: bytes, *, upload_name: str, suffix: str) -> None:
    stem = PurePath(upload_name).stem[: MAX_FILE_NAME_LENGTH - len(suffix)]
    attachment.file_name = f"{stem}{suffix}"
    attachment.byte_size = len(content)
    attachment.file.save(f"{attachment.id}{suffix}", ContentFile(content), save=False)
