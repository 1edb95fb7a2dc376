import type { Schemas } from '../../../shared/api/types';
import type { Session } from '../../../shared/session/Session';
import { organisationChanged } from '../../../shared/store/replica';

/** The server ends every session of the user, and this one continues with the returned tokens. */
export async function changeOwnPassword(
  session: Session,
  body: Schemas['PasswordChangeRequest'],
): Promise<void> {
  await session.saveTokens(await session.api.post('/me/password', { body }));
}

export async function updateOrganisation(
  session: Session,
  body: Schemas['PatchedOrganisationRequest'],
): Promise<void> {
  session.store.dispatch(organisationChanged(await session.api.patch('/organisation', { body })));
  session.requestSync();
}
