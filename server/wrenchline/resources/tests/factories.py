"""Variants of the shared factories for measurements and calibrations."""

import factory

from tests.factories import OrderFactory, PlanFactory, ResourceFactory


class MeasurementFactory(ResourceFactory):
    kind = "measurement"
    measurement_name = "Outlet pressure"
    measured_value = "8"
    unit = "bar"


class CalibrationPlanFactory(PlanFactory):
    """A yearly calibration of a new measuring instrument."""

    object__type = "measuring_instrument"
    is_calibration = True
    interval_unit = "year"


class CalibrationOrderFactory(OrderFactory):
    """A passed calibration. Pass `plan` and `completed_at`."""

    organisation = factory.SelfAttribute("plan.organisation")
    object = factory.SelfAttribute("plan.object")
    is_calibration = True
    status = "done"
    received_at = factory.SelfAttribute("completed_at")
