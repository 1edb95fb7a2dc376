from django.template.defaultfilters import pluralize

from wrenchline.core.errors import RuleViolationError
from wrenchline.core.transactions import WriteTransaction
from wrenchline.presets.models import PrinterPreset, RecipientGroup

MAX_NAMED_PLAN_COUNT = 5


def delete_recipient_group(write: WriteTransaction, *, group: RecipientGroup) -> None:
    _check_no_plan_uses(group)
    write.update_records(group.orders.all(), recipient_group=None)
    write.delete_record(group)


def delete_printer(write: WriteTransaction, *, printer: PrinterPreset) -> None:
    _check_no_plan_uses(printer)
    write.update_records(printer.orders.all(), printer=None)
    write.delete_record(printer)


def _check_no_plan_uses(preset: RecipientGroup | PrinterPreset) -> None:
    plan_count = preset.plans.count()
    if plan_count == 0:
        return
    rows = preset.plans.order_by("title", "object__code").values_list("title", "object__code")
    plan_names = ", ".join(f"{title} ({code})" for title, code in rows[:MAX_NAMED_PLAN_COUNT])
    if plan_count > MAX_NAMED_PLAN_COUNT:
        plan_names += f" and {plan_count - MAX_NAMED_PLAN_COUNT} more"
    raise RuleViolationError(
        f"First remove “{preset.name}” from {pluralize(plan_count, 'this plan,these plans')}:"
        f" {plan_names}.",
        "preset_in_use",
    )
