import { screen } from '@testing-library/react-native';

import { buildCode } from '../../../dev/fakeApi/records';
import { summariseError } from '../../../src/features/diagnostics/domain/errorReport';
import { flushUpdates, pressButton, pressControl, renderApp } from '../../support/renderApp';

const PRIVATE_MESSAGE =
  'alex@example.com cannot open\n at order (3f2b8c1e-7a4d-4e9b-9c55-0d1e2f3a4b5c.js:1:2)';

async function reportUncaughtError(error) {
  const handleReport = jest.fn();
  const { adapters } = await renderApp({ handlers: { 'post /diagnostics': handleReport } });
  const [listener] = adapters.uncaughtErrors.subscribe.mock.lastCall;
  await listener(error);
  return handleReport.mock.lastCall[0];
}

it('leaks neither an e-mail address nor a uuid from the message', async () => {
  const { body } = await reportUncaughtError(new TypeError(PRIVATE_MESSAGE));

  expect(body).toMatchObject({
    errorClass: 'TypeError',
    screenName: 'Home',
    osVersion: 'ios 26.1',
  });
  expect(JSON.stringify(body)).not.toMatch(/alex|example|3f2b8c1e/);
});

it('sends a report without the token or the device id', async () => {
  const { headers } = await reportUncaughtError(new Error());

  expect([headers.has('Authorization'), headers.has('X-Device-Id')]).toEqual([false, false]);
});

it("keeps a frame's file name without its directory", () => {
  const stack = [
    'Error: failed',
    '    at renderRow (address at /var/containers/3F2B8C1E-7A4D/Wrenchline.app/main.jsbundle:1:2345)',
    '    at map (native)',
  ].join('\n');

  expect(summariseError(Object.assign(new Error('failed'), { stack })).frames).toEqual([
    { functionName: 'renderRow', fileName: 'main.jsbundle', line: 1, column: 2345 },
  ]);
});

it('recovers to Home after a screen fails to render', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const unrenderableCode = buildCode({ list: 'fault', text: { invalid: 'child' } });
  await renderApp({ user: { role: 'admin' }, records: { codes: [unrenderableCode] } });
  await pressControl('menuitem', 'Code Lists');

  await pressButton('Back to Home');
  await flushUpdates();

  expect(screen.getByText('Up next')).toBeOnTheScreen();
});
