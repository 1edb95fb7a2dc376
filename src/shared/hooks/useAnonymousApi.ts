import { useMemo } from 'react';

import { type ApiClient, createApiClient } from '../api/client';
import { createTransport } from '../api/transport';
import { usePlatform } from '../platform/PlatformContext';
import { useDeviceSettings } from '../settings/deviceSettings';

/** Returns a client for the chosen server that sends no token and no device id. */
export function useAnonymousApi(): ApiClient {
  const { httpAdapter } = usePlatform();
  const { serverUrl } = useDeviceSettings().settings;
  return useMemo(
    () => createApiClient(createTransport({ serverUrl, adapter: httpAdapter })),
    [serverUrl, httpAdapter],
  );
}
