import { createAdminWithoutOrganisation } from '../support/api';
import { expect, test } from '../support/fixtures';

test('organisation setup leads to the empty state in all four tabs', async ({ phone }) => {
  await phone.submitSignIn(await createAdminWithoutOrganisation());
  await phone.getField('Organisation name').fill('North Works');

  await phone.tapButton('Create organisation');

  for (const tabName of ['Tree', 'Navigator', 'List', 'Icons']) {
    const tab = phone.getControl('tab', tabName);
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
    await expect(phone.getText('No objects yet – add your first site')).toBeVisible();
  }
});
