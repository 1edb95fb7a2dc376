import { act, screen } from '@testing-library/react-native';

import { buildChangePage, buildOrder, buildPlan, buildUser } from '../../../dev/fakeApi/records';
import { buildApiError, dropRequest } from '../../support/fakeServer';
import { fillField, pressButton, pressControl, renderApp } from '../../support/renderApp';

const JO = buildUser({ displayName: 'Jo Keller', email: 'jo@example.com' });

async function renderUsers({ colleague = {}, records = {}, handlers = {} } = {}) {
  const app = await renderApp({
    user: { role: 'admin' },
    records: { users: [{ ...JO, ...colleague }], ...records },
    handlers,
  });
  await pressControl('menuitem', 'Users');
  return app;
}

it('finds a user by e-mail address', async () => {
  await renderUsers();

  await fillField('Name, e-mail or role', 'JO@');

  expect(screen.getByText(/@example.com$/)).toHaveTextContent('jo@example.com');
});

it('disables the actions while offline', async () => {
  const { adapters } = await renderUsers();
  await act(async () => adapters.connectivity.setConnected(false));

  await pressButton(/^Jo Keller/);

  expect(screen.getByRole('button', { name: /Deactivate/ })).toBeDisabled();
});

describe('invitations', () => {
  it('lists an invited user with the chosen role', async () => {
    await renderUsers({
      handlers: {
        'post /users/invite': ({ body }) => buildUser({ ...body, invitationPending: true }),
      },
    });
    await pressButton('Invite user');
    await fillField('E-mail', 'sam@example.com');
    await fillField('Name (optional)', 'Sam Okafor');
    await pressControl('radio', 'Planner');

    await pressButton('Send invitation');

    expect(
      screen.getByLabelText('Sam Okafor · Planner · Invited · sam@example.com'),
    ).toBeOnTheScreen();
  });

  it('invites a corrected address under a new id after a lost response', async () => {
    const handleInvite = jest.fn(dropRequest);
    await renderUsers({ handlers: { 'post /users/invite': handleInvite } });
    await pressButton('Invite user');
    await fillField('E-mail', 'sma@example.com');
    await pressButton('Send invitation');
    await fillField('E-mail', 'sam@example.com');

    await pressButton('Send invitation');

    const [[firstRequest], [secondRequest]] = handleInvite.mock.calls;
    expect(secondRequest.body.id).not.toBe(firstRequest.body.id);
  });

  it('resends an invitation', async () => {
    const handleResend = jest.fn(() => JO);
    await renderUsers({
      colleague: { invitationPending: true },
      handlers: { 'post /users/{id}/resend-invite': handleResend },
    });
    await pressButton(/^Jo Keller/);

    await pressButton(/Resend invitation/);

    expect(handleResend.mock.calls).toMatchObject([[{ id: JO.id }]]);
  });

  it('removes a revoked invitation from the list', async () => {
    const { handlers } = await renderUsers({
      colleague: { invitationPending: true },
      handlers: { 'post /users/{id}/revoke-invite': () => {} },
    });
    handlers['get /sync/changes'] = () =>
      buildChangePage({}, { tombstones: [{ table: 'users', id: JO.id }] });
    await pressButton(/^Jo Keller/);
    await pressButton(/Revoke invitation/);

    await pressButton('Revoke');

    expect(screen.queryByText('Jo Keller')).toBeNull();
  });
});

describe('roles', () => {
  async function renderPlannerChoice(userName, handlePatch) {
    await renderUsers({ handlers: { 'patch /users/{id}': handlePatch } });
    await pressButton(userName);
    await pressButton(/Change name or role/);
    await pressControl('radio', 'Planner');
  }

  it('sends only the changed role', async () => {
    const handlePatch = jest.fn(() => JO);
    await renderPlannerChoice(/^Jo Keller/, handlePatch);

    await pressButton('Save');

    expect(handlePatch.mock.lastCall[0].body).toEqual({ role: 'planner' });
  });

  it('warns an administrator who gives up their own role', async () => {
    await renderPlannerChoice(/^Alex Reed/);

    expect(screen.getByText(/you can no longer manage users/)).toBeOnTheScreen();
  });

  it('shows why the last administrator cannot be demoted', async () => {
    const message = 'Alex Reed is the only administrator.';
    await renderPlannerChoice(/^Alex Reed/, () =>
      Promise.reject(buildApiError(422, 'last_admin', message)),
    );

    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('deactivation', () => {
  async function renderDeactivation() {
    const handleDeactivation = jest.fn(() => ({ ...JO, active: false, version: 2 }));
    await renderUsers({
      records: {
        orders: ['open', 'in_progress', 'done'].map(status =>
          buildOrder({ assigneeId: JO.id, status }),
        ),
        plans: [buildPlan({ defaultAssigneeId: JO.id })],
      },
      handlers: { 'post /users/{id}/deactivate': handleDeactivation },
    });
    await pressButton(/^Jo Keller/);
    await pressButton(/Deactivate/);
    return handleDeactivation;
  }

  it('counts the unfinished orders and the plans', async () => {
    await renderDeactivation();

    expect(screen.getByText('2 unfinished orders · 1 plan')).toBeOnTheScreen();
  });

  it('requires the new assignee', async () => {
    await renderDeactivation();

    await pressButton('Deactivate');

    expect(screen.getByText('Choose one.')).toBeOnTheScreen();
  });

  it('offers only other users as the new assignee', async () => {
    await renderDeactivation();

    await pressButton(/^Reassign to:/);

    expect(screen.getByRole('radio', { name: /Alex Reed|Jo Keller/ })).toHaveTextContent(
      /Alex Reed/,
    );
  });

  it.each([
    ['Unassign', { reassignToId: null }],
    ['Leave as it is', {}],
  ])('sends the choice "%s"', async (choice, expectedBody) => {
    const handleDeactivation = await renderDeactivation();
    await pressControl('radio', choice);

    await pressButton('Deactivate');

    expect(handleDeactivation.mock.lastCall[0].body).toEqual(expectedBody);
  });

  it('lists a reactivated user as active', async () => {
    await renderUsers({
      colleague: { active: false },
      handlers: { 'post /users/{id}/reactivate': () => ({ ...JO, version: 2 }) },
    });
    await pressButton(/^Jo Keller/);

    await pressButton(/Reactivate/);

    expect(
      screen.getByLabelText('Jo Keller · Technician · Active · jo@example.com'),
    ).toBeOnTheScreen();
  });
});
