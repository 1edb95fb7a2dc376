import { screen } from '@testing-library/react-native';

import { createFakeApiAdapters } from '../../dev/fakeApi';
import {
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';

async function signInToFakeApi({ isSmtpFailing = false } = {}) {
  await renderApp({ user: null, adapters: createFakeApiAdapters({ isSmtpFailing }) });
  await fillField('E-mail', 'anyone@example.com');
  await fillField('Password', 'anything');
  await pressButton('Sign in');
  await flushUpdates();
}

async function emailOrderPdf() {
  await pressButton(/Tension the belt/);
  await pressButton('More actions');
  await pressButton('E-mail PDF');
  await pressButton('Shift leads');
}

it('shows the PDF as sent when SMTP works', async () => {
  await signInToFakeApi();

  await emailOrderPdf();

  expect(screen.getByText(/^PDF sent: Today.* · Shift leads$/)).toBeOnTheScreen();
});

it('shows the send as failed when SMTP fails', async () => {
  await signInToFakeApi({ isSmtpFailing: true });

  await emailOrderPdf();

  expect(screen.getByText('Send failed – retry')).toBeOnTheScreen();
  expect(screen.getByText('The mail server could not be reached.')).toBeOnTheScreen();
});

it('keeps a marked step on the phone', async () => {
  await signInToFakeApi();
  await pressControl('menuitem', /My Work/);
  await pressButton(/Weekly compressor check/);

  await pressControl('checkbox', 'Check oil level');

  expect(screen.getByRole('checkbox', { name: 'Check oil level' })).toBeChecked();
});

it('names a request that it does not cover', async () => {
  await signInToFakeApi();
  await pressControl('menuitem', 'Import');

  await pressButton('Download template');

  expect(
    screen.getByText(
      'The fake API does not cover "get /imports/template". Use the real server for this.',
    ),
  ).toBeOnTheScreen();
});
