"""Prepares an order's photos for its PDF."""

import logging
from base64 import b64encode
from collections import defaultdict
from collections.abc import Collection
from io import BytesIO
from typing import NamedTuple
from uuid import UUID

from django.db.models.functions import Coalesce
from PIL import Image

from wrenchline.attachments.models import Attachment
from wrenchline.events.models import Event

logger = logging.getLogger(__name__)

# About 300 dpi at the printed size, and small enough for an e-mail with many photos.
MAX_PRINT_SIZE = (1024, 768)


class PrintPhoto(NamedTuple):
    attachment: Attachment
    data_uri: str | None
    """None if the file is missing from storage or unreadable."""


def load_photos_by_order(
    order_ids: Collection[UUID], events: Collection[Event]
) -> defaultdict[UUID, list[PrintPhoto]]:
    """Map each order id to the order's photos and those of its `events` that are not voided."""
    parent_ids = [*order_ids, *(event.id for event in events if not event.voided_at)]
    attachments = (
        Attachment.objects.filter(parent_id__in=parent_ids)
        .annotate(order_id=Coalesce("work_order", "event__work_order"))
        .select_related("created_by", "event")
        .order_by("created_at", "id")
    )
    photos_by_order = defaultdict(list)
    for attachment in attachments:
        photo = PrintPhoto(attachment, _build_data_uri(attachment))
        photos_by_order[attachment.order_id].append(photo)
    return photos_by_order


def _build_data_uri(attachment: Attachment) -> str | None:
    buffer = BytesIO()
    try:
        with attachment.file.open("rb") as file, Image.open(file) as image:
            image.thumbnail(MAX_PRINT_SIZE, reducing_gap=1)
            image.save(buffer, "JPEG")
    except OSError:
        logger.exception("Cannot read the file of attachment_id=%s", attachment.id)
        return None
    return f"data:image/jpeg;base64,{b64encode(buffer.getvalue()).decode()}"
