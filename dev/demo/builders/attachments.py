from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.core.files.base import ContentFile

from dev.demo.builders.plant import Plant
from dev.demo.builders.rendering import render_file
from dev.demo.data.people import SAM
from dev.demo.specs import AttachmentSpec
from wrenchline.accounts.models import User
from wrenchline.attachments.models import AttachmentParentType
from wrenchline.attachments.services import store_upload
from wrenchline.events.models import Event
from wrenchline.orders.models import OrderStatus, WorkOrder


class Origin(NamedTuple):
    parent_id: UUID
    created_by: User
    created_at: datetime


def add_attachment(plant: Plant, spec: AttachmentSpec) -> None:
    origin = _find_origin(plant, spec)
    values = {
        "parent_type": spec.parent_type,
        "parent_id": origin.parent_id,
        "created_at": origin.created_at,
        "file": ContentFile(render_file(spec.source_name), name=spec.name),
    }
    organisation = plant.write.organisation
    plant.add_record(store_upload(organisation=organisation, user=origin.created_by, values=values))


def _find_origin(plant: Plant, spec: AttachmentSpec) -> Origin:
    maintenance_object = plant.objects[spec.object_code]
    match spec.parent_type:
        case AttachmentParentType.OBJECT:
            return Origin(maintenance_object.id, plant.users[SAM], maintenance_object.created_at)
        case AttachmentParentType.EVENT:
            for event in plant.get_records(Event):
                if (event.object, event.description) == (
                    maintenance_object,
                    spec.event_description,
                ):
                    return Origin(event.id, event.created_by, event.received_at)
        case AttachmentParentType.WORK_ORDER:
            for order in plant.get_records(WorkOrder):
                is_parent = (
                    order.object == maintenance_object and order.status == OrderStatus.IN_PROGRESS
                )
                if is_parent and order.started_by and order.started_at:
                    return Origin(order.id, order.started_by, order.started_at)
    raise LookupError(f"No parent record matches {spec}")
