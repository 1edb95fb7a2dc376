import type { Code, EventType, MaintenanceObject, MaintenancePlan, WorkOrder } from '../api/types';
import { t } from '.';

/** Joins the parts that are present: "CMP-01 · Machine". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "North Works › Hall A" */
export function formatPath(objects: readonly MaintenanceObject[]): string {
  return objects.map(object => object.name).join(' › ');
}

export function formatOrderNumber({ number }: Pick<WorkOrder, 'number'>): string {
  return number === null ? t('records.numberPending') : `#${number}`;
}

/** "Fault on Screw compressor", or only "Fault" without an object. */
export function formatEventTitle(type: EventType, object: MaintenanceObject | undefined): string {
  const typeLabel = t(`records.eventTypes.${type}`);
  return object ? t('events.typeOnObject', { type: typeLabel, object: object.name }) : typeLabel;
}

export function formatCode({ code, text }: Code): string {
  return joinDetails(code, text);
}

/** "every month" or "every 3 weeks" */
export function formatInterval(
  plan: Pick<MaintenancePlan, 'intervalValue' | 'intervalUnit'>,
): string {
  return t(`records.intervals.${plan.intervalUnit}`, { count: plan.intervalValue });
}

/** "Inspection · every month" or "Calibration · every year" */
export function formatPlanSummary(plan: MaintenancePlan): string {
  return joinDetails(
    plan.isCalibration ? t('records.plan.calibration') : t(`records.workKinds.${plan.kind}`),
    formatInterval(plan),
  );
}

/** "45 min", "2 h" or "2 h 05" */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return t('dates.minutes', { minutes });
  }
  return minutes === 0
    ? t('dates.hours', { hours })
    : t('dates.hoursAndMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
}
