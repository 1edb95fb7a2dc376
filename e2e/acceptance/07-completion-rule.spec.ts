import { expect, test } from '../support/fixtures';
import { createInspectionOrder } from '../support/records';

test('an order completes only with all steps and a feedback code, and is then locked', async ({
  phone,
  organisation,
}) => {
  const order = await createInspectionOrder(organisation);
  await phone.signIn(organisation.technician);
  await phone.openMenuEntry('Work Orders');
  await phone.tapButton(/Inspect compressor/);
  await phone.tapButton('Start');
  await phone.getControl('checkbox', 'Check oil level').click();

  await phone.tapButton('Complete');
  await expect(
    phone.getText('Mark the remaining step: Drain condensate. Choose a feedback code.'),
  ).toBeVisible();

  await phone.getControl('checkbox', 'Drain condensate').click();
  await phone.chooseOption('Feedback code', 'Completed as planned');
  await phone.tapButton('Complete');
  await expect
    .poll(async () => (await organisation.api.get(`/orders/${order.id}`)).status)
    .toBe('done');

  await phone.getControl('tab', 'Done').click();
  await phone.tapButton(/Inspect compressor/);
  await expect(phone.getControl('checkbox', 'Drain condensate')).toBeDisabled();
  await expect(phone.getButton(/^(Complete|Feedback code.*)$/)).toHaveCount(0);
});
