"""Recognises a queued edit of a resource that another device has changed in the meantime."""

from uuid import UUID

from wrenchline.core.transactions import WriteTransaction
from wrenchline.resources.models import Resource


def has_resource_conflict(write: WriteTransaction, resource_id: UUID, base_version: int) -> bool:
    """Return whether another device made the resource's latest edit, after `base_version`."""
    return (
        Resource.objects.filter(organisation=write.organisation, id=resource_id)
        .filter(version__gt=base_version, last_editor_id__isnull=False)
        .exclude(last_editor_id=write.editor_id)
        .exists()
    )
