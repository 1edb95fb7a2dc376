import type { Notifications } from '../../../src/shared/platform/Notifications';

/** Lists the scheduled notifications in the console. */
export const notifications: Notifications = {
  requestPermission: async () => true,
  scheduleNotifications: async scheduled => console.debug('Scheduled notifications:', scheduled),
  removeNotifications: async () => console.debug('Removed all notifications.'),
  subscribeToTaps: () => () => {},
};
