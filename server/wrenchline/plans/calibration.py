"""Keeps an instrument's calibration result on its object, where phones can read it offline."""

from datetime import date

from django.db.models.functions import Least

from wrenchline.core.transactions import WriteTransaction
from wrenchline.objects.models import CalibrationResult, MaintenanceObject
from wrenchline.plans.schedule import add_interval


def refresh_calibration(write: WriteTransaction, instrument: MaintenanceObject) -> None:
    result, valid_until = compute_calibration(instrument)
    if (result, valid_until) != (instrument.calibration_result, instrument.calibrated_until):
        write.update_record(instrument, calibration_result=result, calibrated_until=valid_until)


def compute_calibration(instrument: MaintenanceObject) -> tuple[CalibrationResult, date | None]:
    """Return the latest result and, if it passed, the last day on which it is valid."""
    plan = instrument.plans.filter(is_calibration=True).first()
    if plan is None:
        return CalibrationResult.NOT_REQUIRED, None
    latest_order = (
        instrument.orders.filter(is_calibration=True, completed_at__isnull=False)
        .annotate(calibrated_at=Least("completed_at", "received_at"))
        .order_by("calibrated_at", "number")
        .last()
    )
    if latest_order is None:
        if plan.certificate_date is None:
            return CalibrationResult.NEVER, None
        return CalibrationResult.PASSED, add_interval(plan, plan.certificate_date)
    if latest_order.has_failed_step or latest_order.has_out_of_limit:
        return CalibrationResult.FAILED, None
    calibration_day = instrument.organisation.get_local_date(latest_order.calibrated_at)
    return CalibrationResult.PASSED, add_interval(plan, calibration_day)
