import { expect, test } from '../support/fixtures';
import { buildUniqueAddress, listMessages, setDeliveryFailing } from '../support/mailbox';
import { createMachine } from '../support/records';

const DELIVERY_TIMEOUT = { timeout: 45_000 };

async function createDueEmailPlan(organisation) {
  const emails = [buildUniqueAddress(), buildUniqueAddress()];
  const group = await organisation.api.post('/recipients', { name: 'Shift leads', emails });
  await organisation.api.post('/plans', {
    objectId: (await createMachine(organisation)).id,
    title: 'Weekly check',
    kind: 'inspection',
    intervalValue: 1,
    intervalUnit: 'week',
    startDate: '2027-01-29',
    output: 'email',
    recipientGroupId: group.id,
  });
  return emails;
}

async function expectOnePdfEach(emails) {
  for (const email of emails) {
    expect(await listMessages(email)).toMatchObject([
      { attachments: [{ text: expect.stringContaining('#1') }] },
    ]);
  }
}

test('generation sends the PDF to both addresses and sets pdfSentAt', async ({
  phone,
  organisation,
}) => {
  const emails = await createDueEmailPlan(organisation);

  await phone.signIn(organisation.technician);
  await phone.tapButton(/Weekly check/);

  await expect(phone.getText(/^PDF sent: Today/)).toBeVisible(DELIVERY_TIMEOUT);
  await expectOnePdfEach(emails);
  expect(await organisation.api.list('/orders')).toMatchObject([
    { pdfSentAt: expect.stringMatching(/^2027-01-29T/) },
  ]);
});

test('a failed send shows on the order and succeeds on retry', async ({ phone, organisation }) => {
  const emails = await createDueEmailPlan(organisation);
  await Promise.all(emails.map(email => setDeliveryFailing(email, true)));
  await phone.signIn(organisation.technician);
  await phone.tapButton(/Weekly check/);
  await expect(phone.getText('Send failed – retry')).toBeVisible(DELIVERY_TIMEOUT);
  await Promise.all(emails.map(email => setDeliveryFailing(email, false)));

  await phone.tapButton('Retry');

  await expect(phone.getText(/^PDF sent: Today/)).toBeVisible(DELIVERY_TIMEOUT);
  await expectOnePdfEach(emails);
});
