import notifee from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotifications } from '../../../src/shared/platform/native/notifications';

jest.mock('@notifee/react-native', () => ({
  AuthorizationStatus: { AUTHORIZED: 1 },
  EventType: { PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
  cancelTriggerNotifications: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
}));

const PRESS_EVENT = { type: 1 };
const DISMISS_EVENT = { type: 0 };

afterEach(() => {
  Platform.OS = 'ios';
});

it.each([
  ['denied', 0, false],
  ['authorised', 1, true],
  ['provisional', 2, true],
])('reads the %s permission', async (_name, authorizationStatus, expected) => {
  notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus });

  expect(await createNotifications().requestPermission()).toBe(expected);
});

it('schedules without an exact alarm', async () => {
  await createNotifications().scheduleNotifications([
    { timestamp: 5, title: 'Work', body: '1 due' },
  ]);

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toEqual({ type: 0, timestamp: 5 });
});

it.each([
  ['android', 1],
  ['ios', 0],
])('reports the initial notification on %s %i times', async (os, expectedCount) => {
  Platform.OS = os;
  notifee.getInitialNotification.mockResolvedValue({ notification: {} });
  const listener = jest.fn();
  const notifications = createNotifications();
  await jest.advanceTimersByTimeAsync(0);

  notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it('reports a tap but not a dismissal in the background', async () => {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;

  await handleEvent(DISMISS_EVENT);
  await handleEvent(PRESS_EVENT);

  expect(listener).toHaveBeenCalledTimes(1);
});
