import { getBackoffDelay } from './backoff';

interface RetryLoop {
  /** Resolves, and never rejects, when a run that began after this call has ended. */
  requestRun(): Promise<void>;
  /** Prevents further runs, and resolves when the current one has ended. */
  stop(): Promise<void>;
}

/** Runs `task` on request, never twice at once, and again with backoff after it throws. */
export function createRetryLoop(task: () => Promise<void>): RetryLoop {
  let latestRun = Promise.resolve();
  let isRunScheduled = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runTask(): Promise<void> {
    isRunScheduled = false;
    clearTimeout(retryTimer);
    if (isStopped) {
      return;
    }
    try {
      await task();
      failureCount = 0;
    } catch {
      failureCount += 1;
      retryTimer = setTimeout(() => void requestRun(), getBackoffDelay(failureCount));
    }
  }

  function requestRun(): Promise<void> {
    if (!isRunScheduled) {
      isRunScheduled = true;
      latestRun = latestRun.then(runTask);
    }
    return latestRun;
  }

  async function stop(): Promise<void> {
    isStopped = true;
    await latestRun;
    clearTimeout(retryTimer);
  }

  return { requestRun, stop };
}
