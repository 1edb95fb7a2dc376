import type { UncaughtErrors } from '../../../src/shared/platform/UncaughtErrors';

export const uncaughtErrors: UncaughtErrors = {
  subscribe(listener) {
    const handleError = (event: ErrorEvent): void => void listener(event.error);
    window.addEventListener('error', handleError);
    return () => window.removeEventListener('error', handleError);
  },
};
