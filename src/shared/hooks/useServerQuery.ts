import { useEffect, useEffectEvent, useState } from 'react';

import type { ApiClient } from '../api/client';
import { describeError } from '../i18n/errors';
import { useSession } from '../session/SessionContext';
import { useAppSelector } from '../store/hooks';
import { selectIsOnline } from '../store/selectors/session';

type Outcome<Data> = { status: 'success'; data: Data } | { status: 'error'; message: string };

export type ServerQuery<Data> = (Outcome<Data> | { status: 'idle' | 'loading' | 'offline' }) & {
  reload: () => void;
};

/**
 * Reads data that the replica does not hold. It loads again when the JSON form of `input` changes
 * and when the connection returns. A null `input` loads nothing.
 */
export function useServerQuery<Input, Data>(
  input: Input | null,
  fetchData: (api: ApiClient, input: Input) => Promise<Data>,
): ServerQuery<Data> {
  const { api } = useSession();
  const isOnline = useAppSelector(selectIsOnline);
  const [reloadCount, setReloadCount] = useState(0);
  const [response, setResponse] = useState<{ requestKey: string; outcome: Outcome<Data> } | null>(
    null,
  );
  const requestKey = JSON.stringify([input, reloadCount]);

  const fetchOutcome = useEffectEvent(async (): Promise<Outcome<Data> | null> => {
    try {
      return input === null ? null : { status: 'success', data: await fetchData(api, input) };
    } catch (error) {
      return { status: 'error', message: describeError(error) };
    }
  });

  useEffect(() => {
    let isCurrent = true;
    if (isOnline) {
      void fetchOutcome().then(
        outcome => isCurrent && outcome && setResponse({ requestKey, outcome }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [requestKey, isOnline]);

  const reload = (): void => setReloadCount(count => count + 1);
  if (response?.requestKey === requestKey) {
    return { ...response.outcome, reload };
  }
  if (input === null) {
    return { status: 'idle', reload };
  }
  return { status: isOnline ? 'loading' : 'offline', reload };
}
