import { act, screen } from '@testing-library/react-native';

import { buildOrder, USER_ID } from '../../../dev/fakeApi/records';
import { buildReminders } from '../../../src/shared/reminders/reminderSchedule';
import { flushUpdates, pressButton, pressControl, renderApp } from '../../support/renderApp';

async function renderReminderExplanation() {
  const app = await renderApp({
    records: { orders: [buildOrder({ assigneeId: USER_ID, dueDate: '2027-03-14' })] },
  });
  await pressControl('menuitem', 'My Work');
  await pressButton('Set up');
  return app;
}

it('summarises each morning of the next two weeks on which something is due or overdue', () => {
  const reminders = buildReminders(
    ['2027-03-13', '2027-03-14', '2027-03-20'],
    'America/Los_Angeles',
    Date.now(),
  );

  expect(reminders.map(({ timestamp, body }) => [new Date(timestamp).toISOString(), body])).toEqual(
    [
      ['2027-03-13T15:00:00.000Z', '1 due today'],
      ['2027-03-14T14:00:00.000Z', '1 overdue · 1 due today'],
    ],
  );
});

it('leaves out a morning that has passed', () => {
  expect(
    buildReminders(['2027-02-01'], 'America/Los_Angeles', Date.parse('2027-03-01T16:00:00Z')),
  ).toHaveLength(13);
});

it("schedules the user's orders once permission is granted", async () => {
  const { adapters } = await renderReminderExplanation();

  await pressButton('Continue');
  await flushUpdates();

  expect(adapters.notifications.scheduleNotifications.mock.lastCall).toMatchObject([
    [{ body: '1 due today' }],
  ]);
});

it('does not offer reminders again after permission was denied', async () => {
  const { adapters, restartApp } = await renderReminderExplanation();
  adapters.notifications.requestPermission.mockResolvedValue(false);
  await pressButton('Continue');

  await restartApp();
  await pressControl('menuitem', 'My Work');

  expect(screen.queryByRole('button', { name: 'Set up' })).toBeNull();
});

it('opens My Work when a reminder is tapped', async () => {
  const { adapters } = await renderApp();
  const [reportTap] = adapters.notifications.subscribeToTaps.mock.lastCall;

  await act(async () => reportTap());

  expect(screen.getByText('0 assigned · 0 unassigned')).toBeOnTheScreen();
});

it('opens My Work when a reminder launched the app', async () => {
  const { adapters, restartApp } = await renderApp();
  adapters.notifications.subscribeToTaps.mockImplementationOnce(reportTap => reportTap());

  await restartApp();

  expect(screen.getByText('0 assigned · 0 unassigned')).toBeOnTheScreen();
});
