import { useCallback } from 'react';

import { useToast } from '../components/feedback/Toast';
import { describeError } from '../i18n/errors';
import { useSession } from '../session/SessionContext';
import { useAppSelector } from '../store/hooks';
import {
  localValueChanged,
  type LocalValueDefinition,
  selectLocalValue,
} from '../store/localValues';
import { LOCAL_VALUE_PREFIX } from '../store/persistence/storedState';

/** Like `useState`, but the JSON value survives a restart and a sign-out of this user. */
export function useLocalValue<Value>(
  definition: LocalValueDefinition<Value>,
): [Value, (value: Value) => void] {
  const { store, storage, runExclusive } = useSession();
  const showToast = useToast();
  const { name } = definition;
  const setValue = useCallback(
    (value: Value) => {
      store.dispatch(localValueChanged({ name, value }));
      runExclusive(() => storage.saveValues({ [LOCAL_VALUE_PREFIX + name]: value })).catch(
        (error: unknown) => showToast(describeError(error), 'error'),
      );
    },
    [name, store, storage, runExclusive, showToast],
  );
  return [useAppSelector(state => selectLocalValue(state, definition)), setValue];
}
