"""Keeps an instrument's calibration result on its object, where phones can read it offline."""

from datetime import date, datetime
from typing import NamedTuple

from django.db.models import Case, F, Q, When

from wrenchline.core.models import Organisation
from wrenchline.core.transactions import WriteTransaction
from wrenchline.objects.models import CalibrationResult, MaintenanceObject
from wrenchline.plans.schedule import add_interval


class Calibration(NamedTuple):
    calibrated_at: datetime
    has_passed: bool


def refresh_calibration(write: WriteTransaction, instrument: MaintenanceObject) -> None:
    result, valid_until = compute_calibration(write.organisation, instrument, write.now)
    if (result, valid_until) != (instrument.calibration_result, instrument.calibrated_until):
        write.update_record(instrument, calibration_result=result, calibrated_until=valid_until)


def list_calibrations(instrument: MaintenanceObject) -> list[Calibration]:
    """Return the completed calibration orders of `instrument`, newest first."""
    # A device time outside the order's lifetime comes from a wrong clock.
    has_plausible_time = Q(completed_at__range=(F("created_at"), F("received_at")))
    rows = (
        instrument.orders.filter(is_calibration=True, completed_at__isnull=False)
        .annotate(
            calibrated_at=Case(When(has_plausible_time, "completed_at"), default="received_at"),
            has_passed=Q(has_failed_step=False, has_out_of_limit=False),
        )
        .order_by("-calibrated_at", "-number")
        .values_list("calibrated_at", "has_passed")
    )
    return [Calibration(*row) for row in rows]


def compute_calibration(
    organisation: Organisation, instrument: MaintenanceObject, instant: datetime
) -> tuple[CalibrationResult, date | None]:
    """Return the latest result at `instant` and, if it passed, its last valid day."""
    plan = instrument.plans.filter(is_calibration=True).first()
    if plan is None:
        return CalibrationResult.NOT_REQUIRED, None
    for calibrated_at, has_passed in list_calibrations(instrument):
        if calibrated_at > instant:
            continue
        if not has_passed:
            return CalibrationResult.FAILED, None
        calibration_day = organisation.get_local_date(calibrated_at)
        return CalibrationResult.PASSED, add_interval(plan, calibration_day)
    if plan.certificate_date and plan.certificate_date <= organisation.get_local_date(instant):
        return CalibrationResult.PASSED, add_interval(plan, plan.certificate_date)
    return CalibrationResult.NEVER, None
