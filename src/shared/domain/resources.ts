import type { Resource } from '../api/types';
import { sortBy } from './collections';
import type { Limits } from './decimals';
import { normalizeSearchText } from './text';

export type Reading = Pick<Resource, 'measuredValue' | 'unit' | 'lowerLimit' | 'upperLimit'>;
export type Measurement = Reading & Pick<Resource, 'measurementName'>;

/** Positions along the gauge, from 0 to 100. */
interface GaugeLayout {
  bandStart: number;
  bandEnd: number;
  marker: number | null;
}

/** Two limits span the middle half of the gauge. A single limit is at its centre. */
export function computeGaugeLayout(
  value: string | null,
  { lowerLimit, upperLimit }: Limits,
): GaugeLayout {
  const lower = Number(lowerLimit ?? upperLimit);
  const upper = Number(upperLimit ?? lowerLimit);
  const centre = (lower + upper) / 2;
  const scale = upper - lower || Math.abs(centre) || 1;

  function computePosition(decimal: string): number {
    return Math.min(Math.max(50 + (50 * (Number(decimal) - centre)) / scale, 0), 100);
  }

  return {
    bandStart: lowerLimit === null ? 0 : computePosition(lowerLimit),
    bandEnd: upperLimit === null ? 100 : computePosition(upperLimit),
    marker: value === null ? null : computePosition(value),
  };
}

export function sumMinutes(resources: readonly Resource[]): number {
  return resources.reduce((total, resource) => total + (resource.minutes ?? 0), 0);
}

export interface RecentPart extends Pick<Resource, 'partName' | 'partNo' | 'unit'> {
  searchText: string;
}

/** Returns each part of `resources` once, the most recently used first. */
export function listRecentParts(resources: readonly Resource[]): RecentPart[] {
  const partEntries = resources.filter(resource => resource.kind === 'part');
  const partsBySearchText = new Map<string, RecentPart>();
  for (const entry of sortBy(partEntries, ({ recordedAt }) => -Date.parse(recordedAt))) {
    const { partName, partNo, unit } = entry;
    const searchText = normalizeSearchText(`${partName} ${partNo}`);
    if (!partsBySearchText.has(searchText)) {
      partsBySearchText.set(searchText, { partName, partNo, unit, searchText });
    }
  }
  return [...partsBySearchText.values()];
}
