from datetime import time

from dev.demo.builders.plant import Plant
from dev.demo.data.people import SAM
from dev.demo.specs import ChangeSpec
from wrenchline.objects.models import ChangeKind, ObjectChange

# After that day's field work, which is what prompts a change.
CHANGE_TIME = time(16, 10)


def add_change(plant: Plant, spec: ChangeSpec, plan_title: str = "") -> None:
    change = ObjectChange(
        object=plant.objects[spec.object_code],
        kind=spec.kind,
        plan_title=plan_title,
        old_value=spec.old_value,
        new_value=spec.new_value,
        changed_by=plant.users[SAM],
        changed_at=plant.get_instant(plant.get_date(spec.change_day), CHANGE_TIME),
    )
    if spec.kind != ChangeKind.PLAN_SCHEDULE:
        change.object.updated_at = max(change.object.updated_at, change.changed_at)
    plant.add_record(change)
