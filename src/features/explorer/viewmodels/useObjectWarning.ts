import type { MaintenanceObject } from '../../../shared/api/types';
import { OBJECT_STATUS_TONES } from '../../../shared/components/records/appearance';
import { getCalibrationState } from '../../../shared/domain/objects';
import { t } from '../../../shared/i18n';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectToday } from '../../../shared/store/selectors/session';
import type { Tone } from '../../../shared/theme';

/** Returns the main reason not to use `object`, for a tile that is too narrow for pills. */
export function useObjectWarning(object: MaintenanceObject): { label: string; tone: Tone } | null {
  const calibrationState = getCalibrationState(object, useAppSelector(selectToday));
  const { status } = object;
  if (status !== 'active') {
    return { label: t(`records.objectStatuses.${status}`), tone: OBJECT_STATUS_TONES[status] };
  }
  if (calibrationState === 'not_required' || calibrationState === 'valid') {
    return null;
  }
  return {
    label: t(`records.calibrationStates.${calibrationState}`),
    tone: calibrationState === 'never' ? 'warning' : 'danger',
  };
}
