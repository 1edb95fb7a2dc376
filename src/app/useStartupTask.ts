import { useEffect, useEffectEvent, useState } from 'react';

export interface StartupTask {
  isFinished: boolean;
  error: Error | null;
  retry: () => void;
}

/** Runs `task` once on mount, and again on `retry`. */
export function useStartupTask(task: () => Promise<void>): StartupTask {
  const [isFinished, setIsFinished] = useState(false);
  const [error, setError] = useState<Error | null>(null);

  function runTask(): void {
    task().then(() => setIsFinished(true), setError);
  }

  const runOnMount = useEffectEvent(runTask);
  useEffect(() => runOnMount(), []);
  return { isFinished, error, retry: runTask };
}
