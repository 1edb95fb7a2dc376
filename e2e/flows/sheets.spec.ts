import { expect, test } from '../support/fixtures';

test('a sheet that is closed before it starts to slide in disappears', async ({
  phone,
  organisation,
}) => {
  await phone.signIn(organisation.admin);
  await phone.openMenuEntry('Code Lists');

  await phone.getButton('Add code').evaluate(
    openButton =>
      new Promise(resolve => {
        const observer = new MutationObserver(() => {
          const closeButton = document.querySelector('[role=dialog] [aria-label=Close]');
          if (closeButton) {
            observer.disconnect();
            resolve(closeButton.click());
          }
        });
        observer.observe(document.body, { childList: true, subtree: true });
        openButton.click();
      }),
  );

  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
});
