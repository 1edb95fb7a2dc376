import type { UncaughtErrors } from '../UncaughtErrors';

export const uncaughtErrors: UncaughtErrors = {
  subscribe(listener) {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    // The default handler ends the process after a fatal error, so the listener goes first.
    ErrorUtils.setGlobalHandler(
      (error, isFatal) => void listener(error).finally(() => defaultHandler(error, isFatal)),
    );
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  },
};
