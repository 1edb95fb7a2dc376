from dev.demo.specs import AttachmentSpec
from wrenchline.attachments.models import AttachmentParentType

ATTACHMENTS = [
    AttachmentSpec(name="Screw compressor 1", source_name="compressor.svg", object_code="CMP-01"),
    AttachmentSpec(
        name="AA-55 service manual", source_name="compressor-manual.html", object_code="CMP-01"
    ),
    AttachmentSpec(
        name="Outlet gauge",
        source_name="gauge.svg",
        object_code="CMP-01",
        parent_type=AttachmentParentType.WORK_ORDER,
    ),
    AttachmentSpec(
        name="Old and new filter",
        source_name="filters.svg",
        object_code="CMP-01",
        parent_type=AttachmentParentType.EVENT,
        event_description="Replaced intake filter",
    ),
    AttachmentSpec(name="Pressure vessel", source_name="vessel.svg", object_code="PV-01"),
]
