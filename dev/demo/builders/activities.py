"""The codes and resources of an order or an event."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Any

from dev.demo.builders.plant import Plant
from dev.demo.specs import Activity, Measurement, Part
from wrenchline.accounts.models import User
from wrenchline.codes.models import CodeList
from wrenchline.core.limits import DECIMAL_PLACES
from wrenchline.events.models import Event
from wrenchline.orders.models import WorkOrder
from wrenchline.resources.models import Resource, ResourceKind
from wrenchline.resources.validation import is_out_of_limit


def parse_decimal(text: str) -> Decimal:
    """Return `text` with the decimal places that it has when it is read from the database."""
    return round(Decimal(text), DECIMAL_PLACES)


@dataclass(frozen=True)
class ActivityRecorder:
    """Adds what `user` entered on `parent` at `recorded_at`."""

    plant: Plant
    parent: WorkOrder | Event
    user: User
    recorded_at: datetime

    def add_activity(self, activity: Activity) -> None:
        self._set_codes(activity)
        if activity.minutes:
            self._add_resource(ResourceKind.TIME, person=self.user, minutes=activity.minutes)
        for part in activity.parts:
            self.add_part(part)
        for tool_code in activity.tools:
            self._add_resource(ResourceKind.TOOL, tool_object=self.plant.objects[tool_code])

    def add_part(self, part: Part) -> Resource:
        return self._add_resource(
            ResourceKind.PART,
            part_name=part.name,
            part_no=part.number,
            quantity=parse_decimal(part.quantity),
            unit=part.unit,
        )

    def add_reading(self, measurement: Measurement, value: Decimal) -> Resource:
        lower_limit = parse_decimal(measurement.lower_limit) if measurement.lower_limit else None
        upper_limit = parse_decimal(measurement.upper_limit) if measurement.upper_limit else None
        instrument_code = measurement.instrument
        resource = self._add_resource(
            ResourceKind.MEASUREMENT,
            measurement_name=measurement.name,
            measured_value=value,
            unit=measurement.unit,
            lower_limit=lower_limit,
            upper_limit=upper_limit,
            tool_object=self.plant.objects[instrument_code] if instrument_code else None,
        )
        resource.out_of_limit = is_out_of_limit(resource)
        return resource

    def _set_codes(self, activity: Activity) -> None:
        if activity.cause:
            self.parent.cause_code = self.plant.codes[CodeList.CAUSE, activity.cause]
        if activity.fault:
            self.parent.fault_code = self.plant.codes[CodeList.FAULT, activity.fault]
        if activity.feedback:
            self.parent.feedback_code = self.plant.codes[CodeList.FEEDBACK, activity.feedback]

    def _add_resource(self, kind: ResourceKind, **values: Any) -> Resource:
        return self.plant.add_record(
            Resource(
                event=self.parent if isinstance(self.parent, Event) else None,
                work_order=self.parent if isinstance(self.parent, WorkOrder) else None,
                kind=kind,
                created_by=self.user,
                recorded_at=self.recorded_at,
                received_at=self.recorded_at,
                **values,
            )
        )
