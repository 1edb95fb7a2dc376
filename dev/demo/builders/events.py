from datetime import datetime, timedelta

from dev.demo.builders.activities import ActivityRecorder, parse_decimal
from dev.demo.builders.orders import add_one_off_order
from dev.demo.builders.plant import Plant
from dev.demo.specs import EventSpec, OrderSpec
from wrenchline.events.models import Event
from wrenchline.objects.models import MaintenanceObject

VOID_DELAY = timedelta(minutes=20)


def add_event(
    plant: Plant, spec: EventSpec, maintenance_object: MaintenanceObject, occurred_at: datetime
) -> Event:
    user = plant.users[spec.person]
    recorded_at = occurred_at + timedelta(minutes=spec.minutes)
    event = Event(
        object=maintenance_object,
        type=spec.type,
        description=spec.description,
        occurred_at=occurred_at,
        received_at=recorded_at,
        created_by=user,
    )
    recorder = ActivityRecorder(plant, event, user, recorded_at)
    recorder.add_activity(spec)
    for measurement, value_text in spec.readings.items():
        recorder.add_reading(measurement, parse_decimal(value_text))
    if spec.follow_up:
        order_spec = OrderSpec(**vars(spec.follow_up), description=spec.description)
        event.follow_up_order = add_one_off_order(
            plant, order_spec, maintenance_object, recorded_at
        )
    if spec.void_reason:
        event.voided_at = recorded_at + VOID_DELAY
        event.voided_by = user
        event.void_reason = spec.void_reason
    else:
        maintenance_object.last_event_at = max(
            occurred_at, maintenance_object.last_event_at or occurred_at
        )
    return plant.add_record(event)
