"""Saved selections by name. Every active user gets a copy of each."""

from dev.demo.specs import SelectionSpec
from wrenchline.objects.models import ObjectStatus, ObjectType

SELECTIONS = {
    "Hall A machines": SelectionSpec(types=[ObjectType.MACHINE], location_code="NW-A"),
    "Calibration due": SelectionSpec(
        types=[ObjectType.TOOL, ObjectType.MEASURING_INSTRUMENT],
        due_window="30_days",
        sort="nextDue",
    ),
    "Out of service": SelectionSpec(statuses=[ObjectStatus.OUT_OF_SERVICE], sort="-lastEvent"),
}
