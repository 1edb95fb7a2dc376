"""An instrument's calibration at a past instant. `plans/calibration.py` keeps the current one."""

from datetime import datetime
from typing import NamedTuple

from django.db.models import Q
from django.db.models.functions import Least

from wrenchline.core.models import Organisation
from wrenchline.objects.models import MaintenanceObject
from wrenchline.plans.schedule import add_interval
from wrenchline.resources.models import CalibrationState


class Calibration(NamedTuple):
    calibrated_at: datetime
    has_passed: bool


def list_calibrations(instrument: MaintenanceObject) -> list[Calibration]:
    """Return the completed calibration orders of `instrument`, newest first."""
    rows = (
        instrument.orders.filter(is_calibration=True, completed_at__isnull=False)
        .annotate(
            calibrated_at=Least("completed_at", "received_at"),
            has_passed=Q(has_failed_step=False, has_out_of_limit=False),
        )
        .order_by("-calibrated_at", "-number")
        .values_list("calibrated_at", "has_passed")
    )
    return [Calibration(*row) for row in rows]


def compute_calibration_state(
    organisation: Organisation, instrument: MaintenanceObject, used_at: datetime
) -> CalibrationState:
    """Return the state of `instrument` at `used_at`, ignoring every later calibration."""
    plan = instrument.plans.filter(is_calibration=True).first()
    if plan is None:
        return CalibrationState.NOT_REQUIRED
    day_of_use = organisation.get_local_date(used_at)
    calibrations = [row for row in list_calibrations(instrument) if row.calibrated_at <= used_at]
    if calibrations:
        if not calibrations[0].has_passed:
            return CalibrationState.FAILED
        calibration_day = organisation.get_local_date(calibrations[0].calibrated_at)
    elif plan.certificate_date is not None and plan.certificate_date <= day_of_use:
        calibration_day = plan.certificate_date
    else:
        return CalibrationState.NEVER
    is_valid = day_of_use <= add_interval(plan, calibration_day)
    return CalibrationState.VALID if is_valid else CalibrationState.OVERDUE
