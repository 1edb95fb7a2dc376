import { screen } from '@testing-library/react-native';

import { buildUser, ORGANISATION, USER_ID } from '../../../dev/fakeApi/records';
import { buildApiError, buildCredentials } from '../../support/fakeServer';
import { fillField, pressButton, pressControl, renderApp } from '../../support/renderApp';

async function renderSettings(options = {}) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

async function renderFilledPasswordForm(handleChange) {
  const app = await renderSettings({ handlers: { 'post /me/password': handleChange } });
  await pressButton(/Change password/);
  await fillField('Current password', 'old secret');
  await fillField('New password', 'new long secret');
  return app;
}

async function renderRenamedOrganisationForm() {
  const handlePatch = jest.fn(({ body }) => ({ ...ORGANISATION, ...body, version: 2 }));
  await renderSettings({
    user: { role: 'admin' },
    handlers: { 'patch /organisation': handlePatch },
  });
  await pressButton(/Organisation name/);
  await fillField('Organisation name', 'South Works');
  return handlePatch;
}

it('shows the server address', async () => {
  await renderSettings();

  expect(screen.getByText('maintenance.example.com')).toBeOnTheScreen();
});

it('offers no organisation settings to a planner', async () => {
  await renderSettings({ user: { role: 'planner' } });

  expect(screen.queryByText('Organisation name')).toBeNull();
});

it('shows the saved organisation name', async () => {
  await renderRenamedOrganisationForm();

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /South Works/ })).toBeOnTheScreen();
});

it('sends only the changed field of the organisation', async () => {
  const handlePatch = await renderRenamedOrganisationForm();

  await pressButton('Save');

  expect(handlePatch.mock.lastCall[0].body).toEqual({ name: 'South Works' });
});

it('shows the saved display name', async () => {
  await renderSettings({
    handlers: { 'patch /me': ({ body }) => buildUser({ ...body, id: USER_ID, version: 2 }) },
  });
  await pressButton(/Your name/);
  await fillField('Name', 'Alex Stone');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /Alex Stone/ })).toBeOnTheScreen();
});

it('stores the tokens that a password change returns', async () => {
  const { adapters } = await renderFilledPasswordForm(() => ({
    ...buildCredentials(),
    refresh: 'refresh-2',
  }));

  await pressButton('Save password');

  expect(JSON.parse(await adapters.tokenStorage.loadSecret()).refresh).toBe('refresh-2');
});

it('reports a wrong current password', async () => {
  const fields = { currentPassword: ['This is not your current password.'] };
  await renderFilledPasswordForm(() => Promise.reject(buildApiError(422, 'invalid', '', fields)));

  await pressButton('Save password');

  expect(screen.getByText('This is not your current password.')).toBeOnTheScreen();
});

it('passes the chosen theme to the platform', async () => {
  const { adapters } = await renderSettings();
  await pressButton(/Theme/);

  await pressControl('radio', /Dark/);

  expect(adapters.setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
});

it('applies the chosen theme after a restart', async () => {
  const { restartApp } = await renderSettings();
  await pressButton(/Theme/);
  await pressControl('radio', /Dark/);

  await restartApp();

  expect(screen.getByText('Up next')).toHaveStyle({ color: '#f1f5f9' });
});
