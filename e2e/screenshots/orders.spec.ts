import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('my work', async ({ phone, demoPlant }) => {
  await phone.signIn(demoPlant.technician);
  await phone.openMenuEntry('My Work');
  await captureScreen(phone, 'my-work');
});

test('my work without orders', async ({ phone, organisation }) => {
  await phone.signIn(organisation.technician);
  await phone.openMenuEntry('My Work');
  await captureScreen(phone, 'my-work-empty');
});
