import type { MaintenanceObject, Resource, User } from '../../api/types';
import { formatDecimal, getLimitViolation, type Limits } from '../../domain/decimals';
import type { Measurement, Reading } from '../../domain/resources';
import { t } from '../../i18n';
import { formatMinutes, joinDetails } from '../../i18n/formatRecords';

/** "12.5 bar" */
export function formatQuantity(value: string, unit: string): string {
  return `${formatDecimal(value)} ${unit}`.trim();
}

/** "limits 5–10", "limits -25 to -18", "at least 5", "at most 10", or "" without a limit. */
export function formatLimits({ lowerLimit, upperLimit }: Limits): string {
  if (lowerLimit !== null && upperLimit !== null) {
    const limits = { lowerLimit: formatDecimal(lowerLimit), upperLimit: formatDecimal(upperLimit) };
    return lowerLimit.startsWith('-')
      ? t('resources.limits.signedRange', limits)
      : t('resources.limits.range', limits);
  }
  if (lowerLimit !== null) {
    return t('resources.limits.lowerOnly', { limit: formatDecimal(lowerLimit) });
  }
  return upperLimit === null
    ? ''
    : t('resources.limits.upperOnly', { limit: formatDecimal(upperLimit) });
}

/** "12 bar is 2 above the upper limit.", or "" for a reading within its limits. */
export function describeLimitViolation({ measuredValue, unit, ...limits }: Reading): string {
  if (measuredValue === null) {
    return '';
  }
  const violation = getLimitViolation(measuredValue, limits);
  return violation
    ? t(`resources.limits.${violation.direction}`, {
        reading: formatQuantity(measuredValue, unit),
        difference: violation.difference,
      })
    : '';
}

/** The description of the fault event for an out-of-limit `measurement`. */
export function describeLimitFault(measurement: Measurement): string {
  return t('resources.faultOffer.description', {
    name: measurement.measurementName,
    limits: formatLimits(measurement),
    violation: describeLimitViolation(measurement),
  });
}

interface ResourceDescription {
  title: string;
  details: string;
}

interface ReferencedRecords {
  users: ReadonlyMap<string, User>;
  objects: ReadonlyMap<string, MaintenanceObject>;
}

export function describeResource(
  resource: Resource,
  { users, objects }: ReferencedRecords,
): ResourceDescription {
  const { quantity, measuredValue, unit } = resource;
  const tool = objects.get(resource.toolObjectId ?? '');
  switch (resource.kind) {
    case 'time':
      return {
        title: users.get(resource.personId ?? '')?.displayName ?? t('resources.kinds.time'),
        details: formatMinutes(resource.minutes ?? 0),
      };
    case 'part':
      return {
        title: resource.partName,
        details: joinDetails(quantity && formatQuantity(quantity, unit), resource.partNo),
      };
    case 'measurement':
      return {
        title: resource.measurementName,
        details: joinDetails(
          measuredValue && formatQuantity(measuredValue, unit),
          formatLimits(resource),
          tool && t('resources.measuredWith', { name: tool.name }),
        ),
      };
    case 'tool':
      return { title: tool?.name ?? t('resources.kinds.tool'), details: tool?.code ?? '' };
  }
}
