import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useLocalValue } from '../hooks/useLocalValue';
import { useAppNavigation } from '../navigation/routes';
import { usePlatform } from '../platform/PlatformContext';
import { useAppSelector } from '../store/hooks';
import { selectOwnOrders } from '../store/selectors/orders';
import { selectOrganisation, selectToday } from '../store/selectors/session';
import { createMutex } from '../sync/mutex';
import { buildReminders } from './reminderSchedule';
import { REMINDER_CHOICE } from './useReminderSetting';

/** Keeps the scheduled reminders in sync with the user's orders, and opens My Work on a tap. */
export function useReminders(): void {
  const { notifications } = usePlatform();
  const navigation = useAppNavigation();
  const [choice] = useLocalValue(REMINDER_CHOICE);
  const [runExclusive] = useState(createMutex);
  const dueDates = useAppSelector(
    state => selectOwnOrders(state).map(order => order.dueDate),
    shallowEqual,
  );
  const timeZone = useAppSelector(selectOrganisation)?.timeZone;
  // Each new day extends the schedule by one morning.
  const today = useAppSelector(selectToday);

  useEffect(() => {
    const reminders =
      choice === 'on' && timeZone ? buildReminders(dueDates, timeZone, Date.now()) : [];
    void runExclusive(() => notifications.scheduleNotifications(reminders));
  }, [choice, dueDates, timeZone, today, notifications, runExclusive]);

  useEffect(
    () => notifications.subscribeToTaps(() => navigation.navigate('MyWork')),
    [notifications, navigation],
  );
}
