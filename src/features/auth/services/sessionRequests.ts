import { hasErrorCode } from '../../../shared/api/ApiError';
import type { ApiClient } from '../../../shared/api/client';
import type { Schemas } from '../../../shared/api/types';
import type { Credentials, Session } from '../../../shared/session/Session';

export function requestSession(
  api: ApiClient,
  body: Schemas['CredentialsRequest'],
): Promise<Schemas['Session']> {
  return api.post('/auth/login', { body });
}

export function requestResetCode(api: ApiClient, email: string): Promise<void> {
  return api.post('/auth/reset-request', { body: { email } });
}

/** Sets the password with an invitation or reset code. */
export function confirmCode(
  api: ApiClient,
  body: Schemas['CodeConfirmationRequest'],
): Promise<Schemas['Session']> {
  return api.post('/auth/reset-confirm', { body });
}

/** Creates the organisation, and returns credentials whose user belongs to it. */
export async function createOrganisation(
  session: Session,
  body: Schemas['OrganisationRequest'],
): Promise<Credentials> {
  const { api, serverUrl, getTokens } = session;
  try {
    await api.post('/organisation', { body });
  } catch (error) {
    // Another phone, or an attempt whose response was lost, has already created it.
    if (!hasErrorCode(error, 'organisation_exists')) {
      throw error;
    }
  }
  return {
    ...(await api.post('/auth/refresh', { body: { refresh: getTokens().refresh } })),
    serverUrl,
  };
}
