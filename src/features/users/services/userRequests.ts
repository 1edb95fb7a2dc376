import type { Schemas, User } from '../../../shared/api/types';
import type { Session } from '../../../shared/session/Session';
import { applySavedRecord } from '../../../shared/sync/recordActions';

export async function inviteUser(
  session: Session,
  body: Schemas['InvitationRequest'],
): Promise<User> {
  return applySavedRecord(session, 'users', await session.api.post('/users/invite', { body }));
}

export async function resendInvitation(session: Session, id: string): Promise<void> {
  await session.api.post('/users/{id}/resend-invite', { path: { id } });
}

/** Only the pull tells whether the server deleted the user or deactivated them. */
export async function revokeInvitation(session: Session, id: string): Promise<void> {
  await session.api.post('/users/{id}/revoke-invite', { path: { id } });
  await session.syncNow();
}

export async function updateUserAccount(
  session: Session,
  id: string,
  body: Schemas['PatchedUserRequest'],
): Promise<User> {
  const user = await session.api.patch('/users/{id}', { path: { id }, body });
  return applySavedRecord(session, 'users', user);
}

export async function deactivateUser(
  session: Session,
  id: string,
  body: Schemas['DeactivationRequest'],
): Promise<User> {
  const user = await session.api.post('/users/{id}/deactivate', { path: { id }, body });
  return applySavedRecord(session, 'users', user);
}

export async function reactivateUser(session: Session, id: string): Promise<User> {
  const user = await session.api.post('/users/{id}/reactivate', { path: { id } });
  return applySavedRecord(session, 'users', user);
}
