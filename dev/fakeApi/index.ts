import type { PlatformAdapters } from '../../src/shared/platform/PlatformAdapters';
import { createMemoryStorage, createMemoryTokenStorage } from '../standIns/memory/storage';
import { createHttpAdapter } from './createHttpAdapter';
import { createCannedHandlers, type FakeApiOptions } from './handlers';

/** No request goes to this address, and `.invalid` never resolves. */
export const FAKE_SERVER_URL = 'https://fake-api.invalid';

/** Tokens and records stay in memory, so that they never mix with those of a real server. */
export function createFakeApiAdapters(
  options: FakeApiOptions,
): Pick<PlatformAdapters, 'httpAdapter' | 'openSocket' | 'storage' | 'tokenStorage'> {
  return {
    httpAdapter: createHttpAdapter(createCannedHandlers(options)),
    openSocket: () => () => {},
    storage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
  };
}
