"""One-off orders, and the work on any order."""

import uuid
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any

from dev.demo.builders.activities import ActivityRecorder, parse_decimal
from dev.demo.builders.plant import Plant
from dev.demo.specs import Cancellation, Measurement, OrderSpec, Step, StepEntry, Work
from wrenchline.objects.models import MaintenanceObject
from wrenchline.orders.models import OrderStatus, StepOutcome, WorkOrder
from wrenchline.orders.steps import Reading, apply_step_changes, build_step_results
from wrenchline.plans.serializers import PlanStepSerializer

LATE_ENTRY_DELAY = timedelta(hours=18)


def serialize_steps(steps: Sequence[Step]) -> list[dict[str, Any]]:
    """Return `steps` in the stored form of a plan's checklist, with new ids."""
    values = [
        {"id": uuid.uuid4(), "text": step.name, "measurement": step}
        if isinstance(step, Measurement)
        else {"id": uuid.uuid4(), "text": step, "measurement": None}
        for step in steps
    ]
    return list(PlanStepSerializer(values, many=True).data)


def add_one_off_order(
    plant: Plant, spec: OrderSpec, maintenance_object: MaintenanceObject, created_at: datetime
) -> WorkOrder:
    order = WorkOrder(
        object=maintenance_object,
        title=spec.title,
        description=spec.description,
        kind=spec.kind,
        due_date=created_at.date() + timedelta(days=spec.days_until_due),
        assignee=plant.users[spec.assignee] if spec.assignee else None,
        step_results=build_step_results(serialize_steps(spec.steps), previous_readings={}),
        created_at=created_at,
    )
    if spec.outcome:
        apply_outcome(plant, order, spec.steps, spec.outcome)
    return plant.add_record(order)


def apply_outcome(
    plant: Plant, order: WorkOrder, steps: Sequence[Step], outcome: Work | Cancellation
) -> datetime:
    """Carry out or cancel `order`, and return the time of the last entry."""
    started_at = plant.choose_start_time(order.due_date + timedelta(days=outcome.days_late))
    if isinstance(outcome, Cancellation):
        _cancel_order(plant, order, outcome, started_at)
        return started_at

    user = plant.users[outcome.person]
    order.status = OrderStatus.IN_PROGRESS
    order.started_at = started_at
    order.assignee = order.started_by = user
    marked_steps = steps[: outcome.marked_step_count]
    for index, step in enumerate(marked_steps):
        elapsed = timedelta(minutes=outcome.minutes * (index + 1) // (len(marked_steps) + 1))
        _mark_step(
            ActivityRecorder(plant, order, user, started_at + elapsed), order, index, step, outcome
        )

    recorder = ActivityRecorder(plant, order, user, started_at + timedelta(minutes=outcome.minutes))
    recorder.add_activity(outcome)
    if outcome.feedback:
        _complete_order(recorder, order, outcome)
    return recorder.recorded_at


def _mark_step(
    recorder: ActivityRecorder, order: WorkOrder, index: int, step: Step, work: Work
) -> None:
    entry = work.step_entries.get(index, StepEntry())
    order.step_results[index] = apply_step_changes(
        order.step_results[index],
        {"outcome": entry.outcome, "note": entry.note},
        user_id=recorder.user.id,
        recorded_at=recorder.recorded_at,
    )
    order.has_failed_step |= entry.outcome == StepOutcome.NOT_OK
    if isinstance(step, Measurement):
        step_id = order.step_results[index]["id"]
        value = parse_decimal(work.readings[index])
        resource = recorder.add_reading(step, value)
        resource.step_id = step_id
        recorder.plant.latest_readings[step_id] = Reading(value, recorder.recorded_at)
        order.has_out_of_limit |= resource.out_of_limit


def _complete_order(recorder: ActivityRecorder, order: WorkOrder, work: Work) -> None:
    order.status = OrderStatus.DONE
    order.completed_at = order.received_at = recorder.recorded_at
    order.completed_by = recorder.user
    order.completed_version = recorder.plant.write.version
    order.to_print = False
    for part in work.late_parts:
        resource = recorder.add_part(part)
        resource.received_at += LATE_ENTRY_DELAY
        resource.is_late_entry = True


def _cancel_order(
    plant: Plant, order: WorkOrder, cancellation: Cancellation, cancelled_at: datetime
) -> None:
    order.status = OrderStatus.CANCELLED
    order.cancelled_at = order.received_at = cancelled_at
    order.cancelled_by = plant.users[cancellation.person]
    order.cancel_note = cancellation.note
    order.to_print = False
