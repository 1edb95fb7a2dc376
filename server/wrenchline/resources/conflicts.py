"""Recognises a queued edit of a resource that another device has changed in the meantime."""

from uuid import UUID

from wrenchline.core.transactions import WriteTransaction
from wrenchline.resources.models import Resource


def get_editor_id(write: WriteTransaction) -> UUID | None:
    """A client that sends no device id counts as one device per user."""
    return write.device_id or write.user_id


def has_resource_conflict(write: WriteTransaction, resource_id: UUID, base_version: int) -> bool:
    """Return whether another device made the resource's latest edit, after `base_version`."""
    return (
        Resource.objects.filter(organisation=write.organisation, id=resource_id)
        .filter(version__gt=base_version, last_editor_id__isnull=False)
        .exclude(last_editor_id=get_editor_id(write))
        .exists()
    )
