"""Creates the work orders of plans that have fallen due."""

from collections import defaultdict
from datetime import date
from uuid import UUID, uuid4

from django.db.models import QuerySet

from wrenchline.accounts.models import User
from wrenchline.core.locks import try_advisory_lock
from wrenchline.core.models import Organisation
from wrenchline.core.transactions import WriteTransaction, begin_write
from wrenchline.delivery.services import dispatch_pending_emails
from wrenchline.generation.bulk_writes import advance_plans, insert_orders
from wrenchline.orders.models import UNFINISHED_STATUSES, EmailStatus, WorkOrder
from wrenchline.orders.services import get_next_order_number
from wrenchline.orders.steps import Reading, build_step_results
from wrenchline.plans.models import (
    EMAIL_OUTPUTS,
    GENERATION_DAY,
    PRINT_OUTPUTS,
    MaintenancePlan,
    select_generating_plans,
)
from wrenchline.plans.schedule import compute_advance
from wrenchline.resources.models import Resource

# Each batch is one transaction, so other writers wait for one batch at most.
BATCH_SIZE = 500


def generate_orders(organisation: Organisation) -> int:
    """Return the number of orders created, which is 0 while another call is running."""
    today = organisation.get_today()
    due_plans = _select_due_plans(organisation, today)
    created_count = 0
    while due_plans.exists():
        with try_advisory_lock(f"generate:{organisation.id}") as is_acquired:
            if not is_acquired:
                break
            with begin_write(organisation, user_id=None) as write:
                created_count += _generate_batch(write, list(due_plans[:BATCH_SIZE]), today)
    if created_count:
        dispatch_pending_emails(organisation)
    return created_count


def _select_due_plans(organisation: Organisation, today: date) -> QuerySet[MaintenancePlan]:
    unfinished_orders = WorkOrder.objects.filter(
        organisation=organisation, plan__isnull=False, status__in=UNFINISHED_STATUSES
    )
    # PostgreSQL hashes a NOT IN subquery. NOT EXISTS becomes a quadratic nested loop while the
    # table statistics do not yet include the orders of the previous batches.
    return (
        select_generating_plans(organisation)
        .alias(generation_day=GENERATION_DAY)
        .filter(generation_day__lte=today)
        .exclude(id__in=unfinished_orders.values("plan_id"))
        .order_by("next_due", "id")
    )


def _generate_batch(write: WriteTransaction, plans: list[MaintenancePlan], today: date) -> int:
    readings_by_plan = _load_previous_readings(plans)
    active_users = User.objects.filter(organisation=write.organisation, active=True)
    active_user_ids = set(active_users.values_list("id", flat=True))
    order_rows = []
    next_due_by_plan = {}
    for number, plan in enumerate(plans, start=get_next_order_number(write)):
        advance = compute_advance(plan, plan.next_due, today)
        has_active_assignee = plan.default_assignee_id in active_user_ids
        sends_email = plan.output in EMAIL_OUTPUTS
        order_rows.append(
            {
                "id": uuid4(),
                "number": number,
                "object_id": plan.object_id,
                "plan_id": plan.id,
                "title": plan.title,
                "kind": plan.kind,
                "is_calibration": plan.is_calibration,
                "due_date": plan.next_due,
                "skipped_cycle_count": advance.skipped_cycle_count,
                "assignee_id": plan.default_assignee_id if has_active_assignee else None,
                "step_results": build_step_results(plan.steps, readings_by_plan[plan.id]),
                "recipient_group_id": plan.recipient_group_id,
                "email_status": EmailStatus.PENDING if sends_email else EmailStatus.NONE,
                "printer_id": plan.printer_id,
                "to_print": plan.output in PRINT_OUTPUTS,
            }
        )
        next_due_by_plan[plan.id] = advance.next_due
    insert_orders(write, order_rows)
    advance_plans(write, next_due_by_plan)
    return len(order_rows)


def _load_previous_readings(plans: list[MaintenancePlan]) -> dict[UUID, dict[str, Reading]]:
    """Map each plan id to the latest reading of each step, unless the step's unit has changed."""
    units_by_step = {
        (plan.id, step["id"]): step["measurement"]["unit"]
        for plan in plans
        for step in plan.steps
        if step["measurement"]
    }
    plan_ids = {plan_id for plan_id, _ in units_by_step}
    rows = (
        Resource.objects.filter(work_order__plan__in=plan_ids, step_id__isnull=False)
        .order_by("work_order__plan_id", "step_id", "-work_order__number", "-recorded_at")
        .distinct("work_order__plan_id", "step_id")
        .values_list("work_order__plan_id", "step_id", "unit", "measured_value", "recorded_at")
    )
    readings_by_plan: dict[UUID, dict[str, Reading]] = defaultdict(dict)
    for plan_id, step_id, unit, measured_value, recorded_at in rows:
        if measured_value is not None and unit == units_by_step.get((plan_id, str(step_id))):
            readings_by_plan[plan_id][str(step_id)] = Reading(measured_value, recorded_at)
    return readings_by_plan
