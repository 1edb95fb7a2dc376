import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { t } from '../../i18n';
import type { Notifications } from '../Notifications';

/** Call this at start-up, outside React: notifee needs its background handler that early. */
export function createNotifications(): Notifications {
  let tapListener: (() => void) | null = null;
  let hasUnreportedTap = false;

  function reportTap(): void {
    hasUnreportedTap = tapListener === null;
    tapListener?.();
  }

  function handleEvent({ type }: Event): void {
    if (type === EventType.PRESS) {
      reportTap();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
  // iOS reports the launching tap as a foreground event.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then(initialNotification => initialNotification && reportTap());
  }

  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },

    async scheduleNotifications(notifications) {
      await notifee.cancelTriggerNotifications();
      for (const { timestamp, title, body } of notifications) {
        const channelId = await notifee.createChannel({
          id: 'reminders',
          name: t('reminders.name'),
        });
        await notifee.createTriggerNotification(
          {
            title,
            body,
            android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
          },
          // Without `alarmManager`, Android uses WorkManager, which needs no exact-alarm permission.
          { type: TriggerType.TIMESTAMP, timestamp },
        );
      }
    },

    removeNotifications: () => notifee.cancelAllNotifications(),

    subscribeToTaps(listener) {
      tapListener = listener;
      if (hasUnreportedTap) {
        reportTap();
      }
      return () => {
        tapListener = null;
      };
    },
  };
}
