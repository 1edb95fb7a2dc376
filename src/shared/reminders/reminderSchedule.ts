import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import { getDateInTimeZone } from '../domain/dates';
import { t } from '../i18n';
import { joinDetails } from '../i18n/formatRecords';
import type { ScheduledNotification } from '../platform/Notifications';

const REMINDER_HOUR = 7;
// Android keeps 50 pending notifications for an app, and iOS 64.
const SCHEDULED_DAY_COUNT = 14;
// The platform refuses a time that has passed by the moment it is scheduled.
const MIN_LEAD_TIME_MS = 60_000;

/** Returns one summary for each coming morning on which one of `dueDates` is due or overdue. */
export function buildReminders(
  dueDates: readonly string[],
  timeZone: string,
  now: number,
): ScheduledNotification[] {
  const reminders: ScheduledNotification[] = [];
  for (let dayIndex = 0; dayIndex < SCHEDULED_DAY_COUNT; dayIndex += 1) {
    const timestamp = setHours(startOfDay(addDays(now, dayIndex)), REMINDER_HOUR).getTime();
    const day = getDateInTimeZone(timestamp, timeZone);
    const dueCount = dueDates.filter(dueDate => dueDate === day).length;
    const overdueCount = dueDates.filter(dueDate => dueDate < day).length;
    const body = joinDetails(
      overdueCount > 0 && t('reminders.notification.overdue', { count: overdueCount }),
      dueCount > 0 && t('reminders.notification.dueToday', { count: dueCount }),
    );
    if (body !== '' && timestamp > now + MIN_LEAD_TIME_MS) {
      reminders.push({ timestamp, title: t('reminders.notification.title'), body });
    }
  }
  return reminders;
}
