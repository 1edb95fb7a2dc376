import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('home of a technician', async ({ phone, demoPlant }) => {
  await phone.signIn(demoPlant.technician);
  await captureScreen(phone, 'home');

  await phone.setOffline(true);
  await phone.restartApp();
  await expect(phone.getButton('Sync: offline')).toBeVisible();
  await captureScreen(phone, 'home-offline');
});

test('home of a new organisation', async ({ phone, organisation }) => {
  await phone.signIn(organisation.admin);
  await captureScreen(phone, 'home-setup');
});

test('home before the first sync', async ({ phone, organisation }) => {
  const firstPull = new Promise(resolve => phone.page.route('**/sync/changes*', resolve));
  await phone.submitSignIn(organisation.planner);
  const pendingRoute = await firstPull;
  await captureScreen(phone, 'home-loading');

  await phone.page.route('**/sync/changes*', route => route.abort());
  await pendingRoute.abort();
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'home-error');
});
