import { expect, test } from '../support/fixtures';
import { createMachine } from '../support/records';

test('a swipe that starts on a tile pans the canvas', async ({ phone, organisation }) => {
  await createMachine(organisation, { code: 'M1', navX: 16, navY: 200 });
  await createMachine(organisation, { code: 'M2', navX: 16, navY: 800 });
  await phone.signIn(organisation.technician);
  await phone.openMenuEntry('Objects');
  await phone.getControl('tab', 'Navigator').click();
  await phone.getButton(/M1/).hover();
  await expect(phone.getButton(/M2/)).not.toBeInViewport();

  await phone.page.mouse.down();
  await phone.page.mouse.move(100, 20, { steps: 10 });
  await phone.page.mouse.up();

  await expect(phone.getButton(/M2/)).toBeInViewport({ ratio: 1 });
});
