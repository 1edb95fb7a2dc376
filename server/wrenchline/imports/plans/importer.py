"""Compares plan rows with the stored plans, and stores the difference."""

from copy import copy
from dataclasses import dataclass
from datetime import date
from typing import Any

from wrenchline.core.batches import batch_writes
from wrenchline.core.models import Organisation
from wrenchline.core.transactions import WriteTransaction
from wrenchline.imports.options import ImportOptions
from wrenchline.imports.plans.fields import PLAN_FIELDS
from wrenchline.imports.plans.parsing import parse_plan_rows
from wrenchline.imports.plans.references import ObjectSummary, ReferenceIndex, build_plan_key
from wrenchline.imports.plans.steps import merge_steps
from wrenchline.imports.reading.sheets import Sheet
from wrenchline.imports.results import ImportDetails, PlanEntry
from wrenchline.imports.rows import Outcome, Row, reject_duplicates
from wrenchline.objects.models import ObjectStatus
from wrenchline.orders.models import UNFINISHED_STATUSES, WorkOrder
from wrenchline.plans.calibration import refresh_calibration
from wrenchline.plans.models import MaintenancePlan
from wrenchline.plans.schedule import compute_next_due, describe_schedule
from wrenchline.plans.services import log_schedule_change

# The fields whose parsed value is stored as it is. `object` and `title` only identify the plan.
VALUE_FIELD_NAMES = ("kind", "interval_value", "interval_unit", "start_date", "lead_days")
MAX_ENTRY_COUNT = 20


@dataclass(frozen=True, slots=True)
class PlanDraft:
    object: ObjectSummary
    plan: MaintenancePlan
    """Unsaved, as it would be after the import."""
    stored_plan: MaintenancePlan | None
    changes: dict[str, Any]

    @property
    def outcome(self) -> Outcome:
        if self.stored_plan is None:
            return Outcome.NEW
        return Outcome.CHANGED if self.changes else Outcome.UNCHANGED


class PlanImporter:
    fields = PLAN_FIELDS

    def __init__(self, sheet: Sheet, options: ImportOptions) -> None:
        self.options = options
        self.rows = parse_plan_rows(sheet, options)
        self.drafts: list[PlanDraft] = []

    def compare_records(self, organisation: Organisation) -> ImportDetails:
        references = ReferenceIndex(organisation)
        today = organisation.get_today()
        objects_by_row = {
            row: summary for row in self.rows if (summary := references.find_object(row))
        }
        keyed_rows = (
            (build_plan_key(row, summary), row) for row, summary in objects_by_row.items()
        )
        reject_duplicates(keyed_rows, "title", "object and title")
        for row, summary in objects_by_row.items():
            if draft := self._build_draft(row, summary, references, today):
                row.outcome = draft.outcome
                self.drafts.append(draft)
        sorted_drafts = sorted(self.drafts, key=lambda draft: draft.outcome == Outcome.UNCHANGED)
        return ImportDetails(
            due_order_count=_count_due_orders(organisation, self.drafts, today),
            plans=[_build_entry(draft) for draft in sorted_drafts[:MAX_ENTRY_COUNT]],
        )

    def store_records(self, write: WriteTransaction) -> None:
        with batch_writes(write) as batched_write:
            for draft in self.drafts:
                if draft.stored_plan is None:
                    batched_write.insert_record(draft.plan)
                elif draft.changes:
                    log_schedule_change(batched_write, draft.stored_plan, draft.plan)
                    batched_write.update_record(draft.stored_plan, **draft.changes)
        for draft in self.drafts:
            if draft.changes and draft.plan.is_calibration:
                refresh_calibration(write, draft.plan.object)

    def _build_draft(
        self, row: Row, summary: ObjectSummary, references: ReferenceIndex, today: date
    ) -> PlanDraft | None:
        stored_plan = references.find_plan(row, summary)
        values = _collect_values(row, stored_plan, references)
        if row.errors:
            return None
        if stored_plan:
            return _build_edit_draft(summary, stored_plan, values, today)
        values = {"kind": self.options.default_kind, "start_date": today, **values}
        plan = MaintenancePlan(
            object_id=summary.id, title=row.values["title"], next_due=values["start_date"], **values
        )
        return PlanDraft(summary, plan, stored_plan=None, changes={})


def _collect_values(
    row: Row, stored_plan: MaintenancePlan | None, references: ReferenceIndex
) -> dict[str, Any]:
    """Return the column values that `row` sets."""
    if stored_plan is None and "interval" not in row.values:
        row.add_error("interval", "A new plan needs an interval.")
    values = {name: row.values[name] for name in VALUE_FIELD_NAMES if name in row.values}
    if row.values.get("steps") and "steps" not in row.errors:
        values["steps"] = merge_steps(row.values["steps"], stored_plan.steps if stored_plan else [])
    stored_assignee_id = stored_plan.default_assignee_id if stored_plan else None
    if assignee := references.find_assignee(row, stored_assignee_id):
        values["default_assignee_id"] = assignee.id
    return values


def _build_edit_draft(
    summary: ObjectSummary, stored_plan: MaintenancePlan, values: dict[str, Any], today: date
) -> PlanDraft:
    changes = {name: value for name, value in values.items() if value != getattr(stored_plan, name)}
    if not changes:
        return PlanDraft(summary, stored_plan, stored_plan, changes)
    changes["next_due"] = compute_next_due(stored_plan, changes, today)
    plan = copy(stored_plan)
    vars(plan).update(changes)
    return PlanDraft(summary, plan, stored_plan, changes)


def _count_due_orders(organisation: Organisation, drafts: list[PlanDraft], today: date) -> int:
    """Return the number of orders that the next generation would create from `drafts`."""
    orders = WorkOrder.objects.filter(organisation=organisation, status__in=UNFINISHED_STATUSES)
    blocked_plan_ids = set(orders.values_list("plan_id", flat=True))
    return sum(
        draft.plan.active
        and draft.plan.id not in blocked_plan_ids
        and draft.object.status != ObjectStatus.RETIRED
        and (draft.plan.next_due - today).days <= draft.plan.lead_days
        for draft in drafts
    )


def _build_entry(draft: PlanDraft) -> PlanEntry:
    return PlanEntry(
        object_code=draft.object.code,
        object_name=draft.object.name,
        title=draft.plan.title,
        kind=draft.plan.kind,
        schedule=describe_schedule(draft.plan),
        next_due=draft.plan.next_due,
        outcome=draft.outcome,
    )
