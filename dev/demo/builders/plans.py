"""Plans, and the orders that each has generated up to today."""

from collections.abc import Mapping
from datetime import date, datetime, time, timedelta

from dev.demo.builders.changes import add_change
from dev.demo.builders.events import add_event
from dev.demo.builders.orders import apply_outcome, serialize_steps
from dev.demo.builders.plant import Plant
from dev.demo.builders.routine import build_outcomes
from dev.demo.specs import Cancellation, ChangeSpec, PlanSpec, Work
from wrenchline.objects.models import ChangeKind
from wrenchline.orders.models import UNFINISHED_STATUSES, EmailStatus, WorkOrder
from wrenchline.orders.steps import build_step_results
from wrenchline.plans.models import EMAIL_OUTPUTS, PRINT_OUTPUTS, MaintenancePlan, ScheduleBasis
from wrenchline.plans.recurrence import Recurrence
from wrenchline.plans.schedule import add_interval, compute_advance, describe_schedule

# The first run of the scheduled job on a day.
GENERATION_TIME = time(0, 1)
SEND_ERROR = "The mail server could not be reached."

Outcomes = Mapping[int, Work | Cancellation]


def add_plan(plant: Plant, spec: PlanSpec) -> None:
    outcomes = build_outcomes(plant, spec)
    plan = plant.add_record(_build_plan(plant, spec, _compute_start_date(plant, spec, outcomes)))
    _add_cycles(plant, plan, spec, outcomes)
    if spec.deactivation_day is not None:
        old_value = describe_schedule(plan)
        plan.active = False
        change = ChangeSpec(
            spec.deactivation_day,
            spec.object_code,
            ChangeKind.PLAN_SCHEDULE,
            old_value,
            describe_schedule(plan),
        )
        add_change(plant, change, plan.title)


def _compute_start_date(plant: Plant, spec: PlanSpec, outcomes: Outcomes) -> date:
    """Return the start date from which cycle 0 falls due on `spec.due_day`."""
    due_date = plant.get_date(spec.due_day)
    if spec.schedule_basis == ScheduleBasis.COMPLETION_DATE:
        delays = [outcome.days_late for outcome in outcomes.values() if isinstance(outcome, Work)]
        due_date -= timedelta(days=sum(delays))
    return Recurrence(due_date, *spec.interval).get_occurrence(-spec.past_cycle_count)


def _build_plan(plant: Plant, spec: PlanSpec, start_date: date) -> MaintenancePlan:
    recurrence = Recurrence(start_date, *spec.interval)
    return MaintenancePlan(
        object=plant.objects[spec.object_code],
        title=spec.title,
        kind=spec.kind,
        interval_value=recurrence.interval_value,
        interval_unit=recurrence.interval_unit,
        schedule_basis=spec.schedule_basis,
        start_date=start_date,
        next_due=start_date,
        lead_days=spec.lead_days,
        steps=serialize_steps(spec.steps),
        default_assignee=plant.users[spec.assignee] if spec.assignee else None,
        output=spec.output,
        recipient_group=plant.recipient_groups[spec.recipient_group]
        if spec.recipient_group
        else None,
        printer=plant.printers[spec.printer] if spec.printer else None,
        is_calibration=spec.is_calibration,
        certificate_date=recurrence.get_occurrence(-1) if spec.has_certificate else None,
    )


def _add_cycles(plant: Plant, plan: MaintenancePlan, spec: PlanSpec, outcomes: Outcomes) -> None:
    """Generate and carry out one order after another, until one stays unfinished or none is due."""
    cycle = -spec.past_cycle_count
    last_entry_at = plan.object.created_at
    while (lead_date := plan.next_due - timedelta(days=plan.lead_days)) <= plant.today:
        created_at = max(plant.get_instant(lead_date, GENERATION_TIME), last_entry_at)
        order = _generate_order(plant, plan, created_at)
        if plan.output in EMAIL_OUTPUTS:
            _set_email_result(order, has_failed=spec.has_failed_send and cycle == 0)
        if cycle in outcomes:
            last_entry_at = apply_outcome(plant, order, spec.steps, outcomes[cycle])
        if cycle in spec.events:
            event = add_event(plant, spec.events[cycle], plan.object, last_entry_at)
            event.work_order = order
        if order.status in UNFINISHED_STATUSES:
            return
        if order.completed_at and plan.schedule_basis == ScheduleBasis.COMPLETION_DATE:
            plan.next_due = add_interval(plan, order.completed_at.date())
        cycle += 1 + order.skipped_cycle_count


def _generate_order(plant: Plant, plan: MaintenancePlan, created_at: datetime) -> WorkOrder:
    advance = compute_advance(plan, plan.next_due, created_at.date())
    order = WorkOrder(
        object=plan.object,
        plan=plan,
        title=plan.title,
        kind=plan.kind,
        is_calibration=plan.is_calibration,
        due_date=plan.next_due,
        skipped_cycle_count=advance.skipped_cycle_count,
        assignee=plan.default_assignee,
        step_results=build_step_results(plan.steps, plant.latest_readings),
        created_at=created_at,
        recipient_group=plan.recipient_group,
        printer=plan.printer,
        to_print=plan.output in PRINT_OUTPUTS,
    )
    plan.last_generated = plan.next_due
    plan.next_due = advance.next_due
    return plant.add_record(order)


def _set_email_result(order: WorkOrder, *, has_failed: bool) -> None:
    if has_failed:
        order.email_status = EmailStatus.FAILED
        order.email_error = SEND_ERROR
    else:
        order.email_status = EmailStatus.SENT
        order.pdf_sent_at = order.created_at
