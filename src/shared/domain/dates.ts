/** Calendar days are `YYYY-MM-DD` strings, so the phone's time zone never shifts them. */
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns the calendar day of `date` in the phone's time zone. */
export function toIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

function formatDateInTimeZone(timestamp: number, timeZone: string): string {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = formatter.format(timestamp).split('/');
  return `${year}-${month}-${day}`;
}

/**
 * Uses the phone's own time zone if its database lacks `timeZone`. Older Android versions lack
 * names such as "Europe/Kyiv", for which Hermes throws.
 */
export function getDateInTimeZone(timestamp: number, timeZone: string): string {
  try {
    return formatDateInTimeZone(timestamp, timeZone);
  } catch {
    return toIsoDate(new Date(timestamp));
  }
}

export function addCalendarDays(isoDate: string, dayCount: number): string {
  return toIsoDate(addDays(parseISO(isoDate), dayCount));
}

/** The result is negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
