/** Calendar days are shown as they are stored. Instants are shown in the phone's time zone. */
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';

import { countDaysBetween, toIsoDate } from '../domain/dates';
import { t } from '.';

/** "5 Jan 2027", for a day or an instant. */
export function formatFullDate(isoValue: string): string {
  return format(parseISO(isoValue), 'd MMM yyyy');
}

/** "5 Jan", for a day or an instant. The year is added unless it is that of `today`. */
export function formatDay(isoValue: string, today = toIsoDate(new Date())): string {
  const date = parseISO(isoValue);
  return today.startsWith(String(date.getFullYear()))
    ? format(date, 'd MMM')
    : formatFullDate(isoValue);
}

/** "Tue 5 Jan" */
export function formatWeekday(isoDate: string, today: string): string {
  return `${format(parseISO(isoDate), 'EEE')} ${formatDay(isoDate, today)}`;
}

/** "Today, 09:20" or "5 Jan, 09:20" */
export function formatInstant(instant: string): string {
  const date = parseISO(instant);
  const time = format(date, 'HH:mm');
  if (isToday(date)) {
    return t('dates.todayAt', { time });
  }
  return isYesterday(date) ? t('dates.yesterdayAt', { time }) : `${formatDay(instant)}, ${time}`;
}

/** "09:20" today, and otherwise "5 Jan". */
export function formatTimeOrDay(instant: string): string {
  const date = parseISO(instant);
  return isToday(date) ? format(date, 'HH:mm') : formatDay(instant);
}

/** "3 days overdue", "Due today" or "Due Thu 21 Jan" */
export function formatDueDate(dueDate: string, today: string): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) {
    return t('dates.overdue', { count: -dayCount });
  }
  if (dayCount === 0) {
    return t('dates.dueToday');
  }
  return dayCount === 1
    ? t('dates.dueTomorrow')
    : t('dates.dueOn', { date: formatWeekday(dueDate, today) });
}
