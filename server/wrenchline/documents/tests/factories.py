"""Field work in the states that documents show."""

import uuid
from datetime import UTC, datetime

import factory

from tests.factories import OrderFactory, ResourceFactory, UserFactory, build_related


class StepFactory(factory.DictFactory):
    class Meta:
        rename = {
            "previous_reading": "previousReading",
            "marked_by": "markedBy",
            "marked_at": "markedAt",
        }

    id = factory.LazyFunction(lambda: str(uuid.uuid4()))
    text = "Check oil level"
    measurement = None
    previous_reading = None
    outcome = None
    done = factory.LazyAttribute(lambda step: step.outcome is not None)
    note = ""
    marked_by = None
    marked_at = None


class DoneOrderFactory(OrderFactory):
    status = "done"
    completed_at = datetime(2027, 3, 1, 10, 0, tzinfo=UTC)
    completed_by = build_related(UserFactory)
    received_at = factory.SelfAttribute("completed_at")


class CancelledOrderFactory(OrderFactory):
    status = "cancelled"
    cancelled_at = datetime(2027, 3, 2, 10, 0, tzinfo=UTC)
    cancelled_by = build_related(UserFactory)
    cancel_note = "Line shut down"
    received_at = factory.SelfAttribute("cancelled_at")


class OutOfLimitReadingFactory(ResourceFactory):
    kind = "measurement"
    measurement_name = "Outlet pressure"
    measured_value = 12
    unit = "bar"
    lower_limit = 5
    upper_limit = 10
    out_of_limit = True
