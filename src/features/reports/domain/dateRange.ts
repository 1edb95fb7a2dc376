import { addCalendarDays } from '../../../shared/domain/dates';
import type { DateRange } from './types';

const DEFAULT_FIXED_DAY_COUNT = 30;

export const ALL_DATES: DateRange = { field: null, relative: null, startDate: null, endDate: null };

export type Period = NonNullable<DateRange['relative']> | 'all' | 'fixed';

export function getPeriod({ relative, startDate, endDate }: DateRange): Period {
  return relative ?? (startDate || endDate ? 'fixed' : 'all');
}

export function changePeriod(range: DateRange, period: Period, today: string): DateRange {
  const unboundedRange = { ...ALL_DATES, field: range.field };
  if (period === getPeriod(range)) {
    return range;
  }
  if (period === 'fixed') {
    const startDate = addCalendarDays(today, 1 - DEFAULT_FIXED_DAY_COUNT);
    return { ...unboundedRange, startDate, endDate: today };
  }
  return { ...unboundedRange, relative: period === 'all' ? null : period };
}

/** Also moves `endDate` if it would be before `startDate`. */
export function changeStartDate(range: DateRange, startDate: string): DateRange {
  const isReversed = range.endDate !== null && range.endDate < startDate;
  return { ...range, startDate, endDate: isReversed ? startDate : range.endDate };
}

/** Also moves `startDate` if it would be after `endDate`. */
export function changeEndDate(range: DateRange, endDate: string): DateRange {
  const isReversed = range.startDate !== null && range.startDate > endDate;
  return { ...range, startDate: isReversed ? endDate : range.startDate, endDate };
}
