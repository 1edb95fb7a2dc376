import type { Schemas, User } from '../api/types';
import { applySavedRecord } from '../sync/recordActions';
import type { Session } from './Session';

export async function updateOwnProfile(
  session: Session,
  body: Schemas['PatchedProfileRequest'],
): Promise<User> {
  return applySavedRecord(session, 'users', await session.api.patch('/me', { body }));
}
