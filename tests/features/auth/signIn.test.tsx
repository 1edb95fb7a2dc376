import { fireEvent, screen } from '@testing-library/react-native';

import { buildApiError, buildCredentials, dropRequest } from '../../support/fakeServer';
import { fillField, flushUpdates, pressButton, renderApp } from '../../support/renderApp';

async function renderFilledSignIn(handleLogin) {
  const app = await renderApp({ user: null, handlers: { 'post /auth/login': handleLogin } });
  await fillField('E-mail', 'alex@example.com');
  await fillField('Password', 'secret');
  return app;
}

it('opens Home after signing in', async () => {
  await renderFilledSignIn(() => buildCredentials());

  await pressButton('Sign in');

  expect(screen.getByText('Up next')).toBeOnTheScreen();
});

it('opens Organisation setup for an administrator without an organisation', async () => {
  await renderFilledSignIn(() => buildCredentials({ role: 'admin', orgId: null }));

  await pressButton('Sign in');

  expect(screen.getByText('Set up your organisation')).toBeOnTheScreen();
});

it('reports wrong credentials', async () => {
  await renderFilledSignIn(() =>
    Promise.reject(buildApiError(401, 'invalid_credentials', 'E-mail or password incorrect')),
  );

  await pressButton('Sign in');

  expect(screen.getByText('E-mail or password incorrect')).toBeOnTheScreen();
});

it('asks to try again when the server is unreachable', async () => {
  await renderFilledSignIn(dropRequest);

  await pressButton('Sign in');

  expect(screen.getByText(/cannot be reached.*try again/)).toBeOnTheScreen();
});

it('sends one request for a double tap', async () => {
  const handleLogin = jest.fn(() => buildCredentials());
  await renderFilledSignIn(handleLogin);
  const button = screen.getByRole('button', { name: 'Sign in' });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  expect(handleLogin).toHaveBeenCalledTimes(1);
});

it('remembers a changed server address after a restart', async () => {
  const { restartApp } = await renderApp({ user: null });
  await pressButton('Change');
  await fillField('Server address', 'Plant.example.org/');
  await pressButton('Save');

  await restartApp();

  expect(screen.getByText('plant.example.org')).toBeOnTheScreen();
});

it('refuses an unencrypted server address in a release build', async () => {
  await renderApp({ user: null });
  await pressButton('Change');
  await fillField('Server address', 'http://plant.example.org');
  const releaseMode = jest.replaceProperty(global, '__DEV__', false);

  await pressButton('Save');

  releaseMode.restore();
  expect(screen.getByText(/begins with https/)).toBeOnTheScreen();
});
