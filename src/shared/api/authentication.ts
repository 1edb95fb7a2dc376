import { ApiError } from './ApiError';
import { createApiClient } from './client';
import type { HttpRequest, Transport } from './transport';
import type { Schemas } from './types';

export type Tokens = Pick<Schemas['Session'], 'access' | 'refresh'>;

interface AuthenticationConfig {
  deviceId: string;
  getTokens: () => Tokens;
  saveTokens: (tokens: Tokens) => Promise<void>;
  /** Called when the server refuses the refresh token. */
  onSessionEnded: () => void;
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/** Adds the access token to each request. After a 401 it refreshes the token and retries once. */
export function addAuthentication(transport: Transport, config: AuthenticationConfig): Transport {
  let pendingRefresh: Promise<void> | null = null;

  function sendWithToken(request: HttpRequest): ReturnType<Transport> {
    const headers = {
      Authorization: `Bearer ${config.getTokens().access}`,
      'X-Device-Id': config.deviceId,
    };
    return transport({ ...request, headers });
  }

  async function refreshTokens(): Promise<void> {
    const { refresh } = config.getTokens();
    try {
      await config.saveTokens(
        await createApiClient(transport).post('/auth/refresh', { body: { refresh } }),
      );
    } catch (error) {
      // A password change on this phone replaces the tokens while the old ones are being refused.
      if (isUnauthorized(error) && config.getTokens().refresh === refresh) {
        config.onSessionEnded();
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  return async request => {
    try {
      return await sendWithToken(request);
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
      await (pendingRefresh ??= refreshTokens());
      return sendWithToken(request);
    }
  };
}
