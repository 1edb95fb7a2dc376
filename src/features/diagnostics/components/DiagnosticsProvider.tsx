import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
} from 'react';

import { useAnonymousApi } from '../../../shared/hooks/useAnonymousApi';
import { useRequiredContext } from '../../../shared/hooks/useRequiredContext';
import { usePlatform } from '../../../shared/platform/PlatformContext';
import { APP_VERSION } from '../../../shared/settings/appVersion';
import { summariseError } from '../domain/errorReport';
import { ErrorBoundary } from './ErrorBoundary';

// A crashing app waits for the report.
const REPORT_TIMEOUT_MS = 2000;

const ScreenNameContext = createContext<((screenName: string) => void) | null>(null);

/** Returns the function through which the navigator names the current screen for reports. */
export function useScreenNameSetter(): (screenName: string) => void {
  return useRequiredContext(ScreenNameContext, 'ScreenNameContext');
}

/** Reports render errors and uncaught errors, without a token or any identifier. */
export function DiagnosticsProvider({ children }: { children: ReactNode }): ReactElement {
  const api = useAnonymousApi();
  const { uncaughtErrors, osVersion } = usePlatform();
  const screenNameRef = useRef('');
  const setScreenName = useCallback((screenName: string) => {
    screenNameRef.current = screenName;
  }, []);

  const reportError = useCallback(
    async (error: unknown) => {
      const body = {
        ...summariseError(error),
        screenName: screenNameRef.current,
        appVersion: APP_VERSION,
        osVersion,
      };
      // A report that cannot be sent is dropped.
      await api.post('/diagnostics', { body, timeout: REPORT_TIMEOUT_MS }).catch(() => null);
    },
    [api, osVersion],
  );
  useEffect(() => uncaughtErrors.subscribe(reportError), [uncaughtErrors, reportError]);

  return (
    <ScreenNameContext value={setScreenName}>
      <ErrorBoundary onError={error => void reportError(error)}>{children}</ErrorBoundary>
    </ScreenNameContext>
  );
}
