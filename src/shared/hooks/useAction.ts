import { useRef, useState } from 'react';

import { useToast } from '../components/feedback/Toast';
import { describeError } from '../i18n/errors';

export interface Action<Arguments extends unknown[] = []> {
  run: (...actionArguments: Arguments) => void;
  isPending: boolean;
}

/** Wraps the asynchronous work of a button: a double tap runs it once, and a failure is a toast. */
export function useAction<Arguments extends unknown[]>(
  task: (...actionArguments: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  const isRunningRef = useRef(false);

  function run(...actionArguments: Arguments): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsPending(true);
    task(...actionArguments)
      .catch((error: unknown) => showToast(describeError(error), 'error'))
      .finally(() => {
        isRunningRef.current = false;
        setIsPending(false);
      });
  }

  return { run, isPending };
}
