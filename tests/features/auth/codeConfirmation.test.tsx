import { screen } from '@testing-library/react-native';

import { buildApiError, buildCredentials } from '../../support/fakeServer';
import { fillField, pressButton, renderApp } from '../../support/renderApp';

async function renderFilledInvitation(handleConfirmation, password = 'a long secret') {
  await renderApp({ user: null, handlers: { 'post /auth/reset-confirm': handleConfirmation } });
  await pressButton('I have an invite code');
  await fillField('E-mail', 'alex@example.com');
  await fillField('Invite code', 'abcd 2345');
  await fillField('New password', password);
}

async function renderResetRequest(handleRequest) {
  await renderApp({ user: null, handlers: { 'post /auth/reset-request': handleRequest } });
  await fillField('E-mail', 'alex@example.com');
  await pressButton('Forgot password?');
}

describe('an invite code', () => {
  it('opens Home', async () => {
    await renderFilledInvitation(() => buildCredentials());

    await pressButton('Join and sign in');

    expect(screen.getByText('Up next')).toBeOnTheScreen();
  });

  it("shows the server's refusal", async () => {
    const fields = { code: ['This code is incorrect or has expired.'] };
    await renderFilledInvitation(() => Promise.reject(buildApiError(422, 'invalid', '', fields)));

    await pressButton('Join and sign in');

    expect(screen.getByText('This code is incorrect or has expired.')).toBeOnTheScreen();
  });

  it('needs a password of 8 characters', async () => {
    await renderFilledInvitation(() => buildCredentials(), '7 chars');

    await pressButton('Join and sign in');

    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('is not discarded without a question', async () => {
    await renderFilledInvitation(() => buildCredentials());

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('a reset code', () => {
  it('is requested for the address typed on Sign-in', async () => {
    const handleRequest = jest.fn();
    await renderResetRequest(handleRequest);

    await pressButton('Send code');

    expect(handleRequest.mock.lastCall[0].body).toEqual({ email: 'alex@example.com' });
  });

  it('can be entered without a request, which would revoke it', async () => {
    const handleRequest = jest.fn();
    await renderResetRequest(handleRequest);

    await pressButton('I already have a code');

    expect(screen.getByLabelText('Reset code')).toBeOnTheScreen();
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('can be requested again for a corrected address', async () => {
    const handleRequest = jest.fn();
    await renderResetRequest(handleRequest);
    await pressButton('Send code');
    await fillField('E-mail', 'alex.reed@example.com');

    await pressButton('Send a new code');

    expect(handleRequest.mock.lastCall[0].body).toEqual({ email: 'alex.reed@example.com' });
  });

  it('shows that requests are throttled', async () => {
    await renderResetRequest(() =>
      Promise.reject(buildApiError(429, 'throttled', 'Too many attempts.')),
    );

    await pressButton('Send code');

    expect(screen.getByText('Too many attempts.')).toBeOnTheScreen();
  });
});
