from datetime import datetime

from wrenchline.core.models import Organisation
from wrenchline.objects.models import MaintenanceObject
from wrenchline.plans.calibration import compute_calibration
from wrenchline.resources.models import CalibrationState


def compute_calibration_state(
    organisation: Organisation, instrument: MaintenanceObject, used_at: datetime
) -> CalibrationState:
    """Return the state of `instrument` at `used_at`, ignoring every later calibration."""
    result, valid_until = compute_calibration(organisation, instrument, used_at)
    if valid_until is None:
        return CalibrationState(result)
    is_valid = organisation.get_local_date(used_at) <= valid_until
    return CalibrationState.VALID if is_valid else CalibrationState.OVERDUE
