"""The checklist of an order, in the JSON form that `StepResultSerializer` describes."""

from collections.abc import Iterable, Mapping
from datetime import datetime
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from rest_framework.exceptions import ValidationError
from rest_framework.fields import DateTimeField

from wrenchline.orders.models import StepOutcome

StepResult = dict[str, Any]


class Reading(NamedTuple):
    value: Decimal
    recorded_at: datetime


def build_step_results(
    steps: Iterable[Mapping[str, Any]], previous_readings: Mapping[str, Reading]
) -> list[StepResult]:
    """Copy plan `steps` into unmarked results. `previous_readings` is keyed by step id."""
    return [
        {
            "id": step["id"],
            "text": step["text"],
            "measurement": step["measurement"],
            "previousReading": _serialize_reading(previous_readings.get(step["id"])),
            "done": False,
            "outcome": None,
            "note": "",
            "markedBy": None,
            "markedAt": None,
        }
        for step in steps
    ]


def apply_step_changes(
    step: StepResult, changes: Mapping[str, Any], *, user_id: UUID | None, recorded_at: datetime
) -> StepResult:
    """Return `step` with the `outcome` and `note` that are present in `changes`."""
    step = {**step, "note": changes.get("note", step["note"])}
    if "outcome" in changes:
        is_marked = changes["outcome"] is not None
        step["done"] = is_marked
        step["outcome"] = changes["outcome"]
        step["markedBy"] = str(user_id) if is_marked else None
        step["markedAt"] = _serialize_instant(recorded_at) if is_marked else None
    if step["outcome"] == StepOutcome.NOT_OK and not step["note"]:
        raise ValidationError({"note": "Describe what is not OK."})
    return step


def _serialize_reading(reading: Reading | None) -> dict[str, str] | None:
    if reading is None:
        return None
    return {"value": str(reading.value), "recordedAt": _serialize_instant(reading.recorded_at)}


def _serialize_instant(instant: datetime) -> str:
    return str(DateTimeField().to_representation(instant))
