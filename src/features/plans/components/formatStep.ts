import { formatLimits } from '../../../shared/components/resources';
import { t } from '../../../shared/i18n';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import type { PlanStep } from '../domain/stepForm';

/** "Measurement · limits 5–10 bar", or "" for a plain step. */
export function formatStepMeasurement({ measurement }: PlanStep): string {
  if (!measurement) {
    return '';
  }
  const limitsWithUnit = `${formatLimits(measurement)} ${measurement.unit}`.trim();
  return joinDetails(t('plans.step.kinds.measurement'), limitsWithUnit);
}
